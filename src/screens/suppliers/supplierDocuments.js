import {
  formatAmount,
  formatCalendarDate,
  formatExpiry,
  formatMoney,
  formatQuantity,
  i18n,
  joinDetails,
} from '../../localization';

import { getBalanceLabel, getEntryTitle } from './balanceText';

// Like invoices, documents for another business are in English whatever the UI language.
const ENGLISH = { language: 'en' };
const t = i18n.getFixedT(ENGLISH.language, 'suppliers');

const listSupplierDetails = supplier =>
  [
    { label: t('note.supplier'), value: supplier.name },
    { label: t('common:labels.address'), value: supplier.address },
    { label: t('common:labels.gstin'), value: supplier.gstin },
    { label: t('fields.drugLicence'), value: supplier.drugLicence },
  ].filter(detail => detail.value);

export const formatReturnedQuantity = ({ quantity, batch, medicine }, options) =>
  formatQuantity(quantity, { ...medicine, unitsPerPack: batch.unitsPerPack }, options);

/** Returns the table document for a result of `getSupplierReturn`. */
export const createReturnNote = ({ number, businessDate, supplier, lines, totalPaise, note }) => ({
  title: t('note.title'),
  subtitle: joinDetails(number, formatCalendarDate(businessDate, ENGLISH)),
  fileName: number,
  details: listSupplierDetails(supplier),
  columns: [
    { key: 'item', label: t('note.item') },
    { key: 'batchNo', label: t('common:labels.batch') },
    { key: 'expiry', label: t('common:labels.expiry') },
    { key: 'quantity', label: t('common:labels.quantity'), isNumeric: true },
    { key: 'mrp', label: t('common:labels.mrp'), isNumeric: true },
    { key: 'amount', label: t('common:labels.amount'), isNumeric: true },
  ],
  rows: lines.map(line => ({
    item: [line.medicine.name, line.medicine.manufacturer].filter(Boolean).join('\n'),
    batchNo: line.batch.batchNo,
    expiry: line.batch.expiry ? formatExpiry(line.batch.expiry) : '',
    quantity: formatReturnedQuantity(line, ENGLISH),
    mrp: formatAmount(line.batch.mrpPaise),
    amount: formatAmount(line.amountPaise),
  })),
  totals: [{ label: t('common:labels.total'), value: formatMoney(totalPaise), isEmphasized: true }],
  note: note ?? undefined,
  signatureLabel: t('note.signature'),
});

/** Returns the table document for `entries`, which are newest first. */
export const createStatement = (supplier, entries, today) => ({
  title: t('statement.title'),
  subtitle: formatCalendarDate(today, ENGLISH),
  details: listSupplierDetails(supplier),
  columns: [
    { key: 'date', label: t('statement.columns.date') },
    { key: 'entry', label: t('statement.columns.entry') },
    { key: 'amount', label: t('statement.columns.amount'), isNumeric: true },
    { key: 'balance', label: t('statement.columns.balance'), isNumeric: true },
  ],
  rows: entries
    .filter(entry => !entry.isReversed)
    .reverse()
    .map(entry => ({
      date: entry.date ? formatCalendarDate(entry.date, ENGLISH) : '',
      entry: joinDetails(getEntryTitle(entry, t), entry.note),
      amount: formatAmount(entry.amountPaise),
      balance: formatAmount(entry.balancePaise),
    })),
  totals: [
    {
      label: getBalanceLabel(supplier.balancePaise, t),
      value: formatMoney(Math.abs(supplier.balancePaise)),
      isEmphasized: true,
    },
  ],
});
