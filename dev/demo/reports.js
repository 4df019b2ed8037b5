import { listInventory } from '../../src/database/inventory';
import { createCashPayout, listUserDays, saveDayClosing } from '../../src/database/reports/dayEnd';
import { countBatch, updateBatch, writeOffStock } from '../../src/database/stockAdjustments';
import { addDays, getBusinessDate, getStartOfDate } from '../../src/domain/dates';
import { calculateExpectedCash } from '../../src/domain/dayEnd';

const HOUR_MS = 60 * 60 * 1000;
const CLOSING_HOUR = 21.75;
const OPENING_CASH_PAISE = 2000_00;

const closeDay = async (context, date, differencePaise, note) => {
  const [{ flows }] = await listUserDays(context.database, { date, viewer: context.user });
  await saveDayClosing(context, {
    date,
    openingCashPaise: OPENING_CASH_PAISE,
    countedCashPaise: Math.max(
      calculateExpectedCash(flows, OPENING_CASH_PAISE) + differencePaise,
      0
    ),
    note,
  });
};

const adjustStock = async (context, today, { now, setTime, staffContext }) => {
  const inventory = await listInventory(context.database, { filter: 'all', today, limit: 500 });
  const [counted, damaged, repriced] = inventory
    .filter(medicine => !medicine.isLowStock && medicine.batches.length === 1)
    .map(medicine => medicine.batches[0])
    .filter(batch => batch.quantity > 10 * batch.unitsPerPack && !batch.isExpired)
    .slice(-3);
  setTime(now - 0.8 * HOUR_MS);
  await countBatch(staffContext, {
    batchId: counted.id,
    countedQuantity: counted.quantity - counted.unitsPerPack,
  });
  setTime(now - 0.5 * HOUR_MS);
  await writeOffStock(staffContext, {
    batchId: damaged.id,
    quantity: damaged.unitsPerPack,
    reason: 'Damaged',
  });
  setTime(now - 0.2 * HOUR_MS);
  await updateBatch(context, { batchId: repriced.id, mrpPaise: repriced.mrpPaise + 400 });
};

/** Yesterday's cash counts, some payouts, and stock corrections for Activity. */
export const seedReports = async (context, { setTime, now, isMainStore, staffContext }) => {
  if (!isMainStore) {
    return;
  }
  const today = getBusinessDate(now);
  const yesterday = addDays(today, -1);
  setTime(getStartOfDate(yesterday) + 16 * HOUR_MS);
  await createCashPayout(staffContext, { amountPaise: 80_00, note: 'Courier to Kothrud' });
  setTime(getStartOfDate(yesterday) + CLOSING_HOUR * HOUR_MS);
  await closeDay(context, yesterday, 0);
  await closeDay(staffContext, yesterday, -20_00, 'Gave extra change once');

  setTime(now);
  await createCashPayout(context, { amountPaise: 60_00, note: 'Tea and snacks' });
  await adjustStock(context, today, { now, setTime, staffContext });
};
