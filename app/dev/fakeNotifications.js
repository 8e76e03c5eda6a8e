/**
 * The notifications service without a device. `listReminders()` returns what is scheduled, and
 * `openReminder(id)` taps one.
 * @param {object} [options]
 * @param {'granted' | 'denied'} [options.permissionAnswer] The user's answer to the prompt.
 * @param {string} [options.launchReminderId] The reminder whose tap launched the app.
 */
export function createFakeNotifications({ permissionAnswer = 'granted', launchReminderId } = {}) {
  const listeners = new Set();
  let permission = 'undetermined';
  let unreportedId = launchReminderId;
  let scheduledReminders = [];

  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = permissionAnswer;
      return permission;
    },
    async replaceReminders(reminders) {
      scheduledReminders = reminders;
    },
    onOpen(listener) {
      if (unreportedId) listener(unreportedId);
      unreportedId = null;
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    listReminders: () => scheduledReminders,
    openReminder: (id) => listeners.forEach((listener) => listener(id)),
  };
}
