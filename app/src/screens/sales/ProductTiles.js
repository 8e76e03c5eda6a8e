import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyPicture } from '../../artwork/EmptyPicture';
import { Card, Columns, EmptyState, SectionHeader, TextLink } from '../../components';
import { Spacing } from '../../constants/theme';
import { CompositionPickerSheet } from '../compositions/CompositionPickerSheet';
import { ProductTile } from './ProductTile';

/** The one-tap `products`, and a searchable sheet of all `productCount` when there are more. */
export function ProductTiles({ products, productCount, onSell }) {
  const { t } = useTranslation('sales');
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const otherSaleAction = {
    label: t('tiles.otherSale'),
    onPress: () => navigation.navigate('SaleForm'),
  };

  function sellFromPicker(composition) {
    setIsPickerOpen(false);
    onSell(composition);
  }

  if (products.length === 0) {
    return (
      <Card style={styles.emptyCard}>
        <EmptyState
          picture={<EmptyPicture name="sales" size={112} />}
          message={t('tiles.empty')}
          action={{
            label: t('tiles.createComposition'),
            onPress: () => navigation.navigate('CompositionEditor'),
          }}
          secondaryAction={{ ...otherSaleAction, label: t('history.add') }}
        />
      </Card>
    );
  }

  return (
    <>
      <SectionHeader title={t('tiles.title')} action={otherSaleAction} />
      <Columns count={2}>
        {products.map((product) => (
          <ProductTile key={product.id} product={product} onSell={onSell} />
        ))}
      </Columns>
      {productCount > products.length && (
        <TextLink
          icon="search"
          label={t('tiles.seeAll', { productCount })}
          onPress={() => setIsPickerOpen(true)}
          style={styles.seeAll}
        />
      )}
      {isPickerOpen && (
        <CompositionPickerSheet
          title={t('tiles.title')}
          onSelect={sellFromPicker}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emptyCard: { padding: 0 },
  seeAll: { alignSelf: 'center', marginTop: Spacing.xs },
});
