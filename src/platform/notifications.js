import notifee, { AlarmType, EventType, TriggerType } from '@notifee/react-native';

import { colors } from '../theme';

const CHANNEL_ID = 'reminders';

const scheduleNotification = ({ id, title, body, data, fireAt }) =>
  notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: colors.primary,
        // Without a press action, a tap does not open the app.
        pressAction: { id: 'default' },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt,
      // An inexact alarm fires in Doze and needs no SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    }
  );

const replaceScheduled = async (notifications, channelName) => {
  await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
  await notifee.cancelTriggerNotifications();
  // Notifee throws on a timestamp that is not in the future.
  const upcoming = notifications.filter(({ fireAt }) => fireAt > Date.now());
  await Promise.all(upcoming.map(scheduleNotification));
};

/** Call once at startup: Notifee needs its background handler before any component mounts. */
export const createNotifications = () => {
  const listeners = new Set();
  // A press that arrived before any listener, such as the one that launched the app.
  let pendingData = null;
  let hasReadLaunchPress = false;

  const reportPress = ({ data = {} }) => {
    pendingData = listeners.size === 0 ? data : null;
    listeners.forEach(listener => listener(data));
  };

  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  };

  // Android can return the launch notification on every call, so it is read once.
  const reportEarlierPress = async () => {
    const launch = hasReadLaunchPress ? null : notifee.getInitialNotification();
    hasReadLaunchPress = true;
    const data = (await launch)?.notification.data ?? pendingData;
    if (data) {
      reportPress({ data });
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    replaceScheduled,
    subscribeToPress(listener) {
      listeners.add(listener);
      reportEarlierPress();
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
