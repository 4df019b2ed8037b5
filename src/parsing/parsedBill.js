/**
 * Why a field is uncertain: `t(key, values)` gives the text for the user.
 *
 * @typedef {{key: string, values: Record<string, string|number>}} FlagReason
 */

/**
 * One item of a supplier's bill. A field that was not read is null.
 *
 * @typedef {object} ParsedLine
 * @property {string|null} name As printed.
 * @property {string|null} manufacturer
 * @property {string|null} pack As printed, e.g. `10'S`.
 * @property {number|null} unitsPerPack
 * @property {string|null} hsn
 * @property {string|null} batchNo
 * @property {string|null} expiry The last date of the month.
 * @property {number|null} quantity Packs charged for. It may be fractional, as in `2.75+.25`.
 * @property {number} freeQuantity Free packs.
 * @property {number|null} ratePaise Per pack, before discount and GST.
 * @property {number} discountBasisPoints Scheme and trade discounts, compounded.
 * @property {number|null} mrpPaise
 * @property {number|null} gstRate
 * @property {number|null} printedAmountPaise Bills print it before or after discount and GST.
 * @property {string[]} lowConfidenceFields Names of the fields above that the user must check.
 * @property {Record<string, FlagReason>} reasons One per entry of `lowConfidenceFields`.
 */

/**
 * A supplier's bill, scanned or imported, as the purchase editor receives it.
 *
 * @typedef {object} ParsedBill
 * @property {'scan'|'file'} source
 * @property {string|null} supplierName
 * @property {string|null} supplierGstin
 * @property {string|null} invoiceNo
 * @property {string|null} invoiceDate
 * @property {number|null} printedTotalPaise
 * @property {number} footerDiscountPaise Before GST, and not already in any line's discount.
 * @property {string[]} photoFileIds
 * @property {ParsedLine[]} lines
 */

/** @returns {ParsedLine} */
export const createParsedLine = fields => ({
  name: null,
  manufacturer: null,
  pack: null,
  unitsPerPack: null,
  hsn: null,
  batchNo: null,
  expiry: null,
  quantity: null,
  freeQuantity: 0,
  ratePaise: null,
  discountBasisPoints: 0,
  mrpPaise: null,
  gstRate: null,
  printedAmountPaise: null,
  lowConfidenceFields: [],
  reasons: {},
  ...fields,
});

/** @returns {ParsedBill} */
export const createParsedBill = fields => ({
  source: 'file',
  supplierName: null,
  supplierGstin: null,
  invoiceNo: null,
  invoiceDate: null,
  printedTotalPaise: null,
  footerDiscountPaise: 0,
  photoFileIds: [],
  lines: [],
  ...fields,
});

/** Returns `line` with `field` flagged. A field that is already flagged keeps its first reason. */
export const flagField = (line, field, key, values = {}) =>
  line.lowConfidenceFields.includes(field)
    ? line
    : {
        ...line,
        lowConfidenceFields: [...line.lowConfidenceFields, field],
        reasons: { ...line.reasons, [field]: { key, values } },
      };

/** Returns the fields of `line` that `npm run parse` prints. */
export const summarizeParsedLine = line => ({
  name: line.name,
  batchNo: line.batchNo,
  expiry: line.expiry,
  quantity: line.quantity,
  freeQuantity: line.freeQuantity,
  ratePaise: line.ratePaise,
  mrpPaise: line.mrpPaise,
  gstRate: line.gstRate,
  lowConfidenceFields: line.lowConfidenceFields,
});
