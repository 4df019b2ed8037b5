import { sumValues } from '../../domain/collections';
import { BASIS_POINTS_PER_WHOLE } from '../../domain/money';
import { createParsedBill, flagField } from '../../parsing/parsedBill';
import { findMaximum } from '../statistics';
import { readBillDetails } from './billDetails';
import { assignColumnRoles } from './columnRoles';
import { checkLines } from './lineChecks';
import { readLineFigures } from './lineFigures';
import { collectTextCells, readLineTexts } from './lineTexts';
import { listPageLayouts } from './pageLayout';
import { readTable } from './readTable';

const DISCOUNT_TOLERANCE_PAISE = 100;

/** A further batch of one product is printed without the name. */
const inheritNames = lines =>
  lines.reduce((namedLines, line) => {
    const previous = namedLines[namedLines.length - 1];
    const namedLine =
      line.name === null && previous?.name
        ? {
            ...line,
            name: previous.name,
            reasons: {
              ...line.reasons,
              name: { key: 'scanning:reasons.inheritedName', values: {} },
            },
          }
        : line;
    return [...namedLines, namedLine];
  }, []);

/**
 * Reads one photographed page of a supplier's bill.
 *
 * @param {import('../../services').ScanResult} scanResult
 * @param {{name?: string, gstin?: string}} [store] The buyer.
 * @returns {object} The page's `lines`, which are empty if it has no item table, and its details.
 */
export const parseBillPage = (scanResult, store = {}) => {
  const { words, table } = findMaximum(
    listPageLayouts(scanResult).map(layoutWords => ({
      words: layoutWords,
      table: readTable(layoutWords),
    })),
    layout => layout.table?.items.length ?? 0
  );
  if (!table) {
    return { lines: [] };
  }
  const details = readBillDetails(words, table, store);
  const roles = assignColumnRoles(table);
  const readings = table.items.map(item => {
    const textCells = collectTextCells(item, roles);
    return { item, roles, textCells, ...readLineFigures(readLineTexts(textCells), item, roles) };
  });
  return {
    ...details,
    lines: inheritNames(checkLines(readings, table.columns, details.invoiceDate)),
  };
};

const getGrossPaise = line => line.quantity * line.ratePaise;

const getDiscountPaise = line =>
  (getGrossPaise(line) * line.discountBasisPoints) / BASIS_POINTS_PER_WHOLE;

/**
 * A footer usually repeats the sum of the lines' discounts, so only an excess is its own. An unread
 * line gives an excess too, hence it counts only if it brings the lines closer to the printed total.
 */
const getFooterDiscount = (printedDiscountPaise, printedTotalPaise, lines) => {
  const lineDiscountPaise = sumValues(lines.map(getDiscountPaise));
  const excessPaise = Math.round(printedDiscountPaise - lineDiscountPaise);
  if (lineDiscountPaise === 0) {
    return excessPaise;
  }
  const totalPaise = sumValues(
    lines.map(line => (getGrossPaise(line) - getDiscountPaise(line)) * (1 + line.gstRate / 100))
  );
  const isConfirmed =
    printedTotalPaise !== null && totalPaise - printedTotalPaise > excessPaise / 2;
  return excessPaise > DISCOUNT_TOLERANCE_PAISE && isConfirmed ? excessPaise : 0;
};

const getLineKey = line => JSON.stringify([line.name, line.batchNo, line.quantity, line.ratePaise]);

/** Flags a line that an earlier page has too: the same page may have been photographed twice. */
const flagRepeatedLines = pages =>
  pages.flatMap((page, pageIndex) => {
    const earlierKeys = pages
      .slice(0, pageIndex)
      .flatMap(earlierPage => earlierPage.lines.map(getLineKey));
    return page.lines.map(line =>
      earlierKeys.includes(getLineKey(line))
        ? flagField(line, 'name', 'scanning:reasons.repeated')
        : line
    );
  });

/**
 * Joins the `parseBillPage` results of one bill, in page order.
 *
 * @returns {import('../../parsing/parsedBill').ParsedBill}
 */
export const mergeBillPages = pages => {
  const listValues = field => pages.map(page => page[field]).filter(Boolean);
  const lines = flagRepeatedLines(pages);
  const printedTotalPaise = listValues('printedTotalPaise').pop() ?? null;
  return createParsedBill({
    source: 'scan',
    ...Object.fromEntries(
      ['supplierName', 'supplierGstin', 'invoiceNo', 'invoiceDate'].map(field => [
        field,
        listValues(field)[0] ?? null,
      ])
    ),
    printedTotalPaise,
    footerDiscountPaise: getFooterDiscount(
      listValues('printedDiscountPaise').pop() ?? 0,
      printedTotalPaise,
      lines
    ),
    lines,
  });
};
