import { sellBatches } from '../../../test/support/billing';
import { addTestStock } from '../../../test/support/stockFixtures';
import { createTestContext } from '../../../test/support/testContext';
import { cancelBill } from '../billCancellation';
import { saveSaleReturn } from '../saleReturns';
import { countBatch, updateBatch, writeOffStock } from '../stockAdjustments';

import { listActivity } from './activity';

const NAME = 'Paracetamol 650 Tablet';

let context;

beforeAll(async () => {
  context = await createTestContext();
  const { batchId } = await addTestStock(context, { quantity: 20 });
  const billId = await sellBatches(context, [{ batchId, quantity: 3 }]);
  await saveSaleReturn(context, {
    billId,
    items: [{ position: 0, quantity: 1, isRestocked: true }],
  });
  await cancelBill(context, { billId, reason: 'Wrong item' });
  await writeOffStock(context, { batchId, quantity: 2, reason: 'Damaged' });
  await countBatch(context, { batchId, countedQuantity: 15 });
  await updateBatch(context, { batchId, mrpPaise: 12000 });
});

const listKinds = async options =>
  (await listActivity(context.database, { limit: 10, ...options })).map(event => event.kind);

test('lists each event with its user and figures, newest first', async () => {
  const userName = 'Nirmal Shah';
  expect(await listActivity(context.database, { limit: 10 })).toMatchObject([
    { kind: 'priceChange', userName, subject: NAME, value: 12000, previousValue: 11200 },
    { kind: 'count', userName, subject: NAME, value: 15, previousValue: 18 },
    { kind: 'writeOff', userName, subject: NAME, value: 2, reason: 'Damaged' },
    { kind: 'cancellation', userName, subject: 'NM-A1-000001', value: 33600, reason: 'Wrong item' },
    { kind: 'saleReturn', userName, subject: 'NM-A1-R00001', value: 11200 },
  ]);
});

test('filters by kind', async () => {
  expect(await listKinds({ kind: 'writeOff' })).toEqual(['writeOff']);
});

test('pages across kinds', async () => {
  expect(await listKinds({ limit: 2, offset: 2 })).toEqual(['writeOff', 'cancellation']);
});
