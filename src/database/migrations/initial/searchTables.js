// Tables derived from `medicines` and `batches`. They never sync.

/** Selects the batches of a medicine that are in stock. No expiry sorts after every date. */
const selectBatchesInStock = medicineId => `
  SELECT coalesce(expiry, '9999-12-31') AS expiry, sum(quantity) AS quantity
  FROM batches WHERE medicineId = ${medicineId} AND quantity != 0
  GROUP BY batches.expiry, batchNo, unitsPerPack, mrpPaise HAVING sum(quantity) > 0`;

const selectStockDates = medicineId => `
  SELECT min(expiry), coalesce(max(expiry), ''),
    CASE WHEN reorderQuantity IS NOT NULL THEN coalesce(max(expiry) FILTER (
      WHERE reorderQuantity < (
        SELECT sum(later.quantity) FROM (${selectBatchesInStock(medicineId)}) AS later
        WHERE later.expiry >= batch.expiry
      )
    ), '') END
  FROM (${selectBatchesInStock(medicineId)}) AS batch`;

const updateStockDates = medicineId => `
  UPDATE stockSummaries
  SET (earliestExpiry, inStockUntil, aboveLevelUntil) = (${selectStockDates(medicineId)})
  WHERE medicineId = ${medicineId};`;

const hasChanged = (...columns) =>
  columns.map(column => `OLD.${column} IS NOT NEW.${column}`).join(' OR ');

export const SEARCH_STATEMENTS = [
  // One row per medicine. Stock levels are stored as dates, so a row stays valid as days pass:
  //   earliestExpiry   the first expiry in stock; null without stock
  //   inStockUntil     the last date with unexpired stock; '' without stock
  //   aboveLevelUntil  the last date with unexpired stock above `reorderQuantity`; '' if there is
  //                    no such date, and null without a reorder level
  // `searchName` is null until `refreshSearchIndex` has indexed the medicine under `searchId`.
  `CREATE TABLE stockSummaries (
    searchId INTEGER PRIMARY KEY,
    medicineId TEXT NOT NULL UNIQUE,
    searchName TEXT,
    isArchived INTEGER NOT NULL,
    reorderQuantity INTEGER,
    earliestExpiry TEXT,
    inStockUntil TEXT NOT NULL DEFAULT '',
    aboveLevelUntil TEXT
  )`,
  `CREATE INDEX stockSummariesByName
    ON stockSummaries (isArchived, searchName, inStockUntil, aboveLevelUntil, earliestExpiry)`,
  `CREATE INDEX stockSummariesByExpiry
    ON stockSummaries (isArchived, earliestExpiry, inStockUntil, medicineId)
    WHERE earliestExpiry IS NOT NULL`,

  `CREATE TRIGGER summarizeInsertedMedicine AFTER INSERT ON medicines BEGIN
    INSERT INTO stockSummaries (medicineId, isArchived, reorderQuantity, aboveLevelUntil)
    VALUES (NEW.id, NEW.archivedAt IS NOT NULL, NEW.reorderLevel * NEW.unitsPerPack,
      CASE WHEN NEW.reorderLevel IS NOT NULL THEN '' END);
  END`,
  `CREATE TRIGGER summarizeEarlierBatches AFTER INSERT ON stockSummaries
  WHEN EXISTS (SELECT 1 FROM batches WHERE medicineId = NEW.medicineId AND quantity != 0) BEGIN
    ${updateStockDates('NEW.medicineId')}
  END`,
  `CREATE TRIGGER summarizeUpdatedMedicine
  AFTER UPDATE OF archivedAt, reorderLevel, unitsPerPack ON medicines
  WHEN ${hasChanged('archivedAt', 'reorderLevel', 'unitsPerPack')} BEGIN
    UPDATE stockSummaries
    SET isArchived = NEW.archivedAt IS NOT NULL,
      reorderQuantity = NEW.reorderLevel * NEW.unitsPerPack
    WHERE medicineId = NEW.id;
    ${updateStockDates('NEW.id')}
  END`,
  `CREATE TRIGGER invalidateSearchName AFTER UPDATE OF name, manufacturer, composition ON medicines
  WHEN ${hasChanged('name', 'manufacturer', 'composition')} BEGIN
    UPDATE stockSummaries SET searchName = NULL WHERE medicineId = NEW.id;
  END`,
  `CREATE TRIGGER deleteSummary AFTER DELETE ON medicines BEGIN
    DELETE FROM stockSummaries WHERE medicineId = OLD.id;
  END`,

  `CREATE TRIGGER summarizeInsertedBatch AFTER INSERT ON batches WHEN NEW.quantity != 0 BEGIN
    ${updateStockDates('NEW.medicineId')}
  END`,
  // Most sales leave a batch row above the reorder level by itself, which moves no date.
  // `quantity != 0` selects the partial index.
  `CREATE TRIGGER summarizeBatchQuantity AFTER UPDATE OF quantity ON batches
  WHEN OLD.quantity != NEW.quantity AND (
    min(OLD.quantity, NEW.quantity) <= coalesce(
      (SELECT reorderQuantity FROM stockSummaries WHERE medicineId = NEW.medicineId), 0)
    OR EXISTS (
      SELECT 1 FROM batches WHERE medicineId = NEW.medicineId AND quantity != 0 AND quantity < 0)
  ) BEGIN
    ${updateStockDates('NEW.medicineId')}
  END`,
  `CREATE TRIGGER summarizeUpdatedBatch
  AFTER UPDATE OF medicineId, batchNo, expiry, mrpPaise ON batches
  WHEN ${hasChanged('medicineId', 'batchNo', 'expiry', 'mrpPaise')} BEGIN
    ${updateStockDates('OLD.medicineId')}
    ${updateStockDates('NEW.medicineId')}
  END`,
  `CREATE TRIGGER summarizeDeletedBatch AFTER DELETE ON batches WHEN OLD.quantity != 0 BEGIN
    ${updateStockDates('OLD.medicineId')}
  END`,

  // Both indexes receive normalised text, and their rowid is `searchId`.
  `CREATE VIRTUAL TABLE searchWords USING fts5(
    name, manufacturer, composition, content = '', contentless_delete = 1, detail = column,
    prefix = '1 2 3', tokenize = "ascii tokenchars '%"".'"
  )`,
  `CREATE VIRTUAL TABLE searchTrigrams USING fts5(
    name, content = '', contentless_delete = 1, detail = none,
    tokenize = 'trigram case_sensitive 1'
  )`,
  // FTS5 scans a page from its start, so a term is found faster in pages below the default 4 kB.
  "INSERT INTO searchWords (searchWords, rank) VALUES ('pgsz', 1000)",
  "INSERT INTO searchTrigrams (searchTrigrams, rank) VALUES ('pgsz', 1000)",

  // Every word that was ever indexed, numbers aside. A word no longer in use matches nothing.
  'CREATE TABLE searchVocabulary (word TEXT PRIMARY KEY) WITHOUT ROWID',

  // `variant` is the beginning of `word` with at most one character deleted.
  `CREATE TABLE searchVariants (
    variant TEXT NOT NULL,
    word TEXT NOT NULL,
    PRIMARY KEY (variant, word)
  ) WITHOUT ROWID`,
];
