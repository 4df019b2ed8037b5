import { RuleError } from '../../domain/errors';
import { assertHasRecords } from '../../importing/importPlan';
import { findBlockingProblem } from '../../importing/layoutProblems';
import { readPurchaseBills } from '../../importing/purchaseBills';
import {
  applySavedMapping,
  checkPurchaseLayout,
  detectPurchaseLayouts,
  findPurchaseProblem,
  identifyPurchaseFile,
} from '../../importing/purchaseLayout';
import { MAX_LINE_COUNT } from '../../purchasing/draft';
import { listColumnMappings } from '../columnMappings';

/**
 * Chooses how to read a purchase file: as this supplier's files were last confirmed, or else by its
 * headers. `isCertain` means that the user need not look at the columns.
 *
 * @param {import('../../importing/tableFile').Sheet[]} sheets
 */
export const preparePurchaseFile = async (database, sheets) => {
  // Purchase files are read in one step, so a stock list is refused before it blocks the screen.
  if (sheets.some(({ rows }) => rows.length > 5 * MAX_LINE_COUNT)) {
    throw new RuleError('importing:errors.tooManyLines', { maximum: MAX_LINE_COUNT });
  }
  const layouts = detectPurchaseLayouts(sheets);
  const { layoutKey, hasSender } = identifyPurchaseFile(layouts[0]);
  const savedMappings = await listColumnMappings(database, { layoutKey });
  const savedLayout = applySavedMapping(layouts[0], savedMappings);
  return {
    layouts,
    layout: savedLayout ?? layouts[0],
    layoutKey,
    supplierId: hasSender && savedMappings.length === 1 ? savedMappings[0].supplierId : null,
    isCertain: savedLayout
      ? !findBlockingProblem(savedLayout) && layouts.length === 1
      : !findPurchaseProblem(layouts) && checkPurchaseLayout(layouts[0]) === 'verified',
  };
};

/** Returns the bills of a prepared file, as the purchase editor takes them. */
export const listParsedBills = ({ layout, layoutKey, supplierId }) => {
  const bills = readPurchaseBills(layout);
  assertHasRecords(bills.length);
  if (bills.some(bill => bill.lines.length > MAX_LINE_COUNT)) {
    throw new RuleError('importing:errors.tooManyLines', { maximum: MAX_LINE_COUNT });
  }
  const columnMapping = { layoutKey, columnIndexes: layout.columnIndexes };
  return bills.map(bill => ({ ...bill, supplierId, columnMapping }));
};
