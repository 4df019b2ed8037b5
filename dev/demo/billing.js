import { cancelBill } from '../../src/database/billCancellation';
import { saveBill } from '../../src/database/billSaving';
import { saveCustomer } from '../../src/database/customers';
import { listDoctors } from '../../src/database/doctors';
import { listInventory } from '../../src/database/inventory';
import {
  applyCustomer,
  calculateCartTotal,
  createCart,
  createCartLine,
  spreadOverBatches,
} from '../../src/domain/cart';
import { addDays, getBusinessDate, getStartOfDate } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
import { suggestCashAmounts } from '../../src/domain/tenders';

const HOUR_MS = 60 * 60 * 1000;
const HISTORY_DAY_COUNT = 45;
const OPENING_HOUR = 8;
const CLOSING_HOUR = 21.5;
// Early in the morning, today's bills reach back into the night to span this long.
const MIN_BILLING_SPAN_MS = 4 * HOUR_MS;

// Sales leave this many packs, so that they raise no low-stock alert of their own.
const RESERVED_PACK_COUNT = 8;

const VISITING_DOCTOR = { id: null, name: 'Dr Nitin Gokhale', address: 'Civil Hospital, Pune' };

const CUSTOMERS = [
  { name: 'Asha Verma', phone: '9000000101', address: '12 Tilak Road, Pune' },
  { name: 'Ramesh Kulkarni', phone: '9000000102', defaultDiscountBasisPoints: 1000 },
  { name: 'Farida Shaikh', phone: '9000000103' },
  { name: 'Joseph D’Souza', phone: '9000000104', defaultDiscountBasisPoints: 500 },
  { name: 'Meena Iyer', phone: '9000000105', address: 'B-7 Shanti Kunj, Erandwane, Pune' },
  { name: 'Harpreet Singh', phone: '9000000106' },
  { name: 'सुनीता पाटील', phone: '9000000107' },
  { name: 'Vikram Joshi', phone: '9000000108' },
  { name: 'Lakshmi Narayanan', phone: '9000000109', defaultDiscountBasisPoints: 1000 },
  { name: 'Imran Pathan', phone: null },
  {
    name: 'Sahyadri Nursing Home',
    phone: '9000000111',
    gstin: '27ABCDE5678K1Z1',
    address: '40 Karve Road, Pune 411004',
  },
];

const listBillTimes = (date, billCount, { random, now }) => {
  const startOfDate = getStartOfDate(date);
  const endTime = Math.min(startOfDate + CLOSING_HOUR * HOUR_MS, now);
  const openingTime = startOfDate + OPENING_HOUR * HOUR_MS;
  const startTime = Math.max(startOfDate, Math.min(openingTime, endTime - MIN_BILLING_SPAN_MS));
  return Array.from({ length: billCount }, () => random.getInteger(startTime, endTime)).sort();
};

/** Returns the lines of one medicine, and takes their units from its in-memory `batches`. */
const takeLines = (medicine, random) => {
  const { unitsPerPack } = medicine;
  const quantity =
    unitsPerPack > 1 && random.hasChance(0.25)
      ? random.getInteger(2, unitsPerPack - 1)
      : unitsPerPack * random.pickItem([1, 1, 1, 1, 2, 2, 3]);
  if (medicine.quantity - quantity < RESERVED_PACK_COUNT * unitsPerPack) {
    return [];
  }
  medicine.quantity -= quantity;
  const stockedBatches = medicine.batches.filter(batch => batch.quantity > 0);
  return spreadOverBatches(stockedBatches, quantity).map(part => {
    part.batch.quantity -= part.quantity;
    return createCartLine(medicine, part);
  });
};

const choosePayment = (cart, random) => {
  const totalPaise = calculateCartTotal(cart);
  const partPaise = Math.floor(totalPaise / 20000) * 10000;
  const receiveCash = (amountPaise, ...otherTenders) => ({
    receivedTenders: [{ mode: 'cash', amountPaise }, ...otherTenders],
  });
  if (cart.customerId && random.hasChance(0.15)) {
    return random.pickItem([{ paymentMode: 'credit' }, receiveCash(partPaise)]);
  }
  if (random.hasChance(0.04)) {
    return receiveCash(partPaise, { mode: 'upi', amountPaise: totalPaise - partPaise });
  }
  return random.pickItem([
    { paymentMode: 'cash' },
    { paymentMode: 'cash' },
    receiveCash(suggestCashAmounts(totalPaise).at(-1) ?? totalPaise),
    { paymentMode: 'upi' },
    { paymentMode: 'upi' },
    { paymentMode: 'upi' },
    { paymentMode: 'card' },
  ]);
};

const createRandomCart = ({ medicines, customers, doctors }, random) => {
  const itemCount = random.pickItem([1, 2, 2, 3, 3, 3, 4, 5]);
  const items = new Set(Array.from({ length: itemCount }, () => random.pickItem(medicines)));
  const lines = [...items].flatMap(medicine => takeLines(medicine, random));
  const customer = random.hasChance(0.3) ? random.pickItem(customers) : null;
  const cart = applyCustomer({ ...createCart(createId()), lines }, customer);
  const doctor = random.pickItem([...doctors, VISITING_DOCTOR]);
  const prescription = {
    doctorId: doctor.id,
    doctorName: doctor.name,
    doctorAddress: doctor.address,
    patientName: (customer ?? random.pickItem(customers.slice(0, -1))).name,
    patientAddress: customer?.address ?? null,
  };
  const isPrescribed = lines.some(line => ['H1', 'X'].includes(line.schedule));
  return {
    ...cart,
    ...choosePayment(cart, random),
    prescription: isPrescribed ? prescription : null,
  };
};

export const seedBilling = async (context, { random, setTime, now, isMainStore, staffContext }) => {
  const today = getBusinessDate(now);
  setTime(getStartOfDate(addDays(today, -HISTORY_DAY_COUNT)));
  const customers = [];
  for (const fields of CUSTOMERS) {
    customers.push({ ...fields, id: await saveCustomer(context, fields) });
  }
  const inventory = await listInventory(context.database, {
    filter: 'all',
    today,
    limit: 500,
    offset: 0,
  });
  const records = {
    customers,
    medicines: inventory.filter(medicine => medicine.gstRate !== null && !medicine.isLowStock),
    doctors: await listDoctors(context.database, { limit: 10, offset: 0 }),
  };

  for (let age = HISTORY_DAY_COUNT; age >= 0; age -= 1) {
    const mainBillCount = age === 0 ? 24 : random.getInteger(19, 25) - Math.floor(age / 6);
    const billCount = isMainStore ? mainBillCount : Math.ceil(mainBillCount / 3);
    for (const time of listBillTimes(addDays(today, -age), billCount, { random, now })) {
      const cart = createRandomCart(records, random);
      if (cart.lines.length > 0) {
        setTime(time);
        const billId = await saveBill(random.hasChance(0.55) ? staffContext : context, cart);
        if (random.hasChance(0.015)) {
          await cancelBill(context, { billId, reason: 'Billed twice by mistake' });
        }
      }
    }
  }
};
