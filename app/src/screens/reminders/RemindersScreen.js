import { useTranslation } from 'react-i18next';
import { AppText, Banner, QueryView, Screen } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useErrorToast } from '../../hooks/useErrorToast';
import { ReminderCard } from './ReminderCard';
import { useNotificationPermission } from './useNotificationPermission';
import { useReminderPrefs } from './useReminderPrefs';

const ICONS_BY_REMINDER = { lowStock: 'leaf-outline', mondayImport: 'download-outline' };

export function RemindersScreen() {
  const { t } = useTranslation('reminders');
  const { systemSettings } = useServices();
  const showError = useErrorToast('reminders');
  const { query, savePrefs } = useReminderPrefs();
  const { permission, requestPermission } = useNotificationPermission();
  const isAnyOn = query.data?.lowStockOn || query.data?.mondayImportOn;
  const isBlocked = permission === 'denied' || (permission === 'undetermined' && isAnyOn);

  async function changePrefs(changes, { needsPermission = false } = {}) {
    try {
      if (needsPermission) await requestPermission();
      await savePrefs(changes);
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Screen title={t('title')}>
      {isBlocked && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          title={t('blocked.title')}
          message={t('blocked.message')}
          action={{ label: t('blocked.action'), onPress: () => systemSettings.open() }}
        />
      )}
      <QueryView query={query}>
        {(prefs) =>
          Object.entries(ICONS_BY_REMINDER).map(([id, icon]) => (
            <ReminderCard
              key={id}
              id={id}
              icon={icon}
              isOn={prefs[`${id}On`]}
              time={prefs[`${id}Time`]}
              onToggle={(isOn) => changePrefs({ [`${id}On`]: isOn }, { needsPermission: isOn })}
              onTimeChange={(time) => changePrefs({ [`${id}Time`]: time })}
            />
          ))
        }
      </QueryView>
      <AppText variant="caption" tone="muted" align="center">
        {t('note')}
      </AppText>
    </Screen>
  );
}
