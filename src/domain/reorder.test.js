import { calculateOrderPackCount, listReorderSuggestions } from './reorder';

test.each([
  ['twice the level less the stock', { reorderLevel: 10, reorderQty: 5, quantity: 30 }, 17],
  ['the reorder quantity if that is more', { reorderLevel: 10, reorderQty: 25, quantity: 30 }, 25],
  ['whole packs for loose stock', { reorderLevel: 10, reorderQty: null, quantity: 34 }, 17],
  ['one pack at a level of zero', { reorderLevel: 0, reorderQty: null, quantity: 0 }, 1],
])('an order proposes %s', (description, medicine, expected) => {
  expect(calculateOrderPackCount({ ...medicine, unitsPerPack: 10 })).toBe(expected);
});

const createSale = fields => ({
  soldQuantity: 600,
  dayCount: 60,
  unitsPerPack: 10,
  reorderLevel: null,
  ...fields,
});

test('a suggested level covers the chosen days of sales', () => {
  expect(listReorderSuggestions([createSale()], 15)).toMatchObject([{ suggestedLevel: 15 }]);
});

test("a store's first day of sales counts as a week", () => {
  const sale = createSale({ soldQuantity: 50, dayCount: 1 });
  expect(listReorderSuggestions([sale], 7)).toMatchObject([{ suggestedLevel: 5 }]);
});

test('a level close to the suggestion is left alone', () => {
  expect(listReorderSuggestions([createSale({ reorderLevel: 14 })], 15)).toEqual([]);
});
