export const IMPORT_STATEMENTS = [
  // The one import that is being previewed. Nothing else reads this table, and it never syncs.
  // `previewJson` holds the row's texts and notes; `payloadJson` the rows that activation writes.
  `CREATE TABLE stagedImportRows (
    position INTEGER PRIMARY KEY,
    outcome TEXT NOT NULL,
    hasWarning INTEGER NOT NULL,
    previewJson TEXT NOT NULL,
    payloadJson TEXT
  )`,
];
