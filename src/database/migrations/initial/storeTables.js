export const STORE_STATEMENTS = [
  `CREATE TABLE stores (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    gstin TEXT NOT NULL,
    drugLicence TEXT NOT NULL,
    stateCode TEXT NOT NULL,
    address TEXT NOT NULL,
    phone TEXT,
    upiId TEXT,
    logoFileId TEXT,
    invoicePrefix TEXT NOT NULL,
    gstScheme TEXT NOT NULL DEFAULT 'regular',
    templateNo INTEGER NOT NULL DEFAULT 1,
    font TEXT NOT NULL DEFAULT 'mukta',
    footerText TEXT,
    expiryAlertDays INTEGER NOT NULL DEFAULT 90,
    staffDiscountLimitBasisPoints INTEGER
  )`,

  // `id` is the user's id. Removed members stay, so that their documents keep an author's name.
  `CREATE TABLE members (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    role TEXT NOT NULL,
    removedAt INTEGER
  )`,

  `CREATE TABLE doctors (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    specialty TEXT,
    clinic TEXT,
    phone TEXT,
    address TEXT,
    archivedAt INTEGER
  )`,
];
