import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

async function createChannel(name) {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
}

function toPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function buildTrigger({ weekday, hour, minute }) {
  const { DAILY, WEEKLY } = SchedulableTriggerInputTypes;
  const trigger = { channelId: CHANNEL_ID, hour, minute };
  // expo-notifications numbers weekdays from 1 for Sunday.
  return weekday === null
    ? { ...trigger, type: DAILY }
    : { ...trigger, type: WEEKLY, weekday: weekday + 1 };
}

/** Local notifications. One that fires while the app is open is not shown. */
export const notifications = {
  /** @returns {Promise<'granted' | 'undetermined' | 'denied'>} Only the system settings undo `denied`. */
  getPermission: async () => toPermission(await getPermissionsAsync()),

  async requestPermission(channelName) {
    // Android 13 shows its prompt only once the app has a channel.
    await createChannel(channelName);
    return toPermission(await requestPermissionsAsync());
  },

  /** @param {(import('../domain/reminders').Reminder & {title: string, body: string})[]} reminders */
  async replaceReminders(reminders, channelName) {
    await cancelAllScheduledNotificationsAsync();
    if (reminders.length > 0) await createChannel(channelName);
    for (const { id, title, body, ...time } of reminders) {
      await scheduleNotificationAsync({
        identifier: id,
        // Without `sound`, iOS neither rings nor vibrates.
        content: { title, body, sound: true },
        trigger: buildTrigger(time),
      });
    }
  },

  /**
   * Calls `listener` with the id of each tapped reminder, the one that launched the app included.
   * Returns the function that unsubscribes it.
   */
  onOpen(listener) {
    function handleResponse(response) {
      clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
