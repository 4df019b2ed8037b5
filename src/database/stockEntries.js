import { normalizeBatchNo } from '../domain/batches';
import { createId } from '../domain/ids';
import { assertValidExpiry, assertValidPackSize, assertValidQuantity } from '../domain/stockRules';

import { createBarcodeRow, findMedicineByBarcode } from './barcodes';
import { runWrite } from './changes';
import { prepareMedicineRows } from './medicineEdits';
import { createAdjustmentRows } from './stockAdjustments';

/**
 * Adds `quantity` base units as a new batch row, without a purchase. `medicine` is either
 * `{id, ...changedFields}` or the fields of a new medicine. An archived medicine is restored.
 *
 * @returns {Promise<{medicineId: string, batchId: string}>}
 */
export const addStock = (context, { medicine: medicineFields, batch, quantity, barcode }) =>
  runWrite(context, async write => {
    const { medicine, medicines } = await prepareMedicineRows(write.tx, {
      ...medicineFields,
      archivedAt: null,
    });
    const batchRow = {
      id: createId(),
      medicineId: medicine.id,
      batchNo: normalizeBatchNo(batch.batchNo ?? ''),
      expiry: batch.expiry ?? null,
      mrpPaise: batch.mrpPaise,
      purchaseRatePaise: batch.purchaseRatePaise ?? null,
      unitsPerPack: batch.unitsPerPack ?? medicine.unitsPerPack,
      supplierId: batch.supplierId ?? null,
      purchaseId: null,
      createdAt: write.now,
    };
    assertValidQuantity(quantity);
    assertValidPackSize(batchRow.unitsPerPack);
    assertValidExpiry(batchRow.expiry, medicine);

    const isNewBarcode =
      barcode && (await findMedicineByBarcode(write.tx, barcode))?.id !== medicine.id;
    const batchId = batchRow.id;
    await write.commit('stock.add', {
      medicines,
      barcodes: isNewBarcode ? [createBarcodeRow(context.storeId, medicine.id, barcode)] : [],
      batches: [batchRow],
      ...createAdjustmentRows(write, 'entry', [
        { batchId, quantity, movements: [{ batchId, quantityDelta: quantity }] },
      ]),
    });
    return { medicineId: medicine.id, batchId };
  });
