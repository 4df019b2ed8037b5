import { groupBatchRows } from '../domain/batches';
import { foldLookalikes, listLookalikes } from '../parsing/confusables';
import { repairLookalikes, tokenizeMedicineName } from '../parsing/medicineNames';
import { matchPack } from '../scanning/pack/matchPack';
import { findMedicineByBarcode } from './barcodes';
import { searchMedicines } from './medicineSearch';
import { listRowsById } from './rows';

const MAX_BATCH_CANDIDATE_COUNT = 50;
const MAX_NAME_CANDIDATE_COUNT = 30;

/** Returns every batch of a medicine, sold out or not, earliest expiry first. */
export const listBatchesForScan = async (database, { medicineId, today }) =>
  groupBatchRows(
    await database.all(
      'SELECT * FROM batches WHERE medicineId = ? ORDER BY expiry IS NULL, expiry, createdAt, id',
      [medicineId]
    ),
    today
  );

/** Returns the stocked batch rows whose number may equal `batchNo` but for lookalike characters. */
const findSimilarBatches = (database, batchNo) => {
  // The key holds only letters and digits, so the pattern needs no escaping.
  const pattern = [...foldLookalikes(batchNo)]
    .map(character => `[${listLookalikes(character)}]`)
    .join('');
  return database.all(
    `SELECT * FROM batches WHERE quantity != 0
     AND replace(replace(replace(upper(batchNo), ' ', ''), '-', ''), '/', '') GLOB ? LIMIT ?`,
    [pattern, MAX_BATCH_CANDIDATE_COUNT]
  );
};

const findSimilarMedicines = async (database, names, today) => {
  // The brand alone is searched too, since the store may spell the rest of the name otherwise.
  const queries = new Set(
    names
      .map(name => tokenizeMedicineName(repairLookalikes(name)))
      .flatMap(words => [words.slice(0, 2).join(' '), words.slice(0, 1).join(' ')])
  );
  const results = await Promise.all(
    [...queries].map(query =>
      searchMedicines(database, { query, today, limit: MAX_NAME_CANDIDATE_COUNT })
    )
  );
  return results.flat();
};

/** Returns `matchPack` of a merged `pack` and its code's `payload`, if any, against the store. */
export const identifyPack = async (database, { pack, payload, today }) => {
  const linkedMedicine = payload ? await findMedicineByBarcode(database, payload) : null;
  const batches = pack.batchNo ? await findSimilarBatches(database, pack.batchNo) : [];
  const medicines = [
    ...(await listRowsById(
      database,
      'medicines',
      batches.map(batch => batch.medicineId)
    )),
    ...(linkedMedicine ? [] : await findSimilarMedicines(database, pack.nameCandidates, today)),
  ].filter(medicine => medicine.archivedAt === null);
  const distinctMedicines = [
    ...new Map(medicines.map(medicine => [medicine.id, medicine])).values(),
  ];
  return matchPack(pack, { linkedMedicine, medicines: distinctMedicines, batches });
};
