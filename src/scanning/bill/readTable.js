import { sumValues } from '../../domain/collections';
import { groupTextRows } from '../geometry/textRows';
import { findMinimum } from '../statistics';
import { createCellCostCache } from './cellCosts';
import {
  addInferredColumns,
  addUnlabelledColumns,
  measureColumns,
  widenNameColumn,
} from './columnExtents';
import { findHeaderBand } from './headerBand';
import { listHeaderReadings } from './headerColumns';
import { splitUnambiguousMerges, splitSpanningWords } from './mergedWords';
import { groupItemRows } from './tableItems';
import { alignRows, createBodyRows, isAnchorRow, selectItemRows } from './tableRows';

const SAMPLE_ROW_COUNT = 12;
const HEADER_MARGIN = 0.5;
const MAX_MARGIN_WIDTH = 12;

const takeSampleRows = textRows => {
  const totalIndex = textRows.findIndex(
    (row, index) => index > 0 && row.words.some(word => /^(?:sub|grand)?total\W*$/i.test(word.text))
  );
  return textRows.slice(0, Math.min(SAMPLE_ROW_COUNT, totalIndex < 0 ? Infinity : totalIndex));
};

/**
 * Finds the item table among a page's straightened `words`. The headers give a first alignment of
 * the rows; each further pass measures the columns from the cells and aligns again.
 *
 * @returns {{columns: object[], items: object[], top: number, bottom: number}|null}
 */
export const readTable = words => {
  const band = findHeaderBand(groupTextRows(words));
  if (!band) {
    return null;
  }
  const headerRight = Math.max(...band.rows.flatMap(row => row.words.map(word => word.right)));
  const rightLimit = Math.min(band.slipStart, headerRight + MAX_MARGIN_WIDTH);
  const textRows = groupTextRows(
    words.filter(word => word.y > band.bottom + HEADER_MARGIN && word.left < rightLimit)
  );
  const sampleRows = takeSampleRows(textRows);
  const getCellCost = createCellCostCache();
  const headerColumns = findMinimum(listHeaderReadings(band, sampleRows), reading =>
    sumValues(
      alignRows(createBodyRows(sampleRows), widenNameColumn(reading), getCellCost).map(
        row => row.cost
      )
    )
  );
  const bodyRows = createBodyRows(textRows).map(row => ({
    ...row,
    words: splitUnambiguousMerges(row.words, headerColumns),
  }));

  const inferredColumns = addInferredColumns(
    headerColumns,
    bodyRows.slice(0, sampleRows.length).filter(row => row.words.length > 0)
  );
  /** Aligns the rows, splits the words that span two columns, and aligns again. */
  const alignItems = passColumns => {
    const splitRows = alignRows(bodyRows, passColumns, getCellCost).map((row, index) => ({
      ...bodyRows[index],
      words: splitSpanningWords(row, passColumns, getCellCost),
    }));
    return selectItemRows(alignRows(splitRows, passColumns, getCellCost));
  };

  let columns = widenNameColumn(inferredColumns);
  let rows = alignItems(columns);
  columns = widenNameColumn(
    addUnlabelledColumns(measureColumns(columns, rows), rows, rows.filter(isAnchorRow).length)
  );
  rows = alignItems(columns);
  columns = widenNameColumn(measureColumns(columns, rows));
  rows = alignItems(columns);

  const items = groupItemRows(rows);
  const bottom = Math.max(band.bottom, ...items.flatMap(item => item.rows.map(row => row.y)));
  return { columns, items, top: band.top, bottom };
};
