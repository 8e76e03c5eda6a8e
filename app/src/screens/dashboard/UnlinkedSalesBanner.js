import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { roundUp } from '../../domain/rounding';
import { useFormat } from '../../hooks/useFormat';

export function UnlinkedSalesBanner({ sharePct }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const format = useFormat();
  if (sharePct === 0) return null;

  return (
    <Banner
      icon="link"
      message={t('unlinked.message', { share: format.percent(roundUp(sharePct)) })}
      action={{ label: t('unlinked.action'), onPress: () => navigation.navigate('TillLinking') }}
    />
  );
}
