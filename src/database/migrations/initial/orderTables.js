export const ORDER_STATEMENTS = [
  // lines: [{medicineId, name, packCount}]. `medicineId` is null for an item outside the catalogue.
  `CREATE TABLE orders (
    id TEXT PRIMARY KEY,
    supplierId TEXT,
    status TEXT NOT NULL DEFAULT 'draft',
    lines TEXT NOT NULL,
    purchaseId TEXT,
    createdAt INTEGER NOT NULL,
    sentAt INTEGER
  )`,
  'CREATE INDEX ordersByStatus ON orders (status, createdAt)',

  `CREATE TABLE shortages (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    medicineId TEXT,
    createdAt INTEGER NOT NULL,
    createdBy TEXT NOT NULL,
    resolvedAt INTEGER
  )`,
  'CREATE INDEX openShortages ON shortages (createdAt) WHERE resolvedAt IS NULL',
];
