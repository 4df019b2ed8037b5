import { RuleError } from '../../domain/errors';
import { deriveMedicineId } from '../../importing/medicineIndex';
import { runInSteps } from '../../importing/steps';
import { createBarcodeRow } from '../barcodes';

import { stageImport } from './staging';
import { loadMedicineIndex } from './stockImport';

const listMedicineIds = async database => {
  const { idsJson } = await database.get(
    `SELECT json_group_array(medicineId ORDER BY searchName) AS idsJson
    FROM stockSummaries WHERE isArchived = 0`
  );
  return JSON.parse(idsJson);
};

const listMedicinesWithCodes = (database, medicineIds) =>
  database.all(
    `SELECT medicines.*, (
      SELECT json_group_array(code) FROM barcodes
      WHERE medicineId = medicines.id AND barcodes.archivedAt IS NULL
    ) AS codesJson
    FROM json_each(?) AS ids CROSS JOIN medicines ON medicines.id = ids.value`,
    [JSON.stringify(medicineIds)]
  );

/** A rack and a supplier belong to one store, so the copy has neither. */
const planMedicine = ({ codesJson, ...source }, { storeId, medicineIndex }) => {
  const id = deriveMedicineId(storeId, source.id);
  const medicine = { ...source, id, rack: null, preferredSupplierId: null };
  const row = {
    rowNumber: null,
    title: source.name,
    details: { manufacturer: source.manufacturer },
  };
  if (medicineIndex.findMedicine(medicine)) {
    return { ...row, outcome: 'skipped', notes: [{ key: 'storedCopy' }] };
  }
  const barcodes = JSON.parse(codesJson).map(code => createBarcodeRow(storeId, id, code));
  return { ...row, outcome: 'created', notes: [], payload: { medicines: [medicine], barcodes } };
};

/**
 * Stages a copy of another store's medicines and barcodes, without its stock.
 *
 * @param {import('../database').Database} sourceDatabase
 * @param {import('../../importing/steps').StepOptions} [stepOptions]
 */
export const stageCatalogueCopy = (context, sourceDatabase, stepOptions) =>
  stageImport(context, { changeType: 'import.stock', ...stepOptions }, async tools => {
    const { stageRows, finishStep } = tools;
    const medicineIds = await listMedicineIds(sourceDatabase);
    if (medicineIds.length === 0) {
      throw new RuleError('importing:errors.emptyCatalogue');
    }
    const medicineIndex = await loadMedicineIndex(context.database, finishStep);
    const target = { storeId: context.storeId, medicineIndex };
    await runInSteps(medicineIds, { finishStep }, async stepIds => {
      const medicines = await listMedicinesWithCodes(sourceDatabase, stepIds);
      await stageRows(medicines.map(medicine => planMedicine(medicine, target)));
    });
  });
