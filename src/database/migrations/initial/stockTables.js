export const STOCK_STATEMENTS = [
  // `reorderLevel` and `reorderQty` count packs. A null `gstRate` blocks the sale of the medicine.
  `CREATE TABLE medicines (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    manufacturer TEXT,
    composition TEXT,
    hsn TEXT,
    gstRate INTEGER,
    unitsPerPack INTEGER NOT NULL DEFAULT 1,
    packUnit TEXT NOT NULL DEFAULT 'piece',
    looseUnit TEXT NOT NULL DEFAULT 'piece',
    rack TEXT,
    schedule TEXT NOT NULL DEFAULT 'none',
    hasExpiry INTEGER NOT NULL DEFAULT 1,
    reorderLevel INTEGER,
    reorderQty INTEGER,
    preferredSupplierId TEXT,
    archivedAt INTEGER
  )`,
  'CREATE INDEX medicinesByGstRate ON medicines (gstRate, archivedAt)',

  // A GTIN is stored at 14 digits.
  `CREATE TABLE barcodes (
    id TEXT PRIMARY KEY,
    medicineId TEXT NOT NULL,
    code TEXT NOT NULL,
    archivedAt INTEGER
  )`,
  'CREATE INDEX barcodesByCode ON barcodes (code)',
  'CREATE INDEX barcodesByMedicine ON barcodes (medicineId)',

  // `quantity` is the signed balance in base units. Only stock movements change it.
  `CREATE TABLE batches (
    id TEXT PRIMARY KEY,
    medicineId TEXT NOT NULL,
    batchNo TEXT NOT NULL,
    expiry TEXT,
    mrpPaise INTEGER NOT NULL,
    purchaseRatePaise INTEGER,
    unitsPerPack INTEGER NOT NULL,
    supplierId TEXT,
    purchaseId TEXT,
    createdAt INTEGER NOT NULL,
    quantity INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX batchesByMedicine ON batches (medicineId, createdAt)',
  'CREATE INDEX batchesBelowZero ON batches (medicineId) WHERE quantity < 0',
  'CREATE INDEX batchesByNumber ON batches (batchNo COLLATE NOCASE)',
  // Search and stock values read this index alone, so emptied batches never slow them.
  `CREATE INDEX batchesWithBalance ON batches (
    medicineId, expiry, batchNo, unitsPerPack, mrpPaise, quantity, purchaseRatePaise, createdAt, id
  ) WHERE quantity != 0`,

  // `kind` is entry, count, write_off or repack. `quantity` is the counted balance for a count,
  // and the number of base units that moved otherwise.
  `CREATE TABLE stockAdjustments (
    id TEXT PRIMARY KEY,
    batchId TEXT NOT NULL,
    kind TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    targetBatchId TEXT,
    reason TEXT,
    createdAt INTEGER NOT NULL,
    createdBy TEXT NOT NULL
  )`,
  'CREATE INDEX stockAdjustmentsByTime ON stockAdjustments (kind, createdAt)',

  // `sourceId` is the bill, purchase, supplier return or stock adjustment that moved the stock.
  `CREATE TABLE stockMovements (
    id TEXT PRIMARY KEY,
    batchId TEXT NOT NULL,
    quantityDelta INTEGER NOT NULL,
    kind TEXT NOT NULL,
    sourceId TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    createdBy TEXT NOT NULL
  )`,
  'CREATE INDEX stockMovementsByBatch ON stockMovements (batchId, createdAt)',

  `CREATE TABLE priceChanges (
    id TEXT PRIMARY KEY,
    batchId TEXT NOT NULL,
    previousMrpPaise INTEGER NOT NULL,
    mrpPaise INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    createdBy TEXT NOT NULL
  )`,
  'CREATE INDEX priceChangesByTime ON priceChanges (createdAt)',
];
