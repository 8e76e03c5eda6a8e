import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyPicture } from '../../artwork/EmptyPicture';
import { EmptyState } from '../../components';

export function EmptyStock() {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  return (
    <EmptyState
      picture={<EmptyPicture name="stock" />}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: () => navigation.navigate('Catalogue') }}
    />
  );
}
