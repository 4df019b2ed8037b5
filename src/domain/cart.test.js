import { groupBatchRows } from './batches';
import { choosePack, createCartLine, spreadOverBatches, stepQuantity } from './cart';
import { createMedicineRow } from './medicines';

const EXPIRED = { id: 'expired', expiry: '2026-12-31', quantity: 30 };
const EARLY = { id: 'early', expiry: '2027-03-31', quantity: 10 };
const LATE = { id: 'late', expiry: '2028-03-31', quantity: 50 };

const createStockedMedicine = rows => {
  const medicine = createMedicineRow({ name: 'Paracetamol 650 Tablet' });
  const common = { medicineId: medicine.id, batchNo: 'B1', unitsPerPack: 10, mrpPaise: 3000 };
  const batchRows = rows.map(row => ({ ...common, ...row }));
  return { ...medicine, batches: groupBatchRows(batchRows, '2027-01-11') };
};

describe('choosePack', () => {
  const medicine = createStockedMedicine([EXPIRED, EARLY, LATE]);

  test('takes one pack of the earliest unexpired batch', () => {
    expect(choosePack(medicine, [])).toMatchObject({ batch: { id: 'early' }, quantity: 10 });
  });

  test('moves on once the cart uses up a batch', () => {
    const line = createCartLine(medicine, choosePack(medicine, []));

    expect(choosePack(medicine, [line]).batch.id).toBe('late');
  });

  test('takes the last loose units when less than a pack is left', () => {
    expect(choosePack(createStockedMedicine([{ ...EARLY, quantity: 4 }]), []).quantity).toBe(4);
  });

  test('takes the requested batch', () => {
    expect(choosePack(medicine, [], 'late').batch.id).toBe('late');
  });

  test('rejects a requested batch that has expired', () => {
    expect(() => choosePack(medicine, [], 'expired')).toThrow('billing:errors.expiredBatch');
  });

  test('rejects a medicine without stock', () => {
    expect(() => choosePack(createStockedMedicine([]), [])).toThrow('billing:errors.outOfStock');
  });
});

test('spreadOverBatches fills unexpired batches in order of expiry', () => {
  const { batches } = createStockedMedicine([EXPIRED, EARLY, LATE]);

  expect(spreadOverBatches(batches, 25)).toMatchObject([
    { batch: { id: 'early' }, quantity: 10 },
    { batch: { id: 'late' }, quantity: 15 },
  ]);
});

test.each([
  [10, 1, 20],
  [20, -1, 10],
  [6, 1, 7],
  [24, -1, 23],
])('stepQuantity moves %i of a 10-pack by %i to %i', (quantity, direction, expected) => {
  expect(stepQuantity({ quantity, unitsPerPack: 10 }, direction)).toBe(expected);
});
