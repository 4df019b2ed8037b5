import {
  applyCustomer,
  createCart,
  createCartLine,
  listMedicineIds,
  spreadOverBatches,
} from '../domain/cart';
import { RuleError } from '../domain/errors';
import { createId } from '../domain/ids';
import { sumField } from '../domain/money';
import { getBill } from './bills';
import { getCartRecords } from './cartRecords';

/**
 * Returns a new `cart` with an earlier bill's customer, medicines and quantities, at today's
 * batches, prices and customer discount. `shortNames` lists the medicines that stock cannot cover.
 */
export const createRepeatCart = async (database, { billId, today }) => {
  const bill = await getBill(database, { billId });
  if (!bill) {
    throw new RuleError('billing:errors.billNotFound');
  }
  const medicineIds = listMedicineIds(bill.lines);
  const { customerId } = bill;
  const records = await getCartRecords(database, { medicineIds, customerId, today });

  const items = medicineIds.map(medicineId => {
    const soldLines = bill.lines.filter(line => line.medicineId === medicineId);
    const soldQuantity = sumField(soldLines, 'quantity');
    const medicine = records.medicinesById[medicineId];
    const batches = medicine?.archivedAt === null ? medicine.batches : [];
    const lines = spreadOverBatches(batches, soldQuantity).map(part =>
      createCartLine(medicine, part)
    );
    return { name: soldLines[0].name, lines, isShort: sumField(lines, 'quantity') < soldQuantity };
  });

  const cart = { ...createCart(createId()), lines: items.flatMap(item => item.lines) };
  return {
    cart: applyCustomer(cart, records.customer),
    shortNames: items.filter(item => item.isShort).map(item => item.name),
  };
};
