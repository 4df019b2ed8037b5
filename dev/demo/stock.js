import { writeOffStock } from '../../src/database/stockAdjustments';
import { addStock } from '../../src/database/stockEntries';
import { addMonths, getBusinessDate, getMonthEnd } from '../../src/domain/dates';

import { DEMO_MEDICINES } from './medicineCatalogue';

const DAY_MS = 24 * 60 * 60 * 1000;

// Earlier than every demo bill.
const OPENING_STOCK_AGE_DAYS = 100;
const REORDER_LEVEL = 5;

// Stock that shows each alert: [pack count, months until expiry, batch number?] per batch.
const BATCHES_BY_NAME = {
  'Amoxicillin 500 Capsule': [[3, 16]],
  'Antacid Gel 200 ml': [[11, 1]],
  'Azithromycin 500 Tablet': [[4, -1]],
  'Cough Syrup 100 ml': [[110, 7, 'CS118A']],
  'Eye Lubricant Drops 10 ml': [[14, 0]],
  'Glimepiride 2 Tablet': [[4, 14]],
  'Insulin 30/70 Vial 10 ml': [[2, 9]],
  'Iron Folic Capsule': [
    [14, 2],
    [30, 18],
  ],
  'Multivitamin Syrup 200 ml': [
    [2, -2],
    [26, 11],
  ],
  'Nasal Spray 10 ml': [[16, 2]],
  'Ondansetron 4 Tablet': [[5, 20]],
  'Pantoprazole 40 Tablet': [
    [90, 10, 'PN0932'],
    [30, 22, 'PN1018'],
  ],
  'Paracare 650 Tablet': [[6, -1]],
  'Paracetamol 650 Tablet': [
    [110, 13, 'PC2417'],
    [40, 21, 'PC2503'],
  ],
  'Paracin 650 Tablet': [[2, 8]],
  'Paracool 650 Tablet': [[2, 2]],
  'Telmisartan 40 Tablet': [[3, 17]],
};
const OUT_OF_STOCK_NAME = 'Paracin 650 Tablet';

const getExpiry = (today, monthCount) => {
  const [year, month] = addMonths(today, monthCount).split('-').map(Number);
  return getMonthEnd(year, month);
};

/** Returns an EAN-13 in the range that GS1 reserves for use inside a company. */
const createDemoBarcode = index => {
  const digits = `200${String(index + 1).padStart(9, '0')}`;
  const sum = [...digits].reduce(
    (total, digit, position) => total + digit * (position % 2 ? 3 : 1),
    0
  );
  return `${digits}${(10 - (sum % 10)) % 10}`;
};

const createRandomBatches = random =>
  Array.from({ length: random.pickItem([1, 1, 2, 2, 3]) }, () => [
    random.getInteger(45, 80),
    random.getInteger(6, 30),
  ]);

export const seedStock = async (context, { random, setTime, now, isMainStore }) => {
  const today = getBusinessDate(now);
  const catalogue = DEMO_MEDICINES.map((medicine, index) => ({ ...medicine, index })).filter(
    ({ index }) => isMainStore || index % 2 === 1
  );
  setTime(now - OPENING_STOCK_AGE_DAYS * DAY_MS);

  for (const { index, mrpPaise, ...fields } of catalogue) {
    const rack = fields.name.startsWith('Para')
      ? 'C-4'
      : `${'ABDEF'[index % 5]}-${(index % 6) + 1}`;
    let medicine = { ...fields, rack, reorderLevel: REORDER_LEVEL, reorderQty: 20 };
    const batches = BATCHES_BY_NAME[fields.name] ?? createRandomBatches(random);
    for (const [packCount, monthCount, batchNo] of batches) {
      const quantity = packCount * fields.unitsPerPack;
      const { medicineId, batchId } = await addStock(context, {
        medicine,
        batch: {
          batchNo:
            batchNo ?? fields.name.replace(/\W/g, '').slice(0, 2) + random.getInteger(1100, 2699),
          expiry: fields.hasExpiry ? getExpiry(today, monthCount) : null,
          mrpPaise,
          purchaseRatePaise: Math.round((mrpPaise * random.getInteger(68, 78)) / 100),
        },
        quantity,
        barcode: createDemoBarcode(index),
      });
      medicine = { id: medicineId };
      if (fields.name === OUT_OF_STOCK_NAME) {
        await writeOffStock(context, { batchId, quantity, reason: 'Damaged' });
      }
    }
  }
};
