import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useSyncSummary } from '../sync/useSyncSummary';

export function SyncRow({ onPress }) {
  const { t } = useTranslation('more');
  const { key, count, icon, tone } = useSyncSummary();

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
