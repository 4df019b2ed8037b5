import i18n from 'i18next';

import { splitQuantity } from '../domain/quantity';
import { formatCount } from './numberFormats';

const formatUnitCount = (count, unit) => i18n.t(`common:units.${unit}`, { count });

/** `3 strips`, or `3` for pieces. */
export const formatPackCount = (count, packUnit) =>
  packUnit === 'piece' ? formatCount(count) : formatUnitCount(count, packUnit);

/** Formats a signed count of base units: `2 strips + 4`, `6 tabs`, `3 bottles` or `11`. */
export const formatQuantity = (quantity, { unitsPerPack, packUnit, looseUnit }) => {
  if (quantity === 0) {
    return '0';
  }
  const { packCount, looseCount } = splitQuantity(Math.abs(quantity), unitsPerPack);
  const sign = quantity < 0 ? '−' : '';
  if (looseCount === 0) {
    return sign + formatPackCount(packCount, packUnit);
  }
  if (packCount === 0) {
    return sign + formatUnitCount(looseCount, looseUnit);
  }
  const text = `${formatUnitCount(packCount, packUnit)} + ${looseCount}`;
  return quantity < 0 ? `−(${text})` : text;
};

export const formatPaymentMode = mode => i18n.t(`common:paymentModes.${mode}`);

/** Joins the non-empty `details` into one line: `Arka Labs · Rack C-4`. */
export const joinDetails = (...details) => details.filter(Boolean).join(' · ');
