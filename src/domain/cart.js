import { getBatchKey } from './batches';
import { sumGross } from './billTotals';
import { RuleError } from './errors';
import { createId } from './ids';
import { roundToRupee, sumField } from './money';

export const MAX_CART_LINES = 500;

/**
 * @typedef {object} CartLine The item and price as they were shown when the line was added.
 * @property {string} id
 * @property {string} medicineId
 * @property {string} batchId Any row of the sellable batch.
 * @property {string} batchNo
 * @property {string|null} expiry
 * @property {number} mrpPaise Per pack.
 * @property {number} unitsPerPack
 * @property {number} quantity In base units.
 * @property {number} discountBasisPoints
 */

/**
 * Returns an empty cart. `billId` is assigned before the save, so that saving twice makes one bill.
 * `discountBasisPoints` is the discount of new lines, and `isCustomerDiscount` marks it as the
 * default of the customer. `billDiscountPaise` is an amount off the bill.
 */
export const createCart = billId => ({
  billId,
  lines: [],
  customerId: null,
  customerName: null,
  discountBasisPoints: 0,
  isCustomerDiscount: false,
  billDiscountPaise: 0,
  prescription: null,
  paymentMode: 'cash',
  receivedTenders: null,
});

export const listMedicineIds = lines => [...new Set(lines.map(line => line.medicineId))];

export const calculateCartTotal = ({ lines, billDiscountPaise }) =>
  roundToRupee(Math.max(sumGross(lines) - billDiscountPaise, 0));

// Percentages never stack: a percentage on the bill replaces each line's.
const applyPercent = (cart, discountBasisPoints, isCustomerDiscount) => ({
  ...cart,
  discountBasisPoints,
  isCustomerDiscount,
  lines: cart.lines.map(line => ({ ...line, discountBasisPoints })),
});

/** Returns `cart` with a discount on the bill. An unchanged percentage keeps each line's own. */
export const applyBillDiscount = (cart, { discountBasisPoints, billDiscountPaise }) => ({
  ...(discountBasisPoints === cart.discountBasisPoints
    ? cart
    : applyPercent(cart, discountBasisPoints, false)),
  billDiscountPaise,
});

/** Returns `cart` for `customer`, or null. A customer's default discount comes and goes with them. */
export const applyCustomer = (cart, customer) => {
  const discountBasisPoints = customer?.defaultDiscountBasisPoints ?? 0;
  const hasDefaultDiscount = discountBasisPoints > 0;
  return {
    ...(hasDefaultDiscount || cart.isCustomerDiscount
      ? applyPercent(cart, discountBasisPoints, hasDefaultDiscount)
      : cart),
    customerId: customer?.id ?? null,
    customerName: customer?.name ?? null,
  };
};

/** Returns a new cart that keeps only the customer of `cart`, with their default discount. */
export const restartCart = ({ customerId, customerName, ...cart }, billId) => ({
  ...createCart(billId),
  customerId,
  customerName,
  isCustomerDiscount: cart.isCustomerDiscount,
  discountBasisPoints: cart.isCustomerDiscount ? cart.discountBasisPoints : 0,
});

/** Returns the fields that a cart line copies from a sellable batch. */
export const copyBatchFields = ({ id, batchNo, expiry, unitsPerPack, mrpPaise }) => ({
  batchId: id,
  batchNo,
  expiry,
  unitsPerPack,
  mrpPaise,
});

export const createCartLine = (medicine, { batch, quantity }) => ({
  id: createId(),
  medicineId: medicine.id,
  name: medicine.name,
  schedule: medicine.schedule,
  gstRate: medicine.gstRate,
  packUnit: medicine.packUnit,
  looseUnit: medicine.looseUnit,
  ...copyBatchFields(batch),
  quantity,
  discountBasisPoints: 0,
});

export const haveSameBatch = (left, right) => getBatchKey(left) === getBatchKey(right);

const findBatchByRow = (batches, batchId) =>
  batches.find(batch => batch.rows.some(row => row.id === batchId));

/** Returns the batch of `line`. It is found by its row if it was edited after the line was added. */
export const findLineBatch = (batches, line) => {
  const key = getBatchKey(line);
  return batches.find(batch => batch.key === key) ?? findBatchByRow(batches, line.batchId);
};

/** Returns the base units that `lines` take from `batch`. */
export const sumBatchQuantity = (lines, batch) =>
  sumField(
    lines.filter(line => line.medicineId === batch.medicineId && haveSameBatch(line, batch)),
    'quantity'
  );

/** Returns the earliest-expiry unexpired batch that `lines` do not use up. */
export const findUnusedBatch = (batches, lines) =>
  batches.find(batch => !batch.isExpired && batch.quantity > sumBatchQuantity(lines, batch));

/**
 * Returns the batch and quantity for one more pack of a stocked `medicine`, or for its last loose
 * units. `batchId` overrides the earliest-expiry default. Throws a RuleError if nothing can be sold.
 */
export const choosePack = (medicine, lines, batchId) => {
  const details = { name: medicine.name };
  if (medicine.archivedAt !== null) {
    throw new RuleError('billing:errors.archivedMedicine', details);
  }
  const candidates = batchId
    ? [findBatchByRow(medicine.batches, batchId)].filter(Boolean)
    : medicine.batches;
  if (candidates.length === 0) {
    throw new RuleError('billing:errors.outOfStock', details);
  }
  const unexpiredBatches = candidates.filter(batch => !batch.isExpired);
  if (unexpiredBatches.length === 0) {
    throw new RuleError('billing:errors.expiredBatch', details);
  }
  const batch = findUnusedBatch(candidates, lines) ?? unexpiredBatches.at(-1);
  return { batch, quantity: Math.min(batch.unitsPerPack, sumField(unexpiredBatches, 'quantity')) };
};

/**
 * Spreads `quantity` over unexpired batches, earliest expiry first. Returns `[{batch, quantity}]`,
 * which sums to less than `quantity` when stock runs out.
 */
export const spreadOverBatches = (batches, quantity) => {
  const parts = [];
  for (const batch of batches) {
    const remainingQuantity = quantity - sumField(parts, 'quantity');
    if (!batch.isExpired && remainingQuantity > 0) {
      parts.push({ batch, quantity: Math.min(batch.quantity, remainingQuantity) });
    }
  }
  return parts;
};

/** Returns the quantity one step up or down: a pack for whole packs, otherwise one loose unit. */
export const stepQuantity = ({ quantity, unitsPerPack }, direction) =>
  quantity + direction * (quantity % unitsPerPack === 0 ? unitsPerPack : 1);
