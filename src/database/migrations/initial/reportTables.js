export const REPORT_STATEMENTS = [
  // One row per user and business date.
  `CREATE TABLE dayClosings (
    id TEXT PRIMARY KEY,
    businessDate TEXT NOT NULL,
    openingCashPaise INTEGER NOT NULL,
    expectedCashPaise INTEGER NOT NULL,
    countedCashPaise INTEGER NOT NULL,
    note TEXT,
    createdAt INTEGER NOT NULL,
    createdBy TEXT NOT NULL
  )`,
  'CREATE INDEX dayClosingsByDate ON dayClosings (businessDate)',

  `CREATE TABLE cashPayouts (
    id TEXT PRIMARY KEY,
    amountPaise INTEGER NOT NULL,
    note TEXT NOT NULL,
    businessDate TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    createdBy TEXT NOT NULL
  )`,
  'CREATE INDEX cashPayoutsByDate ON cashPayouts (businessDate)',
];
