import { hasValidCheckCharacter, matchesGstinPattern } from '../../domain/gst';
import { replaceLookalikes } from '../../parsing/confusables';
import { parseCalendarDate } from '../../parsing/dates';
import { groupTextRows, matchWords } from '../geometry/textRows';
import { getExtent, getHorizontalGap, joinTexts } from '../geometry/words';
import { findMaximum, getMedian } from '../statistics';
import { readAmountPaise } from './cellValues';

const MAX_SEGMENT_GAP = 3;
const MAX_VALUE_ROW_GAP = 2.4;
const DATE_PATTERN =
  /\d{1,2}[-/. ](?:\d{1,2}|[A-Za-z]{3,9})[-/., ]+(?:\d{4}|\d\d)\b|\d{4}-\d\d-\d\d/;
const INVOICE_NO_LABELS = [
  /\b(?:Invoice|Inv|(?<!way )Bill|Memo)\W{0,2}(?:(?:No|Number|Num)\b|#)/i,
  /\b(?:Invoice|Inv)\s?:/i,
];
const DATE_LABELS = [
  /\b(?:Invoice|Inv|Bill)\W{0,2}(?:Date|Dt)\b/i,
  /(?<!(?:Due|Order|L\.?R|Ack|Challan)\W{0,2})\b(?:Dated?|Dt)\b/i,
];
const PAYABLE_LABELS = [
  /\b(?:Grand\s?Total|(?:Net|Amount|Total)\s?Payable|To\s?Pay|Please\s?Pay|Party\s?Total)\b/i,
  /\b(?:Net|Bill|Invoice|Inv)\W{0,2}(?:Amount|Amt|Total|Value)\b/i,
];
const TOTAL_LABEL = /(?<!Sub\W?)\bTotal(?: Amount)?\b/i;
const DISCOUNT_LABEL =
  /\b(?:Discount|Disc?|C\.?D)\b\.?(?:\s?(?:Amt|Amount)\b)?(?:\W{0,3}[\d.]+\s?%\)?)?/i;
const TRADE_PATTERN =
  /PHARMA|DISTRIBUT|AGENC|ENTERPRISE|TRADERS|MEDIC|DRUG|SURGICAL|HEALTH|ASSOCIATES|\bLTD|& CO|SONS/i;
const NOT_A_NAME_PATTERN =
  /INVOICE|ORIGINAL|DUPLICATE|GSTIN|CREDIT|CASH MEMO|PHONE|E-?MAIL|GANESH\w* NAM|^(?:TO|BUYER|PARTY|BILL(?:ED)? TO)\b|:|\d{3}/i;

