import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyPicture } from '../../artwork/EmptyPicture';
import { EmptyState } from '../../components';

/** The counts are those of `countLowItems`. */
export function NothingToOrder({ coveredCount, monitoredCount, onAdd }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const picture = <EmptyPicture name="orders" />;
  const addAction = { label: t('empty.action'), onPress: onAdd };
  const isCovered = coveredCount > 0;

  if (monitoredCount === 0 && !isCovered) {
    const openStock = () => navigation.popTo('Tabs', { screen: 'Stock' });
    return (
      <EmptyState
        picture={picture}
        title={t('empty.noLevelsTitle')}
        message={t('empty.noLevelsMessage')}
        action={{ label: t('empty.openStock'), onPress: openStock }}
        secondaryAction={addAction}
      />
    );
  }
  return (
    <EmptyState
      picture={picture}
      title={t(isCovered ? 'empty.coveredTitle' : 'empty.title')}
      message={t(isCovered ? 'empty.coveredMessage' : 'empty.message')}
      action={{ ...addAction, variant: 'outline' }}
    />
  );
}
