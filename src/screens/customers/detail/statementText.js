import {
  formatAmount,
  formatCalendarDate,
  formatMoney,
  formatPaymentMode,
  i18n,
} from '../../../localization';

export const describeEntry = ({ kind, number, mode }) =>
  i18n.t(`customers:statement.kinds.${kind}`, { number, mode: mode && formatPaymentMode(mode) });

/** Says why a partly paid bill adds less than its total. Returns null for other entries. */
export const describePartPayment = ({ kind, totalPaise, amountPaise }) =>
  kind === 'bill' && amountPaise < totalPaise
    ? i18n.t('customers:statement.partPaid', { totalPaise, paidPaise: totalPaise - amountPaise })
    : null;

const createTableRow = entry => {
  const { kind, date, amountPaise, balancePaise } = entry;
  const isMovement = kind !== 'opening';
  return {
    date: date ? formatCalendarDate(date) : '',
    particulars: [describeEntry(entry), describePartPayment(entry)].filter(Boolean).join('\n'),
    debit: isMovement && amountPaise > 0 ? formatAmount(amountPaise) : '',
    credit: isMovement && amountPaise < 0 ? formatAmount(-amountPaise) : '',
    balance: formatAmount(balancePaise),
  };
};

/** Returns the `TableDocument` of a customer's statement `entries`, which are newest first. */
export const buildStatementTable = ({ customer, entries, startDate, endDate }) => {
  const t = i18n.getFixedT(null, 'customers');
  const { name, phone, address, gstin, duesPaise } = customer;
  return {
    title: t('statement.pdf.title'),
    subtitle: startDate
      ? t('statement.pdf.range', { startDate, endDate })
      : t('statement.pdf.until', { endDate }),
    fileName: `${t('statement.pdf.title')} ${name}`,
    details: [
      { label: t('detail.title'), value: name },
      { label: t('common:labels.phone'), value: phone },
      { label: t('common:labels.address'), value: address },
      { label: t('common:labels.gstin'), value: gstin },
    ].filter(detail => detail.value),
    columns: [
      { key: 'date', label: t('common:labels.date') },
      { key: 'particulars', label: t('statement.pdf.particulars') },
      { key: 'debit', label: t('statement.pdf.debit'), isNumeric: true },
      { key: 'credit', label: t('statement.pdf.credit'), isNumeric: true },
      { key: 'balance', label: t('statement.pdf.balance'), isNumeric: true },
    ],
    rows: entries.map(createTableRow).reverse(),
    totals: [
      {
        label: duesPaise < 0 ? t('detail.advance') : t('detail.dues'),
        value: formatMoney(Math.abs(duesPaise)),
        isEmphasized: true,
      },
    ],
    upiAmountPaise: duesPaise > 0 ? duesPaise : undefined,
  };
};
