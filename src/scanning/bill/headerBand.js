import { findMaximum, getMatchRatio } from '../statistics';
import { findHeader, isHeaderFragment, splitHeaderWords } from './headerWords';

const CORE_FIELDS = [
  'name',
  'batchNo',
  'expiry',
  'quantity',
  'freeQuantity',
  'mrp',
  'rate',
  'amount',
  'pack',
  'hsn',
  'manufacturer',
];
const MIN_CORE_FIELD_COUNT = 3;
const MIN_TABLE_HEADER_COUNT = 5;
const MAX_BAND_ROW_GAP = 2.3;
const MAX_BAND_HEIGHT = 4.6;
const SLIP_FIELDS = ['name', 'quantity', 'batchNo'];

const describeRow = row => {
  const words = splitHeaderWords(row.words).map(word => ({
    ...word,
    header: findHeader(word.text),
  }));
  return { y: row.y, words };
};

const listCoreFields = rows =>
  CORE_FIELDS.filter(field =>
    rows.some(row => row.words.some(word => word.header?.field === field))
  );

const isHeaderRow = (row, rightLimit) => {
  const words = row.words.filter(word => word.left < rightLimit);
  return (
    getMatchRatio(words, word => word.header || isHeaderFragment(word.text)) >= 0.5 &&
    getMatchRatio(words, word => /\d\d|:$/.test(word.text)) < 0.15
  );
};

/** Returns the x at which an acknowledgement slip repeats the item headers, or Infinity. */
const findSlipStart = words => {
  const sortedWords = words
    .filter(word => word.header)
    .sort((first, second) => first.left - second.left);
  const getFields = endIndex => sortedWords.slice(0, endIndex).map(word => word.header.field);
  const slipIndex = sortedWords.findIndex(
    (word, index) =>
      SLIP_FIELDS.includes(word.header.field) &&
      getFields(index).includes(word.header.field) &&
      index >= MIN_TABLE_HEADER_COUNT &&
      ['amount', 'netAmount'].some(field =>
        getFields(index)
          .slice(word.header.field === 'name' ? getFields(index).indexOf('name') : -3)
          .includes(field)
      )
  );
  if (slipIndex < 0) {
    return Infinity;
  }
  const lastTableWord = sortedWords
    .slice(0, slipIndex)
    .filter(word => word.header.field !== 'serialNo')
    .pop();
  const firstSlipWord = sortedWords[sortedWords.indexOf(lastTableWord) + 1];
  return (lastTableWord.right + firstSlipWord.left) / 2;
};

const expandBand = (rows, seedIndex) => {
  const rightLimit = Math.min(
    findSlipStart(rows[seedIndex].words),
    Math.max(...rows[seedIndex].words.filter(word => word.header).map(word => word.right)) + 12
  );
  let [startIndex, endIndex] = [seedIndex, seedIndex];
  const canExtend = (index, neighborIndex, oppositeIndex) =>
    rows[index] !== undefined &&
    Math.abs(rows[index].y - rows[neighborIndex].y) < MAX_BAND_ROW_GAP &&
    Math.abs(rows[index].y - rows[oppositeIndex].y) < MAX_BAND_HEIGHT &&
    (isHeaderRow(rows[index], rightLimit) ||
      rows[index].words.every(word => word.left >= rightLimit));
  while (canExtend(endIndex + 1, endIndex, startIndex)) {
    endIndex += 1;
  }
  while (canExtend(startIndex - 1, startIndex, endIndex)) {
    startIndex -= 1;
  }
  return rows.slice(startIndex, endIndex + 1);
};

/**
 * Finds the one to three rows that head the item table.
 *
 * @returns {{rows: object[], top: number, bottom: number, slipStart: number}|null} Each word of
 *   `rows` has its `header`, if it is one. Words right of `slipStart` are not in the table.
 */
export const findHeaderBand = textRows => {
  const rows = textRows.map(row =>
    getMatchRatio(row.words, word => /\d\d/.test(word.text)) > 0.5
      ? { y: row.y, words: row.words }
      : describeRow(row)
  );
  const bands = rows
    .flatMap((row, index) => (listCoreFields([row]).length >= 2 ? [expandBand(rows, index)] : []))
    .filter(band =>
      listCoreFields(band).some(field => ['name', 'batchNo', 'quantity'].includes(field))
    );
  const band = findMaximum(
    bands,
    candidate => listCoreFields(candidate).length + candidate.length / 100
  );
  if (!band || listCoreFields(band).length < MIN_CORE_FIELD_COUNT) {
    return null;
  }
  const slipStart = findSlipStart(band.flatMap(row => row.words));
  const tableRows = band
    .map(row => ({ y: row.y, words: row.words.filter(word => word.left < slipStart) }))
    .filter(row => row.words.length > 0);
  return {
    rows: tableRows,
    top: tableRows[0].y,
    bottom: tableRows[tableRows.length - 1].y,
    slipStart,
  };
};
