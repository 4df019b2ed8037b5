import { saveAppointment } from '../../src/database/appointments';
import { getCustomer, saveCustomer, searchCustomers } from '../../src/database/customers';
import { listDoctors } from '../../src/database/doctors';
import { recordPayment, reversePayment } from '../../src/database/payments';
import { saveSaleReturn } from '../../src/database/saleReturns';
import { addDays, getBusinessDate, getStartOfDate } from '../../src/domain/dates';

const HOUR_MS = 60 * 60 * 1000;
const RETURN_COUNT = 3;
const RETURN_DELAY_MS = 24 * HOUR_MS;
const RETURN_REASONS = ['Doctor changed the prescription', 'Bought extra', 'Pack was damaged'];

// Name, opening dues, then each payment as [days ago, amount, mode].
const ACCOUNTS = [
  ['Asha Verma', 180000, [28, 50000, 'cash'], [12, 100000, 'upi']],
  ['Ramesh Kulkarni', 340000, [35, 100000, 'upi'], [18, 100000, 'upi'], [0, 50000, 'cash']],
  ['Sahyadri Nursing Home', 1860000, [21, 1000000, 'upi']],
  ['Harpreet Singh', 96000, [6, 50000, 'card']],
];

// Name, and the advance left after paying all dues.
const SETTLED_ACCOUNTS = [
  ['Meena Iyer', 50000],
  ['Farida Shaikh', 0],
  ['Imran Pathan', 0],
];

// Days from today, hour, customer, status and note.
const APPOINTMENTS = [
  [-3, 11, 'Vikram Joshi', 'done', 'Blood pressure check'],
  [0, 9.5, 'Meena Iyer', 'done', 'Monthly refill'],
  [0, 17, 'Ramesh Kulkarni', 'booked', 'Bring last reports'],
  [0, 18.5, 'Farida Shaikh', 'booked', null],
  [1, 10.5, 'Asha Verma', 'booked', 'Follow-up visit'],
  [1, 16, 'Imran Pathan', 'cancelled', null],
  [4, 12, 'Lakshmi Narayanan', 'booked', 'Monthly refill'],
  [9, 11, 'Harpreet Singh', 'booked', null],
];

const seedPayments = async (context, idsByName, { now, setTime, staffContext }) => {
  setTime(now - 50 * HOUR_MS);
  const erroneousPayment = {
    customerId: idsByName['Harpreet Singh'],
    amountPaise: 20000,
    mode: 'cash',
  };
  await reversePayment(context, { paymentId: await recordPayment(context, erroneousPayment) });

  setTime(now);
  for (const [name, openingDuesPaise, ...payments] of ACCOUNTS) {
    const customerId = idsByName[name];
    await saveCustomer(context, { id: customerId, openingDuesPaise });
    for (const [age, amountPaise, mode] of payments) {
      const businessDate = addDays(getBusinessDate(now), -age);
      await recordPayment(staffContext, { customerId, amountPaise, mode, businessDate });
    }
  }

  for (const [name, advancePaise] of SETTLED_ACCOUNTS) {
    const customerId = idsByName[name];
    const { duesPaise } = await getCustomer(context.database, { customerId });
    const amountPaise = duesPaise + advancePaise;
    if (amountPaise > 0) {
      await recordPayment(context, { customerId, amountPaise, mode: 'upi' });
    }
  }
};

const seedReturns = async (context, { random, now, setTime, staffContext }) => {
  const lines = await context.database.all(
    `SELECT billId, createdAt, min(quantity, unitsPerPack) AS quantity
     FROM bills JOIN billLines ON billId = bills.id
     WHERE status = 'active' AND customerId IS NOT NULL AND position = 1 AND createdAt < ?
     GROUP BY billId ORDER BY createdAt DESC LIMIT ?`,
    [now - RETURN_DELAY_MS, RETURN_COUNT]
  );
  for (const { billId, createdAt, quantity } of lines.reverse()) {
    setTime(createdAt + RETURN_DELAY_MS);
    const reason = random.pickItem(RETURN_REASONS);
    const items = [{ position: 1, quantity, isRestocked: reason !== RETURN_REASONS.at(-1) }];
    await saveSaleReturn(staffContext, { billId, items, reason });
  }
};

const seedAppointments = async (context, idsByName, { random, now }) => {
  const doctors = await listDoctors(context.database);
  for (const [dayOffset, hour, name, status, note] of APPOINTMENTS) {
    const scheduledAt = getStartOfDate(addDays(getBusinessDate(now), dayOffset)) + hour * HOUR_MS;
    await saveAppointment(context, {
      customerId: idsByName[name],
      doctorId: note === 'Monthly refill' ? null : random.pickItem(doctors).id,
      scheduledAt,
      status: status === 'done' && scheduledAt > now ? 'booked' : status,
      note,
    });
  }
};

export const seedCustomers = async (context, scope) => {
  const customers = await searchCustomers(context.database, { limit: 100 });
  const idsByName = Object.fromEntries(customers.map(({ name, id }) => [name, id]));
  await seedReturns(context, scope);
  await seedPayments(context, idsByName, scope);
  await seedAppointments(context, idsByName, scope);
};
