import { matchWords } from '../geometry/textRows';
import { getHorizontalGap, joinTexts } from '../geometry/words';
import { isDecimalText, readAmountPaise, readExpiry, readQuantity } from './cellValues';
import { BOTH_TIERS } from './headerColumns';
import { findExactHeader } from './headerWords';
import { alignRow } from './rowAlignment';

const ANCHOR_FIELDS = ['quantity', 'rate', 'otherRate', 'mrp', 'amount', 'netAmount'];
const TIER_PRIOR_COST = 1.2;
const PROSE_FIELDS = ['name', 'manufacturer', 'composition', 'unknown'];
const MAX_PROSE_GAP = 1.5;
const MAX_CONTINUATION_GAP = 2.4;

const DATE = '(?:\\d\\d?[-/])?\\w{1,3}[-/]\\d{2,4}';
// Some bills have no column for these fields, and label them under the item's name.
const INLINE_LABEL_PATTERNS = [
  ['manufactureDate', new RegExp(`\\bMf[gd]\\W*(?:Date|Dt)?\\W*(${DATE})`, 'i')],
  ['expiry', new RegExp(`\\bExp(?:iry)?\\W*(?:Date|Dt)?\\W*(${DATE})`, 'i')],
  ['batchNo', /\b(?:Batch(?:\W*No\b)?|B\.\s?No\b)[\s.:#-]+([\w/-]+(?: \d[\w-]+(?![\w./]))?)/i],
  ['mrp', /\bM\.?R\.?P\b[\s.:]*(?:Rs\.?)?\s*([\d,]+(?:\.\d+)?)/i],
  ['hsn', /\bHSN\W*(?:SAC|Code)?\W*(\d{4,8})/i],
  ['manufacturer', /\bMf[gr]\.?\s?:\s*([A-Z]+)/i],
];

const SUMMARY_PATTERN =
  /\b(?:(?:sub\W?|grand\s?)?total|class|terms|rupees|rs\.? [a-z]{3,}|(?:amount )?in words|bank|balance|continued|contd|round\s?(?:ed)?\s?off|taxable|[csi]gst|gst|net (?:amount|payable)|remarks?|signatory|less|discount|freight|e\s?&\s?o|items?\s?:|page|[bc]\/f|(?:brought|carried) (?:forward|over))\b/i;

const COMPANY_PATTERN =
  /\b(?:LTD|LIMITED|PHARMA|PHARMACEUTICALS?|LABS|LABORATORIES|HEALTHCARE|REMEDIES)\b/i;

const extractLabelledCells = words =>
  INLINE_LABEL_PATTERNS.reduce(
    (row, [field, pattern]) => {
      const match = matchWords(row.words, pattern);
      return match
        ? {
            words: row.words.filter(word => !match.words.includes(word)),
            labelledCells: [
              ...row.labelledCells,
              { field, words: match.words, text: match.groups[0] },
            ],
          }
        : row;
    },
    { words, labelledCells: [] }
  );

/** Returns `textRows` with the values that carry their own label moved to `labelledCells`. */
export const createBodyRows = textRows =>
  textRows.map(row => ({
    y: row.y,
    text: joinTexts(row.words),
    ...extractLabelledCells(row.words),
  }));

export const findCell = (row, field) => row.cells.find(cell => cell.column.field === field);

export const listAnchorCells = row =>
  row.cells.filter(
    ({ column, text }) =>
      ANCHOR_FIELDS.includes(column.field) &&
      /\d/.test(text) &&
      (column.field === 'quantity' ? readQuantity(text) : readAmountPaise(text)) !== null
  );

const hasExpiry = row => readExpiry(findCell(row, 'expiry')?.text ?? '') !== null;

/** True if `row` holds an item's figures. Every item has one such row; its other rows are text. */
export const isAnchorRow = row => {
  const figureCount = listAnchorCells(row).length;
  return (
    figureCount >= 2 ||
    (Boolean(findCell(row, 'name')) &&
      row.cells.length >= 5 &&
      (figureCount === 1 || hasExpiry(row)) &&
      row.cells.some(cell => ANCHOR_FIELDS.includes(cell.column.field)))
  );
};

/** Aligns each row to the tier that fits it better; tiers normally alternate. */
export const alignRows = (bodyRows, columns, getCellCost) => {
  const tiers = columns.every(column => column.tiers.length === BOTH_TIERS.length)
    ? [0]
    : BOTH_TIERS;
  const columnsByTier = tiers.map(tier => columns.filter(column => column.tiers.includes(tier)));
  let firstTierRow = null;
  return bodyRows.map(row => {
    const [first, second] = columnsByTier.map((tierColumns, tier) => ({
      ...row,
      tier,
      ...alignRow(row.words, tierColumns, getCellCost),
    }));
    if (!second) {
      return first;
    }
    const repeatedFigureCount = listAnchorCells(second).filter(cell =>
      firstTierRow?.cells.some(other => other.column === cell.column)
    ).length;
    const priorCost =
      firstTierRow && repeatedFigureCount === 0 ? -TIER_PRIOR_COST : TIER_PRIOR_COST;
    const chosenRow =
      repeatedFigureCount < 2 && second.cost + priorCost < first.cost ? second : first;
    if (chosenRow.cells.some(cell => cell.column.tiers.length === 1) || chosenRow === second) {
      firstTierRow = chosenRow === first ? first : null;
    }
    return chosenRow;
  });
};

const getNameText = row => findCell(row, 'name')?.text ?? '';

/** A summary row has no expiry, and no serial number with a quantity at a rate. */
const isCertainItem = row => {
  const figureFields = listAnchorCells(row).map(cell => cell.column.field);
  const isNumberedSale =
    ['quantity', 'rate'].every(field => figureFields.includes(field)) &&
    /^\d{1,3}[.)]?$/.test(findCell(row, 'serialNo')?.text);
  const expiryText = findCell(row, 'expiry')?.text ?? '';
  return (
    figureFields.length >= 2 && (isNumberedSale || (hasExpiry(row) && !isDecimalText(expiryText)))
  );
};

const isWrappedName = row =>
  row.skippedWords.length === 0 &&
  row.cells.every(cell => ['name', 'expiry', 'hsn'].includes(cell.column.field)) &&
  /^total\b(?!.*:)/i.test(getNameText(row));

/** A product may be named `COLGATE TOTAL`, so only the first word of a name can mark a summary. */
const isSummaryRow = row => {
  const otherText = row.text.replace(getNameText(row), '');
  const isMarked =
    SUMMARY_PATTERN.exec(getNameText(row))?.index === 0 ||
    SUMMARY_PATTERN.test(otherText) ||
    (/:/.test(getNameText(row)) && SUMMARY_PATTERN.test(row.text));
  return isMarked && !isCertainItem(row) && !isWrappedName(row);
};

/** A sentence runs on across the columns with no more than a space between its words. */
const isProseRow = row => {
  const letterWords = row.words.filter(word => /^[A-Za-z]{2,}\W?$/.test(word.text));
  const outsideWords = letterWords.filter(
    word =>
      !row.cells.some(cell => PROSE_FIELDS.includes(cell.column.field) && cell.words.includes(word))
  );
  const isContinuous = outsideWords.every(word =>
    row.words.some(other => other !== word && getHorizontalGap(word, other) < MAX_PROSE_GAP)
  );
  return !isAnchorRow(row) && outsideWords.length >= 3 && isContinuous;
};

/** True for the header of another table, such as a summary by HSN. */
const isOtherHeaderRow = row =>
  !isAnchorRow(row) &&
  row.words.filter(word => findExactHeader(word.text)).length >= Math.max(3, row.words.length / 2);

/** Some bills group their items under each manufacturer's name. */
const isGroupHeading = row =>
  row.cells.length + row.labelledCells.length <= 2 &&
  COMPANY_PATTERN.test(getNameText(row)) &&
  !findCell(row, 'expiry');

/** Returns the aligned rows that belong to items: not totals, tax summaries or terms. */
export const selectItemRows = alignedRows => {
  const itemRows = [];
  let isAfterSummary = false;
  let hasItem = false;
  alignedRows.forEach(row => {
    if (isSummaryRow(row) || isProseRow(row) || isOtherHeaderRow(row)) {
      isAfterSummary = hasItem;
      return;
    }
    if (isAnchorRow(row)) {
      isAfterSummary = isAfterSummary && !isCertainItem(row);
      hasItem = true;
    }
    const isDetached =
      hasItem &&
      !isAnchorRow(row) &&
      row.skippedWords.length > row.cells.length &&
      row.y - itemRows[itemRows.length - 1]?.y > MAX_CONTINUATION_GAP;
    if (
      !isAfterSummary &&
      !isDetached &&
      !isGroupHeading(row) &&
      row.cells.length + row.labelledCells.length > 0
    ) {
      itemRows.push(row);
    }
  });
  return itemRows;
};
