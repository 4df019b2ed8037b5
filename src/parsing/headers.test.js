import { mapHeaderRow } from './headers';

test('mapHeaderRow ignores case, spaces and punctuation', () => {
  expect(mapHeaderRow([' Item name*', 'M.R.P.', 'BATCH NO.', 'Remarks'])).toEqual({
    name: 0,
    mrp: 1,
    batchNo: 2,
  });
});

test('mapHeaderRow takes the MRP that includes tax', () => {
  expect(mapHeaderRow(['vatmrp', 'itemmrp']).mrp).toBe(1);
});

test('mapHeaderRow prefers the new MRP', () => {
  expect(mapHeaderRow(['MRP', 'New MRP']).mrp).toBe(1);
});

test('mapHeaderRow tells free packs from a scheme percentage', () => {
  expect(mapHeaderRow(['Sch', 'Sch %'])).toEqual({ freeQuantity: 0, schemeDiscount: 1 });
});

test("mapHeaderRow takes a distributor's selling rate as the rate", () => {
  expect(mapHeaderRow(['Selling Rate']).rate).toBe(0);
});

test("mapHeaderRow does not take a stock file's selling rate as the rate", () => {
  expect(mapHeaderRow(['Selling Rate'], 'stock').rate).toBeUndefined();
});
