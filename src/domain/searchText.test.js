import fc from 'fast-check';

import { findCorrectedPrefixes, normalizeSearchText } from './searchText';

test.each([
  ['Dolo-650mg  TAB.', 'dolo 650 mg tab'],
  ['Tab.500', 'tab 500'],
  ['Alprax .5', 'alprax 0.5'],
  ['Iodine 10 %', 'iodine 10%'],
  ["Crepe 4''", 'crepe 4"'],
  ['"Dolo"', 'dolo'],
  ['Crème', 'creme'],
  ['ज़िंक २०', 'जिंक 20'],
  ['+ -', ''],
])('normalises %s to %s', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

test('normalising twice changes nothing', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aB1 0.%"\'-/क़२é') });

  fc.assert(
    fc.property(text.map(normalizeSearchText), normalizedText => {
      expect(normalizeSearchText(normalizedText)).toBe(normalizedText);
    }),
    { seed: 2 }
  );
});

test.each(['amlodipin', 'amlodipinee', 'amlodepine', 'amlodpiine', 'mlodipine'])(
  '%s is one edit from amlodipine',
  typedWord => {
    expect(findCorrectedPrefixes(typedWord, 'amlodipine')).toContain('amlodipine');
  }
);

test('two edits are not corrected', () => {
  expect(findCorrectedPrefixes('emlodepine', 'amlodipine')).toEqual([]);
});
