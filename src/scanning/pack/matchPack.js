import { compareMedicineNames, NAME_MATCH_THRESHOLD } from '../../parsing/medicineNames';
import { filterBatchesByNumber } from '../batchChoice';

const scoreName = (pack, medicine) =>
  Math.max(0, ...pack.nameCandidates.map(name => compareMedicineNames(name, medicine.name)));

const matchByName = (pack, medicines) => {
  const [best, runnerUp] = medicines
    .map(medicine => ({ medicine, score: scoreName(pack, medicine) }))
    .filter(match => match.score >= NAME_MATCH_THRESHOLD)
    .sort((first, second) => second.score - first.score);
  return best && best.score !== runnerUp?.score ? best : undefined;
};

/** Manufacturers reuse each other's batch numbers, so another field must agree with the record. */
const matchByBatch = (pack, medicines, batches) => {
  const medicineIds = new Set(
    batches
      .filter(
        batch =>
          (pack.expiry !== null && batch.expiry === pack.expiry) || batch.mrpPaise === pack.mrpPaise
      )
      .map(batch => batch.medicineId)
  );
  return medicineIds.size === 1
    ? medicines.find(medicine => medicineIds.has(medicine.id))
    : undefined;
};

/**
 * Identifies a scanned pack among the store's records and completes it from them.
 *
 * @param {object} pack A `mergePackFrames` result.
 * @param {{linkedMedicine: object|null, medicines: object[], batches: object[]}} candidates The
 *   medicine that the pack's code is linked to, and rows that resemble its name or batch number.
 * @returns {object} `pack` with `medicineId`, which is null if no record matches.
 */
export const matchPack = (pack, { linkedMedicine, medicines, batches }) => {
  const namedBatches = pack.batchNo ? filterBatchesByNumber(batches, pack.batchNo) : [];
  const nameMatch = matchByName(pack, medicines);
  const medicine =
    linkedMedicine ?? nameMatch?.medicine ?? matchByBatch(pack, medicines, namedBatches);
  if (!medicine) {
    return { ...pack, medicineId: null };
  }
  const batch = namedBatches.find(candidate => candidate.medicineId === medicine.id);
  // Brands one letter apart are different drugs.
  const isNameConfirmed = Boolean(linkedMedicine || batch) || nameMatch.score >= 0.95;
  const isConfirmed = field =>
    field === 'batchNo' ? Boolean(batch) : batch?.[field] === pack[field];
  return {
    ...pack,
    medicineId: medicine.id,
    name: medicine.name,
    batchNo: batch?.batchNo ?? pack.batchNo,
    expiry: pack.expiry ?? batch?.expiry ?? null,
    mrpPaise: pack.mrpPaise ?? batch?.mrpPaise ?? null,
    unitsPerPack: pack.unitsPerPack ?? (batch ?? medicine).unitsPerPack,
    lowConfidenceFields: [
      ...(isNameConfirmed ? [] : ['name']),
      ...pack.lowConfidenceFields.filter(field => field !== 'name' && !isConfirmed(field)),
    ],
  };
};
