import { RuleError } from '../domain/errors';
import { createId } from '../domain/ids';
import { assertIsOwner } from '../domain/roles';
import { createDirectoryCondition } from './directorySearch';

import { runWrite } from './changes';
import { getRow, pickChangedFields } from './rows';

const SUPPLIER_DEFAULTS = {
  gstin: null,
  phone: null,
  area: null,
  address: null,
  drugLicence: null,
  openingBalancePaise: 0,
};

const SEARCH_TEXT = `lower(name || ' ' || coalesce(area, '') || ' ' || coalesce(phone, '') || ' ' || coalesce(gstin, ''))`;

// A positive balance is owed to the supplier.
const SUPPLIERS_WITH_BALANCE = `(
  SELECT *, openingBalancePaise + purchasedPaise - paidPaise - creditedPaise AS balancePaise FROM (
    SELECT suppliers.*, coalesce(purchasedPaise, 0) AS purchasedPaise,
      coalesce(paidPaise, 0) AS paidPaise, coalesce(creditedPaise, 0) AS creditedPaise
    FROM suppliers LEFT JOIN supplierTotals ON supplierId = id
  )
)`;

export const getSupplier = (database, { supplierId }) =>
  database.get(`SELECT * FROM ${SUPPLIERS_WITH_BALANCE} WHERE id = ?`, [supplierId]);

/** Returns the suppliers whose name, area, phone or GSTIN contain each word of `query`. */
export const listSuppliers = (database, { limit = -1, offset = 0, ...filter } = {}) => {
  const condition = createDirectoryCondition(SEARCH_TEXT, filter);
  return database.all(
    `SELECT * FROM ${SUPPLIERS_WITH_BALANCE} WHERE ${condition.sql}
    ORDER BY name COLLATE NOCASE, id LIMIT ? OFFSET ?`,
    [...condition.parameters, limit, offset]
  );
};

/** `payablePaise` includes archived suppliers, and an advance to one does not offset another. */
export const summarizeSuppliers = database =>
  database.get(
    `SELECT coalesce(sum(max(balancePaise, 0)), 0) AS payablePaise,
      count(archivedAt) AS archivedCount
    FROM ${SUPPLIERS_WITH_BALANCE}`
  );

/** Creates a supplier or, for the owner, changes `fields` of the supplier `id`. Returns the row. */
export const saveSupplier = (context, { id, ...fields }) =>
  runWrite(context, async write => {
    if ((!id || 'name' in fields) && !fields.name?.trim()) {
      throw new RuleError('suppliers:errors.nameRequired');
    }
    if (!id) {
      const supplier = { id: createId(), ...SUPPLIER_DEFAULTS, ...fields };
      await write.commit('supplier.create', { suppliers: [supplier] });
      return getSupplier(write.tx, { supplierId: supplier.id });
    }
    assertIsOwner(context.user);
    const edit = pickChangedFields(await getRow(write.tx, 'suppliers', id), fields);
    if (edit) {
      await write.commit('supplier.update', { suppliers: [edit] });
    }
    return getSupplier(write.tx, { supplierId: id });
  });

export const setSupplierArchived = (context, { supplierId, isArchived }) =>
  saveSupplier(context, { id: supplierId, archivedAt: isArchived ? context.clock.now() : null });
