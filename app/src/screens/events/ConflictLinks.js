import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';

/** One banner for each of `events`, whose sales contradict their status. */
export function ConflictLinks({ events }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();

  return events.map(({ id, name }) => (
    <Banner
      key={id}
      tone="warning"
      message={t('conflict.summary', { name })}
      action={{
        label: t('conflict.review'),
        onPress: () => navigation.navigate('EventDetail', { id }),
      }}
    />
  ));
}
