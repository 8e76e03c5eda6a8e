import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ItemPicture } from '../../artwork/ItemPicture';
import { Badge, ListRow, Row, TextLink } from '../../components';
import { Sizes, Spacing } from '../../constants/theme';
import { roundTo } from '../../domain/rounding';
import { useFormat } from '../../hooks/useFormat';

function getLossTone({ item, measuredLossPct }) {
  if (measuredLossPct === null) return 'neutral';
  return measuredLossPct > roundTo(item.lossPct) ? 'warning' : 'good';
}

export function WasteRow({ entry, onAdopt }) {
  const { t } = useTranslation('analysis');
  const navigation = useNavigation();
  const format = useFormat();
  const { item, discardedQty, discardedCost, measuredLossPct, canAdopt } = entry;
  const loss = format.percent(measuredLossPct);

  return (
    <>
      <ListRow
        leading={<ItemPicture shape={item.shape} color={item.color} />}
        title={item.name}
        isStruckThrough={item.deleted}
        subtitle={t('waste.details', {
          quantity: format.quantity(discardedQty, item.unit),
          loss: format.percent(item.lossPct, 1),
        })}
        value={format.money(discardedCost)}
        onPress={() => navigation.navigate('ItemDetail', { id: item.id })}
      />
      <Row isSpread isWrapping gap={Spacing.sm} style={styles.measurement}>
        <Badge
          tone={getLossTone(entry)}
          label={
            measuredLossPct === null ? t('waste.tooLittleData') : t('waste.measured', { loss })
          }
        />
        {canAdopt && (
          <TextLink
            label={t('waste.adopt', { loss })}
            accessibilityLabel={t('waste.adoptFor', { loss, name: item.name })}
            onPress={onAdopt}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  measurement: {
    marginTop: -Spacing.xs,
    paddingLeft: Sizes.rowInset + Sizes.tile + Spacing.md,
    paddingRight: Sizes.rowInset,
    paddingBottom: Sizes.rowInset,
  },
});
