import { sellBatches } from '../../test/support/billing';
import { addTestStock, getBatchQuantity } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';
import { createId } from '../domain/ids';
import { cancelBill } from './billCancellation';
import { getBill } from './bills';
import { runWrite } from './changes';
import { getCustomer, saveCustomer } from './customers';

let context;
let batchId;
let billId;
let customerId;

const getDues = async () => (await getCustomer(context.database, { customerId })).duesPaise;

// Five of 10 units at ₹100 are sold, with ₹200 paid.
beforeEach(async () => {
  context = await createTestContext();
  ({ batchId } = await addTestStock(context, { quantity: 10, mrpPaise: 10000 }));
  customerId = await saveCustomer(context, { name: 'Asha Verma' });
  billId = await sellBatches(context, [{ batchId, quantity: 5 }], {
    customerId,
    receivedTenders: [{ mode: 'cash', amountPaise: 20000 }],
  });
});

test('cancelling restores stock', async () => {
  await cancelBill(context, { billId });

  expect(await getBatchQuantity(context.database, batchId)).toBe(10);
});

test('cancelling clears the dues of the bill', async () => {
  await cancelBill(context, { billId });

  expect(await getDues()).toBe(0);
});

test('cancelling records the reason, the author and the refund', async () => {
  await cancelBill(context, { billId, reason: 'Wrong item' });

  expect(await getBill(context.database, { billId })).toMatchObject({
    status: 'cancelled',
    cancelReason: 'Wrong item',
    cancelledBy: context.user.id,
    cancelRefundPaise: 20000,
  });
});

test('cancelling twice reverses the bill once', async () => {
  await Promise.all([cancelBill(context, { billId }), cancelBill(context, { billId })]);

  expect(await getBatchQuantity(context.database, batchId)).toBe(10);
});

test('staff cannot cancel', async () => {
  const staffContext = { ...context, user: { ...context.user, role: 'staff' } };

  await expect(cancelBill(staffContext, { billId })).rejects.toThrow('billing:errors.ownerOnly');
});

describe('after a return', () => {
  /** Records a return of `quantity` units, `refundPaise` in cash and the rest against dues. */
  const recordReturn = async ({ quantity, refundPaise, isRestocked = true }) => {
    const { lines } = await getBill(context.database, { billId });
    const totalPaise = quantity * 10000;
    const creditedPaise = totalPaise - refundPaise;
    const figures = { taxablePaise: totalPaise, cgstPaise: 0, sgstPaise: 0 };
    const source = { kind: 'sale_return', sourceId: billId };
    const saleReturn = { id: createId(), number: 'R1', billId, roundOffPaise: 0, ...figures };
    const line = { id: createId(), saleReturnId: saleReturn.id, billLineId: lines[0].id };
    await runWrite(context, ({ commit, stamp, today, createMovement, createDuesEntry }) =>
      commit('sale_return.create', {
        saleReturns: [
          { ...saleReturn, ...stamp, businessDate: today, totalPaise, creditedPaise, refundPaise },
        ],
        saleReturnLines: [{ ...line, ...figures, quantity, isRestocked, grossPaise: totalPaise }],
        stockMovements: isRestocked
          ? [createMovement({ ...source, batchId, quantityDelta: quantity })]
          : [],
        duesEntries: [createDuesEntry({ ...source, customerId, amountPaise: -creditedPaise })],
      })
    );
  };

  test('cancelling reverses only the remainder', async () => {
    await recordReturn({ quantity: 4, refundPaise: 10000 });

    await cancelBill(context, { billId });

    expect(await getBatchQuantity(context.database, batchId)).toBe(10);
    expect(await getDues()).toBe(0);
    expect((await getBill(context.database, { billId })).cancelRefundPaise).toBe(10000);
  });

  test('cancelling does not restock written-off units', async () => {
    await recordReturn({ quantity: 2, refundPaise: 0, isRestocked: false });

    await cancelBill(context, { billId });

    expect(await getBatchQuantity(context.database, batchId)).toBe(8);
  });

  test('that refunded more cash than was paid, cancelling is rejected', async () => {
    await recordReturn({ quantity: 4, refundPaise: 30000 });

    await expect(cancelBill(context, { billId })).rejects.toThrow('refundedAbovePaid');
  });
});
