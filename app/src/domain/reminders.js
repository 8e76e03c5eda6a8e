/**
 * @typedef {object} Reminder
 * @property {'lowStock' | 'mondayImport'} id
 * @property {number | null} weekday 0 is Sunday, and null is every day.
 * @property {number} hour
 * @property {number} minute
 */

const MONDAY = 1;

export const DEFAULT_REMINDER_PREFS = {
  lowStockOn: false,
  lowStockTime: '07:30',
  mondayImportOn: false,
  mondayImportTime: '09:00',
};

function buildReminder(id, weekday, time) {
  const [hour, minute] = time.split(':').map(Number);
  return { id, weekday, hour, minute };
}

/** @returns {Reminder[]} The low-stock reminder is left out while nothing is low. */
export function listDueReminders(prefs, lowItemCount) {
  const reminders = [];
  if (prefs.lowStockOn && lowItemCount > 0) {
    reminders.push(buildReminder('lowStock', null, prefs.lowStockTime));
  }
  if (prefs.mondayImportOn) {
    reminders.push(buildReminder('mondayImport', MONDAY, prefs.mondayImportTime));
  }
  return reminders;
}
