import { RuleError } from '../domain/errors';

import { UNDECODED_CHARACTER } from './cells';

/**
 * What an import does with one row of its source.
 *
 * @typedef {object} PlannedRow
 * @property {number|null} rowNumber In the file.
 * @property {'created'|'merged'|'skipped'} outcome
 * @property {string} title
 * @property {Array<{key: string}>} notes Reasons under `importing:notes`, with their values.
 * @property {object} [details] The figures that the preview shows.
 * @property {number} [valuePaise] The stock at MRP, or the dues, that the row adds.
 * @property {Record<string, object[]>} [payload] New rows by table, without their time and author.
 */

// These notes explain an outcome. Every other note asks the owner to check the row.
const INFORMATIVE_NOTE_KEYS = [
  'total',
  'heading',
  'noStock',
  'storedBatch',
  'storedMedicine',
  'storedCustomer',
  'storedCopy',
  'newBatch',
];

export const hasWarning = ({ notes }) =>
  notes.some(note => !INFORMATIVE_NOTE_KEYS.includes(note.key));

export const listUnreadableNotes = ({ reasons }) =>
  Object.entries(reasons).map(([field, { values }]) => ({
    key: values.text?.includes(UNDECODED_CHARACTER) ? 'notUtf8' : 'unreadable',
    field,
    ...values,
  }));

/** @returns {PlannedRow} */
export const planSkippedRow = ({ rowNumber, skipReason, text }) => ({
  rowNumber,
  outcome: 'skipped',
  title: text.slice(0, 200),
  notes: [{ key: skipReason }],
});

export const assertHasRecords = recordCount => {
  if (recordCount === 0) {
    throw new RuleError('importing:errors.noRecords');
  }
};
