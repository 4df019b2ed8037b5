import { MAX_BATCH_NO_LENGTH } from '../domain/batches';
import { MEDICINE_TEXT_LIMITS } from '../domain/medicines';
import { foldLookalikes, keepAlphanumerics } from '../parsing/confusables';
import { NAME_MATCH_THRESHOLD, compareMedicineNames } from '../parsing/medicineNames';
import { parsePack, splitTrailingPack } from '../parsing/packs';

import { convertReasons, createDraft, createDraftLine } from './draft';

export const MAX_INVOICE_NO_LENGTH = 40;

// At this score, names differ only in spacing or in whether they state the dosage form.
const CERTAIN_MATCH_SCORE = 0.95;
const MEASURE_PATTERN = /\d+(?:\.\d+)?\s*(?:ML|GMS?|G|KG|LTR)\b/i;
const STRIP_NAME_PATTERN = /(?:\b|\d)(?:TAB|CAP)(?:LET|SULE)?S?\b/i;
const LEGAL_FORM_PATTERN = /\bM\/S\b|\b(?:PVT|PRIVATE|LTD|LIMITED|LLP|AND)\b/gi;

const truncateText = (text, maxLength = MEDICINE_TEXT_LIMITS.name) =>
  text?.trim().slice(0, maxLength) || null;

/** A volume or weight in the pack column tells one product from another, so it joins the name. */
const getPrintedName = ({ name, pack }) => {
  const measure = pack?.match(MEASURE_PATTERN)?.[0];
  return truncateText(name && measure && !MEASURE_PATTERN.test(name) ? `${name} ${measure}` : name);
};

/** A new item that is not a strip is sold whole. A strip's size is never guessed. */
export const getDefaultPackSize = name =>
  STRIP_NAME_PATTERN.test(name)
    ? (parsePack(splitTrailingPack(name).pack, name)?.unitsPerPack ?? null)
    : 1;

const convertParsedLine = parsedLine => {
  const name = getPrintedName(parsedLine);
  const medicine = {
    name,
    manufacturer: truncateText(parsedLine.manufacturer),
    hsn: truncateText(parsedLine.hsn),
  };
  return createDraftLine(medicine, {
    printed: {
      name,
      bareName: parsedLine.name,
      medicine,
      unitsPerPack: parsedLine.unitsPerPack,
      gstRate: parsedLine.gstRate,
      amountPaise: parsedLine.printedAmountPaise,
    },
    batchNo: truncateText(parsedLine.batchNo, MAX_BATCH_NO_LENGTH),
    expiry: parsedLine.expiry,
    packCount: parsedLine.quantity,
    freePackCount: parsedLine.freeQuantity || null,
    unitsPerPack: parsedLine.unitsPerPack ?? getDefaultPackSize(name ?? ''),
    ratePaise: parsedLine.ratePaise,
    mrpPaise: parsedLine.mrpPaise,
    discountBasisPoints: parsedLine.discountBasisPoints || null,
    gstRate: parsedLine.gstRate,
    reasons: convertReasons(parsedLine.reasons),
  });
};

/** Returns the draft of a scanned or imported bill, with every line as a new item. */
export const convertParsedBill = parsedBill =>
  createDraft({
    source: parsedBill.source,
    printedSupplier: {
      name: truncateText(parsedBill.supplierName),
      gstin: parsedBill.supplierGstin,
    },
    invoiceNo: truncateText(parsedBill.invoiceNo, MAX_INVOICE_NO_LENGTH) ?? '',
    invoiceDate: parsedBill.invoiceDate,
    footerDiscountPaise: parsedBill.footerDiscountPaise || null,
    printedTotalPaise: parsedBill.printedTotalPaise,
    photoFileIds: parsedBill.photoFileIds,
    columnMapping: parsedBill.columnMapping ?? null,
    lines: parsedBill.lines.map(convertParsedLine),
  });

const getSupplierKey = name => {
  const bareName = name.replace(LEGAL_FORM_PATTERN, '');
  return keepAlphanumerics(bareName) ? foldLookalikes(bareName) : name.trim();
};

/** Matches by GSTIN, else by name. A supplier with another GSTIN is another business. */
export const findPrintedSupplier = (suppliers, { name, gstin }) =>
  suppliers.find(supplier => gstin && supplier.gstin === gstin) ??
  suppliers.find(
    supplier =>
      name && !(gstin && supplier.gstin) && getSupplierKey(supplier.name) === getSupplierKey(name)
  );

/** Returns the one of `medicines` that `printed` names best, or null. A tie is never certain. */
export const findBestMatch = (printed, medicines) => {
  const scoreName = name =>
    Math.max(
      compareMedicineNames(printed.name, name),
      // A name that matches only without the pack's volume may be another size of the product.
      printed.bareName === printed.name
        ? 0
        : Math.min(compareMedicineNames(printed.bareName, name), NAME_MATCH_THRESHOLD)
    );
  const [best, runnerUp] = medicines
    .map(medicine => ({ medicine, score: scoreName(medicine.name) }))
    .filter(({ score }) => score >= NAME_MATCH_THRESHOLD)
    .sort((left, right) => right.score - left.score);
  if (!best) {
    return null;
  }
  const isCertain = best.score >= CERTAIN_MATCH_SCORE && best.score !== runnerUp?.score;
  return { medicine: best.medicine, isCertain };
};
