import { RuleError } from '../domain/errors';
import { createId } from '../domain/ids';
import { normalizePhone } from '../domain/phone';
import { hasOwnerRole } from '../domain/roles';
import { runWrite } from './changes';
import { getRow, pickChangedFields } from './rows';

const CUSTOMER_DEFAULTS = {
  phone: null,
  gstin: null,
  address: null,
  defaultDiscountBasisPoints: 0,
  openingDuesPaise: 0,
  archivedAt: null,
};

const BY_NAME = 'name COLLATE NOCASE';

const LISTINGS = {
  name: { condition: 'archivedAt IS NULL', order: BY_NAME },
  // Another device can bill a customer who is being archived, and those dues must stay in view.
  dues: {
    condition: '(archivedAt IS NULL OR duesPaise <> 0)',
    order: `duesPaise DESC, ${BY_NAME}`,
  },
  archived: { condition: 'archivedAt IS NOT NULL', order: BY_NAME },
};

const PHONE_FRAGMENT_PATTERN = /^\+?[\d\s-]*\d[\d\s-]*$/;
const PHONE_NOISE_PATTERN = /^\+91|[\s-]/g;
const SEARCH_TEXT = `lower(name || ' ' || coalesce(phone, ''))`;

const splitSearchTerms = text =>
  PHONE_FRAGMENT_PATTERN.test(text)
    ? [normalizePhone(text) ?? text.replace(PHONE_NOISE_PATTERN, '')]
    : text.split(/\s+/).filter(Boolean);

export const getCustomer = (database, { customerId }) => getRow(database, 'customers', customerId);

/**
 * Returns one page of the customers whose name or phone contains each word of `query`, with
 * `lastBillAt`. `listing` is `name`, `dues` (highest first) or `archived`.
 */
export const searchCustomers = (database, { query = '', listing = 'name', limit, offset = 0 }) => {
  const { condition, order } = LISTINGS[listing];
  const terms = splitSearchTerms(query.trim());
  const conditions = [condition, ...terms.map(() => `instr(${SEARCH_TEXT}, lower(?))`)];
  return database.all(
    `SELECT *, (SELECT max(createdAt) FROM bills WHERE customerId = customers.id) AS lastBillAt
     FROM customers WHERE ${conditions.join(' AND ')} ORDER BY ${order} LIMIT ? OFFSET ?`,
    [...terms, limit, offset]
  );
};

/** Returns a customer other than `excludedId` who has the normalised `phone`, or null. */
export const findCustomerByPhone = (database, { phone, excludedId = null }) =>
  database.get('SELECT * FROM customers WHERE phone = ? AND id IS NOT ? LIMIT 1', [
    phone,
    excludedId,
  ]);

/** `outstandingPaise` sums positive balances: one customer's advance pays nobody else's dues. */
export const getDuesSummary = database =>
  database.get(
    `SELECT count(*) AS debtorCount, coalesce(sum(duesPaise), 0) AS outstandingPaise,
       (SELECT coalesce(-sum(duesPaise), 0) FROM customers WHERE duesPaise < 0) AS advancePaise,
       (SELECT count(*) FROM customers) AS customerCount,
       (SELECT count(*) FROM customers WHERE archivedAt IS NOT NULL) AS archivedCount
     FROM customers WHERE duesPaise > 0`
  );

const createOpeningEntries = (write, customerId, amountPaise) =>
  amountPaise === 0
    ? []
    : [write.createDuesEntry({ customerId, amountPaise, kind: 'opening', sourceId: customerId })];

/** Commits new customers and their opening dues as one change of `write`. Returns their ids. */
const commitNewCustomers = async (write, fieldsList, commitOptions) => {
  const customers = fieldsList.map(fields => ({ id: createId(), ...CUSTOMER_DEFAULTS, ...fields }));
  const duesEntries = customers.flatMap(({ id, openingDuesPaise }) =>
    createOpeningEntries(write, id, openingDuesPaise)
  );
  await write.commit('customer.save', { customers, duesEntries }, commitOptions);
  return customers.map(customer => customer.id);
};

/** Returns the customer `customerId`, or throws if it is not on this device. */
export const requireCustomer = async (database, customerId) => {
  const customer = await getCustomer(database, { customerId });
  if (!customer) {
    throw new RuleError('customers:errors.customerNotFound');
  }
  return customer;
};

const commitCustomerEdit = async (write, user, customer, fields) => {
  const edit = pickChangedFields(customer, fields);
  if (!edit) {
    return;
  }
  const openingDeltaPaise =
    (edit.openingDuesPaise ?? customer.openingDuesPaise) - customer.openingDuesPaise;
  if (openingDeltaPaise !== 0 && !hasOwnerRole(user)) {
    throw new RuleError('customers:errors.openingDuesOwnerOnly');
  }
  await write.commit('customer.save', {
    customers: [edit],
    duesEntries: createOpeningEntries(write, customer.id, openingDeltaPaise),
  });
};

/**
 * Creates a customer, or changes `fields` of the customer `id`. Returns the id. Only the owner may
 * change the `openingDuesPaise` of an existing customer.
 */
export const saveCustomer = (context, { id, ...fields }) =>
  runWrite(context, async write => {
    if ((!id || 'name' in fields) && !fields.name?.trim()) {
      throw new RuleError('billing:errors.nameRequired');
    }
    if (id) {
      await commitCustomerEdit(write, context.user, await requireCustomer(write.tx, id), fields);
      return id;
    }
    const [customerId] = await commitNewCustomers(write, [fields]);
    return customerId;
  });

/** Archives or restores a customer. Archiving needs a zero balance. */
export const setCustomerArchived = (context, { customerId, isArchived }) =>
  runWrite(context, async write => {
    const customer = await requireCustomer(write.tx, customerId);
    if (isArchived && customer.duesPaise !== 0) {
      throw new RuleError('customers:errors.archiveWithBalance', { name: customer.name });
    }
    await commitCustomerEdit(write, context.user, customer, {
      archivedAt: isArchived ? write.now : null,
    });
  });
