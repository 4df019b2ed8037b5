import { groupBatchRows } from '../domain/batches';
import { summarizeStock } from '../domain/medicines';
import { normalizeSearchText } from '../domain/searchText';

/**
 * A `medicines` row with its stock. `expiry` and `mrpPaise` are those of the batch to sell next,
 * or else of the last expired batch; without stock, `mrpPaise` is the last one received.
 *
 * @typedef {object} StockedMedicine
 * @property {import('../domain/batches').Batch[]} batches In stock, earliest expiry first.
 * @property {number} quantity Unexpired base units.
 * @property {number} expiredQuantity
 * @property {boolean} isLowStock
 * @property {string|null} expiry
 * @property {number|null} mrpPaise
 */

const BATCH_ROWS_WITH_BALANCE = 'FROM batches WHERE medicineId = medicine.id AND quantity != 0';

// SQLite builds one JSON text, which crosses to JavaScript faster than the same rows and columns.
const SELECT_MEDICINES_WITH_BATCH_ROWS = `
  SELECT json_group_array(json_object(
    'id', medicine.id, 'name', name, 'manufacturer', manufacturer, 'composition', composition,
    'hsn', hsn, 'gstRate', gstRate, 'unitsPerPack', unitsPerPack, 'packUnit', packUnit,
    'looseUnit', looseUnit, 'rack', rack, 'schedule', schedule,
    'hasExpiry', json(iif(hasExpiry, 'true', 'false')), 'reorderLevel', reorderLevel,
    'reorderQty', reorderQty, 'preferredSupplierId', preferredSupplierId, 'archivedAt', archivedAt,
    'lastMrpPaise', CASE WHEN (SELECT total(quantity) ${BATCH_ROWS_WITH_BALANCE}) <= 0 THEN (
      SELECT mrpPaise FROM batches WHERE medicineId = medicine.id ORDER BY createdAt DESC LIMIT 1
    ) END,
    'batches', (
      SELECT json_group_array(json_object(
        'id', id, 'medicineId', medicineId, 'batchNo', batchNo, 'expiry', expiry,
        'unitsPerPack', unitsPerPack, 'mrpPaise', mrpPaise,
        'purchaseRatePaise', purchaseRatePaise, 'quantity', quantity
      ) ORDER BY expiry NULLS LAST, createdAt, id)
      ${BATCH_ROWS_WITH_BALANCE}
    )
  )) AS medicinesJson
  FROM json_each(?) AS ids CROSS JOIN medicines AS medicine ON medicine.id = ids.value`;

/**
 * Returns the medicines that exist among `medicineIds`, in that order.
 *
 * @returns {Promise<StockedMedicine[]>}
 */
export const listStockedMedicines = async (database, { medicineIds, today }) => {
  const { medicinesJson } = await database.get(SELECT_MEDICINES_WITH_BATCH_ROWS, [
    JSON.stringify(medicineIds),
  ]);
  return JSON.parse(medicinesJson).map(medicine => {
    const batches = groupBatchRows(medicine.batches, today).filter(batch => batch.quantity > 0);
    return Object.assign(medicine, summarizeStock(medicine, batches));
  });
};

/** @returns {Promise<StockedMedicine|null>} */
export const getStockedMedicine = async (database, { medicineId, today }) => {
  const [medicine] = await listStockedMedicines(database, { medicineIds: [medicineId], today });
  return medicine ?? null;
};

/** Returns the medicines, archived ones last, whose name differs from `name` only in form. */
export const findMedicinesByName = (database, name) =>
  database.all(
    `SELECT medicines.* FROM stockSummaries JOIN medicines ON medicines.id = medicineId
    WHERE isArchived IN (0, 1) AND searchName = ? ORDER BY isArchived`,
    [normalizeSearchText(name)]
  );

/** Returns the suppliers that a medicine or a batch can name, archived ones last. */
export const listSupplierChoices = database =>
  database.all(
    'SELECT id, name, archivedAt FROM suppliers ORDER BY archivedAt IS NOT NULL, name COLLATE NOCASE'
  );
