import { saveMedicine, updateMedicines } from '../../../src/database/medicineEdits';
import {
  correctPackSize,
  countBatch,
  updateBatch,
  writeOffStock,
} from '../../../src/database/stockAdjustments';
import { GST_RATES } from '../../../src/domain/gst';
import { addTestStock } from '../../support/stockFixtures';
import { pickRow } from '../pickRow';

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

/** Returns an operation that calls `run(context, id, random)` for a recent row of `table`. */
const withRow = (table, run) => async scope => {
  const row = await pickRow(scope, table);
  if (row) {
    await run(scope.context, row.id, scope.random);
  }
};

const countRandomBatch = withRow('batches', (context, batchId, random) =>
  countBatch(context, { batchId, countedQuantity: random.getInteger(0, 50) })
);

const writeOffRandomBatch = withRow('batches', (context, batchId, random) =>
  writeOffStock(context, { batchId, quantity: random.getInteger(1, 5), reason: 'Damaged' })
);

const repackRandomBatch = withRow('batches', (context, batchId, random) =>
  correctPackSize(context, { batchId, unitsPerPack: random.pickItem([1, 10, 15]) })
);

const repriceRandomBatch = withRow('batches', (context, batchId, random) =>
  updateBatch(context, { batchId, mrpPaise: random.getInteger(1000, 20000) })
);

const editRandomMedicine = withRow('medicines', (context, id, random) =>
  saveMedicine(context, {
    id,
    name: `Renamed ${random.getInteger(1, 9999)}`,
    reorderLevel: random.getInteger(0, 20),
  })
);

const setRandomGstRate = withRow('medicines', (context, id, random) =>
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
