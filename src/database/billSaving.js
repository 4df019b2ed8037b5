import { createBillFields, createBillLines } from '../domain/billDocument';
import { listMedicineIds } from '../domain/cart';
import { reviewCart } from '../domain/cartReview';
import { RuleError } from '../domain/errors';
import { isBillSaved } from './bills';
import { getCartRecords } from './cartRecords';
import { runWrite } from './changes';

const readEnvironment = async ({ tx, today }, { storeId, user }, cart) => ({
  user,
  store: await tx.get('SELECT * FROM stores WHERE id = ?', [storeId]),
  ...(await getCartRecords(tx, {
    medicineIds: listMedicineIds(cart.lines),
    customerId: cart.customerId,
    today,
  })),
});

/**
 * Saves `cart` as a bill and returns its id. Every rule is checked against the rows inside the
 * transaction. A cart whose `billId` is already saved changes nothing.
 */
export const saveBill = (context, cart) =>
  runWrite(context, async write => {
    const { billId } = cart;
    if (await isBillSaved(write.tx, { billId })) {
      return billId;
    }
    const environment = await readEnvironment(write, context, cart);
    const review = reviewCart(cart, environment);
    if (review.problem) {
      throw new RuleError(`billing:errors.${review.problem.type}`, review.problem.details);
    }

    const bill = {
      ...createBillFields(cart, review, environment),
      ...write.stamp,
      number: await write.takeDocumentNumber('bill'),
      businessDate: write.today,
    };
    const billLines = createBillLines(billId, review, environment);
    const source = { kind: 'sale', sourceId: billId };
    const { duePaise } = review.payment;
    await write.commit('bill.create', {
      bills: [bill],
      billLines,
      stockMovements: billLines.map(({ batchId, quantity }) =>
        write.createMovement({ ...source, batchId, quantityDelta: -quantity })
      ),
      duesEntries:
        duePaise > 0
          ? [
              write.createDuesEntry({
                ...source,
                customerId: bill.customerId,
                amountPaise: duePaise,
              }),
            ]
          : [],
    });
    return billId;
  });
