import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Stat, TextLink, Touchable } from '../../components';

export function LowStockCard({ itemCount, style }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const label = t('lowStock.title');

  if (itemCount === 0) {
    return (
      <Card style={style} onPress={() => navigation.navigate('Stock')}>
        <Stat label={label} value={t('lowStock.none')} caption={t('lowStock.nothingToOrder')} />
      </Card>
    );
  }
  return (
    <Card gap={2} style={style}>
      <Touchable onPress={() => navigation.navigate('Stock', { filter: 'low' })}>
        <Stat label={label} value={t('lowStock.count', { count: itemCount })} />
      </Touchable>
      <TextLink
        label={t('lowStock.order')}
        trailingIcon="arrow-forward"
        onPress={() => navigation.navigate('OrderForm')}
      />
    </Card>
  );
}
