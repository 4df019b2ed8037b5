import { addDays } from '../domain/dates';

import { listBills } from './bills';
import { countMedicines, countStockAlerts } from './inventory';
import { listDailyTotals } from './reports/dailySales';

const DAY_COUNT = 7;

/** Returns `{date, salesPaise, billCount}` for the seven days that end with `today`, in order. */
export const listRecentDailySales = (database, { today }) =>
  listDailyTotals(database, { startDate: addDays(today, 1 - DAY_COUNT), endDate: today });

export const getHomeSummary = async (database, { today, expiryAlertDays, billCount }) => ({
  dailySales: await listRecentDailySales(database, { today }),
  alerts: await countStockAlerts(database, { today, expiryAlertDays }),
  recentBills: await listBills(database, { limit: billCount, offset: 0 }),
  hasMedicines: (await countMedicines(database)) > 0,
});
