import { useTranslation } from 'react-i18next';

import { EmptyPicture } from '../../artwork/EmptyPicture';
import { EmptyState } from '../../components';

/** `isCovered` means that items are low, but that sent orders replenish them all. */
export function NothingToOrder({ isCovered, onAdd }) {
  const { t } = useTranslation('orders');
  return (
    <EmptyState
      picture={<EmptyPicture name="orders" />}
      title={t(isCovered ? 'empty.coveredTitle' : 'empty.title')}
      message={t(isCovered ? 'empty.coveredMessage' : 'empty.message')}
      action={{ label: t('empty.action'), variant: 'outline', onPress: onAdd }}
    />
  );
}
