import {
  getStateTaxName,
  hasValidCheckCharacter,
  matchesGstinPattern,
  normalizeGstin,
} from './gst';

test.each(['27ABCDE1234F1Z0', '29ABCDE1234F1ZW', '04ABCDE1234F1Z8'])('%s is valid', gstin => {
  expect([matchesGstinPattern(gstin), hasValidCheckCharacter(gstin)]).toEqual([true, true]);
});

test.each(['27ABCDE1234F1Z', '27ABCDE1234F0Z0', 'MHABCDE1234F1Z0'])('%s is malformed', gstin => {
  expect(matchesGstinPattern(gstin)).toBe(false);
});

test('a mistyped digit fails the check character', () => {
  expect(hasValidCheckCharacter('27ABCDE1284F1Z0')).toBe(false);
});

test('a GSTIN is trimmed and upper-cased', () => {
  expect(normalizeGstin(' 27abcde1234f1z0 ')).toBe('27ABCDE1234F1Z0');
});

test.each([
  ['04', 'UTGST'],
  ['07', 'SGST'],
])('state code %s levies %s', (stateCode, taxName) => {
  expect(getStateTaxName(stateCode)).toBe(taxName);
});
