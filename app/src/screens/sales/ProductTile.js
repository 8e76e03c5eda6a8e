import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CompositionPicture } from '../../artwork/CompositionPicture';
import { listPictureItems } from '../../artwork/listPictureItems';
import { AppText, Card } from '../../components';
import { Spacing } from '../../constants/theme';
import { getSellingPrice } from '../../domain/saleDraft';
import { useFormat } from '../../hooks/useFormat';

const PICTURE_SIZE = 68;

/** A product in a cycle has no price: its tile opens the editor and sells nothing. */
export function ProductTile({ product, onSell, style }) {
  const { t } = useTranslation('sales');
  const format = useFormat();
  const navigation = useNavigation();
  const { id, name, pricing } = product;
  const caption = pricing ? format.money(getSellingPrice(pricing)) : t('tiles.cycle');
  const openEditor = () => navigation.navigate('CompositionEditor', { id });

  return (
    <Card
      gap={0}
      accessibilityLabel={t(pricing ? 'tiles.sell' : 'tiles.fix', { name, caption })}
      onPress={pricing ? () => onSell(product) : openEditor}
      style={[styles.tile, style]}
    >
      <CompositionPicture items={listPictureItems(pricing)} size={PICTURE_SIZE} />
      <AppText variant="label" align="center" numberOfLines={2} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" tone={pricing ? 'muted' : 'error'} align="center">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingVertical: Spacing.md, paddingHorizontal: Spacing.sm },
  name: { marginTop: 6 },
});
