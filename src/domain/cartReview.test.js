import { groupBatchRows } from './batches';
import { MAX_CART_LINES, createCart, createCartLine } from './cart';
import { reviewCart } from './cartReview';
import { createMedicineRow } from './medicines';

const STORE = { stateCode: '27', gstScheme: 'regular', staffDiscountLimitBasisPoints: 1000 };

/** Returns the problem type of a cart with `lineCount` lines of one ₹100 nil-rated item. */
const findProblemType = ({
  role = 'owner',
  customer = null,
  schedule = 'none',
  lineFields,
  lineCount = 1,
  ...cartFields
}) => {
  const medicine = createMedicineRow({ name: 'Crepe Bandage', gstRate: 0, schedule });
  const row = { id: 'row', batchNo: 'B1', expiry: null, unitsPerPack: 1, mrpPaise: 10000 };
  const batches = groupBatchRows(
    [{ ...row, medicineId: medicine.id, quantity: 9999 }],
    '2027-01-11'
  );
  const line = { ...createCartLine(medicine, { batch: batches[0], quantity: 1 }), ...lineFields };
  const cart = { ...createCart('bill'), lines: Array(lineCount).fill(line), ...cartFields };
  const medicinesById = { [medicine.id]: { ...medicine, batches } };
  return reviewCart(cart, { medicinesById, customer, store: STORE, user: { role } }).problem?.type;
};

const staffAtFivePercent = { role: 'staff', lineFields: { discountBasisPoints: 500 } };
const prescription = { doctorName: 'Dr Rao', patientName: 'Asha Verma' };

test.each([
  ['the most lines', { lineCount: MAX_CART_LINES, customer: { address: 'Pune' } }],
  ['staff discounts that reach the limit', { ...staffAtFivePercent, billDiscountPaise: 500 }],
  ['an owner discount above the staff limit', { lineFields: { discountBasisPoints: 5000 } }],
  ['a GSTIN of the same state', { customer: { gstin: '27ABCDE1234F1Z0' } }],
  ['₹50,000 with an address', { lineFields: { quantity: 500 }, customer: { address: 'Pune' } }],
  ['a Schedule H sale without a doctor', { schedule: 'H' }],
  ['a Schedule X sale with a doctor and a patient', { schedule: 'X', prescription }],
])('reviewCart accepts %s', (_, options) => {
  expect(findProblemType(options)).toBeUndefined();
});

test.each([
  ['no lines', { lineCount: 0 }, 'emptyCart'],
  ['too many lines', { lineCount: MAX_CART_LINES + 1 }, 'tooManyLines'],
  ['a zero quantity', { lineFields: { quantity: 0 } }, 'invalidQuantity'],
  ['a corrected batch number', { lineFields: { batchNo: 'B7' } }, 'batchChanged'],
  ['an amount off above the total', { billDiscountPaise: 10001 }, 'billDiscountTooLarge'],
  [
    'an amount off that passes the staff limit',
    { ...staffAtFivePercent, billDiscountPaise: 501 },
    'billDiscountTooLarge',
  ],
  ['₹50,000 without a customer', { lineFields: { quantity: 500 } }, 'buyerDetailsRequired'],
  [
    'a Schedule X sale without a patient',
    { schedule: 'X', prescription: { ...prescription, patientName: null } },
    'prescriptionRequired',
  ],
  ['UPI above the total', { receivedTenders: [{ mode: 'upi', amountPaise: 10001 }] }, 'overpaid'],
  ['a negative tender', { receivedTenders: [{ mode: 'cash', amountPaise: -1 }] }, 'invalidPayment'],
  [
    'a part payment without a customer',
    { receivedTenders: [{ mode: 'cash', amountPaise: 9999 }] },
    'customerRequired',
  ],
])('reviewCart blocks %s', (_, options, expectedType) => {
  expect(findProblemType(options)).toBe(expectedType);
});
