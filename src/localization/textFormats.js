import i18n from 'i18next';

import { splitQuantity } from '../domain/quantity';
import { formatCount } from './numberFormats';

// `options.language` overrides the UI language.

const formatUnitCount = (count, unit, { language } = {}) =>
  i18n.t(`common:units.${unit}`, { count, lng: language });

/** `3 strips`, or `3` for pieces. */
export const formatPackCount = (count, packUnit, options) =>
  packUnit === 'piece' ? formatCount(count) : formatUnitCount(count, packUnit, options);

/** Formats a signed count of base units: `2 strips + 4`, `6 tabs`, `3 bottles` or `11`. */
export const formatQuantity = (quantity, { unitsPerPack, packUnit, looseUnit }, options) => {
  if (quantity === 0) {
    return '0';
  }
  const { packCount, looseCount } = splitQuantity(Math.abs(quantity), unitsPerPack);
  const sign = quantity < 0 ? '−' : '';
  if (looseCount === 0) {
    return sign + formatPackCount(packCount, packUnit, options);
  }
  if (packCount === 0) {
    return sign + formatUnitCount(looseCount, looseUnit, options);
  }
  const text = `${formatUnitCount(packCount, packUnit, options)} + ${looseCount}`;
  return quantity < 0 ? `−(${text})` : text;
};

export const formatPaymentMode = (mode, { language } = {}) =>
  i18n.t(`common:paymentModes.${mode}`, { lng: language });

/** Joins the non-empty `details` into one line: `Arka Labs · Rack C-4`. */
export const joinDetails = (...details) => details.filter(Boolean).join(' · ');
