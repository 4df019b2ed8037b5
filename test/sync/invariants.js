import assert from 'node:assert';

import { listUnacknowledgedChanges } from '../../src/database/changeQueue';
import { sumField } from '../../src/domain/money';

import { fetchServerRows } from './serverState';

const indexById = rows => new Map(rows.map(row => [row.id, row]));

/** Returns a function from a value of `column` to the rows that have it. */
const groupRows = (rows = [], column) => {
  const groups = new Map();
  rows.forEach(row => groups.set(row[column], [...(groups.get(row[column]) ?? []), row]));
  return value => groups.get(value) ?? [];
};

/** Invariant 3: every change was accepted in the end. */
const checkNoRefusedChanges = async devices => {
  for (const { database } of devices) {
    const changes = await listUnacknowledgedChanges(database);
    const summaries = changes.map(({ type, status, reasonDetail }) => [type, status, reasonDetail]);
    assert.strictEqual(changes.length, 0, `Unacknowledged changes: ${JSON.stringify(summaries)}`);
  }
};

/** Invariants 2 and 5: every row of every saved change is on the server. */
const checkNoDataLoss = (server, savedChanges) => {
  const rowsByIdByTable = new Map(
    Object.entries(server).map(([table, rows]) => [table, indexById(rows)])
  );
  for (const { type, payload } of savedChanges) {
    for (const [table, rows] of Object.entries(payload)) {
      for (const { id } of rows) {
        assert.ok(rowsByIdByTable.get(table)?.has(id), `${table} ${id} of a ${type} is lost`);
      }
    }
  }
};

const checkNumbersAreUnique = ({ bills = [], saleReturns = [] }) => {
  const numbers = [...bills, ...saleReturns].map(document => document.number);
  assert.strictEqual(new Set(numbers).size, numbers.length, 'A document number repeats');
};

/** Invariant 2: each bill moved the stock that it sold and did not take back, exactly once. */
const checkBillStock = server => {
  const getLines = groupRows(server.billLines, 'billId');
  const getMovements = groupRows(server.stockMovements, 'sourceId');
  const getReturnLines = groupRows(server.saleReturnLines, 'billLineId');
  for (const bill of server.bills ?? []) {
    const netQuantity = sumField(getMovements(bill.id), 'quantityDelta');
    const lines = getLines(bill.id);
    const returnLines = lines.flatMap(line => getReturnLines(line.id));
    const keptQuantities = lines.map(line =>
      bill.status === 'cancelled'
        ? 0
        : Math.max(line.quantity - sumField(getReturnLines(line.id), 'quantity'), 0)
    );
    const keptQuantity = keptQuantities.reduce((sum, quantity) => sum + quantity, 0);
    const writtenOffLines = returnLines.filter(line => !line.isRestocked);
    // Which of two offline returns is the excess one decides how much stays written off.
    const writtenOffQuantity = -netQuantity - keptQuantity;
    assert.ok(
      writtenOffQuantity >= 0 && writtenOffQuantity <= sumField(writtenOffLines, 'quantity'),
      `Bill ${bill.number} moved ${netQuantity} units, and the customer kept ${keptQuantity}`
    );
  }
};

/** Invariant 4: the returns that count never exceed a bill, and equal it once every unit is back. */
const checkReturnedValues = server => {
  const getLines = groupRows(server.billLines, 'billId');
  const getReturns = groupRows(server.saleReturns, 'billId');
  const getReturnLines = groupRows(server.saleReturnLines, 'billLineId');
  for (const { id, number, totalPaise } of server.bills ?? []) {
    const returns = getReturns(id);
    const returnedPaise = sumField(returns, 'totalPaise') - sumField(returns, 'excessPaise');
    const isFullyReturned = getLines(id).every(
      line => sumField(getReturnLines(line.id), 'quantity') >= line.quantity
    );
    assert.ok(
      isFullyReturned ? returnedPaise === totalPaise : returnedPaise <= totalPaise,
      `Bill ${number} of ${totalPaise} paise has returns of ${returnedPaise} paise`
    );
  }
};

