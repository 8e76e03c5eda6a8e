import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyPicture } from '../artwork/EmptyPicture';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function NotFoundScreen({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        picture={<EmptyPicture name="search" />}
        message={t('errors.not_found')}
        action={{ label: t('actions.close'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
