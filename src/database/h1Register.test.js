import { sellBatches } from '../../test/support/billing';
import { addTestStock } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';

import { cancelBill } from './billCancellation';
import { listH1Entries } from './h1Register';
import { saveSaleReturn } from './saleReturns';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const prescription = { doctorName: 'Dr Rao', patientName: 'Asha Verma' };

let context;
let batchId;

beforeEach(async () => {
  context = await createTestContext();
  ({ batchId } = await addTestStock(context, { name: 'Cefixime 200', schedule: 'H1' }));
});

const sellH1Drug = quantity => sellBatches(context, [{ batchId, quantity }], { prescription });

const listEntries = () => listH1Entries(context.database, JANUARY);

test('lists only the Schedule H1 lines of a bill, with its prescription', async () => {
  const otherStock = await addTestStock(context, { schedule: 'H' });
  await sellBatches(context, [otherStock, { batchId, quantity: 2 }], { prescription });

  expect(await listEntries()).toMatchObject([{ name: 'Cefixime 200', quantity: 2, prescription }]);
});

test('lists a line that spans two batch rows once', async () => {
  const [{ medicineId }] = await context.database.all('SELECT medicineId FROM batches');
  await addTestStock(context, { medicineId, name: 'Cefixime 200', schedule: 'H1' });
  await sellH1Drug(15);

  expect(await listEntries()).toMatchObject([{ quantity: 15 }]);
});

test('leaves out a cancelled bill', async () => {
  await cancelBill(context, { billId: await sellH1Drug(1), reason: 'Wrong item' });

  expect(await listEntries()).toEqual([]);
});

test('gives the returned quantity beside the quantity sold', async () => {
  const items = [{ position: 0, quantity: 1, isRestocked: true }];
  await saveSaleReturn(context, { billId: await sellH1Drug(3), items });

  expect(await listEntries()).toMatchObject([{ quantity: 3, returnedQuantity: 1 }]);
});

test('ends the period at midnight in India', async () => {
  for (const time of ['2027-01-31T23:59', '2027-02-01T00:00']) {
    context.clock.setTime(Date.parse(`${time}+05:30`));
    await sellH1Drug(1);
  }

  expect(await listEntries()).toMatchObject([{ businessDate: '2027-01-31' }]);
});
