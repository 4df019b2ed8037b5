import fs from 'node:fs';
import path from 'node:path';

import { utils as xlsxUtils, write as writeXlsx } from '@e965/xlsx';

import { activateImport } from '../../src/database/importing/activation';
import { stageCustomerImport } from '../../src/database/importing/customerImport';
import { stageStockImport } from '../../src/database/importing/stockImport';
import { detectLayouts } from '../../src/importing/layout';
import { readTableFile } from '../../src/importing/tableFile';

const STAGE_FUNCTIONS = { stock: stageStockImport, customers: stageCustomerImport };

export const readSample = fileName =>
  fs.readFileSync(path.join(__dirname, '../fixtures/samples', fileName), 'utf8');

export const joinLines = (...lines) => lines.join('\n');

/** `rowsBySheet` holds values, or cells such as `{t: 'n', v: 46844, z: 'mmm-yy'}`. */
export const encodeWorkbook = (rowsBySheet, bookType = 'xlsx') => {
  const workbook = xlsxUtils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheet)) {
    xlsxUtils.book_append_sheet(workbook, xlsxUtils.aoa_to_sheet(rows), name);
  }
  return writeXlsx(workbook, { type: 'buffer', bookType });
};

/** Returns a value for `controls.nextPickedFile`. */
export const createPickedFile = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  base64: Buffer.from(content).toString('base64'),
});

export const stageTestFile = async (context, kind, content) => {
  const [layout] = detectLayouts(await readTableFile(Buffer.from(content)), kind);
  return STAGE_FUNCTIONS[kind](context, layout);
};

export const importTestFile = async (context, kind, content) => {
  const summary = await stageTestFile(context, kind, content);
  await activateImport(context, summary);
  return summary;
};
