// Usage: npm run -s parse -- INPUT_TYPE FILE...
// Prints one JSON line per file, to reproduce what the app reads from a scan or a file.
import { readFile } from 'node:fs/promises';

import { RuleError } from '../../src/domain/errors';
import { readPurchaseFile, readStockFile } from '../../src/importing/fileLines';
import { getErrorMessage } from '../../src/localization';
import { summarizeParsedLine } from '../../src/parsing/parsedBill';
import { parseBarcode } from '../../src/scanning/barcode';
import { parseBillPage } from '../../src/scanning/bill/parseBill';
import { parsePackText } from '../../src/scanning/pack/parsePackText';

const readText = bytes => new TextDecoder().decode(bytes);

const readJson = bytes => JSON.parse(readText(bytes));

/** Each parser takes a file's bytes and path, and returns or resolves to the object to print. */
const PARSERS_BY_INPUT_TYPE = {
  barcode: bytes => parseBarcode(readText(bytes)),
  pack: bytes => {
    const { nameCandidates, ...pack } = parsePackText(readJson(bytes));
    return pack;
  },
  bill: bytes => ({ lines: parseBillPage(readJson(bytes)).lines.map(summarizeParsedLine) }),
  'purchase-file': async bytes => ({
    lines: (await readPurchaseFile(bytes)).flatMap(bill => bill.lines).map(summarizeParsedLine),
  }),
  'stock-file': async bytes => ({ lines: (await readStockFile(bytes)).map(summarizeParsedLine) }),
};

const parseFiles = async (parseFile, filePaths) => {
  for (const path of filePaths) {
    try {
      console.log(JSON.stringify(await parseFile(await readFile(path), path)));
    } catch (error) {
      const message = error instanceof RuleError ? getErrorMessage(error) : error.message;
      console.log(JSON.stringify({ error: message }));
    }
  }
};

const [inputType, ...paths] = process.argv.slice(2);
if (Object.hasOwn(PARSERS_BY_INPUT_TYPE, inputType) && paths.length > 0) {
  parseFiles(PARSERS_BY_INPUT_TYPE[inputType], paths);
} else {
  console.error(
    `Usage: npm run -s parse -- ${Object.keys(PARSERS_BY_INPUT_TYPE).join('|')} FILE...`
  );
  process.exitCode = 2;
}
