import { normalizeBatchNo } from '../domain/batches';
import { isExpired } from '../domain/dates';
import { GST_RATES } from '../domain/gst';
import { BASIS_POINTS_PER_WHOLE, MAX_AMOUNT_PAISE, scaleAmount } from '../domain/money';
import {
  calculateLineAmount,
  calculatePackCost,
  getReceivedQuantity,
} from '../domain/purchaseTotals';
import { MAX_QUANTITY, MAX_UNITS_PER_PACK } from '../domain/quantity';
import { foldLookalikes } from '../parsing/confusables';

import { getWarningId, getLineFigures } from './draft';

/**
 * An error blocks saving until it is corrected; a warning, until it is corrected or accepted.
 *
 * @typedef {{fields: string[], key: string, values: object}} Finding `t(key, values)` explains it.
 */

const createFinding = (field, key, values = {}) => ({ fields: [field], key, values });

const isBetween = (value, minimum, maximum) =>
  value !== null && value >= minimum && value <= maximum;

const hasValidQuantity = line => {
  const freePackCount = line.freePackCount ?? 0;
  if (!isBetween(line.packCount, 0, MAX_QUANTITY) || !isBetween(freePackCount, 0, MAX_QUANTITY)) {
    return false;
  }
  const unitsPerPack = line.unitsPerPack ?? 1;
  const quantity = getReceivedQuantity({ ...line, freePackCount, unitsPerPack });
  return Number.isInteger(quantity) && isBetween(quantity, 1, MAX_QUANTITY);
};

const VALIDATORS_BY_FIELD = {
  medicine: line => Boolean(line.medicine.name?.trim()),
  expiry: line => line.expiry !== null || !{ ...line.medicine, ...line.medicineEdits }.hasExpiry,
  packCount: hasValidQuantity,
  ratePaise: line => isBetween(line.ratePaise, 0, MAX_AMOUNT_PAISE),
  mrpPaise: line => isBetween(line.mrpPaise, 1, MAX_AMOUNT_PAISE),
  unitsPerPack: line => isBetween(line.unitsPerPack, 1, MAX_UNITS_PER_PACK),
  freePackCount: line => isBetween(line.freePackCount ?? 0, 0, MAX_QUANTITY),
  discountBasisPoints: line => isBetween(line.discountBasisPoints ?? 0, 0, BASIS_POINTS_PER_WHOLE),
  gstRate: line => GST_RATES.includes(line.gstRate),
};

/** @returns {Finding[]} */
export const listLineErrors = line =>
  Object.entries(VALIDATORS_BY_FIELD)
    .filter(([field, isValid]) => field in line.invalidTexts || !isValid(line))
    .map(([field]) => createFinding(field, `purchases:cellErrors.${field}`));

const PRICING_FIELDS = ['packCount', 'ratePaise', 'discountBasisPoints'];

/** Returns what the amount of `line` depends on, or null if one is invalid. No GST rate adds 0. */
export const getPricing = line =>
  PRICING_FIELDS.every(field => VALIDATORS_BY_FIELD[field](line))
    ? getLineFigures({ ...line, gstRate: VALIDATORS_BY_FIELD.gstRate(line) ? line.gstRate : 0 })
    : null;

/** A reason that the parser gave for several fields is one warning. */
const listParserWarnings = line => {
  const warningsById = new Map();
  Object.entries(line.reasons).forEach(([field, reason]) => {
    const fields = warningsById.get(getWarningId(reason))?.fields ?? [];
    warningsById.set(getWarningId(reason), { ...reason, fields: [...fields, field] });
  });
  return Array.from(warningsById.values());
};

const findCostWarning = line => {
  const figures = getPricing(line);
  // The parser's warning about either price already draws attention to them.
  if (!figures || !line.mrpPaise || (line.reasons.mrpPaise && line.reasons.ratePaise)) {
    return null;
  }
  const paidPaise = scaleAmount(calculateLineAmount(figures), 100 + figures.gstRate, 100);
  const values = { costPaise: calculatePackCost(figures, paidPaise), mrpPaise: line.mrpPaise };
  return values.costPaise > values.mrpPaise
    ? { fields: ['ratePaise', 'mrpPaise'], key: 'purchases:warnings.costAboveMrp', values }
    : null;
};

const findGstWarning = ({ medicine, medicineEdits, gstRate }) =>
  medicine.gstRate !== null &&
  GST_RATES.includes(gstRate) &&
  gstRate !== (medicineEdits.gstRate ?? medicine.gstRate) &&
  createFinding('gstRate', 'purchases:warnings.gstDiffers', {
    gstRate,
    medicineGstRate: medicine.gstRate,
  });

const findPackWarning = ({ medicine, unitsPerPack }) =>
  medicine.id &&
  unitsPerPack !== null &&
  unitsPerPack !== medicine.unitsPerPack &&
  createFinding('unitsPerPack', 'purchases:warnings.packDiffers', {
    unitsPerPack,
    medicineUnitsPerPack: medicine.unitsPerPack,
  });

const findExpiryWarning = ({ expiry }, today) =>
  isExpired(expiry, today) && createFinding('expiry', 'purchases:warnings.expired', { expiry });

const findBatchWarning = ({ batchNo, expiry, reasons }) =>
  !batchNo?.trim() &&
  expiry !== null &&
  !reasons.batchNo &&
  createFinding('batchNo', 'purchases:warnings.missingBatch');

const isAccepted = (line, warning) => line.acceptedWarningIds.includes(getWarningId(warning));

/** @returns {Finding[]} */
export const listLineWarnings = (line, today) =>
  [
    ...listParserWarnings(line),
    findBatchWarning(line),
    findExpiryWarning(line, today),
    findCostWarning(line),
    findPackWarning(line),
    findGstWarning(line),
  ].filter(warning => warning && !isAccepted(line, warning));

/** True if `batch`, which was added without a purchase, may be the stock that `line` lists. */
export const isSameStock = (line, batch) => {
  const batchNo = normalizeBatchNo(line.batchNo ?? '');
  return (
    batch.medicineId === line.medicine.id &&
    batch.unitsPerPack === line.unitsPerPack &&
    foldLookalikes(batch.batchNo) === foldLookalikes(batchNo) &&
    (batchNo !== '' || batch.expiry === line.expiry)
  );
};

export const createAttachmentWarning = batch =>
  createFinding('batchNo', 'purchases:warnings.attach', { batchId: batch.id });

/** Returns the one of `batches` about which the user has yet to say whether it is this line. */
export const findAttachmentOffer = (line, batches) =>
  line.original || line.attachedBatchId
    ? undefined
    : batches.find(
        batch => isSameStock(line, batch) && !isAccepted(line, createAttachmentWarning(batch))
      );
