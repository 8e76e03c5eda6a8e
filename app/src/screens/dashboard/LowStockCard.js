import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Stat, TextLink, Touchable } from '../../components';

/** The counts are those of `countLowItems`. */
export function LowStockCard({ lowCount, coveredCount, monitoredCount, style }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const label = t('lowStock.title');
  const isCovered = coveredCount === lowCount;

  if (lowCount === 0) {
    const caption = t(monitoredCount > 0 ? 'lowStock.nothingToOrder' : 'lowStock.noLevels');
    return (
      <Card style={style} onPress={() => navigation.navigate('Stock')}>
        <Stat label={label} value={t('lowStock.none')} caption={caption} />
      </Card>
    );
  }
  return (
    <Card gap={2} style={style}>
      <Touchable onPress={() => navigation.navigate('Stock', { filter: 'low' })}>
        <Stat label={label} value={t('lowStock.count', { count: lowCount })} />
      </Touchable>
      <TextLink
        label={t(isCovered ? 'lowStock.ordered' : 'lowStock.order')}
        trailingIcon="arrow-forward"
        onPress={() => navigation.navigate(isCovered ? 'OrderHistory' : 'OrderForm')}
      />
    </Card>
  );
}
