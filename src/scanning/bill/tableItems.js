import { getMatchRatio, getMedian } from '../statistics';
import { findCell, isAnchorRow, listAnchorCells } from './tableRows';

const MAX_ROW_GAP = 2.6;
const MAX_LINE_PITCH = 2.2;
const CENTERING_TOLERANCE = 0.7;
// Items are set apart when the gap between them exceeds the line spacing by this ratio.
const SEPARATING_GAP_RATIO = 1.18;

/** True if `row` holds further figures of the item that `previousRow` began, labelled or not. */
const isFigureContinuation = (previousRow, row) => {
  if (!previousRow || !isAnchorRow(previousRow) || row.y - previousRow.y > MAX_ROW_GAP) {
    return false;
  }
  const isPartialRow =
    2 * listAnchorCells(row).length <= listAnchorCells(previousRow).length &&
    2 * row.cells.length <= previousRow.cells.length &&
    ['name', 'expiry', 'hsn'].some(field => findCell(row, field)) &&
    !findCell(row, 'serialNo') &&
    !findCell(row, 'batchNo');
  return isPartialRow || (previousRow.tier === 0 && row.tier === 1);
};

/** Returns the index of the row after the one clearly widest gap in `rows`, or -1. */
const findSeparatingGap = rows => {
  const gaps = rows.slice(1).map((row, index) => row.y - rows[index].y);
  const widestGap = Math.max(...gaps);
  return gaps.filter(gap => SEPARATING_GAP_RATIO * gap >= widestGap).length === 1
    ? gaps.indexOf(widestGap) + 1
    : -1;
};

/**
 * Returns where an item's figures are printed among its text rows: `top`, `middle` or `bottom`.
 * `spans` run from each anchor row to the next.
 */
const detectFigurePosition = (rows, anchorIndexes, spans) => {
  const isUnderName = index =>
    index > 0 &&
    !anchorIndexes.includes(index - 1) &&
    Boolean(findCell(rows[index - 1], 'name') ?? findCell(rows[index - 1], 'batchNo'));
  const isBetweenTwoLines = index => rows[index + 1]?.y - rows[index - 1].y < MAX_LINE_PITCH;
  if (anchorIndexes.some(index => isUnderName(index) && isBetweenTwoLines(index))) {
    return 'middle';
  }
  const wrappedSpans = spans.filter(span => span.length > 2);
  const hasGapWithinSpans =
    getMatchRatio(
      wrappedSpans,
      span => findSeparatingGap(span) > 0 && findSeparatingGap(span) < span.length - 1
    ) > 0.7;
  const areFiguresBelowName =
    getMatchRatio(anchorIndexes, index => isUnderName(index) && !findCell(rows[index], 'name')) >
    0.5;
  return hasGapWithinSpans || areFiguresBelowName ? 'bottom' : 'top';
};

/**
 * Returns the index, within `span`, of the first row of the later item.
 *
 * @param {number} leadingHeight How far the earlier item's text starts above its figures.
 */
const findItemBoundary = (span, figurePosition, leadingHeight) => {
  const lastIndex = span.length - 1;
  const findFirstIndex = predicate =>
    span.findIndex((row, index) => index === lastIndex || (index > 0 && predicate(row)));
  if (figurePosition === 'top') {
    // An item's name may be too long to share a row with its figures.
    return findCell(span[lastIndex], 'name')
      ? lastIndex
      : findFirstIndex(row => findCell(row, 'serialNo'));
  }
  const gapIndex = findSeparatingGap(span);
  if (figurePosition === 'middle') {
    return findFirstIndex(row => row.y - span[0].y > leadingHeight + CENTERING_TOLERANCE);
  }
  return gapIndex > 0
    ? gapIndex
    : findFirstIndex(row => findCell(row, 'serialNo') ?? findCell(row, 'name'));
};

/** Returns `rows` up to the first gap that is too wide to be within one item. */
const takeAdjacentRows = rows => {
  const gapIndex = rows.findIndex(
    (row, index) => index > 0 && Math.abs(row.y - rows[index - 1].y) > MAX_ROW_GAP
  );
  return gapIndex < 0 ? rows : rows.slice(0, gapIndex);
};

/**
 * Groups the table's aligned `rows` into items.
 *
 * @returns {Array<{rows: object[], anchorRow: object}>}
 */
export const groupItemRows = rows => {
  const anchorIndexes = rows.flatMap((row, index) =>
    isAnchorRow(row) && !isFigureContinuation(rows[index - 1], row) ? [index] : []
  );
  const spans = anchorIndexes
    .slice(1)
    .map((index, spanIndex) => rows.slice(anchorIndexes[spanIndex], index + 1));
  const figurePosition = detectFigurePosition(rows, anchorIndexes, spans);
  const isFirstItemWhole =
    figurePosition === 'top' &&
    anchorIndexes.length > 0 &&
    findCell(rows[anchorIndexes[0]], 'name');
  const startIndexes = [isFirstItemWhole ? anchorIndexes[0] : 0];
  spans.forEach((span, index) => {
    const leadingHeight = span[0].y - rows[startIndexes[index]].y;
    startIndexes.push(anchorIndexes[index] + findItemBoundary(span, figurePosition, leadingHeight));
  });
  const typicalFigureCount = getMedian(
    anchorIndexes.map(index => listAnchorCells(rows[index]).length)
  );
  return anchorIndexes
    .map((anchorIndex, itemIndex) => ({
      anchorRow: rows[anchorIndex],
      rows: [
        ...takeAdjacentRows(
          rows.slice(startIndexes[itemIndex], anchorIndex + 1).reverse()
        ).reverse(),
        ...takeAdjacentRows(rows.slice(anchorIndex, startIndexes[itemIndex + 1])).slice(1),
      ],
    }))
    .filter(
      // An unlabelled row of column totals has neither text nor a full set of figures.
      item =>
        item.rows.some(row => ['name', 'batchNo', 'expiry'].some(field => findCell(row, field))) ||
        listAnchorCells(item.anchorRow).length >= Math.max(3, typicalFigureCount)
    );
};
