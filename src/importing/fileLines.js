// Whole-file readers for callers that cannot ask the user: any ambiguity is a `RuleError`.
import { assertHasRecords } from './importPlan';
import { detectLayouts } from './layout';
import { findAmbiguity, findBlockingProblem } from './layoutProblems';
import { readPurchaseBills } from './purchaseBills';
import { detectPurchaseLayouts, findPurchaseProblem } from './purchaseLayout';
import { readRecordRows } from './records';
import { parseStockLine } from './stockLines';
import { readTableFile } from './tableFile';

const throwProblem = problem => {
  if (problem) {
    throw problem;
  }
};

/** @returns {Promise<import('../parsing/parsedBill').ParsedBill[]>} */
export const readPurchaseFile = async bytes => {
  const layouts = detectPurchaseLayouts(await readTableFile(bytes));
  throwProblem(findPurchaseProblem(layouts));
  const bills = readPurchaseBills(layouts[0]);
  assertHasRecords(bills.length);
  return bills;
};

/** @returns {Promise<import('../parsing/parsedBill').ParsedLine[]>} */
export const readStockFile = async bytes => {
  const layouts = detectLayouts(await readTableFile(bytes), 'stock');
  throwProblem(findBlockingProblem(layouts[0]) ?? findAmbiguity(layouts));
  const lines = readRecordRows(layouts[0], parseStockLine).map(row => row.record);
  assertHasRecords(lines.length);
  return lines;
};
