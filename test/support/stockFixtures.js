import { addStock } from '../../src/database/stockEntries';

/**
 * Adds one batch through `addStock`, for medicine `medicineId` or else for a new medicine with the
 * remaining fields. Resolves to `{medicineId, batchId}`.
 */
export const addTestStock = (
  context,
  {
    medicineId,
    quantity = 10,
    batchNo = 'B1',
    expiry = '2099-12-31',
    mrpPaise = 11200,
    purchaseRatePaise = null,
    unitsPerPack,
    supplierId,
    barcode,
    ...medicineFields
  } = {}
) => {
  const newMedicine = {
    name: 'Paracetamol 650 Tablet',
    gstRate: 12,
    unitsPerPack,
    hasExpiry: expiry !== null,
    ...(unitsPerPack > 1 && { packUnit: 'strip', looseUnit: 'tablet' }),
  };
  return addStock(context, {
    medicine: { ...(medicineId ? { id: medicineId } : newMedicine), ...medicineFields },
    batch: { batchNo, expiry, mrpPaise, purchaseRatePaise, unitsPerPack, supplierId },
    quantity,
    barcode,
  });
};

/** Returns the signed balance of one batch row. */
export const getBatchQuantity = async (database, batchId) =>
  (await database.get('SELECT quantity FROM batches WHERE id = ?', [batchId])).quantity;
