/** The days of sales on which a reorder level is based. */
export const SALES_WINDOW_DAYS = 30;

// A store's first few days would overstate its daily sales.
const MIN_OBSERVED_DAYS = 7;
// A level this close to the suggestion is left alone, so that suggestions do not recur daily.
const LEVEL_TOLERANCE = 0.2;

/** Returns `max(reorderQty, reorderLevel × 2 − stock)`, rounded up to at least one whole pack. */
export const calculateOrderPackCount = ({ reorderLevel, reorderQty, quantity, unitsPerPack }) =>
  Math.max(1, reorderQty ?? 0, Math.ceil((reorderLevel ?? 0) * 2 - quantity / unitsPerPack));

/** Returns the whole packs that sell in `coverDayCount` days, at the observed rate. */
const suggestReorderLevel = ({ soldQuantity, dayCount, unitsPerPack }, coverDayCount) =>
  Math.ceil(
    (soldQuantity * coverDayCount) / (Math.max(dayCount, MIN_OBSERVED_DAYS) * unitsPerPack)
  );

const isLevelOutdated = (reorderLevel, suggestedLevel) =>
  reorderLevel === null ||
  Math.abs(reorderLevel - suggestedLevel) > suggestedLevel * LEVEL_TOLERANCE;

/** Returns those of `recentSales` whose level should change, each with its `suggestedLevel`. */
export const listReorderSuggestions = (recentSales, coverDayCount) =>
  recentSales
    .map(sale => ({ ...sale, suggestedLevel: suggestReorderLevel(sale, coverDayCount) }))
    .filter(sale => isLevelOutdated(sale.reorderLevel, sale.suggestedLevel));
