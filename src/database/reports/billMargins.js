import { getRangeTimes } from '../../domain/reportPeriods';

import { BY_BILL, selectSalesWithMargin } from './salesFormula';

/** Returns a page of the active bills of `range`, newest first, each net of all its returns. */
export const listBillMargins = (database, { range, limit, offset = 0 }) => {
  const { startTime, endTime } = getRangeTimes(range);
  return database.all(
    `WITH scopes AS MATERIALIZED (
      SELECT id AS scopeKey FROM bills
      WHERE createdAt >= ? AND createdAt < ? AND status = 'active'
      ORDER BY createdAt DESC LIMIT ? OFFSET ?)
    SELECT id, number, createdAt, buyer ->> 'name' AS buyerName, salesPaise, returnedPaise,
      marginPaise, costedTaxablePaise, uncostedPaise
    FROM (${selectSalesWithMargin(BY_BILL)}) CROSS JOIN bills ON bills.id = scopeKey
    ORDER BY createdAt DESC`,
    [startTime, endTime, limit, offset]
  );
};
