// For each table, the SQL for the amount that `row` adds to a column of `supplierTotals`.
const SUPPLIER_AMOUNTS = {
  purchases: { column: 'purchasedPaise', getAmount: row => `${row}.totalPaise` },
  supplierPayments: {
    column: 'paidPaise',
    getAmount: row => `iif(${row}.reversedAt IS NULL, ${row}.amountPaise, 0)`,
  },
  supplierReturns: {
    column: 'creditedPaise',
    getAmount: row => `iif(${row}.reversedAt IS NULL, ${row}.totalPaise, 0)`,
  },
};

const createTotalTriggers = ([table, { column, getAmount }]) => {
  const addAmount = (row, sign) => `
    INSERT INTO supplierTotals (supplierId, ${column})
    VALUES (${row}.supplierId, ${sign} * ${getAmount(row)})
    ON CONFLICT DO UPDATE SET ${column} = ${column} + excluded.${column};`;
  return Object.entries({
    INSERT: addAmount('NEW', 1),
    UPDATE: addAmount('OLD', -1) + addAmount('NEW', 1),
    DELETE: addAmount('OLD', -1),
  }).map(
    ([event, statements]) =>
      `CREATE TRIGGER sum_${table}_${event} AFTER ${event} ON ${table} BEGIN ${statements} END`
  );
};

export const PURCHASE_STATEMENTS = [
  `CREATE TABLE suppliers (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    gstin TEXT,
    phone TEXT,
    area TEXT,
    address TEXT,
    drugLicence TEXT,
    openingBalancePaise INTEGER NOT NULL DEFAULT 0,
    archivedAt INTEGER
  )`,

  // A purchase is edited as a whole, so its lines are one JSON value:
  //   [{batchId, packCount, freePackCount, unitsPerPack, attachedQuantity, ratePaise,
  //     discountBasisPoints, gstRate}]
  // A line adds (packCount + freePackCount) × unitsPerPack − attachedQuantity base units.
  // Pack counts have up to three decimals. A cancelled purchase has no lines.
  `CREATE TABLE purchases (
    id TEXT PRIMARY KEY,
    supplierId TEXT NOT NULL,
    invoiceNo TEXT NOT NULL,
    invoiceDate TEXT NOT NULL,
    lines TEXT NOT NULL,
    footerDiscountPaise INTEGER NOT NULL DEFAULT 0,
    taxablePaise INTEGER NOT NULL,
    taxPaise INTEGER NOT NULL,
    totalPaise INTEGER NOT NULL,
    printedTotalPaise INTEGER,
    photoFileIds TEXT NOT NULL DEFAULT '[]',
    createdAt INTEGER NOT NULL,
    createdBy TEXT NOT NULL
  )`,
  'CREATE INDEX purchasesByDate ON purchases (invoiceDate, createdAt)',
  'CREATE INDEX purchasesBySupplier ON purchases (supplierId, invoiceDate, totalPaise)',

  `CREATE TABLE supplierPayments (
    id TEXT PRIMARY KEY,
    supplierId TEXT NOT NULL,
    amountPaise INTEGER NOT NULL,
    mode TEXT NOT NULL,
    businessDate TEXT NOT NULL,
    note TEXT,
    createdAt INTEGER NOT NULL,
    createdBy TEXT NOT NULL,
    reversedAt INTEGER,
    reversedBy TEXT
  )`,
  'CREATE INDEX supplierPaymentsBySupplier ON supplierPayments (supplierId, businessDate)',

  // lines: [{batchId, quantity, amountPaise}]. A credit note without goods has no lines.
  `CREATE TABLE supplierReturns (
    id TEXT PRIMARY KEY,
    supplierId TEXT NOT NULL,
    number TEXT NOT NULL,
    lines TEXT NOT NULL,
    totalPaise INTEGER NOT NULL,
    businessDate TEXT NOT NULL,
    note TEXT,
    createdAt INTEGER NOT NULL,
    createdBy TEXT NOT NULL,
    reversedAt INTEGER,
    reversedBy TEXT
  )`,
  'CREATE INDEX supplierReturnsBySupplier ON supplierReturns (supplierId, businessDate)',

  // The medicine that a supplier's bills mean by `printedName`.
  `CREATE TABLE supplierItemAliases (
    id TEXT PRIMARY KEY,
    supplierId TEXT NOT NULL,
    printedName TEXT NOT NULL,
    medicineId TEXT NOT NULL
  )`,

  // columnIndexes: {fieldName: columnIndex} for the supplier's files with this `layoutKey`.
  `CREATE TABLE supplierColumnMappings (
    id TEXT PRIMARY KEY,
    supplierId TEXT NOT NULL,
    layoutKey TEXT NOT NULL,
    columnIndexes TEXT NOT NULL
  )`,

  // Running totals, so that a balance does not read the supplier's history. They never sync.
  `CREATE TABLE supplierTotals (
    supplierId TEXT PRIMARY KEY,
    purchasedPaise INTEGER NOT NULL DEFAULT 0,
    paidPaise INTEGER NOT NULL DEFAULT 0,
    creditedPaise INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID`,
  ...Object.entries(SUPPLIER_AMOUNTS).flatMap(createTotalTriggers),
];
