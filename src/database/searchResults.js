import { isExpired } from '../domain/dates';
import { summarizeStock } from '../domain/medicines';

/**
 * The fields of a `StockedMedicine` that a list row shows; `getStockedMedicine` loads the others.
 * Each of `batches` has only `expiry`, `mrpPaise`, `quantity` and `isExpired`.
 *
 * @typedef {Pick<import('./medicines').StockedMedicine, 'id'|'name'|'manufacturer'|'composition'|
 *   'unitsPerPack'|'packUnit'|'looseUnit'|'rack'|'reorderLevel'|'archivedAt'|'batches'|'quantity'|
 *   'expiredQuantity'|'isLowStock'|'expiry'|'mrpPaise'> & {searchId: number}} SearchResult
 */

// With one min() in a group, SQLite takes the bare `id` from the row that has the minimum.
const SELECT_RESULTS = `
  SELECT json_group_array(json_object(
    'searchId', searchId, 'id', medicine.id, 'name', name, 'manufacturer', manufacturer,
    'composition', composition, 'unitsPerPack', unitsPerPack, 'packUnit', packUnit,
    'looseUnit', looseUnit, 'rack', rack, 'reorderLevel', reorderLevel, 'archivedAt', archivedAt,
    'lastMrpPaise', CASE WHEN earliestExpiry IS NULL THEN (
      SELECT mrpPaise FROM batches WHERE medicineId = medicine.id ORDER BY createdAt DESC LIMIT 1
    ) END,
    'batches', (
      SELECT json_group_array(
        json_object('expiry', expiry, 'mrpPaise', mrpPaise, 'quantity', quantity)
        ORDER BY expiry NULLS LAST, createdAt, id
      )
      FROM (
        SELECT expiry, mrpPaise, sum(quantity) AS quantity, min(createdAt) AS createdAt, id
        FROM batches WHERE medicineId = medicine.id AND quantity != 0
        GROUP BY expiry, batchNo, unitsPerPack, mrpPaise HAVING sum(quantity) > 0
      )
    )
  )) AS resultsJson
  FROM json_each(?) AS ids
  CROSS JOIN stockSummaries AS summary ON searchId = ids.value
  CROSS JOIN medicines AS medicine ON medicine.id = summary.medicineId`;

/**
 * Returns the medicines that exist among `searchIds`, in that order.
 *
 * @returns {Promise<SearchResult[]>}
 */
export const listSearchResults = async (database, { searchIds, today }) => {
  const { resultsJson } = await database.get(SELECT_RESULTS, [JSON.stringify(searchIds)]);
  return JSON.parse(resultsJson).map(medicine => {
    medicine.batches.forEach(batch => {
      batch.isExpired = isExpired(batch.expiry, today);
    });
    return Object.assign(medicine, summarizeStock(medicine, medicine.batches));
  });
};
