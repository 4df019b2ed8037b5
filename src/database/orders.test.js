import { sellBatches } from '../../test/support/billing';
import {
  addTestPurchase,
  addTestSupplier,
  getContextDate,
} from '../../test/support/purchaseFixtures';
import { addTestStock } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';

import { countUnorderedMedicines, generateOrders } from './orderGeneration';
import { getOrder, listOrders, moveOrderLine, reorderUndelivered, updateOrder } from './orders';
import { createOrderDraft } from './purchaseDrafts';
import { listRecentSales } from './recentSales';
import { getRow } from './rows';
import { listOpenShortages, saveShortage } from './shortages';
import { setSupplierArchived } from './suppliers';

let context;
let database;
let today;
let supplierId;

beforeEach(async () => {
  context = await createTestContext();
  database = context.database;
  today = getContextDate(context);
  supplierId = await addTestSupplier(context);
});

const addLowStock = fields =>
  addTestStock(context, { quantity: 2, reorderLevel: 5, supplierId, ...fields });

const generateAndList = async () => {
  await generateOrders(context);
  return listOrders(database);
};

describe('Generate', () => {
  test('orders from the last supplier, and leaves the rest unassigned', async () => {
    const { medicineId } = await addLowStock({ quantity: 1, supplierId: null });
    await addTestStock(context, { medicineId, quantity: 1, supplierId });
    await addLowStock({ name: 'Iodine', supplierId: null });
    await addLowStock({ name: 'Gauze', quantity: 6 });
    expect(await generateAndList()).toMatchObject([
      { supplierId, status: 'draft', lines: [{ medicineId, packCount: 8 }] },
      { supplierId: null, lines: [{ name: 'Iodine' }] },
    ]);
  });

  test('prefers the preferred supplier to the last one', async () => {
    const preferredSupplierId = await addTestSupplier(context, { name: 'Other' });
    await addLowStock({ preferredSupplierId });
    expect(await generateAndList()).toMatchObject([{ supplierId: preferredSupplierId }]);
  });

  test('does not order from an archived supplier', async () => {
    await addLowStock();
    await setSupplierArchived(context, { supplierId, isArchived: true });
    expect(await generateAndList()).toMatchObject([{ supplierId: null }]);
  });

  test("adds to the supplier's draft and keeps its edited quantities", async () => {
    await addLowStock();
    const [{ id: orderId, lines }] = await generateAndList();
    await updateOrder(context, { orderId, lines: [{ ...lines[0], packCount: 50 }] });
    await addLowStock({ name: 'Iodine' });
    expect(await generateAndList()).toMatchObject([
      { id: orderId, lines: [{ packCount: 50 }, { name: 'Iodine' }] },
    ]);
  });

  test.each([
    ['draft', 0],
    ['sent', 0],
    ['received', 1],
    ['cancelled', 1],
  ])('after a %s order adds %i lines for the same item', async (status, expected) => {
    await addLowStock();
    const [{ id: orderId }] = await generateAndList();
    await updateOrder(context, { orderId, status });
    expect(await countUnorderedMedicines(database, { today })).toBe(expected);
    expect(await generateOrders(context)).toBe(expected);
  });

  test('lists a shortage once', async () => {
    await addLowStock({ name: 'Iodine' });
    await saveShortage(context, { name: 'iodine' });
    await saveShortage(context, { name: 'Knee Cap' });
    expect(await generateAndList()).toMatchObject([
      { lines: [{ name: 'Iodine', packCount: 8 }] },
      { lines: [{ name: 'Knee Cap', medicineId: null, packCount: 1 }] },
    ]);
    expect(await listOpenShortages(database)).toEqual([]);
  });

  test('is refused while earlier orders are still downloading', async () => {
    await database.run('UPDATE syncState SET historyCursor = 5');
    const expected = { code: 'purchases:errors.historyDownloading' };
    await expect(generateOrders(context)).rejects.toMatchObject(expected);
  });

  test('is refused to staff', async () => {
    const staff = await createTestContext({ role: 'staff' });
    const expected = { code: 'suppliers:errors.ownerOnly' };
    await expect(generateOrders(staff)).rejects.toMatchObject(expected);
  });
});

test('moving a line makes its new supplier the preferred one', async () => {
  const { medicineId } = await addLowStock({ supplierId: null });
  const [{ id: orderId, lines }] = await generateAndList();
  await moveOrderLine(context, { orderId, lines, movedLine: lines[0], supplierId });
  expect(await listOrders(database)).toMatchObject([{ supplierId, lines }]);
  expect((await getRow(database, 'medicines', medicineId)).preferredSupplierId).toBe(supplierId);
});

test('an unassigned order cannot be sent', async () => {
  await addLowStock({ supplierId: null });
  const [{ id: orderId }] = await generateAndList();
  await expect(updateOrder(context, { orderId, status: 'sent' })).rejects.toMatchObject({
    code: 'orders:errors.missingSupplier',
  });
});

test('an order prefills its purchase', async () => {
  const { medicineId } = await addLowStock();
  const [{ id: orderId }] = await generateAndList();
  expect(await createOrderDraft(database, { orderId, today })).toMatchObject({
    supplierId,
    lines: [{ medicine: { id: medicineId }, packCount: 8, mrpPaise: 11200 }],
  });
});

test('what a received order did not deliver can be ordered again, once', async () => {
  const { medicineId } = await addLowStock();
  const [{ id: orderId }] = await generateAndList();
  await addTestPurchase(context, { supplierId, orderId, lines: [{ medicineId, packCount: 5 }] });

  await reorderUndelivered(context, { orderId });

  expect(await listOrders(database)).toMatchObject([{ lines: [{ medicineId, packCount: 3 }] }]);
  expect(await getOrder(database, { orderId, today })).toMatchObject({
    status: 'received',
    lines: [{ undeliveredCount: 3, isReorderable: false }],
  });
});

test('recent sales count the items that sold on two bills or more', async () => {
  const regular = await addTestStock(context, { name: 'Iodine' });
  const rare = await addTestStock(context, { name: 'Gauze' });
  await sellBatches(context, [
    { batchId: regular.batchId, quantity: 2 },
    { batchId: rare.batchId },
  ]);
  await sellBatches(context, [{ batchId: regular.batchId, quantity: 3 }]);
  expect(await listRecentSales(database, { today })).toMatchObject([
    { name: 'Iodine', soldQuantity: 5, dayCount: 1 },
  ]);
});
