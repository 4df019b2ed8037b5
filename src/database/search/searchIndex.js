import { normalizeSearchText } from '../../domain/searchText';

import { addToVocabulary } from './vocabulary';

// Bounds the JavaScript that runs between two statements.
const MEDICINES_PER_STEP = 500;

// Packs print `Pan-D` and `A Con`, which people type as `pand` and `acon`.
const SHORT_WORD_PAIR_PATTERN = /^(?:[a-z]{1,2} [a-z]+|[a-z]+ [a-z]{1,2})(?= |$)/;

const listUnindexedMedicines = tx =>
  tx.all(
    `SELECT searchId, name, manufacturer, composition
    FROM stockSummaries JOIN medicines ON medicines.id = medicineId
    WHERE isArchived IN (0, 1) AND searchName IS NULL
    ORDER BY isArchived, searchName LIMIT ${MEDICINES_PER_STEP}`
  );

/** Returns `[searchId, name, joinedWords, manufacturer, composition]`, normalised. */
const createDocument = ({ searchId, name, manufacturer, composition }) => {
  const searchName = normalizeSearchText(name);
  return [
    searchId,
    searchName,
    searchName.match(SHORT_WORD_PAIR_PATTERN)?.[0].replace(' ', '') ?? '',
    normalizeSearchText(manufacturer ?? ''),
    normalizeSearchText(composition ?? ''),
  ];
};

const indexMedicines = async (tx, medicines) => {
  // FTS5 flushes a segment whenever a rowid is lower than the one before it.
  const documents = medicines.map(createDocument).sort((left, right) => left[0] - right[0]);
  const parameters = [JSON.stringify(documents)];
  await tx.run(
    `INSERT OR REPLACE INTO searchWords (rowid, name, manufacturer, composition)
    SELECT value ->> 0, (value ->> 1) || ' ' || (value ->> 2), value ->> 3, value ->> 4
    FROM json_each(?)`,
    parameters
  );
  await tx.run(
    `INSERT OR REPLACE INTO searchTrigrams (rowid, name)
    SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
    parameters
  );
  await tx.run(
    `UPDATE stockSummaries SET searchName = value ->> 1
    FROM json_each(?) WHERE searchId = value ->> 0`,
    parameters
  );
  await addToVocabulary(tx, documents.map(document => document.slice(1).join(' ')).join(' '));
};

/** Indexes every medicine that was added or renamed since the last call. */
export const refreshSearchIndex = async tx => {
  let medicines = await listUnindexedMedicines(tx);
  const isBulk = medicines.length === MEDICINES_PER_STEP;
  while (medicines.length > 0) {
    await indexMedicines(tx, medicines);
    medicines = await listUnindexedMedicines(tx);
  }
  if (isBulk) {
    // Each step wrote a segment, and a query seeks in every segment.
    await tx.run("INSERT INTO searchWords (searchWords) VALUES ('optimize')");
    await tx.run("INSERT INTO searchTrigrams (searchTrigrams) VALUES ('optimize')");
  }
};
