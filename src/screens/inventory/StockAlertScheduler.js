import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { getStoreProfile } from '../../database/storeProfile';
import { createSerialQueue } from '../../domain/serialQueue';
import { useRuntime } from '../../hooks/useRuntime';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useToday } from '../../hooks/useToday';
import { navigationRef } from '../../navigation/navigationRef';
import { RouteName } from '../../navigation/routeNames';
import { useServices } from '../../services';
import { selectUser } from '../../slices/session';

import { listMorningAlerts } from './alerts/morningAlerts';

// Keeps the counting away from the moment of a save or a start.
const SCHEDULE_DELAY_MS = 3000;

// Shared by the schedulers of all stores, because each replaces all scheduled notifications.
const enqueue = createSerialQueue();

const openInventory = ({ filter }) =>
  navigationRef.navigate(
    RouteName.TABS,
    { screen: RouteName.INVENTORY, params: { filter } },
    { pop: true }
  );

const useAlertPresses = () => {
  const { notifications } = useServices();
  useEffect(() => {
    let removeReadyListener;
    const unsubscribe = notifications.subscribeToPress(data => {
      if (navigationRef.isReady()) {
        openInventory(data);
      } else {
        removeReadyListener = navigationRef.addListener('ready', () => openInventory(data));
      }
    });
    return () => {
      unsubscribe();
      removeReadyListener?.();
    };
  }, [notifications]);
};

/** Keeps the 9:00 notifications equal to the open store's alerts. Renders nothing. */
export const StockAlertScheduler = () => {
  const { t } = useTranslation('inventory');
  const { database, clock } = useStoreContext();
  const { notifications, permissions } = useServices();
  const { reduxStore } = useRuntime();
  const today = useToday();
  useAlertPresses();

  useEffect(() => {
    const channelName = t('notification.channel');
    let scheduledJson = null;
    let timer = null;

    const replaceAlerts = async () => {
      if ((await permissions.checkPermission('notifications')) !== 'granted') {
        return;
      }
      const store = await getStoreProfile(database);
      const alerts = await listMorningAlerts(database, { store, now: clock.now() });
      if (JSON.stringify(alerts) !== scheduledJson) {
        await notifications.replaceScheduled(alerts, channelName);
        scheduledJson = JSON.stringify(alerts);
      }
    };
    const scheduleImmediately = () => {
      clearTimeout(timer);
      timer = null;
      // A failure leaves `scheduledJson` as it was, so the next commit tries again.
      enqueue(replaceAlerts).catch(console.warn);
    };
    const scheduleDebounced = () => {
      timer ??= setTimeout(scheduleImmediately, SCHEDULE_DELAY_MS);
    };

    scheduleDebounced();
    const unsubscribe = database.subscribe(scheduleDebounced);
    // Timers stop in the background, and the permission may have changed by the next foreground.
    const subscription = AppState.addEventListener('change', appState =>
      appState === 'active' ? scheduleDebounced() : scheduleImmediately()
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
      subscription.remove();
      // Android also unmounts the app when it closes, which must leave the alerts in place.
      if (!selectUser(reduxStore.getState())) {
        enqueue(() => notifications.replaceScheduled([], channelName)).catch(console.warn);
      }
    };
  }, [clock, database, notifications, permissions, reduxStore, t, today]);

  return null;
};
