import { createId } from '../domain/ids';
import { getQuantityDelta } from '../domain/purchaseTotals';
import { checkLineAmount } from '../parsing/lineArithmetic';
import { createParsedLine } from '../parsing/parsedBill';

/**
 * One line of a purchase that is being edited. A blank or invalid cell is null.
 *
 * @typedef {object} DraftLine
 * @property {object} medicine The fields of `pickMedicineFields`; `id` is null for a new item.
 * @property {object} medicineEdits Fields to change on the medicine when the purchase is saved.
 * @property {object|null} printed The item as a scan or file names it: `name`, `unitsPerPack`,
 *   `gstRate`, `amountPaise`, and the `medicine` that it becomes if it matches none.
 * @property {object|null} original The batch row as it was when a saved line was opened.
 * @property {string|null} attachedBatchId Stock that was added earlier and belongs to this line.
 * @property {Record<string, string>} invalidTexts What was typed into cells that are invalid.
 * @property {Record<string, import('../parsing/parsedBill').FlagReason>} reasons Uncertain fields.
 * @property {string[]} acceptedWarningIds
 */

export const MAX_LINE_COUNT = 1000;

const DRAFT_FIELD_BY_PARSED_FIELD = {
  name: 'medicine',
  manufacturer: 'medicine',
  hsn: 'medicine',
  pack: 'unitsPerPack',
  quantity: 'packCount',
  freeQuantity: 'freePackCount',
  printedAmountPaise: 'amountPaise',
};

const pickMedicineFields = medicine => ({
  id: medicine.id ?? null,
  name: medicine.name,
  manufacturer: medicine.manufacturer ?? null,
  hsn: medicine.hsn ?? null,
  gstRate: medicine.gstRate ?? null,
  unitsPerPack: medicine.unitsPerPack ?? null,
  hasExpiry: medicine.hasExpiry ?? true,
});

/** @returns {DraftLine} */
export const createDraftLine = (medicine, fields) => ({
  id: createId(),
  medicine: pickMedicineFields(medicine),
  medicineEdits: {},
  printed: null,
  original: null,
  attachedBatchId: null,
  batchNo: null,
  expiry: null,
  packCount: null,
  freePackCount: null,
  unitsPerPack: medicine.unitsPerPack ?? null,
  ratePaise: null,
  mrpPaise: null,
  discountBasisPoints: null,
  gstRate: medicine.gstRate ?? null,
  isMedicineChosen: false,
  invalidTexts: {},
  reasons: {},
  acceptedWarningIds: [],
  ...fields,
});

/** `id` becomes the purchase's id, so saving a draft twice makes one purchase. */
export const createDraft = fields => ({
  id: createId(),
  source: 'typed',
  baseVersion: null,
  orderId: null,
  supplierId: null,
  printedSupplier: null,
  invoiceNo: '',
  invoiceDate: null,
  footerDiscountPaise: null,
  printedTotalPaise: null,
  photoFileIds: [],
  columnMapping: null,
  lines: [],
  ...fields,
});

/** Returns a text that changes whenever an edit changes a stored purchase's stock or total. */
export const getPurchaseVersion = ({ totalPaise, lines }) =>
  JSON.stringify([totalPaise, lines.map(line => [line.batchId, getQuantityDelta(line)])]);

/** Renames the keys of a parsed line's `reasons` to the draft's fields. */
export const convertReasons = reasons =>
  Object.fromEntries(
    Object.entries(reasons).map(([field, reason]) => [
      DRAFT_FIELD_BY_PARSED_FIELD[field] ?? field,
      reason,
    ])
  );

export const getWarningId = ({ key, values }) => JSON.stringify([key, values]);

const omitFields = (object, fields) =>
  Object.fromEntries(Object.entries(object).filter(([field]) => !fields.includes(field)));

/** Returns the figures that a purchase stores for `line`. A blank optional cell is 0. */
export const getLineFigures = line => ({
  packCount: line.packCount,
  freePackCount: line.freePackCount ?? 0,
  unitsPerPack: line.unitsPerPack,
  ratePaise: line.ratePaise,
  discountBasisPoints: line.discountBasisPoints ?? 0,
  gstRate: line.gstRate,
});

const AMOUNT_FIELDS = ['packCount', 'ratePaise'];
const AMOUNT_REASON_KEYS = ['scanning:reasons.quantityMismatch', 'scanning:reasons.amountMismatch'];

/** Replaces the line's warnings about its printed amount with those that its figures raise now. */
const recheckAmount = line => {
  const { reasons } = checkLineAmount(
    createParsedLine({
      quantity: line.packCount,
      ratePaise: line.ratePaise,
      discountBasisPoints: line.discountBasisPoints ?? 0,
      gstRate: line.gstRate,
      printedAmountPaise: line.printed.amountPaise,
    })
  );
  const otherReasons = Object.entries(line.reasons).filter(
    ([, { key }]) => !AMOUNT_REASON_KEYS.includes(key)
  );
  return { ...line, reasons: { ...convertReasons(reasons), ...Object.fromEntries(otherReasons) } };
};

/** Sets cells of `line`. A warning about a changed cell ends, since the user has corrected it. */
export const changeCells = (line, cells, invalidTexts = {}) => {
  const fields = Object.keys(cells);
  const changedLine = {
    ...line,
    ...cells,
    invalidTexts: { ...omitFields(line.invalidTexts, fields), ...invalidTexts },
    reasons: omitFields(line.reasons, fields),
    attachedBatchId: 'batchNo' in cells || 'unitsPerPack' in cells ? null : line.attachedBatchId,
  };
  const hasAmountWarning = Object.values(line.reasons).some(({ key }) =>
    AMOUNT_REASON_KEYS.includes(key)
  );
  const affectsAmount = hasAmountWarning || fields.some(field => AMOUNT_FIELDS.includes(field));
  return line.printed && affectsAmount ? recheckAmount(changedLine) : changedLine;
};

/** A shop that sells an item in whole packs only keeps its pack size of 1. */
const choosePackSize = (line, medicine) => {
  if (medicine.unitsPerPack === 1) {
    return 1;
  }
  return line.printed?.unitsPerPack ?? medicine.unitsPerPack ?? line.unitsPerPack;
};

/** Points `line` at another medicine. A GST rate that the bill states is kept. */
export const changeMedicine = (line, medicine) => {
  const isRateInherited =
    !line.original &&
    (line.printed?.gstRate ?? null) === null &&
    line.gstRate === line.medicine.gstRate;
  return {
    ...line,
    medicine: pickMedicineFields(medicine),
    medicineEdits: {},
    attachedBatchId: null,
    unitsPerPack: choosePackSize(line, medicine),
    gstRate: isRateInherited ? (medicine.gstRate ?? null) : line.gstRate,
  };
};

/** The user's own choice ends any warning about the name, and is remembered for the supplier. */
export const chooseMedicine = (line, medicine) => ({
  ...(medicine.id && medicine.id === line.medicine.id ? line : changeMedicine(line, medicine)),
  isMedicineChosen: true,
  reasons: omitFields(line.reasons, ['medicine']),
});

export const editMedicine = (line, fields) => ({
  ...line,
  medicineEdits: { ...line.medicineEdits, ...fields },
});

export const acceptWarnings = (line, warnings) => ({
  ...line,
  acceptedWarningIds: [...line.acceptedWarningIds, ...warnings.map(getWarningId)],
});
