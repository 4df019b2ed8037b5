import { sellBatches } from '../../../test/support/billing';
import { setIndiaTime } from '../../../test/support/reportFixtures';
import { addTestStock } from '../../../test/support/stockFixtures';
import { createTestContext } from '../../../test/support/testContext';
import { cancelBill } from '../billCancellation';

import { getStockReport, listUnsoldStock } from './stockReport';

const TODAY = '2027-01-11';

let context;

beforeEach(async () => {
  context = await createTestContext();
  setIndiaTime(context, '2026-08-01T09:00');
});

const listUnsold = () =>
  listUnsoldStock(context.database, { today: TODAY, startDate: '2026-10-01', limit: 10 });

test('values expiring stock cumulatively, apart from expired stock', async () => {
  for (const expiry of ['2026-12-31', '2027-01-31', '2027-03-31', '2027-04-30']) {
    await addTestStock(context, { name: expiry, expiry, mrpPaise: 1000, quantity: 2 });
  }

  expect(await getStockReport(context.database, { today: TODAY })).toMatchObject({
    expiredMrpPaise: 2000,
    expiring: [
      { dayCount: 30, mrpPaise: 2000 },
      { dayCount: 60, mrpPaise: 2000 },
      { dayCount: 90, mrpPaise: 4000 },
    ],
  });
});

test('lists unsold stock by value, with the total of the list', async () => {
  await addTestStock(context, { name: 'Cheap', mrpPaise: 1000, purchaseRatePaise: 600 });
  await addTestStock(context, { name: 'Costly', mrpPaise: 9000 });

  expect(await listUnsold()).toMatchObject([
    { name: 'Costly', mrpPaise: 90000, costPaise: null, medicineCount: 2, totalMrpPaise: 100000 },
    { name: 'Cheap', mrpPaise: 10000, costPaise: 6000 },
  ]);
});

test.each([
  ['2026-09-30T23:59', 1],
  ['2026-10-01T00:00', 0],
  ['2027-01-11T09:00', 0],
])('a last sale at %s leaves %i unsold medicines', async (indiaTime, expectedCount) => {
  const { batchId } = await addTestStock(context);
  setIndiaTime(context, indiaTime);
  await sellBatches(context, [{ batchId }]);

  expect(await listUnsold()).toHaveLength(expectedCount);
});

test('a cancelled bill is not a sale', async () => {
  const { batchId } = await addTestStock(context);
  setIndiaTime(context, '2026-11-05T09:00');
  await cancelBill(context, { billId: await sellBatches(context, [{ batchId }]) });

  expect(await listUnsold()).toHaveLength(1);
});

test('stock that arrived after the start date is not yet unsold', async () => {
  setIndiaTime(context, '2026-10-02T09:00');
  await addTestStock(context);

  expect(await listUnsold()).toEqual([]);
});
