import notifee, { AlarmType, EventType, TriggerType } from '@notifee/react-native';

import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => ({
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
  cancelTriggerNotifications: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const DAY_MS = 86_400_000;
const DATA = { target: 'expiring' };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: { data: DATA } } };

const createReminder = fireAt => ({ id: 'daily', title: 'Stock', body: '3', data: DATA, fireAt });
const flushPromises = () => new Promise(setImmediate);
const emitEvent = (register, event) => register.mock.lastCall[0](event);

let notifications;
let listener;

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifications = createNotifications();
  listener = jest.fn();
});

test('schedules an inexact alarm that opens the app', async () => {
  const fireAt = Date.now() + DAY_MS;
  await notifications.replaceScheduled([createReminder(fireAt)], 'Reminders');
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(notification).toMatchObject({ data: DATA, android: { pressAction: { id: 'default' } } });
  expect(trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: fireAt,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('cancels the previous schedule', async () => {
  await notifications.replaceScheduled([], 'Reminders');
  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
});

test('skips a notification whose time has passed', async () => {
  await notifications.replaceScheduled([createReminder(Date.now() - 1)], 'Reminders');
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async method => {
  notifications.subscribeToPress(listener);
  await emitEvent(notifee[method], PRESS_EVENT);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[DATA]]);
});

test('ignores a dismissal', async () => {
  notifications.subscribeToPress(listener);
  await emitEvent(notifee.onForegroundEvent, { ...PRESS_EVENT, type: EventType.DISMISSED });
  expect(listener).not.toHaveBeenCalled();
});

test('reports the launch press once across subscriptions', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: { data: DATA } });
  await emitEvent(notifee.onBackgroundEvent, PRESS_EVENT);
  const unsubscribe = notifications.subscribeToPress(listener);
  await flushPromises();
  unsubscribe();
  notifications.subscribeToPress(listener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[DATA]]);
});

test('holds a press until there is a listener', async () => {
  await emitEvent(notifee.onForegroundEvent, PRESS_EVENT);
  notifications.subscribeToPress(listener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[DATA]]);
});
