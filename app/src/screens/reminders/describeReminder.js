const MAX_NAME_COUNT = 3;

/** Returns the `title` and `body` of a notification. `t` reads the `reminders` namespace. */
export function describeReminder(t, id, lowItemNames) {
  if (id === 'mondayImport') {
    return { title: t('mondayImport.notificationTitle'), body: t('mondayImport.notificationBody') };
  }
  const names = lowItemNames.slice(0, MAX_NAME_COUNT).join(', ');
  const otherCount = lowItemNames.length - MAX_NAME_COUNT;
  return {
    title: t('lowStock.notificationTitle', { count: lowItemNames.length }),
    body: otherCount > 0 ? t('lowStock.namesAndOthers', { names, count: otherCount }) : names,
  };
}
