import { groupItems } from '../domain/collections';
import { matchesGstinPattern, normalizeGstin } from '../domain/gst';
import { BASIS_POINTS_PER_WHOLE, PAISE_PER_RUPEE } from '../domain/money';
import { parseCalendarDate } from '../parsing/dates';
import { mapFileHeaders } from '../parsing/fileHeaders';
import { createParsedBill } from '../parsing/parsedBill';

import { cleanCell, normalizeDateText, pickFieldTexts } from './cells';
import { inferDateOrder } from './dateOrder';
import { parseMoneyText } from './itemLines';
import { hasTag } from './layout';
import { MARG_INVOICE_COLUMNS } from './margLayout';
import { fillNilRates, parsePurchaseLine } from './purchaseLines';
import { readRecordRows } from './records';

const INVOICE_FIELDS = [
  'invoiceNo',
  'invoiceDate',
  'invoiceTotal',
  'supplierName',
  'supplierGstin',
  'supplierCode',
];

const estimateTotalPaise = lines =>
  lines.reduce(
    (total, { quantity, ratePaise, discountBasisPoints, gstRate }) =>
      total +
      quantity *
        ratePaise *
        (1 - discountBasisPoints / BASIS_POINTS_PER_WHOLE) *
        (1 + gstRate / 100),
    0
  );

/** True if `lines` add up to `totalPaise`, apart from the round-off. */
export const matchesTotal = (lines, totalPaise) =>
  totalPaise > 0 && Math.abs(estimateTotalPaise(lines) - totalPaise) <= PAISE_PER_RUPEE;

/** Reads pairs such as `H, Inv.No., 4471` and `Invoice No: 4471` from rows outside the table. */
const readLabelledTexts = rows => {
  const texts = {};
  for (const cells of rows) {
    const parts = cells
      .flatMap(cell => cell.split(/:(?!\d\d\b(?![/.-]))/))
      .map(cleanCell)
      .filter(Boolean);
    const columnIndexes = mapFileHeaders(parts, 'purchase');
    for (const field of INVOICE_FIELDS) {
      texts[field] ??= parts[columnIndexes[field] + 1];
    }
  }
  return texts;
};

/** Splits at each H row that follows a line, and wherever the invoice number changes. */
const groupByInvoice = (lineRows, { sheet }) => {
  let startIndex = 0;
  let previousRowNumber = lineRows[0]?.rowNumber;
  let invoiceNo = '';
  const keyedRows = lineRows.map(row => {
    const gapRows = sheet.rows.slice(previousRowNumber, row.rowNumber - 1);
    const headIndex = gapRows.findIndex(cells => hasTag(cells, 'H'));
    startIndex = headIndex < 0 ? startIndex : previousRowNumber + headIndex;
    previousRowNumber = row.rowNumber;
    invoiceNo = row.record.texts.invoiceNo?.toUpperCase() || invoiceNo;
    return { ...row, startIndex, key: `${startIndex} ${invoiceNo}` };
  });
  return [...groupItems(keyedRows, row => row.key).values()];
};

/** Column orders differ in where the F row has the total, so the one that adds up is preferred. */
const readMargTexts = (outerRows, lines) => {
  const headerCells = outerRows.find(cells => hasTag(cells, 'H')) ?? [];
  const footerTexts = outerRows.find(cells => hasTag(cells, 'F'))?.map(cleanCell) ?? [];
  return {
    ...pickFieldTexts(headerCells, MARG_INVOICE_COLUMNS),
    invoiceTotal:
      footerTexts.find(text => matchesTotal(lines, parseMoneyText(text))) ?? footerTexts[1],
  };
};

const createBill = (lines, outerTexts, dateOrder) => {
  const getText = field =>
    lines.find(line => line.texts[field])?.texts[field] ?? outerTexts[field] ?? '';
  const gstin = normalizeGstin(getText('supplierGstin'));
  return createParsedBill({
    supplierName: getText('supplierName') || null,
    supplierGstin: matchesGstinPattern(gstin) ? gstin : null,
    supplierCode: getText('supplierCode') || null,
    invoiceNo: getText('invoiceNo') || null,
    invoiceDate: parseCalendarDate(normalizeDateText(getText('invoiceDate')), dateOrder),
    printedTotalPaise: parseMoneyText(getText('invoiceTotal')) || null,
    lines: lines.map(({ texts, ...line }) => line),
  });
};

// A summary row, such as "Round off", has a name and an amount but none of these.
const isItemRow = ({ record: { texts } }) =>
  Boolean(texts.quantity || texts.batchNo || texts.expiry);

/**
 * Reads the bills of a purchase file. A bill also has `supplierCode`, and a line `taxPaise`.
 *
 * @param {import('./layout').Layout} layout
 * @returns {import('../parsing/parsedBill').ParsedBill[]}
 */
export const readPurchaseBills = layout => {
  const { sheet, firstRowIndex, columnIndexes, recordTag } = layout;
  const dateOrder = layout.dateOrder ?? inferDateOrder(layout).dateOrder;
  const lineRows = readRecordRows({ ...layout, dateOrder }, parsePurchaseLine).filter(isItemRow);
  const tableRowNumbers = new Set([firstRowIndex, ...lineRows.map(row => row.rowNumber)]);

  return groupByInvoice(lineRows, layout).map((rows, index, groups) => {
    const { startIndex } = rows[0];
    const endIndex = groups[index + 1]?.[0].startIndex;
    const outerRows = sheet.rows
      .slice(startIndex, endIndex)
      .filter((cells, offset) => !tableRowNumbers.has(startIndex + offset + 1));
    const lines = fillNilRates(
      rows.map(row => row.record),
      columnIndexes
    );
    const outerTexts = recordTag ? readMargTexts(outerRows, lines) : readLabelledTexts(outerRows);
    return createBill(lines, outerTexts, dateOrder);
  });
};
