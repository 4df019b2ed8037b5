import { sellBatches } from '../../test/support/billing';
import { addTestStock } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';
import { createRepeatCart } from './billRepeating';

const sellOutAndRepeat = async newStock => {
  const context = await createTestContext();
  const { medicineId, batchId } = await addTestStock(context, { name: 'Iodine', quantity: 3 });
  const billId = await sellBatches(context, [{ batchId, quantity: 3 }]);
  await addTestStock(context, { medicineId, batchNo: 'B2', ...newStock });
  return createRepeatCart(context.database, { billId, today: '2027-01-11' });
};

test('a repeated bill uses the current batch and price', async () => {
  const { cart, shortNames } = await sellOutAndRepeat({ quantity: 10, mrpPaise: 12000 });

  expect(cart.lines).toMatchObject([{ batchNo: 'B2', mrpPaise: 12000, quantity: 3 }]);
  expect(shortNames).toEqual([]);
});

test('a repeated bill takes what is in stock and names the short medicine', async () => {
  const { cart, shortNames } = await sellOutAndRepeat({ quantity: 2 });

  expect(cart.lines).toMatchObject([{ quantity: 2 }]);
  expect(shortNames).toEqual(['Iodine']);
});
