import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { DEFAULT_REMINDER_PREFS } from '../../domain/reminders';

const PREFS_KEY = 'reminderPrefs';

/** The reminder preferences of this phone, which do not sync. */
export function useReminderPrefs() {
  const { preferences } = useServices();
  const queryClient = useQueryClient();

  async function loadPrefs() {
    return { ...DEFAULT_REMINDER_PREFS, ...JSON.parse(await preferences.getItem(PREFS_KEY)) };
  }

  async function savePrefs(changes) {
    const prefs = { ...(await loadPrefs()), ...changes };
    await preferences.setItem(PREFS_KEY, JSON.stringify(prefs));
    queryClient.setQueryData([PREFS_KEY], prefs);
  }

  const query = useQuery({ queryKey: [PREFS_KEY], queryFn: loadPrefs, staleTime: 'static' });
  return { query, savePrefs };
}
