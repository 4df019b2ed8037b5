/** The SQL for what the bill `alias` added to the dues: its unpaid part less its credited returns. */
const selectOwedAmount = alias => `max(${alias}.totalPaise - ${alias}.paidPaise - (
  SELECT coalesce(sum(max(creditedPaise - excessPaise, 0)), 0)
  FROM saleReturns WHERE billId = ${alias}.id
), 0)`;

// Counted back from the current dues, so that it needs no history older than the bill.
const SELECT_DUE_AMOUNTS = `
  SELECT bill.id, max(0, min(${selectOwedAmount('bill')}, duesPaise - (
    SELECT coalesce(sum(${selectOwedAmount('later')}), 0) FROM bills AS later
    WHERE later.customerId = bill.customerId AND later.status = 'active'
      AND later.paidPaise < later.totalPaise
      AND (later.createdAt, later.id) > (bill.createdAt, bill.id)
  ))) AS duePaise
  FROM json_each(?) AS ids CROSS JOIN bills AS bill ON bill.id = ids.value
  CROSS JOIN customers ON customers.id = bill.customerId
  WHERE duesPaise > 0`;

/** Adds `duePaise` to each of `bills`. Payments name no bill, so they settle the oldest first. */
export const addDueAmounts = async (database, bills) => {
  const creditBillIds = bills
    .filter(bill => bill.status === 'active' && bill.paidPaise < bill.totalPaise)
    .map(bill => bill.id);
  const rows =
    creditBillIds.length > 0
      ? await database.all(SELECT_DUE_AMOUNTS, [JSON.stringify(creditBillIds)])
      : [];
  const duePaiseById = new Map(rows.map(row => [row.id, row.duePaise]));
  return bills.map(bill => ({ ...bill, duePaise: duePaiseById.get(bill.id) ?? 0 }));
};
