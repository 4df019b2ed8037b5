import i18n from 'i18next';

import { roundToRupee } from '../../domain/money';
import { calculateRatio, getMonth } from '../../domain/reportPeriods';
import {
  formatCalendarDate,
  formatDayAndMonth,
  formatMoney,
  formatMoneyShort,
  formatPercent,
  formatQuantity,
} from '../../localization';

// A larger rise only says that the earlier period was nearly empty, as a store's first one is.
const MAX_SHOWN_GROWTH_BASIS_POINTS = 50_000;

/** `₹5,84,210`: a total to the nearest rupee. */
export const formatRupees = amountPaise => formatMoneyShort(roundToRupee(amountPaise));

/** As `formatQuantity`, but pieces also have their unit: beside amounts, a bare count is unclear. */
export const formatQuantityWithUnit = (quantity, units) =>
  units.packUnit === 'piece' && units.unitsPerPack === 1
    ? i18n.t('common:units.piece', { count: quantity })
    : formatQuantity(quantity, units);

/** `11 Jan 2027`, `1–11 Jan 2027` or `29 Dec 2026 – 11 Jan 2027`. */
export const formatRange = ({ startDate, endDate }) => {
  const endText = formatCalendarDate(endDate);
  if (startDate === endDate) {
    return endText;
  }
  if (getMonth(startDate) === getMonth(endDate)) {
    return `${Number(startDate.slice(-2))}–${endText}`;
  }
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${(isSameYear ? formatDayAndMonth : formatCalendarDate)(startDate)} – ${endText}`;
};

/** Returns the margin as a percentage of the taxable value that has a cost, or null. */
export const formatMarginPercent = ({ marginPaise, costedTaxablePaise }) => {
  const basisPoints = calculateRatio(marginPaise, costedTaxablePaise);
  return basisPoints === null ? null : formatPercent(basisPoints, 1);
};

/** Returns the `Tag` props for a rise or a fall, or null without a useful comparison. */
export const getGrowthTag = basisPoints => {
  if (basisPoints === null || basisPoints > MAX_SHOWN_GROWTH_BASIS_POINTS) {
    return null;
  }
  const label = formatPercent(basisPoints, 1);
  if (basisPoints === 0) {
    return { label };
  }
  return basisPoints > 0
    ? { label, tone: 'success', icon: 'arrow-up' }
    : { label, tone: 'danger', icon: 'arrow-down' };
};

/** Returns the `ListRow` props that show a margin, and say so where a cost is unknown. */
export const getMarginFigures = figures => {
  if (figures.marginPaise === null) {
    return { tag: { label: i18n.t('reports:margin.unknown'), tone: 'warning' } };
  }
  const value = formatMoney(figures.marginPaise);
  if (figures.uncostedPaise !== 0) {
    return { value, tag: { label: i18n.t('reports:margin.partial'), tone: 'warning' } };
  }
  return figures.marginPaise < 0
    ? { value, tag: { label: i18n.t('reports:margin.loss'), tone: 'danger' } }
    : { value, valueCaption: formatMarginPercent(figures) };
};
