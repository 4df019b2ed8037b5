import Papa from 'papaparse';

import { RuleError } from '../domain/errors';

import { MAX_ROW_COUNT } from './limits';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;

// Papa's own guess prefers rows of equal length, which title rows and H/D/F rows do not have.
const detectDelimiter = text => {
  const unquotedSample = text.slice(0, SAMPLE_LENGTH).replace(/"[^"\n]*"/g, '');
  const counts = DELIMITERS.map(delimiter => unquotedSample.split(delimiter).length);
  return DELIMITERS[counts.indexOf(Math.max(...counts))];
};

/** Returns up to `MAX_ROW_COUNT` + 1 rows of CSV `text`. Empty rows stay, to keep row numbers. */
export const parseDelimitedText = text => {
  const delimiter = detectDelimiter(text);
  // Papa recognises one line ending per file, and a quote only directly after the delimiter.
  const normalizedText = text
    .replace(/\r*\n|\r/g, '\n')
    .replace(new RegExp(`([\\n${delimiter}]) +"`, 'g'), '$1"');
  const { data, errors } = Papa.parse(normalizedText, {
    delimiter,
    newline: '\n',
    preview: MAX_ROW_COUNT + 1,
  });
  // An unescaped inch mark, as in `"CREPE 4" ROLL"`, is harmless if its cell still ends in time.
  const hasOverrun = cell => cell.includes('\n') || cell.includes(`"${delimiter}`);
  const error = errors.find(
    ({ code, row }) => code === 'MissingQuotes' || data[row]?.some(hasOverrun)
  );
  if (error) {
    throw new RuleError('importing:errors.unclosedQuote', { rowNumber: error.row + 1 });
  }
  return data;
};
