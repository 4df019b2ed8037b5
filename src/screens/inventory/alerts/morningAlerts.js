import { countStockAlerts } from '../../../database/inventory';
import { addDays, getBusinessDate, getStartOfDate } from '../../../domain/dates';
import { i18n } from '../../../localization';

const ALERT_TIME_MS = 9 * 60 * 60 * 1000;

// The text of a notification is fixed when it is scheduled, so each morning has its own.
const MORNING_COUNT = 7;

/** Returns the notifications for the next mornings, omitting those with nothing to report. */
export const listMorningAlerts = async (database, { store, now }) => {
  const firstDate = addDays(getBusinessDate(now - ALERT_TIME_MS), 1);
  const alerts = [];
  for (let dayIndex = 0; dayIndex < MORNING_COUNT; dayIndex += 1) {
    const date = addDays(firstDate, dayIndex);
    const { lowStockCount, expiringCount } = await countStockAlerts(database, {
      today: date,
      expiryAlertDays: store.expiryAlertDays,
    });
    if (lowStockCount + expiringCount > 0) {
      alerts.push({
        id: `stock-alert-${date}`,
        title: i18n.t('inventory:notification.title', { storeName: store.name }),
        body: i18n.t('inventory:notification.body', { lowStockCount, expiringCount }),
        fireAt: getStartOfDate(date) + ALERT_TIME_MS,
        data: { filter: lowStockCount > 0 ? 'low' : 'expiring' },
      });
    }
  }
  return alerts;
};
