import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ItemPicture } from '../../artwork/ItemPicture';
import { AppText, ListRow, ProgressBar, SwipeRow } from '../../components';
import { getLevelRatios, getStockStatus } from '../../domain/stock';
import { useFormat } from '../../hooks/useFormat';
import { getStockTone } from './getStockTone';

export function StockRow({ item, onDiscard, onAdjust }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const navigation = useNavigation();
  const status = getStockStatus(item);
  const tone = getStockTone(item);
  const ratios = getLevelRatios(item);
  const levelKey = status === 'ok' && !ratios ? 'noTarget' : status;
  const actions = [
    { label: t('adjust.open'), icon: 'options-outline', onPress: onAdjust },
    { label: t('discard.title'), icon: 'trash-outline', onPress: onDiscard, isDestructive: true },
  ];

  return (
    <SwipeRow itemId={item.id} title={item.name} actions={actions}>
      <ListRow
        leading={<ItemPicture shape={item.shape} color={item.color} />}
        title={item.name}
        subtitle={t(`levels.${levelKey}`, { target: format.number(item.targetLevel) })}
        subtitleTone={status === 'ok' ? 'muted' : tone}
        onPress={() => navigation.navigate('ItemDetail', { id: item.id })}
        trailing={
          <View style={styles.quantity}>
            <AppText variant="figure" tone={tone}>
              {format.number(item.stockQty)}
            </AppText>
            <AppText variant="micro" tone="muted">
              {format.unit(item.stockQty, item.unit)}
            </AppText>
          </View>
        }
      >
        {ratios && <ProgressBar {...ratios} tone={tone} />}
      </ListRow>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  // Wide enough for three digits, so that the bars of most rows end on the same line.
  quantity: { minWidth: 52, alignItems: 'flex-end' },
});
