import { mapFileHeaders } from './fileHeaders';

test('ignores case, spaces, punctuation and a stated unit', () => {
  const headers = [' Item name*', 'M.R.P. (₹)', 'BATCH NO.', 'Remarks'];

  expect(mapFileHeaders(headers, 'stock')).toEqual({ name: 0, mrp: 1, batchNo: 2 });
});

test.each([
  ['purchase', 'mrp', ['vatmrp', 'itemmrp']],
  ['purchase', 'mrp', ['MRP', 'New MRP']],
  ['stock', 'quantity', ['Opening Stock', 'Closing Stock']],
  ['stock', 'rate', ['Purchase Price', 'Cost Price']],
  ['customers', 'dues', ['Opening Balance', 'Closing Balance']],
])('a %s file takes %s from the second of %j', (fileKind, field, headers) => {
  expect(mapFileHeaders(headers, fileKind)[field]).toBe(1);
});

test('tells free packs from a scheme percentage', () => {
  expect(mapFileHeaders(['Sch', 'Sch %'], 'purchase')).toEqual({
    freeQuantity: 0,
    schemeDiscount: 1,
  });
});

test("takes a distributor's selling rate as the rate", () => {
  expect(mapFileHeaders(['Selling Rate'], 'purchase')).toEqual({ rate: 0 });
});

test("takes a stock file's selling rate as the shop's own price", () => {
  expect(mapFileHeaders(['Selling Rate'], 'stock')).toEqual({ sellingPrice: 0 });
});
