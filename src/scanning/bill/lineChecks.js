import { addMonths } from '../../domain/dates';
import { checkLineAmount, checkLinePrices } from '../../parsing/lineArithmetic';
import { flagField } from '../../parsing/parsedBill';
import { getExtent, getHorizontalGap } from '../geometry/words';
import { hasUncertainBatchCharacters, MIN_WORD_CONFIDENCE } from '../misreads';
import { getMatchRatio, getMedian } from '../statistics';
import { isDecimalText } from './cellValues';
import { getItemCell, getItemText, listColumnTexts, listItemCells } from './itemCells';

const REQUIRED_FIELDS = [
  'name',
  'batchNo',
  'expiry',
  'quantity',
  'ratePaise',
  'mrpPaise',
  'gstRate',
];
const FIGURE_FIELDS = ['quantity', 'freeQuantity', 'ratePaise', 'mrpPaise', 'gstRate'];
// Offers start at about five packs plus one free.
const MIN_SCHEME_QUANTITY = 5;
const MAX_SHELF_LIFE_MONTHS = 66;
// A generic's rate can be a tenth of its MRP; below that, a digit is more likely wrong.
const MIN_RATE_TO_MRP_RATIO = 0.11;
const MAX_WORD_OFFSET = 0.4;
const MAX_UNASSIGNED_WORD_GAP = 2;
const MIN_OVERRUN = 1.8;
const MAX_BATCH_LENGTH = 13;
const MAX_FLAT_DISPLACEMENT = 1;

/** Returns the cells behind each field, for the checks that apply to every field alike. */
const collectFieldCells = ({ item, roles, textCells, isVerified }) => {
  const listCells = (...columns) =>
    columns.map(column => getItemCell(item, column)).filter(Boolean);
  const { name, batchNo, expiry, mrpPaise } = textCells;
  return {
    name,
    batchNo,
    expiry,
    mrpPaise,
    quantity: isVerified ? [] : listCells(roles.quantity),
    ratePaise: isVerified ? [] : listCells(roles.rate),
    freeQuantity: [
      ...listCells(roles.freeQuantity),
      ...listCells(roles.quantity).filter(cell => /[+/]/.test(cell.text)),
    ],
    discountBasisPoints: listCells(...roles.discounts).filter(cell => /[1-9]/.test(cell.text)),
    gstRate:
      roles.cgstRate && roles.sgstRate
        ? []
        : listCells(roles.gstRate, roles.igstRate, roles.cgstRate, roles.sgstRate),
  };
};

/** True if `cell` reaches well into a column beside its own, whose value it may then hold. */
const overrunsColumn = (cell, columns) =>
  cell.row !== undefined &&
  columns.some(
    column =>
      column.isMeasured &&
      column.field !== 'name' &&
      column.tiers.includes(cell.row.tier) &&
      getHorizontalGap(column, cell.column) > -1 &&
      cell.row.cells.every(other => other.column !== column) &&
      getHorizontalGap(column, getExtent(cell.words)) < -MIN_OVERRUN
  );

const findCellWarning = (cell, columns) => {
  if (cell.words.some(word => word.confidence < MIN_WORD_CONFIDENCE)) {
    return 'unclear';
  }
  if (cell.words.some(word => word.isSplit) || overrunsColumn(cell, columns)) {
    return 'merged';
  }
  const isOffRow =
    cell.row && cell.words.every(word => Math.abs(word.y - cell.row.y) > MAX_WORD_OFFSET);
  return isOffRow || cell.column?.field === 'unknown' ? 'position' : undefined;
};

/** True if a word that fitted no column lies in or beside `column`. */
const hasUnassignedWord = (item, column) =>
  column !== undefined &&
  item.rows.some(row =>
    row.skippedWords.some(
      word =>
        /[A-Za-z0-9]/.test(word.text) && getHorizontalGap(word, column) < MAX_UNASSIGNED_WORD_GAP
    )
  );

/** A name wraps only when its next word does not fit; otherwise the next row may be a note. */
const isWrappedEarly = (nameCells, nameRight) =>
  nameCells
    .slice(1)
    .some(
      (cell, index) =>
        nameCells[index].words[nameCells[index].words.length - 1].right +
          2 +
          cell.words[0].text.length <
        nameRight
    );

const isExpiryImplausible = (expiry, { invoiceDate, medianExpiry }) =>
  invoiceDate
    ? expiry < invoiceDate || expiry > addMonths(invoiceDate, MAX_SHELF_LIFE_MONTHS)
    : expiry < addMonths(medianExpiry, -36) || expiry > addMonths(medianExpiry, 48);

