import { Buffer } from 'buffer';

import { RuleError } from '../domain/errors';

import { isFilledCell } from './cells';
import { parseDelimitedText } from './delimitedText';
import { MAX_ROW_COUNT, assertFileSize, createRowLimitError } from './limits';

/**
 * @typedef {object} Sheet
 * @property {string} name Empty for a CSV file.
 * @property {string[][]} rows The row at index 0 is row 1 of the file.
 */

const SIGNATURE_LENGTH = 16;
const PICTURE_SIGNATURE_PATTERN = /^(?:%PDF|\x89PNG|\xff\xd8\xff)/;
// Billing programs also save HTML and XML tables under the extension .xls.
const MARKUP_SIGNATURE_PATTERN = /^(?:\xef\xbb\xbf)?\s*</;
const UTF16_LE_MARK = '\xff\xfe';
const UTF16_BE_MARK = '\xfe\xff';

const decodeWorkbook = async bytes => {
  const { readWorkbook } = await import('./workbook');
  try {
    return readWorkbook(bytes);
  } catch (error) {
    if (error instanceof RuleError) {
      throw error;
    }
    const cause = /password|encrypt/i.test(error.message) ? 'protectedFile' : 'damagedFile';
    throw new RuleError(`importing:errors.${cause}`);
  }
};

/** The content decides the format, because file names and MIME types are often wrong. */
const decodeSheets = bytes => {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  if (PICTURE_SIGNATURE_PATTERN.test(signature)) {
    throw new RuleError('importing:errors.notATable');
  }
  // The workbook library reads UTF-16 text, but only in the byte order that Excel writes.
  if (signature.startsWith(UTF16_BE_MARK)) {
    throw new RuleError('importing:errors.notUtf8');
  }
  if (
    signature.startsWith(UTF16_LE_MARK) ||
    signature.includes('\0') ||
    MARKUP_SIGNATURE_PATTERN.test(signature)
  ) {
    return decodeWorkbook(bytes);
  }
  return [{ name: '', rows: parseDelimitedText(Buffer.from(bytes).toString('utf8')) }];
};

const isFilledRow = cells => cells.some(isFilledCell);

/**
 * Decodes a CSV, XLS or XLSX file.
 *
 * @param {Uint8Array} bytes
 * @returns {Promise<Sheet[]>} The sheets that are not empty; at least one.
 */
export const readTableFile = async bytes => {
  assertFileSize(bytes.length);
  const sheets = (await decodeSheets(bytes)).filter(({ rows }) => rows.some(isFilledRow));
  if (sheets.length === 0) {
    throw new RuleError('importing:errors.emptyFile');
  }
  if (sheets.some(({ rows }) => rows.slice(MAX_ROW_COUNT).some(isFilledRow))) {
    throw createRowLimitError();
  }
  return sheets;
};
