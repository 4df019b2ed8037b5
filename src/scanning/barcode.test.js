import fc from 'fast-check';

import vectors from '../../test/fixtures/vectors/barcodes.json';
import { getBarcodeKey, isBarcodeLike, parseBarcode } from './barcode';

test.each(vectors)('parseBarcode reads $payload', ({ payload, expected }) => {
  expect(parseBarcode(payload)).toEqual(expected);
});

test('a wrong check digit gives no GTIN', () => {
  expect(parseBarcode('8901234567891').gtin).toBeNull();
});

test('a truncated element string still gives its GTIN', () => {
  expect(parseBarcode('01089012345678901728')).toEqual({
    gtin: '08901234567890',
    batchNo: null,
    expiry: null,
  });
});

test('every form of one GTIN has the same key', () => {
  const payloads = [
    '8901234567890\n',
    '(01)08901234567890(10)A1',
    'https://id.example.com/01/8901234567890',
  ];
  expect(payloads.map(getBarcodeKey)).toEqual(payloads.map(() => '08901234567890'));
});

test.each([
  ['8901234567890', true],
  ['(01)08901234567890(10)A1', true],
  ['dolo 650', false],
  ['26443', false],
])('isBarcodeLike(%p) is %p', (text, expected) => {
  expect(isBarcodeLike(text)).toBe(expected);
});

test('an element string returns any batch number', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z0-9/-]{1,20}$/), batchNo => {
      expect(parseBarcode(`010890123456789010${batchNo}\u001d17280200`)).toEqual({
        gtin: '08901234567890',
        batchNo,
        expiry: '2028-02-29',
      });
    }),
    { seed: 1 }
  );
});

test('a key is its own key, whatever the payload', () => {
  const prefixes = fc.constantFrom(
    '',
    '01',
    '0108901234567890',
    'https://a.example/01/08901234567890/10/%'
  );
  fc.assert(
    fc.property(prefixes, fc.string(), (prefix, text) => {
      const key = getBarcodeKey(prefix + text);
      expect(getBarcodeKey(key)).toBe(key);
    }),
    { seed: 1 }
  );
});

test('spaces around bracketed identifiers are ignored', () => {
  expect(parseBarcode('(01) 08901234567890 (10) AB12 (17) 280100')).toEqual({
    gtin: '08901234567890',
    batchNo: 'AB12',
    expiry: '2028-01-31',
  });
});

test('a labelled batch keeps its letter suffix', () => {
  expect(parseBarcode('BATCH:77 A;EXP:05/2028').batchNo).toBe('77 A');
});
