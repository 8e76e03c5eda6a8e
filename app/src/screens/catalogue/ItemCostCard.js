import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ItemPicture } from '../../artwork/ItemPicture';
import { AppText, Card, Row, Stat } from '../../components';
import { Spacing } from '../../constants/theme';
import { getUsualPackPrice } from '../../domain/prices';
import { useFormat } from '../../hooks/useFormat';
import { usePackDescription } from './usePackDescription';

const PICTURE_SIZE = 88;

export function ItemCostCard({ item }) {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const describePack = usePackDescription();
  const captions = [
    describePack({ packPrice: getUsualPackPrice(item), unitsPerPack: item.unitsPerPack }),
    item.lossPct > 0 && t('loss', { loss: format.percent(item.lossPct, 1) }),
  ];

  return (
    <Card>
      <Row gap={Spacing.lg}>
        <ItemPicture shape={item.shape} color={item.color} size={PICTURE_SIZE} />
        <View style={styles.texts}>
          {item.deleted && (
            <AppText variant="bodyStrong" style={styles.deletedName}>
              {item.name}
            </AppText>
          )}
          <Stat
            size="large"
            label={t(`unitCost.${item.unit}`)}
            value={format.unitPrice(item.price ? item.unitCost : null)}
            caption={captions.filter(Boolean).join(' · ')}
          />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: Spacing.xs },
  deletedName: { textDecorationLine: 'line-through' },
});
