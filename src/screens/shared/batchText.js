import { formatExpiry, formatMoney, joinDetails } from '../../localization';

export const describeExpiry = (expiry, t) =>
  expiry && t('billing:batch.expiry', { expiry: formatExpiry(expiry) });

export const describePrice = ({ mrpPaise, unitsPerPack }, t) =>
  unitsPerPack > 1
    ? t('billing:batch.pricePerPack', { price: formatMoney(mrpPaise), unitsPerPack })
    : formatMoney(mrpPaise);

export const describeBatchNo = ({ batchNo }, t) =>
  batchNo ? t('billing:batch.number', { batchNo }) : t('billing:batch.unnumbered');

/** Returns, for example, `Batch PC2417 · Exp 02/28 · ₹33.60 per 15`. */
export const describeBatch = (batch, t) =>
  joinDetails(describeBatchNo(batch, t), describeExpiry(batch.expiry, t), describePrice(batch, t));
