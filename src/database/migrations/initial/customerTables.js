export const CUSTOMER_STATEMENTS = [
  // `duesPaise` is the signed balance. Only dues entries change it.
  `CREATE TABLE customers (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    phone TEXT,
    gstin TEXT,
    address TEXT,
    defaultDiscountBasisPoints INTEGER NOT NULL DEFAULT 0,
    openingDuesPaise INTEGER NOT NULL DEFAULT 0,
    archivedAt INTEGER,
    duesPaise INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX customersByName ON customers (name COLLATE NOCASE)',
  'CREATE INDEX archivedCustomers ON customers (archivedAt) WHERE archivedAt IS NOT NULL',
  'CREATE INDEX customersByPhone ON customers (phone)',
  'CREATE INDEX customersByDues ON customers (duesPaise DESC, name COLLATE NOCASE)',

  // `sourceId` is the bill or payment, or the customer for opening dues.
  `CREATE TABLE duesEntries (
    id TEXT PRIMARY KEY,
    customerId TEXT NOT NULL,
    amountPaise INTEGER NOT NULL,
    kind TEXT NOT NULL,
    sourceId TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    createdBy TEXT NOT NULL
  )`,
  'CREATE INDEX duesEntriesByCustomer ON duesEntries (customerId, createdAt)',

  `CREATE TABLE payments (
    id TEXT PRIMARY KEY,
    customerId TEXT NOT NULL,
    amountPaise INTEGER NOT NULL,
    mode TEXT NOT NULL,
    businessDate TEXT NOT NULL,
    note TEXT,
    createdAt INTEGER NOT NULL,
    createdBy TEXT NOT NULL,
    reversedAt INTEGER,
    reversedBy TEXT
  )`,
  'CREATE INDEX paymentsByDate ON payments (businessDate)',
  'CREATE INDEX paymentsByCustomer ON payments (customerId)',

  // totalPaise = creditedPaise (against dues) + refundPaise (in cash). The server sets
  // `excessPaise` to the value of units that another device had already taken back, plus any
  // difference from two devices rounding separately, which can make it negative.
  `CREATE TABLE saleReturns (
    id TEXT PRIMARY KEY,
    number TEXT NOT NULL,
    billId TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    createdBy TEXT NOT NULL,
    businessDate TEXT NOT NULL,
    taxablePaise INTEGER NOT NULL,
    cgstPaise INTEGER NOT NULL,
    sgstPaise INTEGER NOT NULL,
    roundOffPaise INTEGER NOT NULL,
    totalPaise INTEGER NOT NULL,
    creditedPaise INTEGER NOT NULL,
    refundPaise INTEGER NOT NULL,
    reason TEXT,
    excessPaise INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX saleReturnsByBill ON saleReturns (billId)',
  'CREATE INDEX saleReturnsByTime ON saleReturns (createdAt)',

  `CREATE TABLE saleReturnLines (
    id TEXT PRIMARY KEY,
    saleReturnId TEXT NOT NULL,
    billLineId TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    isRestocked INTEGER NOT NULL,
    grossPaise INTEGER NOT NULL,
    taxablePaise INTEGER NOT NULL,
    cgstPaise INTEGER NOT NULL,
    sgstPaise INTEGER NOT NULL
  )`,
  'CREATE INDEX saleReturnLinesByReturn ON saleReturnLines (saleReturnId)',

  `CREATE TABLE appointments (
    id TEXT PRIMARY KEY,
    customerId TEXT NOT NULL,
    doctorId TEXT,
    scheduledAt INTEGER NOT NULL,
    note TEXT,
    status TEXT NOT NULL DEFAULT 'booked'
  )`,
  'CREATE INDEX appointmentsByTime ON appointments (scheduledAt)',
];
