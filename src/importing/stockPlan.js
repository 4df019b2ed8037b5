import { MAX_BATCH_NO_LENGTH } from '../domain/batches';
import { deriveId } from '../domain/ids';
import { MAX_QUANTITY } from '../domain/quantity';

import { listUnreadableNotes } from './importPlan';
import { getItemMedicine } from './stockItems';

// Programs print a fraction of a pack to two decimals.
const PACK_FRACTION_TOLERANCE = 0.01;

/**
 * Returns a function that gives the next row of an item its batch id. The id leaves out quantity
 * and prices, so that a newer export of the same batch gets it too.
 */
export const createBatchIdSource = storeId => {
  const rowCounts = new Map();
  return (item, line) => {
    const key = `${item.key}|${line.batchNo ?? ''}`;
    rowCounts.set(key, (rowCounts.get(key) ?? 0) + 1);
    return deriveId(storeId, 'importedBatch', key, rowCounts.get(key));
  };
};

export const getBatchNo = line => line.batchNo?.slice(0, MAX_BATCH_NO_LENGTH) ?? '';

/** Returns the note that says why the row adds no stock, or null if it adds some. */
const findNoStockNote = ({ line, isStored }, medicine, { quantity, mrpPaise }) => {
  if (['quantity', 'expiry', 'mrpPaise'].some(field => field in line.reasons)) {
    return { key: 'stockNotAdded' };
  }
  if (line.quantity < 0) {
    return { key: 'negativeStock', quantity: line.quantity };
  }
  if (!line.quantity) {
    return { key: 'noStock' };
  }
  if (isStored) {
    return { key: 'storedBatch' };
  }
  if (medicine.archivedAt !== null) {
    return { key: 'archived' };
  }
  if (quantity === 0 || quantity > MAX_QUANTITY) {
    return { key: 'invalidQuantity', quantity: line.quantity };
  }
  if (!(mrpPaise > 0)) {
    return { key: 'missingMrp' };
  }
  return medicine.hasExpiry && line.expiry === null ? { key: 'missingExpiry' } : null;
};

const listBatchNotes = ({ line, item }, { quantity, unitsPerPack, mrpPaise }, today) =>
  [
    Math.abs(quantity / unitsPerPack - line.quantity) > PACK_FRACTION_TOLERANCE && {
      key: 'rounded',
      quantity: line.quantity,
    },
    item.isPackUnknown && unitsPerPack === 1 && !item.storedMedicine && { key: 'unknownPack' },
    line.expiry === null && !item.storedMedicine && { key: 'noExpiry' },
    line.expiry !== null && line.expiry < today && { key: 'expired' },
    !line.mrpPaise && { key: 'sellingPrice' },
    line.ratePaise > mrpPaise && { key: 'costAboveMrp', ratePaise: line.ratePaise },
  ].filter(Boolean);

const createStockRows = ({ line, batchId }, medicine, { quantity, unitsPerPack, mrpPaise }) => ({
  batches: [
    {
      id: batchId,
      medicineId: medicine.id,
      batchNo: getBatchNo(line),
      expiry: line.expiry,
      mrpPaise,
      // Programs write an unknown cost as zero.
      purchaseRatePaise: line.ratePaise || null,
      unitsPerPack,
    },
  ],
  // A batch is imported once, so its opening movement shares its id.
  stockMovements: [
    { id: batchId, batchId, quantityDelta: quantity, kind: 'entry', sourceId: batchId },
  ],
});

/**
 * Decides what one row of a stock file adds. `isFirstRow` marks the first row of `item`, and
 * `isStored` a batch that the store already has.
 *
 * @param {{rowNumber: number, line: object, item: import('./stockItems').StockItem,
 *   batchId: string, isFirstRow: boolean, isStored: boolean}} row
 * @returns {import('./importPlan').PlannedRow}
 */
export const planStockRow = (row, today) => {
  const { rowNumber, line, item } = row;
  const medicine = getItemMedicine(item);
  const isCreated = row.isFirstRow && !item.storedMedicine;
  const unitsPerPack = line.unitsPerPack ?? medicine.unitsPerPack;
  const figures = {
    unitsPerPack,
    quantity: Math.round(line.quantity * unitsPerPack),
    mrpPaise: line.mrpPaise || line.sellingPricePaise,
  };
  const noStockNote = findNoStockNote(row, medicine, figures);
  const addedOutcome = noStockNote ? 'skipped' : 'merged';
  const mergeNote = item.storedMedicine
    ? { key: 'storedMedicine', name: medicine.name }
    : { key: 'newBatch' };

  return {
    rowNumber,
    outcome: isCreated ? 'created' : addedOutcome,
    title: item.fields.name,
    notes: [
      ...listUnreadableNotes(line),
      ...(noStockNote ? [noStockNote] : listBatchNotes(row, figures, today)),
      line.isRejoined && { key: 'rejoined' },
      isCreated && Number.isNaN(item.gstRate) && { key: 'severalGstRates' },
      !isCreated && !noStockNote && mergeNote,
    ].filter(Boolean),
    details: {
      batchNo: line.batchNo,
      expiry: line.expiry,
      ...(!noStockNote && {
        ...figures,
        packUnit: medicine.packUnit,
        looseUnit: medicine.looseUnit,
      }),
    },
    valuePaise: noStockNote ? 0 : Math.round((figures.quantity * figures.mrpPaise) / unitsPerPack),
    payload: {
      ...(isCreated && { medicines: [medicine] }),
      ...(!noStockNote && createStockRows(row, medicine, figures)),
    },
  };
};