/** Returns the first value that `readValue` finds after or below one of `labels`, or null. */
const findLabelledValue = (rows, labels, readValue) => {
  const readAtLabel = (row, rowIndex, label) => {
    const match = matchWords(row.words, label);
    if (!match) {
      return null;
    }
    const text = joinTexts(row.words);
    const labelMatch = label.exec(text);
    const nextRow = rows
      .slice(rowIndex + 1)
      .find(
        other =>
          other.y - row.y < MAX_VALUE_ROW_GAP &&
          other.words.some(word => getHorizontalGap(word, getExtent(match.words)) < 0)
      );
    const wordsBelow = nextRow?.words.filter(word => word.right > match.words[0].left) ?? [];
    return (
      readValue(text.slice(labelMatch.index + labelMatch[0].length).replace(/^[\s.:#=()-]+/, '')) ??
      readValue(joinTexts(wordsBelow))
    );
  };
  return (
    labels
      .flatMap(label => rows.map((row, index) => readAtLabel(row, index, label)))
      .find(value => value !== null) ?? null
  );
};

const readInvoiceNo = text =>
  /^(?:[A-Z]{1,4} )?[\w/-]*\d[\w/-]*/.exec(text)?.[0] ??
  /^[\w/-]*\d[\w/-]*/.exec(text)?.[0] ??
  null;

const readLeadingDate = text => {
  const match = DATE_PATTERN.exec(text);
  return match?.index === 0 ? parseCalendarDate(match[0]) : null;
};

/** A label's amount is the only number after it; several numbers are a row of a tax summary. */
const readSingleAmount = text => {
  const match = /^(?:Rs\.?|INR|₹|-)?\s*(\d[\d,]*(?:\.\d\d)?)(?:\/-)?(?:$|\s+[A-Za-z])/i.exec(text);
  return match ? readAmountPaise(match[1]) : null;
};

const listRowAmounts = (rows, label) =>
  rows.map(row => findLabelledValue([row], [label], readSingleAmount)).filter(Boolean);

/** Digits and letters have fixed positions in a GSTIN, which undoes most misreads. */
const readGstin = text => {
  const candidate =
    /[0-9OIS]{2}[A-Z0-9]{13}$/.exec(text.toUpperCase().replace(/\W+$/, ''))?.[0] ?? '';
  const gstin =
    replaceLookalikes(candidate.slice(0, 2)) +
    candidate.slice(2, 7).replace(/0/g, 'O').replace(/1/g, 'I') +
    replaceLookalikes(candidate.slice(7, 11)) +
    candidate.slice(11, 13).replace(/I$/, '1') +
    candidate.slice(13).replace(/^2/, 'Z');
  return matchesGstinPattern(gstin) ? gstin : null;
};

const splitSegments = row =>
  row.words.reduce((segments, word, index) => {
    if (
      index === 0 ||
      word.left - row.words[index - 1].right > MAX_SEGMENT_GAP * Math.max(1, word.height)
    ) {
      segments.push([]);
    }
    segments[segments.length - 1].push(word);
    return segments;
  }, []);

/** The seller's name is the large text near the top left; the buyer's follows `To` or `M/s`. */
const findSupplierName = (rows, storeName) => {
  const segments = rows
    .slice(0, 6)
    .flatMap((row, rowIndex) =>
      splitSegments(row).map((words, segmentIndex) => ({
        text: joinTexts(words),
        height: getMedian(words.map(word => word.height)),
        rowIndex,
        segmentIndex,
      }))
    )
    .filter(
      ({ text }) =>
        /[A-Za-z]{3}/.test(text) &&
        !NOT_A_NAME_PATTERN.test(text) &&
        !(storeName && text.toUpperCase().includes(storeName.toUpperCase()))
    );
  const supplier = findMaximum(
    segments,
    ({ text, height, rowIndex, segmentIndex }) =>
      height +
      (TRADE_PATTERN.test(text) ? 0.6 : 0) -
      (/^M\/S/i.test(text) ? 0.3 : 0) -
      0.15 * rowIndex -
      0.25 * segmentIndex
  );
  return supplier?.text.replace(/^M\/S\.?\s*/i, '') ?? null;
};

/**
 * Reads what a page prints above and below its item `table`.
 *
 * @param {{name?: string, gstin?: string}} store The buyer, whose name and GSTIN are on the bill too.
 */
export const readBillDetails = (words, table, store) => {
  const letterheadRows = groupTextRows(words.filter(word => word.y < table.top - 0.5));
  const footerRows = groupTextRows(words.filter(word => word.y > table.bottom + 0.5));
  const supplierGstin = letterheadRows
    .flatMap(row => row.words)
    .sort((first, second) => first.left + first.y - second.left - second.y)
    .map(word => readGstin(word.text))
    .find(gstin => gstin && gstin !== store.gstin);
  return {
    supplierName: findSupplierName(letterheadRows, store.name),
    supplierGstin: supplierGstin && hasValidCheckCharacter(supplierGstin) ? supplierGstin : null,
    invoiceNo: findLabelledValue(letterheadRows, INVOICE_NO_LABELS, text =>
      readLeadingDate(text) ? null : readInvoiceNo(text)
    ),
    invoiceDate: findLabelledValue(letterheadRows, DATE_LABELS, readLeadingDate),
    printedTotalPaise:
      findLabelledValue(footerRows, PAYABLE_LABELS, readSingleAmount) ??
      listRowAmounts(footerRows, TOTAL_LABEL).pop() ??
      null,
    printedDiscountPaise: listRowAmounts(footerRows, DISCOUNT_LABEL)[0] ?? 0,
  };
};
