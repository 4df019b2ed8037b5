import {
  allocateBatchRows,
  allocateCount,
  convertPackSize,
  normalizeBatchNo,
} from '../domain/batches';
import { createId } from '../domain/ids';
import { RuleError } from '../domain/errors';
import { allocateAmount } from '../domain/money';
import { assertValidExpiry, assertValidPackSize, assertValidQuantity } from '../domain/stockRules';

import { getBatch } from './batches';
import { runWrite } from './changes';
import { getStockedMedicine } from './medicines';
import { pickChangedFields } from './rows';

/**
 * Returns the payload tables for adjustments of one `kind`. Each entry has the adjustment's
 * fields, and `movements` as `[{batchId, quantityDelta}]`.
 */
export const createAdjustmentRows = (write, kind, entries) => {
  const stockAdjustments = entries.map(({ movements, ...fields }) => ({
    id: createId(),
    kind,
    targetBatchId: null,
    reason: null,
    ...fields,
    ...write.stamp,
  }));
  const stockMovements = entries.flatMap(({ movements }, index) =>
    movements.map(movement =>
      write.createMovement({ ...movement, kind, sourceId: stockAdjustments[index].id })
    )
  );
  return { stockAdjustments, stockMovements };
};

const readBatch = async ({ tx, today }, batchId) => {
  const batch = await getBatch(tx, { batchId, today });
  if (batch === null) {
    throw new RuleError('inventory:errors.missingRecord');
  }
  return batch;
};

const readMedicine = ({ tx, today }, medicineId) => getStockedMedicine(tx, { medicineId, today });

/** Sets a batch to a physical count. A zero delta is recorded too: it overrides earlier sales. */
export const countBatch = (context, { batchId, countedQuantity, reason = null }) =>
  runWrite(context, async write => {
    assertValidQuantity(countedQuantity, 0);
    const rows = allocateCount(await readBatch(write, batchId), countedQuantity);
    const entries = rows.map(({ id, quantity, quantityDelta }) => ({
      batchId: id,
      quantity,
      reason,
      movements: [{ batchId: id, quantityDelta }],
    }));
    await write.commit('stock.adjust', createAdjustmentRows(write, 'count', entries));
  });

export const writeOffStock = (context, { batchId, quantity, reason }) =>
  runWrite(context, async write => {
    assertValidQuantity(quantity);
    const batch = await readBatch(write, batchId);
    if (quantity > batch.quantity) {
      throw new RuleError('inventory:errors.writeOffAboveStock');
    }
    const entries = allocateBatchRows(batch, quantity).map(row => ({
      batchId: row.id,
      quantity: row.quantity,
      reason,
      movements: [{ batchId: row.id, quantityDelta: -row.quantity }],
    }));
    await write.commit('stock.adjust', createAdjustmentRows(write, 'write_off', entries));
  });

const copyBatchRow = (row, fields) => ({
  id: createId(),
  medicineId: row.medicineId,
  batchNo: row.batchNo,
  expiry: row.expiry,
  mrpPaise: row.mrpPaise,
  purchaseRatePaise: row.purchaseRatePaise,
  supplierId: row.supplierId,
  purchaseId: row.purchaseId,
  ...fields,
});

/**
 * Moves the stock of a batch to new rows with the right `unitsPerPack`, and resolves to the id of
 * the first. The medicine takes the new size once no other batch in stock has the old one.
 */
export const correctPackSize = (context, { batchId, unitsPerPack }) =>
  runWrite(context, async write => {
    assertValidPackSize(unitsPerPack);
    const batch = await readBatch(write, batchId);
    if (unitsPerPack === batch.unitsPerPack) {
      return batchId;
    }
    if (batch.quantity === 0) {
      throw new RuleError('inventory:errors.repackWithoutStock');
    }
    const sourceRows = allocateBatchRows(batch, batch.quantity);
    const targetQuantity = convertPackSize(batch.quantity, batch.unitsPerPack, unitsPerPack);
    assertValidQuantity(targetQuantity, 0);
    const targetQuantities = allocateAmount(
      targetQuantity,
      sourceRows.map(row => row.quantity)
    );
    const batches = sourceRows.map(({ id }) =>
      copyBatchRow(
        batch.rows.find(row => row.id === id),
        { unitsPerPack, createdAt: write.now }
      )
    );
    const entries = sourceRows.map((row, index) => ({
      batchId: row.id,
      quantity: row.quantity,
      targetBatchId: batches[index].id,
      movements: [
        { batchId: row.id, quantityDelta: -row.quantity },
        { batchId: batches[index].id, quantityDelta: targetQuantities[index] },
      ],
    }));
    await write.commit('stock.adjust', {
      batches,
      ...createAdjustmentRows(write, 'repack', entries),
    });

    const medicine = await readMedicine(write, batch.medicineId);
    const hasPreviousSize = item => item.unitsPerPack === batch.unitsPerPack;
    if (hasPreviousSize(medicine) && !medicine.batches.some(hasPreviousSize)) {
      await write.commit('medicine.save', { medicines: [{ id: medicine.id, unitsPerPack }] });
    }
    return batches[0].id;
  });

/** Changes the given fields on every row of a batch. A new MRP is recorded as a price change. */
export const updateBatch = (context, { batchId, batchNo, expiry, mrpPaise, purchaseRatePaise }) =>
  runWrite(context, async write => {
    const batch = await readBatch(write, batchId);
    assertValidExpiry(expiry, await readMedicine(write, batch.medicineId));
    const fields = {
      batchNo: batchNo === undefined ? undefined : normalizeBatchNo(batchNo ?? ''),
      expiry,
      mrpPaise,
      purchaseRatePaise,
    };
    const batches = batch.rows.map(row => pickChangedFields(row, fields)).filter(Boolean);
    if (batches.length === 0) {
      return;
    }
    const priceChanges = batches
      .filter(row => row.mrpPaise !== undefined)
      .slice(-1)
      .map(row => ({
        id: createId(),
        batchId: row.id,
        previousMrpPaise: batch.mrpPaise,
        mrpPaise,
        ...write.stamp,
      }));
    await write.commit('batch.update', { batches, priceChanges });
  });
