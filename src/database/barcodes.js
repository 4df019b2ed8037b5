import { RuleError } from '../domain/errors';
import { deriveId } from '../domain/ids';
import { getBarcodeKey } from '../scanning/barcode';
import { runWrite } from './changes';

/** Returns the medicine that a scanned or typed `payload` is linked to, or null. */
export const findMedicineByBarcode = async (database, payload) =>
  (await database.get(
    `SELECT medicines.* FROM barcodes JOIN medicines ON medicines.id = barcodes.medicineId
     WHERE barcodes.code = ? AND barcodes.archivedAt IS NULL
     ORDER BY medicines.archivedAt IS NOT NULL LIMIT 1`,
    [getBarcodeKey(payload)]
  )) ?? null;

export const listBarcodes = (database, { medicineId }) =>
  database.all('SELECT * FROM barcodes WHERE medicineId = ? AND archivedAt IS NULL ORDER BY code', [
    medicineId,
  ]);

/** The id derives from the code, so that a code has one row on all devices and one medicine. */
export const createBarcodeRow = (storeId, medicineId, payload) => {
  const code = getBarcodeKey(payload);
  if (code === '') {
    throw new RuleError('scanning:errors.emptyBarcode');
  }
  return { id: deriveId(storeId, 'barcode', code), medicineId, code, archivedAt: null };
};

/** Links `payload` to a medicine, replacing any earlier link of that code. */
export const linkBarcode = (context, { medicineId, payload }) =>
  runWrite(context, write =>
    write.commit('barcode.save', {
      barcodes: [createBarcodeRow(context.storeId, medicineId, payload)],
    })
  );
