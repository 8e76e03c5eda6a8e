import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../context/StoreContext';
import { listLowItemNames } from '../../db/reminders/listLowItemNames';
import { listDueReminders } from '../../domain/reminders';
import { describeReminder } from './describeReminder';
import { useNotificationPermission } from './useNotificationPermission';
import { useReminderPrefs } from './useReminderPrefs';

// Popping to the tabs lets an edited form ask before it closes.
const ROUTES_BY_REMINDER = {
  lowStock: ['Tabs', { screen: 'Stock', params: { filter: 'low' } }, { pop: true }],
  mondayImport: ['TillImport', { shouldPickFile: true }],
};

/** Keeps the phone's reminders in step with the stock, and opens the screen of a tapped one. */
export function ReminderScheduler() {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const { notifications } = useServices();
  const store = useStore();
  const { permission } = useNotificationPermission();
  const prefs = useReminderPrefs().query.data;

  // Not useStoreQuery, which pauses while another screen covers the tabs.
  const { data: lowItemNames } = useQuery({
    queryKey: ['reminderLowItemNames', prefs?.lowStockOn],
    queryFn: () => (prefs?.lowStockOn ? store.read(listLowItemNames) : []),
    structuralSharing: true,
  });

  // The scope runs the replacements one at a time, in order.
  const { mutate: replaceReminders } = useMutation({
    mutationFn: (reminders) => notifications.replaceReminders(reminders, t('title')),
    scope: { id: 'reminders' },
  });

  useEffect(() => {
    if (!prefs || !lowItemNames || permission !== 'granted') return;
    const addText = (reminder) => ({
      ...reminder,
      ...describeReminder(t, reminder.id, lowItemNames),
    });
    replaceReminders(listDueReminders(prefs, lowItemNames.length).map(addText));
  }, [prefs, lowItemNames, permission, t, replaceReminders]);

  useEffect(
    () => notifications.onOpen((id) => navigation.navigate(...ROUTES_BY_REMINDER[id])),
    [notifications, navigation],
  );

  return null;
}
