import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useSyncStatus } from '../../context/SyncContext';
import { summarizeSyncStatus } from './summarizeSyncStatus';

export function SyncRow({ onPress }) {
  const { t } = useTranslation('more');
  const { key, count, icon, tone } = summarizeSyncStatus(useSyncStatus());

  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={t('sync.title')}
      subtitle={t(`sync.${key}`, { count })}
      subtitleTone={tone}
      onPress={onPress}
    />
  );
}
