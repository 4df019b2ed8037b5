import { RuleError } from '../domain/errors';
import { getHeaderKey } from '../parsing/headers';

import { cleanCell } from './cells';
import { inferDateOrder } from './dateOrder';
import { FIELD_GROUPS } from './fields';
import { countFields, listSampleRows } from './layout';

/** Returns the `RuleError` that the user must resolve before `layout` can be read, or null. */
export const findBlockingProblem = layout => {
  const field = FIELD_GROUPS[layout.fileKind].required.find(
    name => !(name in layout.columnIndexes)
  );
  if (field) {
    return new RuleError('importing:errors.missingColumn', { field });
  }
  const text = !layout.dateOrder && inferDateOrder(layout).ambiguousText;
  return text ? new RuleError('importing:errors.uncertainDates', { text }) : null;
};

const findRepeatedHeader = layout => {
  const { headers, columnIndexes, fileKind } = layout;
  const { required, main } = FIELD_GROUPS[fileKind];
  const sampleRows = listSampleRows(layout);
  const hasConflictingColumn = columnIndex =>
    headers.some(
      (header, otherIndex) =>
        getHeaderKey(header) === getHeaderKey(headers[columnIndex]) &&
        sampleRows.some(cells => {
          const text = cleanCell(cells[otherIndex]);
          return text !== '' && text !== cleanCell(cells[columnIndex]);
        })
    );
  const field = [...required, ...main].find(
    name => name in columnIndexes && hasConflictingColumn(columnIndexes[name])
  );
  return field && headers[columnIndexes[field]];
};

/**
 * Returns a `RuleError` if the first of `layouts` was one of several equal choices, or else null.
 * The user resolves it by confirming the columns.
 */
export const findAmbiguity = ([layout, runnerUp]) => {
  if (runnerUp && countFields(runnerUp) === countFields(layout)) {
    return new RuleError('importing:errors.severalSheets', {
      first: layout.sheet.name,
      second: runnerUp.sheet.name,
    });
  }
  const header = findRepeatedHeader(layout);
  return header ? new RuleError('importing:errors.repeatedHeader', { header }) : null;
};
