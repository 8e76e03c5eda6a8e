import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CompositionPicture } from '../../artwork/CompositionPicture';
import { listPictureItems } from '../../artwork/listPictureItems';
import { AppText, ListRow, MarginBadge, ProgressBar } from '../../components';
import { useFormat } from '../../hooks/useFormat';

export function RankingRow({ entry, highestMargin }) {
  const { t } = useTranslation('analysis');
  const navigation = useNavigation();
  const format = useFormat();
  const { composition, pricing, qty, margin, marginPct } = entry;
  const canOpen = composition && !composition.deleted;

  return (
    <ListRow
      leading={<CompositionPicture items={listPictureItems(pricing)} />}
      title={composition?.name ?? t('ranking.unknown')}
      isStruckThrough={composition?.deleted}
      subtitle={t('ranking.sold', { count: qty, qty: format.number(qty) })}
      trailing={
        // A common width gives every row's bar the same scale.
        <View style={styles.figures}>
          <AppText variant="bodyStrong" tone={margin < 0 ? 'error' : 'default'}>
            {format.money(margin)}
          </AppText>
          <MarginBadge marginPct={marginPct} />
        </View>
      }
      onPress={
        canOpen ? () => navigation.navigate('CompositionEditor', { id: composition.id }) : undefined
      }
    >
      <ProgressBar ratio={margin > 0 ? margin / highestMargin : 0} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  figures: { minWidth: 88, alignItems: 'flex-end', gap: 2 },
});
