import { createTestCart, sellBatches } from '../../test/support/billing';
import { addTestStock, getBatchQuantity } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';
import { sumField } from '../domain/money';
import { saveBill } from './billSaving';
import { getBill, listBills } from './bills';
import { getCustomer, saveCustomer } from './customers';

let context;
let database;

beforeEach(async () => {
  context = await createTestContext();
  database = context.database;
});

const sellAndGetBill = async (items, cartFields) =>
  getBill(database, { billId: await sellBatches(context, items, cartFields) });

const expectRejection = (promise, type, details = {}) =>
  expect(promise).rejects.toMatchObject({ code: `billing:errors.${type}`, details });

describe('a saved bill', () => {
  test('has the tax split of its lines', async () => {
    const item = await addTestStock(context, { mrpPaise: 11200, gstRate: 12 });

    expect(await sellAndGetBill([item])).toMatchObject({
      taxablePaise: 10000,
      cgstPaise: 600,
      sgstPaise: 600,
      totalPaise: 11200,
      status: 'active',
    });
  });

  test('reduces stock', async () => {
    const { batchId } = await addTestStock(context, { quantity: 10 });

    await sellBatches(context, [{ batchId, quantity: 3 }]);

    expect(await getBatchQuantity(database, batchId)).toBe(7);
  });

  test('adds its unpaid part to the dues of the customer', async () => {
    const item = await addTestStock(context, { mrpPaise: 50000 });
    const customerId = await saveCustomer(context, { name: 'Asha Verma' });

    await sellBatches(context, [item], {
      customerId,
      receivedTenders: [{ mode: 'cash', amountPaise: 20000 }],
    });

    expect((await getCustomer(database, { customerId })).duesPaise).toBe(30000);
  });

  test('keeps the name that its buyer had', async () => {
    const item = await addTestStock(context);
    const customerId = await saveCustomer(context, { name: 'Asha Verma' });
    const billId = await sellBatches(context, [item], { customerId });

    await saveCustomer(context, { id: customerId, name: 'Asha Rao' });

    expect((await getBill(database, { billId })).buyer.name).toBe('Asha Verma');
  });

  test('of a composition dealer has no tax', async () => {
    const item = await addTestStock(context, { mrpPaise: 11200, gstRate: 12 });
    await database.run("UPDATE stores SET gstScheme = 'composition'");

    expect(await sellAndGetBill([item])).toMatchObject({
      taxablePaise: 11200,
      cgstPaise: 0,
      lines: [{ gstRate: 0 }],
    });
  });

  test('has a valid GST invoice number at sequence 999999', async () => {
    const item = await addTestStock(context);
    await sellBatches(context, [item]);
    await database.run("UPDATE stores SET name = 'Sri Venkateswara Medicals'");
    await database.run("UPDATE stores SET invoicePrefix = 'SVMX'");
    await database.run('UPDATE documentCounters SET lastNumber = 999998');

    const { number } = await sellAndGetBill([item]);

    expect(number).toMatch(/^[A-Z1-9][A-Z0-9/-]{0,15}$/);
    expect(number).toMatch(/-999999$/);
  });
});

describe('a batch that spans several rows', () => {
  const addTwoRows = async () => {
    const fields = { mrpPaise: 3350, unitsPerPack: 15, gstRate: 5 };
    const first = await addTestStock(context, { ...fields, quantity: 4, purchaseRatePaise: 2000 });
    const second = await addTestStock(context, {
      ...fields,
      medicineId: first.medicineId,
      quantity: 30,
      purchaseRatePaise: 2100,
    });
    return [first, second];
  };

  test('gives one bill line per row, each with its own cost', async () => {
    const [{ batchId }] = await addTwoRows();

    const { lines } = await sellAndGetBill([{ batchId, quantity: 11 }]);

    expect(lines).toMatchObject([
      { position: 0, quantity: 4, costAtSalePaise: 2000 },
      { position: 0, quantity: 7, costAtSalePaise: 2100 },
    ]);
  });

  test('gives lines that sum to the bill', async () => {
    const [{ batchId }] = await addTwoRows();

    const bill = await sellAndGetBill([{ batchId, quantity: 11 }]);

    expect(sumField(bill.lines, 'taxablePaise')).toBe(bill.taxablePaise);
    expect(sumField(bill.lines, 'cgstPaise')).toBe(bill.cgstPaise);
  });

  test('leaves no row negative when two cart lines share it', async () => {
    const [{ batchId }] = await addTwoRows();

    await sellBatches(context, [
      { batchId, quantity: 3 },
      { batchId, quantity: 3 },
    ]);

    expect(await getBatchQuantity(database, batchId)).toBe(0);
  });
});

test('saving one cart twice at once makes one bill', async () => {
  const { batchId } = await addTestStock(context, { quantity: 10 });
  const cart = await createTestCart(database, [{ batchId }]);

  await Promise.all([saveBill(context, cart), saveBill(context, cart)]);

  expect(await listBills(database, { limit: 10 })).toHaveLength(1);
  expect(await getBatchQuantity(database, batchId)).toBe(9);
});

describe('saveBill rejects', () => {
  test('lines of 50 and 20 from a batch of 50, naming the 50 available', async () => {
    const { batchId } = await addTestStock(context, { quantity: 50 });
    const items = [50, 20].map(quantity => ({ batchId, quantity }));

    await expectRejection(sellBatches(context, items), 'insufficientStock', {
      availableQuantity: 50,
    });
  });

  test('a cart whose stock was sold after it was filled', async () => {
    const item = await addTestStock(context, { quantity: 1 });
    const cart = await createTestCart(database, [item]);
    await sellBatches(context, [item]);

    await expectRejection(saveBill(context, cart), 'emptyBatch');
  });

  test('a cart whose price changed after it was filled', async () => {
    const cart = await createTestCart(database, [await addTestStock(context)]);
    await database.run('UPDATE batches SET mrpPaise = 12000');

    await expectRejection(saveBill(context, cart), 'priceChanged', { amountPaise: 12000 });
  });

  test.each([
    ['an expired batch', "UPDATE batches SET expiry = '2020-01-31'", 'expiredBatch'],
    ['an archived medicine', 'UPDATE medicines SET archivedAt = 1', 'archivedMedicine'],
    ['a medicine without a GST rate', 'UPDATE medicines SET gstRate = NULL', 'missingGstRate'],
    ['an H1 sale without a doctor', "UPDATE medicines SET schedule = 'H1'", 'prescriptionRequired'],
  ])('%s', async (_, statement, type) => {
    const cart = await createTestCart(database, [await addTestStock(context)]);
    await database.run(statement);

    await expectRejection(saveBill(context, cart), type);
  });

  test('credit without a customer', async () => {
    const item = await addTestStock(context);

    await expectRejection(
      sellBatches(context, [item], { paymentMode: 'credit' }),
      'customerRequired'
    );
  });

  test('a customer with a GSTIN of another state', async () => {
    const item = await addTestStock(context);
    const customerId = await saveCustomer(context, { name: 'Rao', gstin: '29ABCDE1234F1ZW' });

    await expectRejection(sellBatches(context, [item], { customerId }), 'interState');
  });

  test('a staff discount above the limit of the store', async () => {
    const { batchId } = await addTestStock(context);
    await database.run('UPDATE stores SET staffDiscountLimitBasisPoints = 1000');
    const staffContext = { ...context, user: { ...context.user, role: 'staff' } };

    await expectRejection(
      sellBatches(staffContext, [{ batchId, discountBasisPoints: 1001 }]),
      'discountLimit'
    );
  });
});
