import { RuleError } from '../domain/errors';
import { deriveId } from '../domain/ids';
import { getHeaderKey } from '../parsing/headers';
import { isProductOf, matchesPrintedAmount } from '../parsing/lineArithmetic';

import { countFields, detectLayouts } from './layout';
import { findAmbiguity, findBlockingProblem } from './layoutProblems';
import { listMargLayouts } from './margLayout';
import { matchesTotal, readPurchaseBills } from './purchaseBills';

const LAYOUT_NAMESPACE_ID = 'c1f0a2be-5d0e-4b53-9a57-0f6f3f1f7a21';
const MIN_HEADER_FIELD_COUNT = 4;
const FIGURE_FIELDS = ['quantity', 'ratePaise', 'mrpPaise'];

const isTrueForMajority = (lines, predicate) => lines.filter(predicate).length * 2 > lines.length;

const isPlausible = line =>
  /[^\d.\s]/.test(line.name ?? '') &&
  FIGURE_FIELDS.every(field => line[field] !== null) &&
  line.ratePaise <= line.mrpPaise &&
  !line.reasons.expiry &&
  !line.reasons.gstRate;

/** A discount on the whole bill lowers each taxable amount, but the tax still follows from it. */
const hasConsistentTax = ({ quantity, ratePaise, printedAmountPaise, gstRate, taxPaise }) =>
  taxPaise > 0 &&
  isProductOf(taxPaise, 1, printedAmountPaise, gstRate / 100) &&
  printedAmountPaise <= quantity * ratePaise &&
  printedAmountPaise >= (quantity * ratePaise) / 2;

/**
 * Returns `verified` if the file's own amounts confirm the columns of `layout`, `failed` if its
 * values contradict them, and `unverified` if it has nothing to check them against.
 */
export const checkPurchaseLayout = layout => {
  const bills = findBlockingProblem({ ...layout, dateOrder: 'dayFirst' })
    ? []
    : readPurchaseBills(layout);
  const lines = bills.flatMap(bill => bill.lines);
  if (!isTrueForMajority(lines, isPlausible)) {
    return 'failed';
  }
  if (isTrueForMajority(lines, line => matchesPrintedAmount(line) || hasConsistentTax(line))) {
    return 'verified';
  }
  if (bills.every(bill => matchesTotal(bill.lines, bill.printedTotalPaise))) {
    return 'verified';
  }
  return isTrueForMajority(lines, line => line.printedAmountPaise !== null)
    ? 'failed'
    : 'unverified';
};

/** Returns the candidate layouts of a purchase file, the best first. */
export const detectPurchaseLayouts = sheets => {
  const layouts = detectLayouts(sheets, 'purchase');
  const margLayouts =
    countFields(layouts[0]) < MIN_HEADER_FIELD_COUNT ? listMargLayouts(sheets[0]) : [];
  if (margLayouts.length === 0) {
    return layouts;
  }
  return [margLayouts.find(layout => checkPurchaseLayout(layout) === 'verified') ?? margLayouts[0]];
};

/**
 * Returns the `RuleError` that makes the first of `layouts` unsafe to read without asking, or null.
 * Headers are trusted, with each uncertain line flagged; columns without one must pass the check.
 */
export const findPurchaseProblem = layouts => {
  const [layout] = layouts;
  const problem = findBlockingProblem(layout) ?? findAmbiguity(layouts);
  if (problem || !layout.recordTag || checkPurchaseLayout(layout) === 'verified') {
    return problem;
  }
  return new RuleError('importing:errors.unknownColumnOrder');
};

/**
 * Identifies one supplier's files. Many suppliers share a program and hence a layout, so the key
 * also holds what the file says about its sender: a code, a name, or the invoice number's prefix.
 *
 * @returns {{layoutKey: string, hasSender: boolean}}
 */
export const identifyPurchaseFile = layout => {
  const [bill] = 'name' in layout.columnIndexes ? readPurchaseBills(layout) : [];
  const sender = getHeaderKey(
    bill?.supplierCode ?? bill?.supplierName ?? /^[A-Z]{2,}/i.exec(bill?.invoiceNo ?? '')?.[0]
  );
  const headerKeys = layout.headers.map(getHeaderKey).join(' ').trim();
  return { layoutKey: deriveId(LAYOUT_NAMESPACE_ID, headerKeys, sender), hasSender: sender !== '' };
};

/**
 * Returns `layout` with the first of `savedMappings` that the file's values do not contradict, or
 * null. A mapping that the amounts confirm is preferred.
 */
export const applySavedMapping = (layout, savedMappings) => {
  const candidates = savedMappings.map(({ columnIndexes }) => ({ ...layout, columnIndexes }));
  const results = candidates.map(checkPurchaseLayout);
  return (
    candidates[results.indexOf('verified')] ?? candidates[results.indexOf('unverified')] ?? null
  );
};
