import { RuleError } from '../domain/errors';
import { createId } from '../domain/ids';
import { runWrite } from './changes';

const CUSTOMER_DEFAULTS = {
  phone: null,
  gstin: null,
  address: null,
  defaultDiscountBasisPoints: 0,
  openingDuesPaise: 0,
  archivedAt: null,
};

export const getCustomer = async (database, { customerId }) =>
  (await database.get('SELECT * FROM customers WHERE id = ?', [customerId])) ?? null;

/** Returns one page of the unarchived customers whose name or phone contains `query`. */
export const searchCustomers = (database, { query = '', limit, offset = 0 }) => {
  const text = query.trim();
  return database.all(
    `SELECT * FROM customers
     WHERE archivedAt IS NULL AND (instr(lower(name), lower(?)) OR instr(phone, ?))
     ORDER BY name COLLATE NOCASE LIMIT ? OFFSET ?`,
    [text, text.replace(/^\+91|[\s-]/g, ''), limit, offset]
  );
};

/** Creates a customer, or changes `fields` of the customer `id`. Returns the id. */
export const saveCustomer = (context, { id, ...fields }) =>
  runWrite(context, async write => {
    if ((!id || 'name' in fields) && !fields.name?.trim()) {
      throw new RuleError('billing:errors.nameRequired');
    }
    const customer = id ? { id, ...fields } : { id: createId(), ...CUSTOMER_DEFAULTS, ...fields };
    await write.commit('customer.save', { customers: [customer] });
    return customer.id;
  });