/** Returns `[field, reason, isUncertain]` for each check that looks at a value and not at a cell. */
const listValueChecks = ({ line, item, roles, textCells, isVerified }, page) => {
  const [mrpCell] = textCells.mrpPaise;
  const isAmountUnread =
    !isVerified && roles.amounts.length > 0 && line.printedAmountPaise === null;
  const hasConflictingMrp = roles.mrps.some(
    column =>
      column !== mrpCell?.column &&
      column.key === mrpCell?.column?.key &&
      getItemCell(item, column)?.text !== mrpCell.text
  );
  return [
    ...REQUIRED_FIELDS.map(field => [field, 'unread', line[field] === null]),
    ['quantity', 'unverified', isAmountUnread],
    ['ratePaise', 'unverified', isAmountUnread],
    ['name', 'wrappedName', isWrappedEarly(textCells.name, page.nameRight)],
    ['name', 'unclear', /[^\w\s.,%+&/()'`’"*:\u0900-\u097F-]|^[\d\W]+$/.test(line.name ?? '')],
    ['batchNo', 'lookalike', hasUncertainBatchCharacters(line.batchNo ?? '')],
    ['batchNo', 'position', textCells.batchNo.length > 1 || line.batchNo?.length < 3],
    ['batchNo', 'merged', line.batchNo?.length > MAX_BATCH_LENGTH],
    ['expiry', 'position', textCells.expiry.length > 1],
    ...FIGURE_FIELDS.map(field => [field, 'columns', page.hasUncertainColumns && !isVerified]),
    [
      'freeQuantity',
      'unclear',
      page.dropsLoneDigits && line.freeQuantity === 0 && !(line.quantity < MIN_SCHEME_QUANTITY),
    ],
    ...page.shiftedFields.map(field => [field, 'curvedPage', true]),
    ['expiry', 'unlikelyExpiry', line.expiry !== null && isExpiryImplausible(line.expiry, page)],
    [
      'mrpPaise',
      'unlikelyMrp',
      line.ratePaise > 0 && line.ratePaise < MIN_RATE_TO_MRP_RATIO * line.mrpPaise,
    ],
    [
      'mrpPaise',
      'unclear',
      mrpCell !== undefined && page.hasDecimalMrps && !isDecimalText(mrpCell.text),
    ],
    [
      'mrpPaise',
      'position',
      hasConflictingMrp ||
        mrpCell?.column?.field === 'oldMrp' ||
        listItemCells(item, mrpCell?.column).length > 1,
    ],
    // `00` is what remains of `5.00` when its first digit is not read.
    [
      'gstRate',
      'unclear',
      line.gstRate === 0 &&
        [roles.gstRate, roles.igstRate, roles.cgstRate].some(column =>
          /^\W?00\b/.test(getItemText(item, column))
        ),
    ],
    ['freeQuantity', 'unclear', hasUnassignedWord(item, roles.freeQuantity)],
    ...['name', 'batchNo'].map(field => [field, 'position', hasUnassignedWord(item, roles[field])]),
  ];
};

/**
 * On a curved page, a column may be joined to the rows one above or below its own. Nothing in a
 * line reveals that, but the first or last line is then left without a value.
 */
const listShiftedFields = readings => {
  const getDisplacementRange = ({ words }) =>
    Math.max(...words.map(word => word.displacement)) -
    Math.min(...words.map(word => word.displacement));
  if (readings.every(({ item }) => getDisplacementRange(item.anchorRow) < MAX_FLAT_DISPLACEMENT)) {
    return [];
  }
  const outerReadings = [readings[0], readings[readings.length - 1]];
  const blankFields = REQUIRED_FIELDS.filter(field =>
    outerReadings.some(({ line }) => line[field] === null)
  );
  return readings[0].roles.amounts.length > 0
    ? blankFields
    : [...blankFields, 'quantity', 'ratePaise'];
};

const checkReading = (reading, page) => {
  const cellChecks = Object.entries(collectFieldCells(reading)).map(([field, cells]) => {
    const reason = cells.map(cell => findCellWarning(cell, page.columns)).find(Boolean);
    return [field, reason, reason !== undefined];
  });
  const checkedLine = checkLinePrices(
    reading.isVerified ? reading.line : checkLineAmount(reading.line)
  );
  return [...listValueChecks(reading, page), ...cellChecks].reduce(
    (line, [field, reason, isUncertain]) =>
      isUncertain ? flagField(line, field, `scanning:reasons.${reason}`) : line,
    checkedLine
  );
};

/**
 * Returns the line of each of one page's `readings`, with every uncertain field flagged.
 *
 * @param {Array<{line: object, item: object, roles: object, textCells: object, isVerified: boolean}>} readings
 */
export const checkLines = (readings, columns, invoiceDate) => {
  const items = readings.map(reading => reading.item);
  const expiryTimes = readings.flatMap(({ line }) =>
    line.expiry ? [Date.parse(line.expiry)] : []
  );
  const roles = readings[0]?.roles;
  const hasQuantityCell = item => getItemCell(item, roles.quantity) !== undefined;
  const isConsistentWithAmount = ({ line, isVerified }) =>
    isVerified || line.reasons.quantity?.key === 'scanning:reasons.calculated';
  const page = {
    hasUncertainColumns:
      roles?.amounts.length > 0
        ? getMatchRatio(readings, isConsistentWithAmount) < 0.5
        : !roles?.quantity || !roles.rate,
    // A recogniser that skips one-digit quantities skips one-digit free quantities too.
    dropsLoneDigits:
      columns.some(column => column.field === 'freeQuantity') &&
      getMatchRatio(items, hasQuantityCell) < 0.8,
    columns,
    invoiceDate,
    shiftedFields: listShiftedFields(readings),
    medianExpiry: getMedian(expiryTimes),
    nameRight: Math.max(
      ...readings.flatMap(({ textCells }) =>
        textCells.name.flatMap(cell => cell.words.map(word => word.right))
      )
    ),
    hasDecimalMrps: getMatchRatio(listColumnTexts(items, roles?.mrps[0]), isDecimalText) > 0.6,
  };
  return readings.map(reading => checkReading(reading, page));
};
