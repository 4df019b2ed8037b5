import { chooseScannedBatch } from './batchChoice';

const TODAY = '2027-01-11';
const createBatch = fields => ({
  batchNo: 'FV2017',
  expiry: '2028-02-29',
  mrpPaise: 3360,
  unitsPerPack: 15,
  quantity: 30,
  ...fields,
});
const BATCH = createBatch();
const SAME_PRICE_BATCH = createBatch({ batchNo: 'FV2555' });
const HIGHER_PRICE_BATCH = createBatch({ batchNo: 'FV2666', mrpPaise: 3500 });
const EXPIRED_BATCH = createBatch({ batchNo: 'FV1999', expiry: '2026-12-31', mrpPaise: 3000 });

test('a batch number selects its batch despite lookalike characters', () => {
  expect(chooseScannedBatch([HIGHER_PRICE_BATCH, BATCH], { batchNo: 'FV2OI7' }, TODAY)).toEqual({
    status: 'chosen',
    batch: BATCH,
  });
});

test('sellable batches of one price need no question', () => {
  expect(chooseScannedBatch([BATCH, SAME_PRICE_BATCH, EXPIRED_BATCH], {}, TODAY)).toEqual({
    status: 'default',
  });
});

test('batches that differ in MRP are ambiguous', () => {
  expect(chooseScannedBatch([BATCH, HIGHER_PRICE_BATCH], {}, TODAY).status).toBe('ambiguous');
});

test('a named expired batch is not replaced by a sellable one', () => {
  expect(chooseScannedBatch([BATCH, EXPIRED_BATCH], { batchNo: 'FV1999' }, TODAY)).toEqual({
    status: 'expired',
    batch: EXPIRED_BATCH,
  });
});

test('a scanned expiry in the past overrides the record', () => {
  expect(
    chooseScannedBatch([BATCH], { batchNo: 'FV2017', expiry: '2026-12-31' }, TODAY).status
  ).toBe('expired');
});

test('a batch number that is not in stock is reported', () => {
  expect(chooseScannedBatch([BATCH], { batchNo: 'XX1' }, TODAY)).toEqual({
    status: 'unknownBatch',
    batches: [BATCH],
  });
});

test('empty batches are out of stock', () => {
  expect(chooseScannedBatch([createBatch({ quantity: 0 })], {}, TODAY)).toEqual({
    status: 'outOfStock',
  });
});
