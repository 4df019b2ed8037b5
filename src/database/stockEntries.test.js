import { addTestStock } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';

import { findMedicineByBarcode } from './barcodes';
import { countMedicines } from './inventory';
import { setMedicineArchived } from './medicineEdits';
import { getStockedMedicine } from './medicines';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const readMedicine = medicineId =>
  getStockedMedicine(context.database, { medicineId, today: '2027-01-11' });

const getLastPayload = async () => {
  const change = await context.database.get('SELECT * FROM pendingChanges ORDER BY position DESC');
  return JSON.parse(change.payload);
};

test('sends the quantity as a movement of its entry, never on the batch', async () => {
  await addTestStock(context);

  const { batches, stockAdjustments, stockMovements } = await getLastPayload();
  const [{ id, createdAt }] = stockAdjustments;
  expect(batches[0]).not.toHaveProperty('quantity');
  expect(stockMovements).toMatchObject([
    { kind: 'entry', quantityDelta: 10, sourceId: id, createdAt },
  ]);
});

test('sends only the changed fields of an existing medicine', async () => {
  const { medicineId } = await addTestStock(context);

  await addTestStock(context, { medicineId, gstRate: 12, rack: 'A-1' });

  expect((await getLastPayload()).medicines).toEqual([{ id: medicineId, rack: 'A-1' }]);
});

test('rows with the same number, expiry, pack size and MRP are one batch', async () => {
  const { medicineId } = await addTestStock(context, { purchaseRatePaise: 8000 });
  await addTestStock(context, { medicineId, batchNo: 'b1 ', purchaseRatePaise: 8200 });

  expect((await readMedicine(medicineId)).batches).toMatchObject([
    { quantity: 20, rows: [{ purchaseRatePaise: 8000 }, { purchaseRatePaise: 8200 }] },
  ]);
});

test('another MRP makes another batch', async () => {
  const { medicineId } = await addTestStock(context);
  await addTestStock(context, { medicineId, mrpPaise: 12000 });

  expect((await readMedicine(medicineId)).batches).toHaveLength(2);
});

test('links the barcode', async () => {
  const { medicineId } = await addTestStock(context, { barcode: '2000000000015' });

  expect(await findMedicineByBarcode(context.database, '02000000000015')).toMatchObject({
    id: medicineId,
  });
});

test('restores an archived medicine', async () => {
  const { medicineId } = await addTestStock(context);
  await setMedicineArchived(context, { medicineId, isArchived: true });

  await addTestStock(context, { medicineId });

  expect((await readMedicine(medicineId)).archivedAt).toBeNull();
});

test.each([
  [{ quantity: 0 }, 'invalidQuantity'],
  [{ name: ' ' }, 'missingName'],
  [{ unitsPerPack: 0 }, 'invalidPackSize'],
  [{ expiry: null, hasExpiry: true }, 'missingExpiry'],
  [{ medicineId: 'unknown' }, 'missingRecord'],
])('rejects %j and saves nothing', async (fields, errorName) => {
  await expect(addTestStock(context, fields)).rejects.toMatchObject({
    code: `inventory:errors.${errorName}`,
  });
  expect(await countMedicines(context.database)).toBe(0);
});
