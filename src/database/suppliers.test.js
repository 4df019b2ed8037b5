import {
  addTestPurchase,
  addTestSupplier,
  getContextDate,
} from '../../test/support/purchaseFixtures';
import { addTestStock, getBatchQuantity } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';
import { addDays } from '../domain/dates';

import { deleteRows, updateRows } from './rows';
import {
  listStatementEntries,
  recordSupplierPayment,
  reverseSupplierPayment,
} from './supplierLedger';
import { getSupplierReturn, listReturnGroups, saveSupplierReturn } from './supplierReturns';
import { getSupplier, listSuppliers, saveSupplier, setSupplierArchived } from './suppliers';

let context;
let database;
let supplierId;

beforeEach(async () => {
  context = await createTestContext();
  database = context.database;
  supplierId = await addTestSupplier(context, { area: 'Market Yard', openingBalancePaise: 50000 });
});

const getBalance = async () => (await getSupplier(database, { supplierId })).balancePaise;
const payAmount = amountPaise =>
  recordSupplierPayment(context, { supplierId, amountPaise, mode: 'upi' });

test('the statement runs from the opening balance to the current one', async () => {
  await addTestPurchase(context, { supplierId });
  await payAmount(30000);
  await saveSupplierReturn(context, { supplierId, totalPaise: 4000 });

  expect(await listStatementEntries(database, { supplierId })).toMatchObject([
    { kind: 'credit', amountPaise: -4000, balancePaise: 100000 },
    { kind: 'payment', amountPaise: -30000, balancePaise: 104000 },
    { kind: 'purchase', amountPaise: 84000, balancePaise: 134000 },
    { kind: 'opening', amountPaise: 50000, balancePaise: 50000 },
  ]);
  expect(await getBalance()).toBe(100000);
});

test('a reversed payment stays in the statement and no longer counts', async () => {
  await reverseSupplierPayment(context, { paymentId: await payAmount(30000) });
  const [entry] = await listStatementEntries(database, { supplierId });
  expect(entry).toMatchObject({ isReversed: true, balancePaise: 50000 });
  expect(await getBalance()).toBe(50000);
});

test.each([0, -100, NaN])('a payment of %s paise is refused', async amountPaise => {
  const expected = { code: 'suppliers:errors.invalidAmount' };
  await expect(payAmount(amountPaise)).rejects.toMatchObject(expected);
});

test('a downloaded change of supplier moves the amount between balances', async () => {
  const otherId = await addTestSupplier(context, { name: 'Om Agencies' });
  const id = await payAmount(20000);

  await updateRows(database, 'supplierPayments', [{ id, supplierId: otherId }]);

  expect(await getBalance()).toBe(50000);
  expect((await getSupplier(database, { supplierId: otherId })).balancePaise).toBe(-20000);
});

test('a discarded purchase leaves the balance', async () => {
  const { purchaseId } = await addTestPurchase(context, { supplierId });

  await deleteRows(database, 'purchases', [purchaseId]);

  expect(await getBalance()).toBe(50000);
});

test('search matches the name and the area', async () => {
  expect(await listSuppliers(database, { query: 'yard lotus' })).toHaveLength(1);
  expect(await listSuppliers(database, { query: '%' })).toEqual([]);
});

test('an archived supplier leaves the directory', async () => {
  await setSupplierArchived(context, { supplierId, isArchived: true });
  expect(await listSuppliers(database)).toEqual([]);
});

test.each([
  ['edit', staff => saveSupplier(staff, { id: supplierId, name: 'Other' })],
  ['pay', staff => recordSupplierPayment(staff, { supplierId, amountPaise: 100, mode: 'cash' })],
  ['return to', staff => saveSupplierReturn(staff, { supplierId, totalPaise: 100 })],
])('staff cannot %s a supplier', async (description, performAction) => {
  const staff = { ...context, user: { ...context.user, role: 'staff' } };
  await expect(performAction(staff)).rejects.toMatchObject({ code: 'suppliers:errors.ownerOnly' });
});

describe('expiry returns', () => {
  const addExpiringStock = (dayCount, fields) =>
    addTestStock(context, { expiry: addDays(getContextDate(context), dayCount), ...fields });

  test('group the stock inside the window by its supplier', async () => {
    await addExpiringStock(-1, { supplierId });
    await addExpiringStock(30, { supplierId });
    await addExpiringStock(31, { supplierId });
    await addExpiringStock(0);
    const query = { today: getContextDate(context), dayCount: 30 };
    expect(await listReturnGroups(database, query)).toMatchObject([
      { supplierId, batchCount: 2, expiredCount: 1 },
      { supplierId: null, batchCount: 1, expiredCount: 0 },
    ]);
  });

  test('take the stock out and lower the balance', async () => {
    const { batchId } = await addExpiringStock(-1);
    const lines = [{ batchId, quantity: 4 }];
    await saveSupplierReturn(context, { supplierId, lines, totalPaise: 32000 });
    expect(await getBatchQuantity(database, batchId)).toBe(6);
    expect(await getBalance()).toBe(18000);
  });

  test('spread the credit by MRP when a cost is unknown', async () => {
    const first = await addExpiringStock(-1, { mrpPaise: 1000, purchaseRatePaise: 900 });
    const second = await addExpiringStock(-1, { mrpPaise: 3000 });
    const lines = [first, second].map(({ batchId }) => ({ batchId, quantity: 1 }));
    const returnId = await saveSupplierReturn(context, { supplierId, lines, totalPaise: 2000 });
    expect((await getSupplierReturn(database, { returnId })).lines).toMatchObject([
      { amountPaise: 500 },
      { amountPaise: 1500 },
    ]);
  });

  test('cannot exceed the stock', async () => {
    const { batchId } = await addExpiringStock(-1);
    const input = { supplierId, lines: [{ batchId, quantity: 11 }], totalPaise: 0 };
    await expect(saveSupplierReturn(context, input)).rejects.toMatchObject({
      code: 'suppliers:errors.returnAboveStock',
    });
  });
});
