/** @typedef {'stock'|'purchase'|'customers'} FileKind */

const splitWords = text => text.split(/\s+/);

/**
 * The columns of each kind of file. The user can map `required`, `main` and `extra` ones, and sees
 * the first two groups at once. `automatic` ones are found by their header alone.
 */
export const FIELD_GROUPS = {
  stock: {
    required: ['name'],
    main: splitWords('quantity mrp batchNo expiry rate gstRate pack manufacturer'),
    extra: splitWords(`hsn barcode rack composition schedule reorderLevel sellingPrice unit
      cgstRate sgstRate igstRate`),
    automatic: splitWords('itemCode expiryMonth expiryYear includesTax'),
  },
  purchase: {
    required: splitWords('name quantity rate mrp'),
    main: splitWords('batchNo expiry freeQuantity discount gstRate amount'),
    extra:
      splitWords(`pack manufacturer hsn schemeDiscount discountAmount cgstRate sgstRate igstRate
      taxAmount invoiceNo invoiceDate invoiceTotal`),
    automatic: splitWords(
      'expiryMonth expiryYear netAmount supplierName supplierGstin supplierCode'
    ),
  },
  customers: {
    required: ['name'],
    main: splitWords('phone dues address gstin'),
    extra: splitWords('advance discount'),
    automatic: ['balanceSide'],
  },
};

export const listFields = fileKind => Object.values(FIELD_GROUPS[fileKind]).flat();

/** Returns `columnIndexes` with `field` at `columnIndex`, or without it if that is null. */
export const assignColumn = (columnIndexes, field, columnIndex) =>
  Object.fromEntries([
    ...Object.entries(columnIndexes).filter(
      ([otherField, otherIndex]) => otherField !== field && otherIndex !== columnIndex
    ),
    ...(columnIndex === null ? [] : [[field, columnIndex]]),
  ]);
