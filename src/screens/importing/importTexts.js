import {
  formatExpiry,
  formatMoneyShort,
  formatQuantity,
  i18n,
  joinDetails,
} from '../../localization';

const COLUMN_BY_LINE_FIELD = {
  mrpPaise: 'mrp',
  ratePaise: 'rate',
  duesPaise: 'dues',
  discountBasisPoints: 'discount',
};

export const ICONS_BY_KIND = {
  stock: 'package-variant-closed',
  customers: 'account-multiple-outline',
  catalogue: 'store-outline',
  purchase: 'truck-outline',
};

const formatNote = ({ key, field, ...values }) =>
  i18n.t(`importing:notes.${key}`, {
    ...values,
    label: field && i18n.t(`importing:fields.${COLUMN_BY_LINE_FIELD[field] ?? field}`),
  });

export const formatNotes = notes => notes.map(formatNote).join(' ');

export const formatRowSubtitle = ({ rowNumber, details = {} }) =>
  joinDetails(
    rowNumber && i18n.t('importing:preview.row', { rowNumber }),
    details.manufacturer,
    details.phone,
    details.batchNo,
    details.expiry && formatExpiry(details.expiry)
  );

/** Returns the stock or the dues that a staged row adds. */
export const formatRowValue = ({ details = {} }) => {
  if (details.quantity) {
    return formatQuantity(details.quantity, details);
  }
  return details.duesPaise ? formatMoneyShort(details.duesPaise) : undefined;
};
