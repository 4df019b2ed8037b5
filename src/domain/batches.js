import { isExpired } from './dates';
import { sumField } from './money';
import { splitQuantity } from './quantity';

/**
 * Batch rows with the same number, expiry, pack size and MRP, which sell as one batch.
 *
 * @typedef {object} Batch
 * @property {string} key
 * @property {string} id The id of the oldest row.
 * @property {string} medicineId
 * @property {string} batchNo
 * @property {string|null} expiry
 * @property {number} unitsPerPack
 * @property {number} mrpPaise
 * @property {number} quantity The sum of the rows' signed balances, at least 0.
 * @property {boolean} isExpired
 * @property {Array<{id: string, quantity: number, purchaseRatePaise: number|null}>} rows
 */

export const MAX_BATCH_NO_LENGTH = 40;

export const normalizeBatchNo = text => text.trim().toUpperCase();

export const getBatchKey = ({ medicineId, batchNo, expiry, unitsPerPack, mrpPaise }) =>
  `${medicineId}|${expiry}|${unitsPerPack}|${mrpPaise}|${batchNo}`;

/**
 * Groups batch rows, keeping the order of `rows`.
 *
 * @returns {Batch[]}
 */
export const groupBatchRows = (rows, today) => {
  const batchesByKey = new Map();
  rows.forEach(row => {
    const key = getBatchKey(row);
    if (!batchesByKey.has(key)) {
      batchesByKey.set(key, {
        key,
        id: row.id,
        medicineId: row.medicineId,
        batchNo: row.batchNo,
        expiry: row.expiry,
        unitsPerPack: row.unitsPerPack,
        mrpPaise: row.mrpPaise,
        quantity: 0,
        isExpired: isExpired(row.expiry, today),
        rows: [],
      });
    }
    const batch = batchesByKey.get(key);
    batch.rows.push(row);
    batch.quantity = Math.max(0, sumField(batch.rows, 'quantity'));
  });
  return Array.from(batchesByKey.values());
};

/** Returns the batch to sell next from `batches`, which are in stock and ordered by expiry. */
export const findNextBatch = batches => batches.find(batch => !batch.isExpired);

/** Takes `quantity`, which is at most `batch.quantity`, from the oldest rows of `batch` first. */
export const allocateBatchRows = (batch, quantity) => {
  let remainingQuantity = quantity;
  return batch.rows.flatMap(({ id, purchaseRatePaise, quantity: rowQuantity }) => {
    const takenQuantity = Math.min(remainingQuantity, Math.max(0, rowQuantity));
    remainingQuantity -= takenQuantity;
    return takenQuantity > 0 ? [{ id, purchaseRatePaise, quantity: takenQuantity }] : [];
  });
};

/**
 * Distributes a physical count over the rows of `batch`. A shortage comes off the oldest rows and
 * a surplus goes to the newest. The result has the newest row and every row with a balance.
 */
export const allocateCount = (batch, countedQuantity) => {
  const newestRow = batch.rows[batch.rows.length - 1];
  const rows = batch.rows.filter(row => row.quantity !== 0 || row === newestRow).reverse();
  const keptRows = allocateBatchRows({ rows }, countedQuantity);
  const excessQuantity = countedQuantity - sumField(keptRows, 'quantity');
  return rows.map(row => {
    const keptQuantity = keptRows.find(({ id }) => id === row.id)?.quantity ?? 0;
    const quantity = keptQuantity + (row === newestRow ? excessQuantity : 0);
    return { id: row.id, quantity, quantityDelta: quantity - row.quantity };
  });
};

/** Returns `quantity` after a pack size correction, which keeps the number of whole packs. */
export const convertPackSize = (quantity, previousUnitsPerPack, unitsPerPack) => {
  const { packCount, looseCount } = splitQuantity(quantity, previousUnitsPerPack);
  return packCount * unitsPerPack + Math.min(looseCount, unitsPerPack - 1);
};
