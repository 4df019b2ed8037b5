import { sellBatches } from '../../test/support/billing';
import { addTestStock } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';
import { getBill, listBills } from './bills';
import { saveCustomer } from './customers';

let database;
let firstNumber;

/** Returns the sequence numbers of the bills that match `options`. */
const listSequences = async options => {
  const bills = await listBills(database, { today: '2027-01-11', limit: 10, ...options });
  return bills.map(bill => Number(bill.number.slice(-6)));
};

beforeAll(async () => {
  const context = await createTestContext();
  database = context.database;
  const sellBatchAt = (time, cartFields) =>
    sellBatches({ ...context, clock: { now: () => Date.parse(time) } }, [item], cartFields);
  const item = await addTestStock(context);
  const customerId = await saveCustomer(context, { name: 'Asha Verma', phone: '9822012345' });

  const billId = await sellBatchAt('2027-01-09T23:59+05:30');
  await sellBatchAt('2027-01-10T00:01+05:30', { customerId });
  await database.run('UPDATE documentCounters SET lastNumber = 4812');
  await sellBatchAt('2027-01-11T10:00+05:30');
  firstNumber = (await getBill(database, { billId })).number;
});

describe('listBills', () => {
  test('lists the newest bill first', async () => {
    expect(await listSequences()).toEqual([4813, 2, 1]);
  });

  test('returns one page', async () => {
    expect(await listSequences({ limit: 1, offset: 1 })).toEqual([2]);
  });

  test('filters by business date', async () => {
    expect(await listSequences({ startDate: '2027-01-10', endDate: '2027-01-10' })).toEqual([2]);
  });

  test('finds a whole number in any case', async () => {
    expect(await listSequences({ query: firstNumber.toLowerCase() })).toEqual([1]);
  });

  test.each([
    ['4813', [4813]],
    ['813', [4813]],
    ['004813', [4813]],
    ['2', [2]],
    ['verma', [2]],
    ['+91 98220 12345', [2]],
    ['09/01/2027', [1]],
    ['10 Jan', [2]],
    ['%', []],
  ])('finds %j', async (query, expected) => {
    expect(await listSequences({ query })).toEqual(expected);
  });
});

test('a credit bill is due only while its customer has dues', async () => {
  const context = await createTestContext();
  const customerId = await saveCustomer(context, { name: 'Asha Verma' });
  await sellBatches(context, [await addTestStock(context)], { customerId, paymentMode: 'credit' });
  const listAll = () => listBills(context.database, { limit: 10 });
  expect(await listAll()).toMatchObject([{ duePaise: 11200 }]);

  await context.database.run('UPDATE customers SET duesPaise = -500');

  expect(await listAll()).toMatchObject([{ duePaise: 0 }]);
});

test('getBill returns null for an unknown id', async () => {
  expect(await getBill(database, { billId: 'unknown' })).toBeNull();
});
