import { RuleError } from '../domain/errors';
import { getItemKey } from '../domain/orders';
import { calculateOrderPackCount } from '../domain/reorder';
import { assertIsOwner } from '../domain/roles';

import { runWrite } from './changes';
import { listLowStockMedicines } from './inventory';
import { findMedicinesByName } from './medicines';
import { getOrderedItemKeys, prepareDraftRows } from './orderDrafts';
import { getRow } from './rows';
import { listOpenShortages } from './shortages';
import { createStockFilter } from './stockFilters';
import { getSyncState } from './syncState';

/** Maps each medicine to its preferred supplier, else the last to supply it. Archived ones aside. */
const getSupplierIds = async (database, medicineIds) => {
  const rows = await database.all(
    `SELECT medicines.id, coalesce(
      (SELECT id FROM suppliers WHERE id = preferredSupplierId AND archivedAt IS NULL),
      (SELECT supplierId FROM batches CROSS JOIN suppliers ON suppliers.id = supplierId
        WHERE medicineId = medicines.id AND suppliers.archivedAt IS NULL
        ORDER BY createdAt DESC LIMIT 1)
    ) AS supplierId
    FROM medicines WHERE medicines.id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(medicineIds)]
  );
  return new Map(rows.map(row => [row.id, row.supplierId]));
};

const createShortageLine = async (database, { medicineId, name }) => {
  const medicine = medicineId
    ? await getRow(database, 'medicines', medicineId)
    : (await findMedicinesByName(database, name))[0];
  return {
    medicineId: medicine?.id ?? null,
    name: medicine?.name ?? name,
    packCount: medicine?.reorderQty || 1,
  };
};

/** Counts the low medicines that are on no open order. */
export const countUnorderedMedicines = async (database, { today }) => {
  const { condition, parameters } = createStockFilter({ filter: 'low', today });
  const { medicineCount } = await database.get(
    `SELECT count(*) AS medicineCount FROM stockSummaries AS summary
    WHERE ${condition} AND medicineId NOT IN (SELECT value FROM json_each(?))`,
    [...parameters, JSON.stringify(Array.from(await getOrderedItemKeys(database)))]
  );
  return medicineCount;
};

/**
 * Adds every low medicine and every noted shortage that is on no open order to its supplier's
 * draft, and resolves to the number of lines added.
 */
export const generateOrders = context =>
  runWrite(context, async write => {
    assertIsOwner(context.user);
    const { tx, today } = write;
    // Open orders arrive with the history, and their items must not be ordered twice.
    if ((await getSyncState(tx)).historyCursor > 0) {
      throw new RuleError('purchases:errors.historyDownloading');
    }
    const lines = (await listLowStockMedicines(tx, { today })).map(medicine => ({
      medicineId: medicine.id,
      name: medicine.name,
      packCount: calculateOrderPackCount(medicine),
    }));
    const shortages = await listOpenShortages(tx);
    for (const shortage of shortages) {
      lines.push(await createShortageLine(tx, shortage));
    }

    const orderedKeys = await getOrderedItemKeys(tx);
    const supplierIds = await getSupplierIds(
      tx,
      lines.map(line => line.medicineId)
    );
    const items = [];
    for (const line of lines) {
      if (!orderedKeys.has(getItemKey(line))) {
        orderedKeys.add(getItemKey(line));
        items.push({ ...line, supplierId: supplierIds.get(line.medicineId) ?? null });
      }
    }
    // One change per order keeps each within the server's size limit.
    for (const order of await prepareDraftRows(write, items)) {
      await write.commit('order.save', { orders: [order] });
    }
    if (shortages.length > 0) {
      await write.commit('shortage.save', {
        shortages: shortages.map(({ id }) => ({ id, resolvedAt: write.now })),
      });
    }
    return items.length;
  });
