import fc from 'fast-check';

import { createRandom } from '../../../dev/demo/random';
import { generateSalesHistory } from '../../../test/support/salesHistory';
import { createTestContext } from '../../../test/support/testContext';
import { calculateLineMargin } from '../../domain/billTotals';
import { sumField } from '../../domain/money';
import { insertRows } from '../rows';

import { listActivity } from './activity';
import { listBillMargins } from './billMargins';
import { listDailySales } from './dailySales';
import { listUserDays } from './dayEnd';
import { listItemSales } from './itemSales';
import { getSalesReport, precomputeSalesReports } from './salesReport';

const TODAY = '2027-01-11';
const RANGE = { startDate: '2026-10-15', endDate: TODAY };
const DOCUMENT_TABLES = ['bills', 'billLines', 'saleReturns', 'saleReturnLines'];

let source;

beforeAll(async () => {
  source = await createTestContext();
  const random = createRandom(8);
  await generateSalesHistory(source, { random, endDate: TODAY, dayCount: 80, dailyBillCount: 2 });
});

const readFigures = async database => ({
  days: await listDailySales(database, RANGE),
  items: await listItemSales(database, { range: RANGE, limit: 100 }),
});

const copyRows = async (database, table, condition = 'true') => {
  const rows = await source.database.all(`SELECT * FROM ${table} WHERE ${condition}`);
  await insertRows(database, table, rows);
};

test('reports between downloaded pages do not change the final figures, in any page order', async () => {
  const expectedFigures = await readFigures(source.database);
  const pages = DOCUMENT_TABLES.flatMap(table => [
    [table, 'rowid % 2 = 0'],
    [table, 'rowid % 2 = 1'],
  ]);
  const pageOrders = fc.shuffledSubarray(pages, { minLength: pages.length });

  const property = fc.asyncProperty(pageOrders, async orderedPages => {
    const { database } = await createTestContext();
    await copyRows(database, 'medicines');
    for (const [table, condition] of orderedPages) {
      await readFigures(database);
      await copyRows(database, table, condition);
    }
    expect(await readFigures(database)).toEqual(expectedFigures);
  });
  await fc.assert(property, { seed: 8, numRuns: 20 });
});

test('days, items and bills sum to the same margin', async () => {
  const { days, items } = await readFigures(source.database);
  const bills = await listBillMargins(source.database, { range: RANGE, limit: 1000 });

  const marginPaise = sumField(days, 'marginPaise');
  expect(marginPaise).toBeGreaterThan(0);
  expect([items, bills].map(rows => sumField(rows, 'marginPaise'))).toEqual([
    marginPaise,
    marginPaise,
  ]);
});

test('the margin of a bill without returns is the sum of calculateLineMargin', async () => {
  const bills = await listBillMargins(source.database, { range: RANGE, limit: 1000 });
  const lines = await source.database.all('SELECT * FROM billLines');
  const wholeBills = bills.filter(bill => bill.returnedPaise === 0 && bill.uncostedPaise === 0);

  const expectedMargins = wholeBills.map(({ id }) =>
    lines
      .filter(line => line.billId === id)
      .reduce((sum, line) => sum + calculateLineMargin(line), 0)
  );
  expect(wholeBills.length).toBeGreaterThan(50);
  expect(wholeBills.map(bill => bill.marginPaise)).toEqual(expectedMargins);
});

test('precomputation caches every finished day and month, and not the current ones', async () => {
  await precomputeSalesReports(source.database, { today: TODAY });

  const extent = await source.database.get(
    `SELECT (SELECT max(date) FROM dailySales) AS lastDate,
      min(month) AS firstMonth, max(month) AS lastMonth FROM monthlyItemSales`
  );
  expect(extent).toEqual({ lastDate: '2027-01-10', firstMonth: '2026-10', lastMonth: '2026-12' });
});

test.each([
  ['sales', database => getSalesReport(database, { range: RANGE })],
  ['items', database => listItemSales(database, { range: RANGE, limit: 10 })],
  ['bills', database => listBillMargins(database, { range: RANGE, limit: 10 })],
  ['day-end', database => listUserDays(database, { date: TODAY, viewer: source.user })],
  ['activity', database => listActivity(database, { limit: 10 })],
])('the %s query reads no whole document table', async (_, runQuery) => {
  const steps = [];
  const listAfterExplaining = async (sql, parameters) => {
    steps.push(...(await source.database.all(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
    return source.database.all(sql, parameters);
  };

  await runQuery({ ...source.database, all: listAfterExplaining });

  const fullScanPattern = /^\w+ (bill|saleReturn|\w*[pP]ay)\w*($| USING AUTOMATIC)/;
  expect(steps.filter(step => fullScanPattern.test(step.detail))).toEqual([]);
});
