import { detectDateOrder } from '../parsing/dates';

import { cleanCell } from './cells';

const NUMERIC_DATE_PATTERN = /^(\d\d?)[/. -]+(\d\d?)[/. -]+\d\d/;

const listNumericDates = ({ sheet, firstRowIndex, columnIndexes }, field) => {
  const cells = new Set();
  if (field in columnIndexes) {
    for (let rowIndex = firstRowIndex; rowIndex < sheet.rows.length; rowIndex += 1) {
      cells.add(sheet.rows[rowIndex][columnIndexes[field]]);
    }
  }
  return Array.from(cells, cleanCell).filter(text => NUMERIC_DATE_PATTERN.test(text));
};

const getDateParts = text => NUMERIC_DATE_PATTERN.exec(text).slice(1).map(Number);

/**
 * Returns `{dateOrder}`, or `{ambiguousText}` if the user must choose. Dates are day first, as India
 * writes them, unless the file shows otherwise. Expiries are often the first of their month, so a
 * column such as `03/01/28, 07/01/28` is more likely month first than all in January.
 */
export const inferDateOrder = layout => {
  const expiries = listNumericDates(layout, 'expiry');
  const dates = [...expiries, ...listNumericDates(layout, 'invoiceDate')];
  const unambiguousDates = ['dayFirst', 'monthFirst']
    .map((order, partIndex) => dates.find(text => getDateParts(text)[partIndex] > 12))
    .filter(Boolean);
  if (unambiguousDates.length > 0) {
    const dateOrder = detectDateOrder(unambiguousDates);
    return dateOrder ? { dateOrder } : { ambiguousText: unambiguousDates.join(', ') };
  }
  const ambiguousText =
    expiries.every(text => getDateParts(text)[1] === 1) &&
    expiries.find(text => getDateParts(text)[0] !== 1);
  return ambiguousText ? { ambiguousText } : { dateOrder: 'dayFirst' };
};
