import * as Notifications from 'expo-notifications';
import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: () => ({ notification: { request: { identifier: 'lowStock' } } }),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

async function getScheduledTrigger(weekday) {
  await notifications.replaceReminders([{ id: 'id', weekday, hour: 9, minute: 30 }], 'Reminders');
  return Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger;
}

test('schedules Monday as weekday 2', async () => {
  expect(await getScheduledTrigger(1)).toMatchObject({ type: 'weekly', weekday: 2, hour: 9 });
});

test('schedules a reminder with no weekday daily', async () => {
  expect(await getScheduledTrigger(null)).toMatchObject({ type: 'daily', hour: 9, minute: 30 });
});

test('schedules a reminder with the default sound', async () => {
  await notifications.replaceReminders([{ id: 'id', weekday: 1, hour: 9, minute: 0 }], 'Reminders');
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content.sound).toBe(true);
});

test('reports a permission that cannot be asked again as denied', async () => {
  expect(await notifications.getPermission()).toBe('denied');
});

test('reports the reminder that launched the app, and clears it', () => {
  const listener = jest.fn();
  notifications.onOpen(listener);
  expect(listener.mock.calls).toEqual([['lowStock']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
