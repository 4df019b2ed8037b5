import { findNextBatch } from './batches';
import { createId } from './ids';

export const SCHEDULES = ['none', 'H', 'H1', 'X'];

/** The greatest length of each text field. The server accepts at least as much. */
export const MEDICINE_TEXT_LIMITS = { name: 200, manufacturer: 200, composition: 500, rack: 40 };

export const MEDICINE_DEFAULTS = {
  manufacturer: null,
  composition: null,
  hsn: null,
  gstRate: null,
  unitsPerPack: 1,
  packUnit: 'piece',
  looseUnit: 'piece',
  rack: null,
  schedule: 'none',
  hasExpiry: true,
  reorderLevel: null,
  reorderQty: null,
  preferredSupplierId: null,
  archivedAt: null,
};

export const createMedicineRow = fields => ({ ...MEDICINE_DEFAULTS, id: createId(), ...fields });

/** Returns the stock figures of `medicine`. `batches` are in stock and ordered by expiry. */
export const summarizeStock = (medicine, batches) => {
  let quantity = 0;
  let expiredQuantity = 0;
  batches.forEach(batch => {
    if (batch.isExpired) {
      expiredQuantity += batch.quantity;
    } else {
      quantity += batch.quantity;
    }
  });
  const displayedBatch = findNextBatch(batches) ?? batches[batches.length - 1];
  return {
    batches,
    quantity,
    expiredQuantity,
    isLowStock:
      medicine.reorderLevel !== null && quantity <= medicine.reorderLevel * medicine.unitsPerPack,
    expiry: displayedBatch?.expiry ?? null,
    mrpPaise: displayedBatch?.mrpPaise ?? medicine.lastMrpPaise,
  };
};
