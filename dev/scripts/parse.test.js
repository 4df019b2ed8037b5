import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SAMPLE_BILL } from '../standIns/scanSamples';

const directory = mkdtempSync(path.join(tmpdir(), 'dawabahi-parse-'));

afterAll(() => rmSync(directory, { recursive: true }));

const runParse = (inputType, contents) => {
  const paths = contents.map((content, index) => {
    const filePath = path.join(directory, `${inputType}-${index}`);
    writeFileSync(filePath, content);
    return filePath;
  });
  const output = execFileSync(process.execPath, [
    '-r',
    './dev/register.js',
    'dev/scripts/parse.js',
    inputType,
    ...paths,
  ]);
  return output
    .toString()
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
};

test('a barcode file may end in a newline', () => {
  expect(runParse('barcode', ['8901234567890\r\n'])).toEqual([
    { gtin: '08901234567890', batchNo: null, expiry: null },
  ]);
});

test('an invalid file prints an error and the next file is still read', () => {
  const [failure, bill] = runParse('bill', ['{}', JSON.stringify(SAMPLE_BILL)]);
  expect(failure).toEqual({ error: expect.stringContaining('scanResult') });
  expect(bill.lines).toHaveLength(3);
});
