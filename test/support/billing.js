import { saveBill } from '../../src/database/billSaving';
import { createCart, createCartLine } from '../../src/domain/cart';
import { createId } from '../../src/domain/ids';

/** Returns a cart of `items`, each `{batchId, quantity, discountBasisPoints?}`, at today's prices. */
export const createTestCart = async (database, items, cartFields = {}) => {
  const lines = [];
  for (const { batchId, quantity = 1, discountBasisPoints = 0 } of items) {
    const batch = await database.get('SELECT * FROM batches WHERE id = ?', [batchId]);
    const medicine = await database.get('SELECT * FROM medicines WHERE id = ?', [batch.medicineId]);
    lines.push({ ...createCartLine(medicine, { batch, quantity }), discountBasisPoints });
  }
  return { ...createCart(createId()), lines, ...cartFields };
};

/** Saves a bill of `items` and returns its id. It is paid in cash unless `cartFields` differ. */
export const sellBatches = async (context, items, cartFields) =>
  saveBill(context, await createTestCart(context.database, items, cartFields));
