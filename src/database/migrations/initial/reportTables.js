// The expression that gives the bill of a written row, for each table that sales figures read.
const BILL_ID_BY_TABLE = {
  bills: 'NEW.id',
  billLines: 'NEW.billId',
  saleReturns: 'NEW.billId',
  saleReturnLines: '(SELECT billId FROM saleReturns WHERE id = NEW.saleReturnId)',
};

const selectBillDates = (dateExpression, billId) => `
  SELECT ${dateExpression} FROM bills WHERE id = ${billId}
  UNION ALL SELECT ${dateExpression} FROM saleReturns WHERE billId = ${billId}`;

// Rows arrive in any order, so any row of a bill or of its returns invalidates all of their dates.
const createInvalidationTriggers = ([table, billId]) =>
  ['INSERT', 'UPDATE'].map(
    event => `CREATE TRIGGER invalidateSales_${table}_${event} AFTER ${event} ON ${table}
    WHEN EXISTS (SELECT 1 FROM dailySales) OR EXISTS (SELECT 1 FROM monthlyItemSales) BEGIN
      DELETE FROM dailySales WHERE date IN (${selectBillDates('businessDate', billId)});
      DELETE FROM monthlyItemSales
      WHERE month IN (${selectBillDates('substr(businessDate, 1, 7)', billId)});
    END`
  );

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
    createdBy TEXT NOT NULL,
    reversedAt INTEGER,
    reversedBy TEXT
  )`,
  'CREATE INDEX cashPayoutsByDate ON cashPayouts (businessDate, createdAt)',
  'CREATE INDEX cashPayoutsByReversal ON cashPayouts (reversedAt) WHERE reversedAt IS NOT NULL',

  // Day-end and Activity read these documents by the time at which the money moved.
  'CREATE INDEX paymentsByReversal ON payments (reversedAt) WHERE reversedAt IS NOT NULL',
  'CREATE INDEX supplierPaymentsByDate ON supplierPayments (businessDate)',
  `CREATE INDEX supplierPaymentsByReversal ON supplierPayments (reversedAt)
    WHERE reversedAt IS NOT NULL`,

  // Two caches that never sync. A stored date or month is current, because triggers delete it at
  // any change. Reports compute an absent one from the documents.
  `CREATE TABLE dailySales (
    date TEXT PRIMARY KEY,
    salesPaise INTEGER NOT NULL,
    billCount INTEGER NOT NULL,
    returnedPaise INTEGER NOT NULL,
    marginPaise INTEGER,
    costedTaxablePaise INTEGER NOT NULL,
    uncostedPaise INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE monthlyItemSales (
    month TEXT NOT NULL,
    medicineId TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    grossPaise INTEGER NOT NULL,
    marginPaise INTEGER,
    costedTaxablePaise INTEGER NOT NULL,
    uncostedPaise INTEGER NOT NULL,
    PRIMARY KEY (month, medicineId)
  ) WITHOUT ROWID`,
  ...Object.entries(BILL_ID_BY_TABLE).flatMap(createInvalidationTriggers),
];
