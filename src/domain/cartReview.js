import { calculateBillTotals, sumGross } from './billTotals';
import { MAX_CART_LINES, findLineBatch, haveSameBatch, sumBatchQuantity } from './cart';
import { getGstinStateCode } from './gst';
import { isIntegerInRange } from './integers';
import { BASIS_POINTS_PER_WHOLE, MAX_AMOUNT_PAISE } from './money';
import { MAX_QUANTITY } from './quantity';
import { hasOwnerRole } from './roles';
import { TENDER_MODES, settlePayment } from './tenders';

/** GST rules require the buyer's name and address from this taxable value. */
const BUYER_DETAILS_THRESHOLD_PAISE = 5_000_000;
const REGISTERED_SCHEDULES = ['H1', 'X'];

/**
 * @typedef {{type: string, details: object}} Problem A reason that blocks Save. Its message is
 *   `billing:errors.<type>`.
 */

const createProblem = (type, details = {}) => ({ type, details });

/** Returns the largest discount that `user` may give, in basis points. */
export const getDiscountLimit = (store, user) =>
  hasOwnerRole(user)
    ? BASIS_POINTS_PER_WHOLE
    : (store.staffDiscountLimitBasisPoints ?? BASIS_POINTS_PER_WHOLE);

/** Returns the largest amount off the bill that keeps `lines` within the discount limit. */
export const getMaxBillDiscount = (lines, limitBasisPoints) => {
  const linesAtLimit = lines.map(line => ({ ...line, discountBasisPoints: limitBasisPoints }));
  return Math.max(sumGross(lines) - sumGross(linesAtLimit), 0);
};

/** Returns the Problem of `line`, one of `lines`, or null. */
export const findLineProblem = (line, lines, { medicinesById, store, user }) => {
  const medicine = medicinesById[line.medicineId];
  const batch = medicine && findLineBatch(medicine.batches, line);
  const { name } = medicine ?? line;
  if (!batch) {
    return createProblem('emptyBatch', { name });
  }
  if (medicine.archivedAt !== null) {
    return createProblem('archivedMedicine', { name });
  }
  if (batch.isExpired) {
    return createProblem('expiredBatch', { name });
  }
  if (!haveSameBatch(batch, line)) {
    const type = batch.mrpPaise === line.mrpPaise ? 'batchChanged' : 'priceChanged';
    return createProblem(type, { name, amountPaise: batch.mrpPaise });
  }
  if (!isIntegerInRange(line.quantity, 1, MAX_QUANTITY)) {
    return createProblem('invalidQuantity', { name });
  }
  if (sumBatchQuantity(lines, batch) > batch.quantity) {
    return createProblem('insufficientStock', {
      name,
      availableQuantity: batch.quantity,
      unitsPerPack: batch.unitsPerPack,
      packUnit: medicine.packUnit,
      looseUnit: medicine.looseUnit,
    });
  }
  if (medicine.gstRate === null) {
    return createProblem('missingGstRate', { name });
  }
  const limitBasisPoints = getDiscountLimit(store, user);
  return isIntegerInRange(line.discountBasisPoints, 0, limitBasisPoints)
    ? null
    : createProblem('discountLimit', { limitBasisPoints });
};

const findItemProblem = ({ lines }, environment) => {
  if (lines.length === 0) {
    return createProblem('emptyCart');
  }
  if (lines.length > MAX_CART_LINES) {
    return createProblem('tooManyLines', { maxLineCount: MAX_CART_LINES });
  }
  return lines.map(line => findLineProblem(line, lines, environment)).find(Boolean);
};

const findAmountProblem = ({ lines, billDiscountPaise }, totals, { store, user }) => {
  if (totals.subtotalPaise > MAX_AMOUNT_PAISE) {
    return createProblem('totalTooLarge', { amountPaise: MAX_AMOUNT_PAISE });
  }
  const maxDiscountPaise = getMaxBillDiscount(lines, getDiscountLimit(store, user));
  return isIntegerInRange(billDiscountPaise, 0, maxDiscountPaise)
    ? null
    : createProblem('billDiscountTooLarge', { amountPaise: maxDiscountPaise });
};

const findBuyerProblem = (totals, { customer, store }) => {
  if (customer?.gstin && getGstinStateCode(customer.gstin) !== store.stateCode) {
    return createProblem('interState');
  }
  return totals.taxablePaise >= BUYER_DETAILS_THRESHOLD_PAISE && !customer?.address
    ? createProblem('buyerDetailsRequired', { amountPaise: BUYER_DETAILS_THRESHOLD_PAISE })
    : null;
};

const findPrescriptionProblem = ({ prescription }, registeredLine) =>
  registeredLine && !(prescription?.doctorName && prescription.patientName)
    ? createProblem('prescriptionRequired', {
        name: registeredLine.name,
        schedule: registeredLine.schedule,
      })
    : null;

const isValidTender = ({ mode, amountPaise }) =>
  TENDER_MODES.includes(mode) && isIntegerInRange(amountPaise, 0, MAX_AMOUNT_PAISE);

const findPaymentProblem = ({ receivedTenders }, payment, { customer }) => {
  if (receivedTenders && !receivedTenders.every(isValidTender)) {
    return createProblem('invalidPayment');
  }
  if (payment.overpaidPaise > 0) {
    return createProblem('overpaid', { amountPaise: payment.overpaidPaise });
  }
  return payment.duePaise > 0 && !customer
    ? createProblem('customerRequired', { amountPaise: payment.duePaise })
    : null;
};

/** Returns `line` with its medicine's current tax rate and schedule, which do not change a price. */
const applyMedicineDetails = (line, { medicinesById, store }) => {
  const { name, gstRate, schedule } = medicinesById[line.medicineId] ?? line;
  return {
    ...line,
    name,
    schedule,
    gstRate: store.gstScheme === 'composition' ? 0 : (gstRate ?? 0),
  };
};

/**
 * Prices a cart and finds the first Problem that blocks its save. New Bill calls this on every
 * change, and `saveBill` calls it again inside the transaction.
 *
 * @param {{medicinesById: object, customer: ?object, store: object, user: object}}
 *   environment `medicinesById` holds the cart's medicines with their batches in stock.
 */
export const reviewCart = (cart, environment) => {
  const lines = cart.lines.map(line => applyMedicineDetails(line, environment));
  const totals = calculateBillTotals(lines, Math.min(cart.billDiscountPaise, sumGross(lines)));
  const payment = settlePayment(totals.totalPaise, cart);
  const registeredLine = lines.find(line => REGISTERED_SCHEDULES.includes(line.schedule));
  const problem =
    findItemProblem(cart, environment) ??
    findAmountProblem(cart, totals, environment) ??
    findBuyerProblem(totals, environment) ??
    findPrescriptionProblem(cart, registeredLine) ??
    findPaymentProblem(cart, payment, environment);
  return { lines, totals, payment, problem, isPrescriptionRequired: Boolean(registeredLine) };
};
