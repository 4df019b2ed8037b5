/** `resource` is the last segment of the server's route. File names are in English. */
export const ExportKind = {
  GSTR1: { key: 'gstr1', resource: 'gstr1', fileStem: 'GSTR-1', icon: 'bank-outline' },
  SALES: {
    key: 'sales',
    resource: 'sales-register',
    fileStem: 'Sales-register',
    icon: 'receipt-text-outline',
  },
  PURCHASES: {
    key: 'purchases',
    resource: 'purchase-register',
    fileStem: 'Purchase-register',
    icon: 'truck-outline',
  },
  STOCK: {
    key: 'stock',
    resource: 'closing-stock',
    fileStem: 'Closing-stock',
    icon: 'package-variant-closed',
  },
  H1_REGISTER: { key: 'h1Register', fileStem: 'Schedule-H1-register', icon: 'prescription' },
  STORE_DATA: {
    key: 'storeData',
    resource: 'data',
    fileStem: 'Store-data',
    icon: 'database-export-outline',
  },
};

// The Schedule H1 register names patients, so it is never sent along with these.
export const ACCOUNTANT_KINDS = [
  ExportKind.GSTR1,
  ExportKind.SALES,
  ExportKind.PURCHASES,
  ExportKind.STOCK,
];

export const listAccountantKinds = isGstr1Applicable =>
  ACCOUNTANT_KINDS.filter(kind => isGstr1Applicable || kind !== ExportKind.GSTR1);

/** Returns a name such as `GSTR-1_27ABCDE1234F1Z0_2026-12-01_to_2026-12-31`. */
export const formatFileName = (kind, parts, { isIncomplete }) =>
  [kind.fileStem, ...parts, isIncomplete && 'INCOMPLETE'].filter(Boolean).join('_');
