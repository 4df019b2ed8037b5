import { deriveId } from '../domain/ids';
import { normalizeSearchText } from '../domain/searchText';
import { normalizeMedicineName } from '../parsing/medicineNames';
import { changeMedicine } from '../purchasing/draft';
import { findBestMatch } from '../purchasing/parsedDraft';

import { searchMedicines } from './medicineSearch';
import { listRowsById } from './rows';

const NAME_PREFIX_LENGTH = 3;
const UNCERTAIN_MATCH_KEY = 'purchases:warnings.uncertainMatch';
const INHERITED_GST_KEY = 'purchases:warnings.inheritedGst';

const getAliasId = (supplierId, printedName) =>
  deriveId(supplierId, 'itemAlias', normalizeMedicineName(printedName));

const findAliasedMedicine = (database, supplierId, printedName) =>
  database.get(
    `SELECT medicines.* FROM supplierItemAliases AS alias
    JOIN medicines ON medicines.id = medicineId WHERE alias.id = ? AND archivedAt IS NULL`,
    [getAliasId(supplierId, printedName)]
  );

const listMedicinesByPrefix = (database, prefix) =>
  database.all(
    `SELECT medicines.* FROM stockSummaries JOIN medicines ON medicines.id = medicineId
    WHERE isArchived = 0 AND searchName >= ? AND searchName < ?`,
    [prefix, `${prefix}\uffff`]
  );

/** Tries the supplier's alias, the brand, names that begin alike, and a typo search, in turn. */
const findMatch = async (database, printed, { supplierId, today }) => {
  const aliasedMedicine =
    supplierId && (await findAliasedMedicine(database, supplierId, printed.name));
  if (aliasedMedicine) {
    return { medicine: aliasedMedicine, isCertain: true };
  }
  const [brand] = normalizeSearchText(printed.name).split(' ');
  if (brand === '') {
    return null;
  }
  const brandMatch = findBestMatch(printed, await listMedicinesByPrefix(database, brand));
  if (brandMatch?.isCertain) {
    return brandMatch;
  }
  const prefix = brand.slice(0, NAME_PREFIX_LENGTH);
  return (
    findBestMatch(printed, await listMedicinesByPrefix(database, prefix)) ??
    findBestMatch(printed, await searchMedicines(database, { query: brand, today }))
  );
};

const applyMatch = (line, match, hasGstColumn) => {
  const matchedLine = changeMedicine(line, match?.medicine ?? line.printed.medicine);
  const reasons = Object.fromEntries(
    Object.entries(line.reasons).filter(
      ([, { key }]) => key !== UNCERTAIN_MATCH_KEY && key !== INHERITED_GST_KEY
    )
  );
  if (match && !match.isCertain) {
    const values = { printedName: line.printed.name, name: match.medicine.name };
    reasons.medicine = { key: UNCERTAIN_MATCH_KEY, values };
  }
  // A blank among printed rates may be a misread or a nil rate.
  if (hasGstColumn && line.printed.gstRate === null && matchedLine.medicine.gstRate !== null) {
    reasons.gstRate = { key: INHERITED_GST_KEY, values: { gstRate: matchedLine.gstRate } };
  }
  return { ...matchedLine, reasons };
};

/**
 * Matches the scanned or imported `lines` to known medicines. A line whose medicine the user chose,
 * or whose match stays the same, is returned as it is.
 */
export const matchDraftLines = async (database, { lines, supplierId, today }) => {
  const hasGstColumn = lines.some(line => line.printed && line.printed.gstRate !== null);
  const matchedLines = [];
  for (const line of lines) {
    if (!line.printed?.name || line.isMedicineChosen) {
      matchedLines.push(line);
      continue;
    }
    const match = await findMatch(database, line.printed, { supplierId, today });
    const isUnchanged = (match?.medicine.id ?? null) === line.medicine.id && !line.reasons.medicine;
    matchedLines.push(isUnchanged ? line : applyMatch(line, match, hasGstColumn));
  }
  return matchedLines;
};

/**
 * Returns the `supplierItemAliases` rows that remember the matches which the names alone would not
 * give again. `medicines` is parallel to `lines`.
 */
export const prepareAliasRows = async (tx, { supplierId, lines, medicines }) => {
  const rowsById = new Map();
  lines.forEach(({ printed, isMedicineChosen }, index) => {
    const medicine = medicines[index];
    const printedKey = normalizeMedicineName(printed?.name ?? '');
    if (printedKey && (isMedicineChosen || printedKey !== normalizeMedicineName(medicine.name))) {
      const id = getAliasId(supplierId, printed.name);
      rowsById.set(id, { id, supplierId, printedName: printed.name, medicineId: medicine.id });
    }
  });
  const storedRows = await listRowsById(tx, 'supplierItemAliases', Array.from(rowsById.keys()));
  return Array.from(rowsById.values()).filter(
    row => !storedRows.some(({ id, medicineId }) => id === row.id && medicineId === row.medicineId)
  );
};
