import { addTestStock } from '../../test/support/stockFixtures';
import { createTestContext } from '../../test/support/testContext';
import { findMedicineByBarcode, linkBarcode, listBarcodes } from './barcodes';
import { saveMedicine } from './medicineEdits';

const EAN = '8901234567890';
let context;
let medicineId;

beforeEach(async () => {
  context = await createTestContext();
  ({ medicineId } = await addTestStock(context));
  await linkBarcode(context, { medicineId, payload: EAN });
});

test('a linked EAN is found by a GS1 element string with the same GTIN', async () => {
  expect((await findMedicineByBarcode(context.database, `(01)0${EAN}(10)B1`)).id).toBe(medicineId);
});

test('linking a code again moves it to the other medicine', async () => {
  const other = await addTestStock(context, { name: 'Cofril Syrup' });
  await linkBarcode(context, { medicineId: other.medicineId, payload: EAN });
  expect((await findMedicineByBarcode(context.database, EAN)).id).toBe(other.medicineId);
  expect(await listBarcodes(context.database, { medicineId })).toEqual([]);
});

test('an unlinked code finds nothing', async () => {
  await saveMedicine(context, { id: medicineId, barcodes: [] });
  expect(await findMedicineByBarcode(context.database, EAN)).toBeNull();
});

test('a blank code is refused', async () => {
  await expect(linkBarcode(context, { medicineId, payload: ' ' })).rejects.toMatchObject({
    code: 'scanning:errors.emptyBarcode',
  });
});
