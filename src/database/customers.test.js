import { addTestCustomer, getDues } from '../../test/support/customerFixtures';
import { createTestContext } from '../../test/support/testContext';
import { countUnacknowledgedChanges } from './changeQueue';
import {
  findCustomerByPhone,
  getDuesSummary,
  saveCustomer,
  searchCustomers,
  setCustomerArchived,
} from './customers';

let context;
let staffContext;

beforeEach(async () => {
  context = await createTestContext();
  staffContext = { ...context, user: { ...context.user, role: 'staff' } };
});

const listNames = async options =>
  (await searchCustomers(context.database, { limit: 10, ...options })).map(row => row.name);

const addBalances = async () => {
  await saveCustomer(context, { name: 'Anil', openingDuesPaise: 10000 });
  await saveCustomer(context, { name: 'Bina', openingDuesPaise: -5000 });
  await saveCustomer(context, { name: 'Chetan', openingDuesPaise: 30000 });
};

test.each(['asha', 'VERMA as', '00101', '+91 90000-00101', '09000000101', '+91 900'])(
  'the search %s finds the customer',
  async query => {
    await addTestCustomer(context);
    await saveCustomer(context, { name: 'Vikram Joshi', phone: '9822012345' });

    expect(await listNames({ query })).toEqual(['Asha Verma']);
  }
);

test.each(['%', '_', '-', "'"])('the search %s is literal text', async query => {
  await addTestCustomer(context);

  expect(await listNames({ query })).toEqual([]);
});

test('the dues listing puts the highest balance first', async () => {
  await addBalances();

  expect(await listNames({ listing: 'dues' })).toEqual(['Chetan', 'Anil', 'Bina']);
});

test('an advance does not reduce the total outstanding', async () => {
  await addBalances();

  expect(await getDuesSummary(context.database)).toMatchObject({
    outstandingPaise: 40000,
    debtorCount: 2,
    advancePaise: 5000,
  });
});

test('a customer is not a duplicate of their own phone number', async () => {
  const id = await addTestCustomer(context);
  const phone = '9000000101';

  expect(await findCustomerByPhone(context.database, { phone })).toMatchObject({ id });
  expect(await findCustomerByPhone(context.database, { phone, excludedId: id })).toBeNull();
});

test('staff set opening dues on a new customer', async () => {
  const id = await addTestCustomer(staffContext, { openingDuesPaise: 25000 });

  expect(await getDues(context, id)).toBe(25000);
});

test('staff cannot change opening dues', async () => {
  const id = await addTestCustomer(context, { openingDuesPaise: 25000 });

  await expect(saveCustomer(staffContext, { id, openingDuesPaise: 0 })).rejects.toMatchObject({
    code: 'customers:errors.openingDuesOwnerOnly',
  });
});

test('changed opening dues replace the earlier amount', async () => {
  const id = await addTestCustomer(context, { openingDuesPaise: 25000 });

  await saveCustomer(context, { id, openingDuesPaise: 10000 });

  expect(await getDues(context, id)).toBe(10000);
});

test('saving unchanged fields queues nothing', async () => {
  const id = await addTestCustomer(context, { openingDuesPaise: 25000 });

  await saveCustomer(staffContext, { id, name: 'Asha Verma', openingDuesPaise: 25000 });

  expect(await countUnacknowledgedChanges(context.database)).toMatchObject({ unsentCount: 1 });
});

test('an archived customer moves to the archived listing', async () => {
  const customerId = await addTestCustomer(context);

  await setCustomerArchived(context, { customerId, isArchived: true });

  expect(await listNames()).toEqual([]);
  expect(await listNames({ listing: 'archived' })).toEqual(['Asha Verma']);
});

test('a customer with dues cannot be archived', async () => {
  const customerId = await addTestCustomer(context, { openingDuesPaise: 100 });

  await expect(
    setCustomerArchived(context, { customerId, isArchived: true })
  ).rejects.toMatchObject({
    code: 'customers:errors.archiveWithBalance',
  });
});