const checkPurchaseStock = server => {
  const getMovements = groupRows(server.stockMovements, 'sourceId');
  for (const { id, lines } of server.purchases ?? []) {
    const receivedQuantity = lines.reduce(
      (sum, line) =>
        sum + (line.packCount + line.freePackCount) * line.unitsPerPack - line.attachedQuantity,
      0
    );
    assert.strictEqual(
      sumField(getMovements(id), 'quantityDelta'),
      receivedQuantity,
      `Purchase ${id}`
    );
  }
};

/** Invariant 4: a quantity is the sum of its movements, and the latest count of a batch stands. */
const checkBatchBalances = server => {
  const getMovements = groupRows(server.stockMovements, 'batchId');
  const getAdjustments = groupRows(server.stockAdjustments, 'batchId');
  for (const { id, quantity } of server.batches ?? []) {
    const movements = getMovements(id);
    assert.strictEqual(quantity, sumField(movements, 'quantityDelta'), `Quantity of batch ${id}`);
    const count = getAdjustments(id)
      .filter(adjustment => adjustment.kind === 'count')
      .sort((left, right) => left.createdAt - right.createdAt || left.id.localeCompare(right.id))
      .at(-1);
    if (count) {
      const earlierMovements = movements.filter(({ createdAt }) => createdAt <= count.createdAt);
      assert.strictEqual(
        sumField(earlierMovements, 'quantityDelta'),
        count.quantity,
        `Count ${count.id}`
      );
    }
  }
};

/** Invariant 4: dues are the sum of their entries, and equal the formula over the documents. */
const checkDues = server => {
  const getEntries = groupRows(server.duesEntries, 'customerId');
  const getBills = groupRows(server.bills, 'customerId');
  const getPayments = groupRows(server.payments, 'customerId');
  const getReturns = groupRows(server.saleReturns, 'billId');
  for (const { id, duesPaise, openingDuesPaise } of server.customers ?? []) {
    const activeBills = getBills(id).filter(bill => bill.status === 'active');
    const payments = getPayments(id).filter(payment => payment.reversedAt === null);
    const creditedPaise = activeBills
      .flatMap(bill => getReturns(bill.id))
      .reduce((sum, row) => sum + Math.max(row.creditedPaise - row.excessPaise, 0), 0);
    const unpaidPaise = sumField(activeBills, 'totalPaise') - sumField(activeBills, 'paidPaise');
    const expectedPaise =
      openingDuesPaise + unpaidPaise - sumField(payments, 'amountPaise') - creditedPaise;
    assert.strictEqual(
      duesPaise,
      sumField(getEntries(id), 'amountPaise'),
      `Entries of customer ${id}`
    );
    assert.strictEqual(duesPaise, expectedPaise, `Dues of customer ${id}`);
  }
};

/** Invariants 1 and 4: a device holds the server's rows and no others, such as an unqueued one. */
const checkDeviceEqualsServer = async ({ database }, server) => {
  for (const [table, serverRows] of Object.entries(server)) {
    const localRowsById = indexById(await database.all(`SELECT * FROM ${table}`));
    for (const serverRow of serverRows) {
      // Not the strict comparison: under Jest the two rows have prototypes of different realms.
      assert.deepEqual(localRowsById.get(serverRow.id), serverRow);
    }
    assert.strictEqual(localRowsById.size, serverRows.length, `Row count of ${table}`);
  }
};

/** Throws unless the fully synced `devices` and the server satisfy every sync invariant. */
export const checkInvariants = async (devices, savedChanges = []) => {
  await checkNoRefusedChanges(devices);
  const server = await fetchServerRows(devices[0]);
  checkNoDataLoss(server, savedChanges);
  checkNumbersAreUnique(server);
  checkBillStock(server);
  checkReturnedValues(server);
  checkPurchaseStock(server);
  checkBatchBalances(server);
  checkDues(server);
  for (const device of devices) {
    await checkDeviceEqualsServer(device, server);
  }
};
