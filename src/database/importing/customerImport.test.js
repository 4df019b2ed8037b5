import { importTestFile, joinLines } from '../../../test/support/importFiles';
import { createTestContext } from '../../../test/support/testContext';
import { saveCustomer } from '../customers';

const HEADER = 'Party Name,Mobile No.,Address,Closing Balance';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const importRows = (...rows) => importTestFile(context, 'customers', joinLines(HEADER, ...rows));

const listCustomers = () =>
  context.database.all(
    'SELECT name, phone, address, openingDuesPaise, duesPaise FROM customers ORDER BY name'
  );

test('a customer starts with the dues of the file', async () => {
  await importRows('Asha Verma,+91 98765 43210,Pune,"1,250.50"', 'Total,,,"1,250.50"');

  expect(await listCustomers()).toEqual([
    {
      name: 'Asha Verma',
      phone: '9876543210',
      address: 'Pune',
      openingDuesPaise: 125050,
      duesPaise: 125050,
    },
  ]);
});

test('Dr is a due and Cr an advance', async () => {
  await importRows('Asha,,,300.00 Dr', 'Ravi,,,40 Cr');

  expect((await listCustomers()).map(customer => customer.duesPaise)).toEqual([30000, -4000]);
});

test("Vyapar's payable balance is an advance", async () => {
  await importTestFile(context, 'customers', 'Name,Receivable Balance,Payable Balance\nRavi,0,40');

  expect(await listCustomers()).toMatchObject([{ duesPaise: -4000 }]);
});

test('the same file adds its dues once', async () => {
  await importRows('Asha,9876543210,,300');
  await importRows('Asha,9876543210,,300');

  expect(await listCustomers()).toMatchObject([{ duesPaise: 30000 }]);
});

test("a stored customer's dues stay, and the difference is reported", async () => {
  await saveCustomer(context, { name: 'Asha Verma', phone: '9876543210' });

  const summary = await importRows('ASHA VERMA,9876543210,,300');

  expect(await listCustomers()).toMatchObject([{ duesPaise: 0 }]);
  expect(summary.rowCounts).toMatchObject({ skipped: 1, warning: 1 });
});

test('namesakes with different phones are two customers', async () => {
  await importRows('Ravi,9876543210,,10', 'Ravi,9876500000,,20');

  expect(await listCustomers()).toHaveLength(2);
});

test('a customer with unreadable dues is not added', async () => {
  await importRows('Asha,,,three hundred');

  expect(await listCustomers()).toEqual([]);
});

test('an unquoted comma in an address does not change the dues', async () => {
  await importRows('Asha,9876543210,Flat 4,Pune,300');

  expect(await listCustomers()).toMatchObject([{ address: 'Flat 4,Pune', duesPaise: 30000 }]);
});

test('a row whose unquoted comma may belong to the address or the dues is not added', async () => {
  const summary = await importRows('Asha,9876543210,Flat 4,12,300');

  expect(summary.rowCounts).toMatchObject({ created: 0, warning: 1 });
});
