import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createScanResult, mapWords } from '../../../dev/standIns/scanResults';
import { mergeBillPages, parseBillPage } from './parseBill';

const LAYOUT_DIRECTORY = path.join(__dirname, '../../../test/fixtures/bills');
const MARG_BILL = [
  'LOTUS DISTRIBUTORS                     GST INVOICE                   M/s NIRMAL MEDICALS',
  'GSTIN : 27ABCDE1234F1Z0                Invoice No. : LD-26-4471      GSTIN : 29ABCDE1234F1ZW',
  'Phone : 9800012345                     Date : 09-01-2027             Due Date : 30-01-2027',
  '',
  'Sn Qty Free Mfr  Pack  Product Name      Batch    Exp   HSN       M.R.P    Rate  Dis SGST CGST Amount',
  ' 1  10    1 ARKA 15`S  AMLORIN 5 TABLET  AM2611    3/28 30049079   25.45  19.39 0.00 2.50 2.50  193.90',
  ' 2   3      NEEL 1X15  PANTORIN 40 TAB   PN 1140   2/29 30049039  155.00 118.10 0.00 2.50 2.50  354.30',
  ' 3   1      OJAS 60 ML CLEARA FACE WASH  FW1300   10/27 3401      573.00 388.47 0.00 9.00 9.00  388.47',
  '',
  'CLASS       TOTAL   SCHEME  DISCOUNT   SGST    CGST   TOTAL GST               SUB TOTAL         936.67',
  'GST 5.00   548.20     0.00      0.00  13.71   13.71       27.42               SGST PAYABLE       48.67',
  'GST 18.00  388.47     0.00      0.00  34.96   34.96       69.92               CGST PAYABLE       48.67',
  'Rs. One Thousand Thirty Four only                                             GRAND TOTAL      1034.00',
];
const AMLORIN = {
  name: 'AMLORIN 5 TABLET',
  batchNo: 'AM2611',
  expiry: '2028-03-31',
  quantity: 10,
  freeQuantity: 1,
  ratePaise: 1939,
  mrpPaise: 2545,
  gstRate: 5,
  lowConfidenceFields: [],
};
const PANTORIN = {
  name: 'PANTORIN 40 TAB',
  batchNo: 'PN 1140',
  expiry: '2029-02-28',
  quantity: 3,
  freeQuantity: 0,
  ratePaise: 11810,
  mrpPaise: 15500,
  gstRate: 5,
  lowConfidenceFields: [],
};
const CLEARA = {
  name: 'CLEARA FACE WASH',
  batchNo: 'FW1300',
  expiry: '2027-10-31',
  quantity: 1,
  freeQuantity: 0,
  ratePaise: 38847,
  mrpPaise: 57300,
  gstRate: 18,
  lowConfidenceFields: [],
};

const parseText = textLines => mergeBillPages([parseBillPage(createScanResult(textLines))]);

const parseAltered = (printedText, readText) =>
  parseText(MARG_BILL.map(textLine => textLine.replace(printedText, readText)));

test('the lines of a Marg bill are read', () => {
  expect(parseText(MARG_BILL).lines).toMatchObject([
    { ...AMLORIN, manufacturer: 'ARKA', pack: '15`S', unitsPerPack: 15, hsn: '30049079' },
    PANTORIN,
    CLEARA,
  ]);
});

test('the supplier, number, date and total are read', () => {
  expect(parseText(MARG_BILL)).toMatchObject({
    supplierName: 'LOTUS DISTRIBUTORS',
    supplierGstin: '27ABCDE1234F1Z0',
    invoiceNo: 'LD-26-4471',
    invoiceDate: '2027-01-09',
    printedTotalPaise: 103400,
    footerDiscountPaise: 0,
  });
});

describe('layouts', () => {
  // Each file prints the same two items in the layout that its name describes.
  test.each(readdirSync(LAYOUT_DIRECTORY))('%s is read without a flag', fileName => {
    const textLines = readFileSync(path.join(LAYOUT_DIRECTORY, fileName), 'utf8').split('\n');
    expect(parseText(textLines).lines).toMatchObject([AMLORIN, PANTORIN]);
  });

  test('counts under an unknown header after the quantity are flagged free packs', () => {
    const { lines } = parseText([
      'Product            Batch     Exp    Qty      Extra     MRP    Rate  GST  Amount',
      'AMLORIN 5 TABLET   AM2611    03/28   10          1   25.45   19.39    5  193.90',
      'PANTORIN 40 TAB    PN 1140   02/29    3             155.00  118.10    5  354.30',
    ]);
    expect(lines).toMatchObject([{ ...AMLORIN, lowConfidenceFields: ['freeQuantity'] }, PANTORIN]);
  });

  test('fractional quantities are kept', () => {
    const { lines } = parseText([
      'Product          Batch   Exp         Qty     MRP    Rate GST  Amount',
      'PANTORIN 40 TAB  PN1140  2/29 2.750+.250  155.00  118.10   5  324.78',
    ]);
    expect(lines).toMatchObject([{ quantity: 2.75, freeQuantity: 0.25, lowConfidenceFields: [] }]);
  });

  test('a discount given only in the footer is read', () => {
    expect(
      parseAltered('SGST PAYABLE       48.67', 'Less Discount 3%   28.10').footerDiscountPaise
    ).toBe(2810);
  });

  test('a product named TOTAL does not end the table', () => {
    expect(parseAltered('PANTORIN 40 TAB', 'TOTAL CARE 40 G').lines).toHaveLength(3);
  });
});

