import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';

/** Explains a sale that is deleted or that came from the till. */
export function SaleNotice({ sale, onRestore }) {
  const { t } = useTranslation('sales');
  const navigation = useNavigation();

  if (sale.deleted) {
    const action = { label: t('form.restore'), onPress: onRestore };
    return <Banner tone="warning" message={t('form.deleted')} action={action} />;
  }
  if (sale.source !== 'import') return null;

  const message = t(sale.isExcluded ? 'form.excluded' : 'form.imported', { name: sale.rawName });
  const linkAction = {
    label: t('unlinked.action'),
    onPress: () => navigation.navigate('TillLinking'),
  };
  return <Banner message={message} action={sale.compositionId ? undefined : linkAction} />;
}
