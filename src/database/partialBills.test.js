import { sellBatches } from '../../test/support/billing';
import { addTestStock } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';

import { cancelBill } from './billCancellation';
import { getBill } from './bills';
import { getCreditNote } from './creditNotes';
import { saveSaleReturn } from './saleReturns';

// A bill that changed during a first download arrives before its lines and its returns.

let context;
let billId;
let saleReturnId;

beforeEach(async () => {
  context = await createTestContext();
  const { batchId } = await addTestStock(context);
  billId = await sellBatches(context, [{ batchId, quantity: 3 }]);
  const items = [{ position: 0, quantity: 1, isRestocked: true }];
  saleReturnId = await saveSaleReturn(context, { billId, items });
  await context.database.run('DELETE FROM billLines');
});

test('a bill without its lines is not shown or printed', async () => {
  expect(await getBill(context.database, { billId })).toBeNull();
});

test('a bill without its lines cannot be cancelled, since its refund is unknown', async () => {
  await expect(cancelBill(context, { billId })).rejects.toMatchObject({
    code: 'billing:errors.billNotFound',
  });
});

test('a credit note without the lines of its bill is not shown or printed', async () => {
  expect(await getCreditNote(context.database, { saleReturnId })).toBeNull();
});
