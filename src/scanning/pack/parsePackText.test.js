import fc from 'fast-check';

import vectors from '../../../test/fixtures/vectors/pack_text.json';
import { createScanResult, mapWords } from '../../../dev/standIns/scanResults';
import { parsePackText } from './parsePackText';

const parseLines = textLines => parsePackText(createScanResult(textLines));

describe.each(vectors)('$textLines', ({ textLines, expected }) => {
  const scanResult = createScanResult(textLines);

  test('is read', () => {
    expect(parsePackText(scanResult)).toMatchObject(expected);
  });

  test('is read with each word as a line, in reverse order', () => {
    const lines = scanResult.lines
      .flatMap(line => line.words.map(word => ({ words: [word] })))
      .reverse();
    expect(parsePackText({ lines })).toMatchObject(expected);
  });

  test('is read at right angles', () => {
    const rotatedResult = mapWords(scanResult, ({ text, x, y, width, height }) => ({
      text,
      x: y,
      y: 900 - x - width,
      width: height,
      height: width,
    }));
    expect(parsePackText(rotatedResult)).toMatchObject(expected);
  });
});

test.each([
  [['MFD.03/26EXP.02/28'], { expiry: '2028-02-29' }],
  [['EXP 2028-02'], { expiry: '2028-02-29', mrpPaise: null }],
  [['EXP. 02 2028'], { expiry: '2028-02-29' }],
  [['MRP Rs. 33. 60 PER 1x15 TABLETS'], { mrpPaise: 3360, unitsPerPack: 15 }],
  [['B.No. A 1234'], { batchNo: 'A 1234' }],
  [['B.No. 2611 A'], { batchNo: '2611 A', lowConfidenceFields: ['batchNo'] }],
  [['Plot No. 12-28, Baddi', 'EXP.DT. MAY 2028'], { expiry: '2028-05-31' }],
  [['Old MRP Rs. 112.00', 'New MRP Rs. 105.00'], { mrpPaise: 10500 }],
  [['B.No. 104-25'], { batchNo: '104-25', mrpPaise: null }],
  [['Sikkim-737', 'B.No.', 'FV2417'], { batchNo: 'FV2417' }],
])('%j gives %j', (textLines, expected) => {
  expect(parseLines(textLines)).toMatchObject(expected);
});

test('a manufacturing date alone gives no expiry', () => {
  expect(parseLines(['B.No. FV2417', 'MFG. 03/2026', 'EXP.']).expiry).toBeNull();
});

test('values a row below their labels are read', () => {
  expect(
    parseLines(['B.No.', 'MFG.   FV2417', 'EXP.   03/2026', 'M.R.P. 02/2028', '       33.60'])
  ).toMatchObject({ batchNo: 'FV2417', expiry: '2028-02-29', mrpPaise: 3360 });
});

test('a single unlabelled date is flagged', () => {
  expect(parseLines(['09/2026']).lowConfidenceFields).toEqual(['expiry']);
});

test('a batch number keeps its space', () => {
  expect(parseLines(['B.No. PN 1140 EXP. 02/29']).batchNo).toBe('PN 1140');
});

test('the price per tablet is not the MRP', () => {
  expect(parseLines(['Rs.2.24/TAB', 'M.R.P. Rs.33.60']).mrpPaise).toBe(3360);
});

test('the brand is preferred to the generic name', () => {
  expect(parseLines(['Paracetamol Tablets IP', 'Feveron® 650']).name).toBe('Feveron 650');
});

test('a word of low confidence flags its field', () => {
  const scanResult = mapWords(createScanResult(['B.No. FV2417', 'EXP. 02/2028']), word => ({
    ...word,
    confidence: word.text === 'FV2417' ? 0.4 : 0.95,
  }));
  expect(parsePackText(scanResult).lowConfidenceFields).toEqual(['batchNo']);
});

test('the expiry is the later date in any order of lines', () => {
  const textLines = ['B.No. FV2417', 'MFG.', 'EXP.', '03/2026', 'FEB.28', 'Mfg. Lic. No. 12/2030'];
  fc.assert(
    fc.property(fc.shuffledSubarray(textLines, { minLength: textLines.length }), shuffledLines => {
      expect(parseLines(shuffledLines).expiry).toBe('2028-02-29');
    }),
    { seed: 1 }
  );
});

test('arbitrary text flags only fields that were read', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'grapheme' })), textLines => {
      const pack = parseLines(textLines);
      expect(pack.lowConfidenceFields.filter(field => pack[field] === null)).toEqual([]);
    }),
    { seed: 1 }
  );
});

test('an unlabelled date after the labelled expiry makes the expiry uncertain', () => {
  expect(parseLines(['Block 12-28', 'EXP. MAY 2028']).lowConfidenceFields).toContain('expiry');
});
