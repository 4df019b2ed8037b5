export const SYNC_STATEMENTS = [
  `CREATE TABLE syncState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    installationId TEXT,
    deviceId TEXT,
    deviceCode TEXT,
    acceptedInvoicePrefix TEXT,
    epoch TEXT,
    cursor INTEGER NOT NULL DEFAULT 0,
    historyBoundary INTEGER NOT NULL DEFAULT 0,
    historyCursor INTEGER NOT NULL DEFAULT 0,
    isCatalogueReady INTEGER NOT NULL DEFAULT 0,
    clockOffsetMs INTEGER NOT NULL DEFAULT 0,
    lastEditedAt INTEGER NOT NULL DEFAULT 0,
    lastSyncedAt INTEGER
  )`,
  'INSERT INTO syncState (id) VALUES (1)',

  `CREATE TABLE documentCounters (
    series TEXT PRIMARY KEY,
    lastNumber INTEGER NOT NULL
  )`,

  `CREATE TABLE pendingChanges (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    version INTEGER NOT NULL,
    authorId TEXT NOT NULL,
    editedAt INTEGER NOT NULL,
    payload TEXT NOT NULL,
    previousRows TEXT NOT NULL,
    baseCursor INTEGER NOT NULL,
    isBulk INTEGER NOT NULL DEFAULT 0,
    status TEXT NOT NULL DEFAULT 'pending',
    reasonCode TEXT,
    reasonDetail TEXT,
    acknowledgedAt INTEGER
  )`,
  'CREATE INDEX pendingChangesByStatus ON pendingChanges (status, isBulk, position)',

  // Logos and bill photos: uploads that wait for a connection, and downloads for offline use.
  `CREATE TABLE files (
    id TEXT PRIMARY KEY,
    mimeType TEXT NOT NULL,
    status TEXT NOT NULL,
    reasonCode TEXT,
    base64 TEXT NOT NULL
  )`,
  'CREATE INDEX filesByStatus ON files (status)',
];