describe('distortion', () => {
  const scanResult = createScanResult(MARG_BILL);

  test('skew, curvature and line order change no line', () => {
    const angles = fc.double({ min: -0.1, max: 0.1, noNaN: true });
    const lineOrders = fc.shuffledSubarray(scanResult.lines, {
      minLength: scanResult.lines.length,
    });
    fc.assert(
      fc.property(angles, fc.integer({ min: -40, max: 40 }), lineOrders, (angle, curve, lines) => {
        const distortedResult = mapWords({ lines }, word => {
          const centerX = word.x + word.width / 2;
          return {
            ...word,
            x: word.x - angle * word.y,
            y: word.y + angle * centerX + curve * Math.sin(centerX / 400),
          };
        });
        const cellLines = distortedResult.lines.flatMap(line =>
          line.words.map(word => ({ words: [word] }))
        );
        expect(parseBillPage({ lines: cellLines }).lines).toMatchObject([
          AMLORIN,
          PANTORIN,
          CLEARA,
        ]);
      }),
      { seed: 1, numRuns: 25 }
    );
  });

  test('a page photographed sideways is read', () => {
    const sidewaysResult = mapWords(scanResult, ({ text, x, y, width, height }) => ({
      text,
      x: y,
      y: 1300 - x - width,
      width: height,
      height: width,
    }));
    expect(parseBillPage(sidewaysResult).lines).toMatchObject([AMLORIN, PANTORIN, CLEARA]);
  });
});

describe('flags', () => {
  test.each([
    ['a misread quantity', ' 2   3', ' 2   8', ['quantity']],
    ['an unread quantity', ' 2   3', ' 2    ', ['quantity']],
    ['a misread rate', '118.10', '113.10', ['quantity', 'ratePaise']],
    ['an MRP without its decimal point', '155.00', ' 15500', ['mrpPaise']],
    ['a lookalike in a batch number', 'PN 1140', 'PN 114O', ['batchNo']],
    ['an expiry before the bill date', '2/29', '2/23', ['expiry']],
    ['a line without batch and expiry', 'PN 1140   2/29', '              ', ['batchNo', 'expiry']],
    [
      'a GST rate without its first digit',
      '118.10 0.00 2.50 2.50',
      '118.10 0.00   00   00',
      ['gstRate'],
    ],
    ['GST halves that differ', '118.10 0.00 2.50', '118.10 0.00 6.00', ['gstRate']],
  ])('%s is flagged', (description, printedText, readText, expectedFields) => {
    expect(parseAltered(printedText, readText).lines[1].lowConfidenceFields).toEqual(
      expectedFields
    );
  });

  test('a word of low confidence flags its field', () => {
    const scanResult = mapWords(createScanResult(MARG_BILL), word => ({
      ...word,
      confidence: word.text === '25.45' ? 0.4 : 0.95,
    }));
    expect(parseBillPage(scanResult).lines[0].reasons).toEqual({
      mrpPaise: { key: 'scanning:reasons.unclear', values: {} },
    });
  });

  test('a page photographed twice is flagged', () => {
    const page = parseBillPage(createScanResult(MARG_BILL));
    expect(mergeBillPages([page, page]).lines[3].reasons.name.key).toBe(
      'scanning:reasons.repeated'
    );
  });

  test('every flag has a reason, whichever words are lost', () => {
    const words = createScanResult(MARG_BILL).lines.flatMap(line => line.words);
    fc.assert(
      fc.property(fc.subarray(words), keptWords => {
        const { lines } = parseBillPage({ lines: [{ words: keptWords }] });
        expect(lines.map(line => Object.keys(line.reasons))).toEqual(
          lines.map(line => line.lowConfidenceFields)
        );
      }),
      { seed: 1, numRuns: 60 }
    );
  });
});

test.each([[[]], [['Paracetamol Tablets IP', 'B.No. FV2417']]])('%j has no lines', textLines => {
  expect(parseText(textLines).lines).toEqual([]);
});

test('coordinates given as text are refused', () => {
  const scanResult = mapWords(createScanResult(MARG_BILL), word => ({
    ...word,
    x: String(word.x),
  }));
  expect(() => parseBillPage(scanResult)).toThrow('numeric coordinates');
});

test('a value that is no ScanResult is refused', () => {
  expect(() => parseBillPage({ blocks: [] })).toThrow('scanResult must have the shape');
});
