import { compareMedicineNames, NAME_MATCH_THRESHOLD, normalizeMedicineName } from './medicineNames';

test('normalizeMedicineName ignores case, punctuation, abbreviation and strip size', () => {
  expect(normalizeMedicineName('Amlorin-5mg Tablet')).toBe(
    normalizeMedicineName("AMLORIN 5 TAB 15'S")
  );
});

test.each([
  ['FEVER0N 65O TAB', 'Feveron 650 Tablet'],
  ['PANT0RIN 40', 'Pantorin 40 Tablet'],
  ['PANTORLN 40 TAB', 'Pantorin 40 Tablet'],
])('%p matches %p', (left, right) => {
  expect(compareMedicineNames(left, right)).toBeGreaterThanOrEqual(NAME_MATCH_THRESHOLD);
});

test.each([
  ['Feveron 500', 'Feveron 650'],
  ['Telmor 40', 'Telmor H 40'],
  ['Cofril Syrup', 'Cofril Tablet'],
  ['Cofril Syrup 60 ml', 'Cofril Syrup 100 ml'],
  ['Amlorin 2.5', 'Amlorin 25'],
  ['Telmor D', 'Telmor O'],
])('%p does not match %p', (left, right) => {
  expect(compareMedicineNames(left, right)).toBeLessThan(NAME_MATCH_THRESHOLD);
});
