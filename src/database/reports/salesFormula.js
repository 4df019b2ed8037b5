// The one definition of sales and margin on the phone. Sales are active bills, less the returns of
// active bills. Each fragment reads a table `scopes`, and labels its rows with `scopeKey`.

/** For `scopes (scopeKey, startTime, endTime)`. A return falls in the period of its own time. */
export const BY_TIME = {
  billCondition: 'bills.createdAt >= startTime AND bills.createdAt < endTime',
  returnCondition: 'saleReturns.createdAt >= startTime AND saleReturns.createdAt < endTime',
};

/** For `scopes (scopeKey)` of bill ids. A return falls under its bill. */
export const BY_BILL = {
  billCondition: 'bills.id = scopeKey',
  returnCondition: 'saleReturns.billId = scopeKey',
};

/** Selects `BY_TIME` scopes from a JSON parameter of `[{scopeKey, startTime, endTime}]`. */
export const SELECT_TIME_SCOPES = `
  SELECT value ->> 'scopeKey' AS scopeKey, value ->> 'startTime' AS startTime,
    value ->> 'endTime' AS endTime
  FROM json_each(?)`;

// Without the unary plus, SQLite builds a temporary index on the status of every bill.
export const IS_ACTIVE_BILL = "+bills.status = 'active'";

// CROSS JOIN fixes the join order, so that each scope reads one range of an index.
const joinActiveBills = ({ billCondition }) =>
  `scopes CROSS JOIN bills ON ${billCondition} AND ${IS_ACTIVE_BILL}`;

const joinActiveReturns = ({ returnCondition }) => `
  scopes CROSS JOIN saleReturns ON ${returnCondition}
  CROSS JOIN bills ON bills.id = saleReturns.billId AND ${IS_ACTIVE_BILL}`;

/** Selects `salesPaise`, `billCount` and `returnedPaise` for every scope. */
export const selectSalesTotals = scope => `
  SELECT scopeKey, sum(billedPaise - returnedPaise) AS salesPaise, sum(billCount) AS billCount,
    sum(returnedPaise) AS returnedPaise
  FROM (
    SELECT scopeKey, 0 AS billedPaise, 0 AS billCount, 0 AS returnedPaise FROM scopes
    UNION ALL
    SELECT scopeKey, bills.totalPaise, 1, 0 FROM ${joinActiveBills(scope)}
    UNION ALL
    SELECT scopeKey, 0, 0, saleReturns.totalPaise - saleReturns.excessPaise
    FROM ${joinActiveReturns(scope)}
  )
  GROUP BY scopeKey`;

/** The value of `quantity` base units at a price per pack, rounded half up. */
export const roundPackValue = (packPricePaise, quantity) =>
  `(2 * ${packPricePaise} * (${quantity}) + unitsPerPack) / (2 * unitsPerPack)`;

// An unknown cost is null, and so is every margin computed from it.
const roundCost = quantity => roundPackValue('costAtSalePaise', quantity);

// Offline devices can together return more than was sold. The earliest returns count.
const EARLIER_RETURNED_QUANTITY = `(
  SELECT coalesce(sum(earlierLine.quantity), 0)
  FROM saleReturns AS earlier
  CROSS JOIN saleReturnLines AS earlierLine ON earlierLine.saleReturnId = earlier.id
  WHERE earlier.billId = bills.id AND earlierLine.billLineId = billLines.id
    AND (earlier.createdAt, earlier.id, earlierLine.id)
      < (saleReturns.createdAt, saleReturns.id, returnLine.id))`;

// Each row takes back the units of its bill line from `startQuantity` to `endQuantity`.
const selectReturnedUnits = scope => `
  SELECT scopeKey, medicineId, costAtSalePaise, unitsPerPack, isRestocked,
    returnLine.quantity AS lineQuantity, returnLine.grossPaise, returnLine.taxablePaise,
    min(${EARLIER_RETURNED_QUANTITY}, billLines.quantity) AS startQuantity,
    min(${EARLIER_RETURNED_QUANTITY} + returnLine.quantity, billLines.quantity) AS endQuantity
  FROM ${joinActiveReturns(scope)}
  CROSS JOIN saleReturnLines AS returnLine ON returnLine.saleReturnId = saleReturns.id
  CROSS JOIN billLines ON billLines.id = returnLine.billLineId`;

/**
 * Selects one row per sold or returned line. A returned line is negative, and gives its cost back
 * only if it was restocked. `marginPaise` and `costedTaxablePaise` cover lines of known cost, and
 * `uncostedPaise` is the gross amount of the others.
 */
export const selectSaleLines = scope => `
  SELECT scopeKey, medicineId, quantity, grossPaise, taxablePaise - costPaise AS marginPaise,
    iif(costPaise IS NULL, 0, taxablePaise) AS costedTaxablePaise,
    iif(costPaise IS NULL, grossPaise, 0) AS uncostedPaise
  FROM (
    SELECT scopeKey, medicineId, quantity, grossPaise, billLines.taxablePaise,
      ${roundCost('quantity')} AS costPaise
    FROM ${joinActiveBills(scope)} CROSS JOIN billLines ON billLines.billId = bills.id
    UNION ALL
    SELECT scopeKey, medicineId, startQuantity - endQuantity,
      grossPaise * (startQuantity - endQuantity) / lineQuantity,
      taxablePaise * (startQuantity - endQuantity) / lineQuantity,
      isRestocked * (${roundCost('startQuantity')} - ${roundCost('endQuantity')})
    FROM (${selectReturnedUnits(scope)})
  )`;

export const MARGIN_SUMS = `sum(marginPaise) AS marginPaise,
  sum(costedTaxablePaise) AS costedTaxablePaise, sum(uncostedPaise) AS uncostedPaise`;

/** Selects the columns of `selectSalesTotals` and the three margin figures for every scope. */
export const selectSalesWithMargin = scope => `
  SELECT scopeKey, salesPaise, billCount, returnedPaise, marginPaise,
    coalesce(costedTaxablePaise, 0) AS costedTaxablePaise,
    coalesce(uncostedPaise, 0) AS uncostedPaise
  FROM (${selectSalesTotals(scope)})
  LEFT JOIN (SELECT scopeKey, ${MARGIN_SUMS} FROM (${selectSaleLines(scope)}) GROUP BY scopeKey)
    USING (scopeKey)`;
