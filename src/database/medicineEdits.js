import { RuleError } from '../domain/errors';
import { createMedicineRow } from '../domain/medicines';
import { assertIsOwner } from '../domain/roles';
import { assertValidPackSize } from '../domain/stockRules';

import { createBarcodeRow, listBarcodes } from './barcodes';
import { runWrite } from './changes';
import { getRow, pickChangedFields } from './rows';

/** The server accepts at most this many rows in one `medicine.bulk_update`. */
const MAX_BULK_ROW_COUNT = 500;

/**
 * Applies `fields` to medicine `id`, or to a new medicine without `id`. Returns the resulting
 * `medicine`, and the payload rows that make it so: none if nothing changes.
 */
export const prepareMedicineRows = async (tx, { id, ...fields }) => {
  const storedRow = id ? await getRow(tx, 'medicines', id) : createMedicineRow();
  if (!storedRow) {
    throw new RuleError('inventory:errors.missingRecord');
  }
  const edit = pickChangedFields(storedRow, fields);
  const medicine = { ...storedRow, ...edit };
  if (!medicine.name?.trim()) {
    throw new RuleError('inventory:errors.missingName');
  }
  assertValidPackSize(medicine.unitsPerPack);
  return { medicine, medicines: [id ? edit : medicine].filter(Boolean) };
};

/** Returns the `barcodes` rows that leave a medicine with exactly `codes`. */
const prepareBarcodeRows = async (write, { storeId, medicineId, codes }) => {
  const storedRows = await listBarcodes(write.tx, { medicineId });
  const expectedRows = codes.map(code => createBarcodeRow(storeId, medicineId, code));
  const isAbsentFrom = rows => row => !rows.some(({ code }) => code === row.code);
  return [
    ...expectedRows.filter(isAbsentFrom(storedRows)),
    ...storedRows
      .filter(isAbsentFrom(expectedRows))
      .map(({ id }) => ({ id, archivedAt: write.now })),
  ];
};

/** Creates or edits a medicine and resolves to its id. `barcodes`, if given, lists all its codes. */
export const saveMedicine = (context, { barcodes: codes, ...fields }) =>
  runWrite(context, async write => {
    const { medicine, medicines } = await prepareMedicineRows(write.tx, fields);
    const barcodes = codes
      ? await prepareBarcodeRows(write, {
          storeId: context.storeId,
          medicineId: medicine.id,
          codes,
        })
      : [];
    if (medicines.length + barcodes.length > 0) {
      await write.commit('medicine.save', { medicines, barcodes });
    }
    return medicine.id;
  });

export const setMedicineArchived = (context, { medicineId, isArchived }) =>
  runWrite(context, write =>
    write.commit('medicine.save', {
      medicines: [{ id: medicineId, archivedAt: isArchived ? write.now : null }],
    })
  );

/** Applies `[{id, ...fields}]` in one transaction. Only the owner may. */
export const updateMedicines = (context, rows) =>
  runWrite(context, async write => {
    assertIsOwner(context.user, 'inventory:errors.ownerOnly');
    for (let index = 0; index < rows.length; index += MAX_BULK_ROW_COUNT) {
      await write.commit(
        'medicine.bulk_update',
        {
          medicines: rows.slice(index, index + MAX_BULK_ROW_COUNT),
        },
        { isBulk: rows.length > MAX_BULK_ROW_COUNT }
      );
    }
  });
