import { sellBatches } from '../../../test/support/billing';
import { setIndiaTime } from '../../../test/support/reportFixtures';
import { addTestStock } from '../../../test/support/stockFixtures';
import { createTestContext } from '../../../test/support/testContext';
import { calculateExpectedCash, sumFlows, sumTakings } from '../../domain/dayEnd';
import { createId } from '../../domain/ids';
import { cancelBill } from '../billCancellation';
import { saveCustomer } from '../customers';
import { recordPayment, reversePayment } from '../payments';
import { insertRows } from '../rows';
import { saveSaleReturn } from '../saleReturns';

import { createCashPayout, listUserDays, reverseCashPayout, saveDayClosing } from './dayEnd';

const TODAY = '2027-01-11';
const TOMORROW = '2027-01-12';

let owner;
let staff;
let batchId;
let customerId;

beforeEach(async () => {
  owner = await createTestContext();
  staff = { ...owner, user: { id: createId(), name: 'Sunita Yadav', role: 'staff' } };
  await insertRows(owner.database, 'members', [staff.user]);
  ({ batchId } = await addTestStock(owner, { mrpPaise: 10000 }));
  customerId = await saveCustomer(owner, { name: 'Asha Verma', openingDuesPaise: 90000 });
});

const listDays = ({ database, user }, date = TODAY) =>
  listUserDays(database, { date, viewer: user });
const getCurrentUserDay = async (context, date) => (await listDays(context, date))[0];
const getCash = async (context, date) =>
  calculateExpectedCash((await getCurrentUserDay(context, date)).flows, 0);
const closeDay = (context, fields) =>
  saveDayClosing(context, { date: TODAY, openingCashPaise: 0, countedCashPaise: 0, ...fields });

test('splits a bill into its tenders and its unpaid part', async () => {
  const receivedTenders = [
    { mode: 'cash', amountPaise: 10000 },
    { mode: 'upi', amountPaise: 15000 },
  ];
  await sellBatches(owner, [{ batchId, quantity: 3 }], { customerId, receivedTenders });

  const { flows } = await getCurrentUserDay(owner);
  const amounts = ['cash', 'upi', 'credit'].map(mode => sumFlows(flows, { mode }));
  expect([...amounts, sumTakings(flows)]).toEqual([10000, 15000, 5000, 25000]);
});

test('change given back is not in the drawer', async () => {
  await sellBatches(owner, [{ batchId }], {
    receivedTenders: [{ mode: 'cash', amountPaise: 50000 }],
  });

  expect(await getCash(owner)).toBe(10000);
});

test('a bill cancelled the next day moves cash on both days', async () => {
  const billId = await sellBatches(owner, [{ batchId }]);
  setIndiaTime(owner, '2027-01-12T00:00');
  await cancelBill(owner, { billId });

  expect([await getCash(owner), await getCash(owner, TOMORROW)]).toEqual([10000, -10000]);
});

test('a return takes cash from the user who refunded it', async () => {
  const billId = await sellBatches(owner, [{ batchId, quantity: 3 }]);
  await saveSaleReturn(staff, { billId, items: [{ position: 0, quantity: 1, isRestocked: true }] });

  expect([await getCash(owner), await getCash(staff)]).toEqual([30000, -10000]);
});

test('a reversed payment leaves the drawer that it entered, on the day of the reversal', async () => {
  const paymentId = await recordPayment(staff, { customerId, amountPaise: 20000, mode: 'cash' });
  setIndiaTime(owner, '2027-01-12T09:00');
  await reversePayment(owner, { paymentId });

  expect([await getCash(staff), await getCash(staff, TOMORROW)]).toEqual([20000, -20000]);
});

test('only a cash payment to a supplier leaves the drawer', async () => {
  const payment = {
    supplierId: createId(),
    businessDate: TODAY,
    createdAt: 1,
    createdBy: owner.user.id,
  };
  await insertRows(owner.database, 'supplierPayments', [
    { ...payment, id: createId(), mode: 'cash', amountPaise: 40000 },
    { ...payment, id: createId(), mode: 'cheque', amountPaise: 70000 },
  ]);

  expect(await getCash(owner)).toBe(-40000);
});

test('a payout leaves the drawer until the owner reverses it', async () => {
  await createCashPayout(staff, { amountPaise: 6000, note: 'Tea' });
  const cashAfterPayout = await getCash(staff);
  await reverseCashPayout(owner, { payoutId: (await getCurrentUserDay(staff)).payouts[0].id });

  expect([cashAfterPayout, await getCash(staff)]).toEqual([-6000, 0]);
});

test("staff see their own day, and the owner sees everyone's", async () => {
  await sellBatches(owner, [{ batchId }]);
  await sellBatches(staff, [{ batchId }]);

  expect((await listDays(staff)).map(day => day.name)).toEqual(['Sunita Yadav']);
  expect((await listDays(owner)).map(day => day.name)).toEqual(['Nirmal Shah', 'Sunita Yadav']);
});

test("a closing stores the expected cash of its user's own flows", async () => {
  await sellBatches(owner, [{ batchId, quantity: 3 }]);
  await sellBatches(staff, [{ batchId }]);

  await closeDay(staff, { openingCashPaise: 50000, countedCashPaise: 59000 });

  expect((await getCurrentUserDay(staff)).closing).toMatchObject({
    expectedCashPaise: 60000,
    countedCashPaise: 59000,
  });
});

test("a second count replaces that user's closing alone", async () => {
  await closeDay(owner, { countedCashPaise: 100 });
  await closeDay(staff, { countedCashPaise: 200 });
  await closeDay(staff, { countedCashPaise: 300 });

  expect((await listDays(owner)).map(day => day.closing.countedCashPaise)).toEqual([100, 300]);
});

test("the next day starts with the user's last opening cash", async () => {
  await closeDay(staff, { openingCashPaise: 200000 });

  expect((await getCurrentUserDay(staff, TOMORROW)).openingCashPaise).toBe(200000);
});

test.each([null, NaN, -1, 1.5])('refuses a counted amount of %p', async countedCashPaise => {
  await expect(closeDay(staff, { countedCashPaise })).rejects.toMatchObject({
    code: 'common:validation.money',
  });
});
