export const BILLING_STATEMENTS = [
  // JSON columns hold copies, so that a reprint never changes:
  //   seller        {name, address, phone, gstin, drugLicence, stateCode, gstScheme, upiId,
  //                  footerText, logoFileId}
  //   buyer         {name, phone, address, gstin} or null
  //   prescription  {doctorName, doctorAddress, patientName, patientAddress} or null
  //   tenders       [{mode, amountPaise}], which sum to paidPaise
  `CREATE TABLE bills (
    id TEXT PRIMARY KEY,
    number TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    createdBy TEXT NOT NULL,
    businessDate TEXT NOT NULL,
    customerId TEXT,
    doctorId TEXT,
    seller TEXT NOT NULL,
    buyer TEXT,
    prescription TEXT,
    subtotalPaise INTEGER NOT NULL,
    discountPaise INTEGER NOT NULL,
    taxablePaise INTEGER NOT NULL,
    cgstPaise INTEGER NOT NULL,
    sgstPaise INTEGER NOT NULL,
    roundOffPaise INTEGER NOT NULL,
    totalPaise INTEGER NOT NULL,
    paidPaise INTEGER NOT NULL,
    changePaise INTEGER NOT NULL DEFAULT 0,
    mode TEXT NOT NULL,
    tenders TEXT NOT NULL,
    status TEXT NOT NULL DEFAULT 'active',
    cancelledAt INTEGER,
    cancelledBy TEXT,
    cancelReason TEXT,
    cancelRefundPaise INTEGER,
    excessRefundPaise INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX billsByTime ON bills (createdAt)',
  'CREATE INDEX billsByNumber ON bills (number)',
  'CREATE INDEX billsByNumberSuffix ON bills (substr(number, -3), createdAt)',
  'CREATE INDEX billsByCustomer ON bills (customerId, createdAt) WHERE customerId IS NOT NULL',
  'CREATE INDEX billsByCancellation ON bills (cancelledAt) WHERE cancelledAt IS NOT NULL',
  'CREATE INDEX billsWithExcessRefund ON bills (createdAt) WHERE excessRefundPaise > 0',

  // One row per batch row. A cart line that spans several batch rows repeats its `position`.
  // `costAtSalePaise` is per pack, and null when the cost is unknown.
  `CREATE TABLE billLines (
    id TEXT PRIMARY KEY,
    billId TEXT NOT NULL,
    position INTEGER NOT NULL,
    medicineId TEXT NOT NULL,
    batchId TEXT NOT NULL,
    name TEXT NOT NULL,
    manufacturer TEXT,
    hsn TEXT,
    schedule TEXT NOT NULL,
    batchNo TEXT NOT NULL,
    expiry TEXT,
    unitsPerPack INTEGER NOT NULL,
    packUnit TEXT NOT NULL,
    looseUnit TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    mrpPaise INTEGER NOT NULL,
    discountBasisPoints INTEGER NOT NULL,
    gstRate INTEGER NOT NULL,
    grossPaise INTEGER NOT NULL,
    taxablePaise INTEGER NOT NULL,
    cgstPaise INTEGER NOT NULL,
    sgstPaise INTEGER NOT NULL,
    costAtSalePaise INTEGER
  )`,
  'CREATE INDEX billLinesByBill ON billLines (billId)',
];
