import { normalizeBatchNo } from '../domain/batches';
import { RuleError } from '../domain/errors';
import { createId } from '../domain/ids';
import { getQuantityDelta, getReceivedQuantity } from '../domain/purchaseTotals';
import { getLineFigures } from '../purchasing/draft';
import { isSameStock } from '../purchasing/lineReview';

import { joinBatchRows, listAttachableBatches } from './purchases';
import { listRowsById, pickChangedFields } from './rows';

/** A batch row's medicine and pack size never change, so a line that changes either leaves it. */
const canReuseBatchRow = ({ original, unitsPerPack }, medicine) =>
  original?.medicineId === medicine.id && original.unitsPerPack === unitsPerPack;

/** Returns the `purchases.lines` of `draft`. `medicines` is parallel to its lines. */
export const preparePurchaseLines = async (tx, { draft, medicines, storedLines }) => {
  const attachableBatches = await listAttachableBatches(tx, {
    medicineIds: draft.lines.filter(line => line.attachedBatchId).map(line => line.medicine.id),
    invoiceDate: draft.invoiceDate,
  });
  const attachedIds = new Set();
  return draft.lines.map((line, index) => {
    const figures = getLineFigures(line);
    if (canReuseBatchRow(line, medicines[index])) {
      const storedLine = storedLines.find(({ batchId }) => batchId === line.original.id);
      const attachedQuantity = storedLine?.attachedQuantity ?? 0;
      return { batchId: line.original.id, ...figures, attachedQuantity };
    }
    if (!line.attachedBatchId) {
      return { batchId: createId(), ...figures, attachedQuantity: 0 };
    }
    const batch = attachableBatches.find(({ id }) => id === line.attachedBatchId);
    if (!batch || !isSameStock(line, batch) || attachedIds.has(batch.id)) {
      throw new RuleError('purchases:errors.attachmentTaken', { name: line.medicine.name });
    }
    attachedIds.add(batch.id);
    const attachedQuantity = Math.min(batch.enteredQuantity, getReceivedQuantity(figures));
    return { batchId: batch.id, ...figures, attachedQuantity };
  });
};

/**
 * Returns the `batches` and `priceChanges` rows for the lines of `purchase`. A saved line writes
 * only what this edit changed, so that later corrections to its batch stand. `rates` is parallel
 * to the lines; `storedRates` maps a batch id to its cost in the stored version.
 */
export const prepareBatchRows = async (
  write,
  { draft, medicines, purchase, rates, storedRates, storedSupplierId }
) => {
  const batchIds = purchase.lines.map(line => line.batchId);
  const storedBatches = await listRowsById(write.tx, 'batches', batchIds);
  const batches = [];
  const priceChanges = [];
  draft.lines.forEach((line, index) => {
    const id = batchIds[index];
    const fields = {
      batchNo: normalizeBatchNo(line.batchNo ?? ''),
      expiry: line.expiry,
      mrpPaise: line.mrpPaise,
      purchaseRatePaise: rates[index],
      supplierId: purchase.supplierId,
      purchaseId: purchase.id,
    };
    const storedBatch = storedBatches.find(batch => batch.id === id);
    if (!storedBatch) {
      const { unitsPerPack } = line;
      const medicineId = medicines[index].id;
      batches.push({ id, medicineId, unitsPerPack, createdAt: write.now, ...fields });
      return;
    }
    const baseline = storedRates.has(id)
      ? { ...line.original, purchaseRatePaise: storedRates.get(id), supplierId: storedSupplierId }
      : storedBatch;
    const edit = pickChangedFields(storedBatch, pickChangedFields(baseline, fields) ?? {});
    if (edit) {
      batches.push(edit);
    }
    if (edit?.mrpPaise !== undefined) {
      priceChanges.push({
        id: createId(),
        batchId: id,
        previousMrpPaise: storedBatch.mrpPaise,
        mrpPaise: edit.mrpPaise,
        ...write.stamp,
      });
    }
  });
  return { batches, priceChanges };
};

/** Returns the `batches` edits that unlink the rows of removed lines from the purchase. */
export const listDetachedBatchRows = (storedLines, lines) =>
  storedLines
    .filter(({ batchId }) => !lines.some(line => line.batchId === batchId))
    .map(({ batchId, attachedQuantity }) => ({
      id: batchId,
      purchaseId: null,
      ...(attachedQuantity === 0 && { supplierId: null }),
    }));

/** Returns the movements from `storedLines` to `purchase.lines`. Sold stock cannot be taken back. */
export const prepareMovements = async (write, purchase, storedLines) => {
  const deltas = new Map(purchase.lines.map(line => [line.batchId, getQuantityDelta(line)]));
  for (const { batch, medicine, ...line } of await joinBatchRows(write.tx, storedLines)) {
    const quantityDelta = (deltas.get(batch.id) ?? 0) - getQuantityDelta(line);
    if (quantityDelta < 0 && batch.quantity + quantityDelta < 0) {
      const usedQuantity = getReceivedQuantity(line) - Math.max(batch.quantity, 0);
      throw new RuleError(
        deltas.has(batch.id) ? 'purchases:errors.belowSold' : 'purchases:errors.removedAfterSale',
        { name: medicine.name, packCount: Math.ceil(usedQuantity / line.unitsPerPack) }
      );
    }
    deltas.set(batch.id, quantityDelta);
  }
  return Array.from(deltas)
    .filter(([, quantityDelta]) => quantityDelta !== 0)
    .map(([batchId, quantityDelta]) =>
      write.createMovement({ batchId, quantityDelta, kind: 'purchase', sourceId: purchase.id })
    );
};
