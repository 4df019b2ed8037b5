import { cancelBill } from '../../src/database/billCancellation';
import { saveSaleReturn } from '../../src/database/saleReturns';
import { addDays, getStartOfDate } from '../../src/domain/dates';

import { sellBatches } from './billing';
import { addTestStock } from './stockFixtures';

const DAY_MS = 24 * 60 * 60 * 1000;
const MIDNIGHT_OFFSETS_MS = [0, 30 * 60 * 1000, DAY_MS - 1];

const STOCK = [
  { name: 'Pantoprazole 40 Tablet', unitsPerPack: 15, mrpPaise: 15500, purchaseRatePaise: 11810 },
  { name: 'Calcium D3 Tablet', unitsPerPack: 15, mrpPaise: 14000, purchaseRatePaise: 9733 },
  { name: 'Atorvastatin 10 Tablet', unitsPerPack: 10, mrpPaise: 10500, purchaseRatePaise: 8000 },
  { name: 'Glucometer Strips', mrpPaise: 64900, purchaseRatePaise: 51275 },
  { name: 'Face Wash 60 ml', mrpPaise: 57300, purchaseRatePaise: 38847, gstRate: 18 },
  { name: 'Crepe Bandage 10 cm', mrpPaise: 3360, purchaseRatePaise: null },
];

const listDayOffsets = (random, billCount) =>
  Array.from({ length: billCount }, () =>
    random.hasChance(0.3) ? random.pickItem(MIDNIGHT_OFFSETS_MS) : random.getInteger(0, DAY_MS - 1)
  ).sort((left, right) => left - right);

/**
 * Adds stock, then about `dailyBillCount` bills for each of the `dayCount` days before `endDate`.
 * Many are at midnight, and some are later returned, cancelled, or both. The clock of `context` is
 * not used.
 */
export const generateSalesHistory = async (
  storeContext,
  { random, endDate, dayCount, dailyBillCount }
) => {
  let currentTime = getStartOfDate(addDays(endDate, -dayCount - 1));
  const context = { ...storeContext, clock: { now: () => currentTime } };
  const batches = [];
  for (const fields of STOCK) {
    const { batchId } = await addTestStock(context, { gstRate: 5, quantity: 100_000, ...fields });
    batches.push({ batchId, maxQuantity: 3 * (fields.unitsPerPack ?? 1) });
  }
  await addTestStock(context, { name: 'Vitamin E Capsule', purchaseRatePaise: 7000, quantity: 40 });

  const activeBills = [];
  const createRandomBill = async () => {
    const items = [...new Set([random.pickItem(batches), random.pickItem(batches)])].map(batch => ({
      batchId: batch.batchId,
      quantity: random.getInteger(1, batch.maxQuantity),
      discountBasisPoints: random.pickItem([0, 0, 1000]),
    }));
    const billId = await sellBatches(context, items);
    activeBills.push({ billId, returnableQuantity: items[0].quantity });
  };
  const returnUnits = bill => {
    const quantity = random.getInteger(1, bill.returnableQuantity);
    bill.returnableQuantity -= quantity;
    const items = [{ position: 0, quantity, isRestocked: random.hasChance(0.7) }];
    return saveSaleReturn(context, { billId: bill.billId, items });
  };
  const cancelActiveBill = bill => {
    activeBills.splice(activeBills.indexOf(bill), 1);
    return cancelBill(context, { billId: bill.billId, reason: 'Wrong item' });
  };

  for (let age = dayCount; age >= 1; age -= 1) {
    const billCount = random.getInteger(dailyBillCount - 1, dailyBillCount + 1);
    for (const offsetMs of listDayOffsets(random, billCount)) {
      currentTime = getStartOfDate(addDays(endDate, -age)) + offsetMs;
      const bill = activeBills.length > 0 && random.pickItem(activeBills.slice(-20));
      if (bill?.returnableQuantity > 0 && random.hasChance(0.12)) {
        await returnUnits(bill);
      } else if (bill && random.hasChance(0.06)) {
        await cancelActiveBill(bill);
      } else {
        await createRandomBill();
      }
    }
  }
};
