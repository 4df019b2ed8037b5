import { saveMedicine, updateMedicines } from '../../../src/database/medicineEdits';
import {
  correctPackSize,
  countBatch,
  updateBatch,
  writeOffStock,
} from '../../../src/database/stockAdjustments';
import { GST_RATES } from '../../../src/domain/gst';
import { addTestStock } from '../../support/stockFixtures';
import { pickRow, createRowOperation } from '../pickRow';

const addRandomStock = async scope => {
  const { context, random } = scope;
  const medicine = random.hasChance(0.5) && (await pickRow(scope, 'medicines'));
  await addTestStock(context, {
    ...(medicine
      ? { medicineId: medicine.id }
      : { name: `Medicine ${random.getInteger(1, 9999)}`, unitsPerPack: random.pickItem([1, 10]) }),
    batchNo: random.pickItem(['B1', 'B2']),
    quantity: random.getInteger(5, 60),
    barcode: random.pickItem([undefined, undefined, 'CODE-1', 'CODE-2']),
  });
};

const countRandomBatch = createRowOperation('batches', ({ context, random }, { id: batchId }) =>
  countBatch(context, { batchId, countedQuantity: random.getInteger(0, 50) })
);

const writeOffRandomBatch = createRowOperation('batches', ({ context, random }, { id: batchId }) =>
  writeOffStock(context, { batchId, quantity: random.getInteger(1, 5), reason: 'Damaged' })
);

const repackRandomBatch = createRowOperation('batches', ({ context, random }, { id: batchId }) =>
  correctPackSize(context, { batchId, unitsPerPack: random.pickItem([1, 10, 15]) })
);

const repriceRandomBatch = createRowOperation('batches', ({ context, random }, { id: batchId }) =>
  updateBatch(context, { batchId, mrpPaise: random.getInteger(1000, 20000) })
);

const editRandomMedicine = createRowOperation('medicines', ({ context, random }, { id }) =>
  saveMedicine(context, {
    id,
    name: `Renamed ${random.getInteger(1, 9999)}`,
    reorderLevel: random.getInteger(0, 20),
  })
);

const setRandomGstRate = createRowOperation('medicines', ({ context, random }, { id }) =>
  updateMedicines(context, [{ id, gstRate: random.pickItem(GST_RATES) }])
);

export const operations = [
  { run: addRandomStock, weight: 10 },
  { run: countRandomBatch, weight: 4 },
  { run: writeOffRandomBatch, weight: 2 },
  { run: repackRandomBatch, weight: 1 },
  { run: repriceRandomBatch, weight: 2 },
  { run: editRandomMedicine, weight: 2 },
  { run: setRandomGstRate, weight: 1, isOwnerOnly: true },
];
