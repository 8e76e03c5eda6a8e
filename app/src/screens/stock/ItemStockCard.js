import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Columns, Row, Stat, TextLink } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { AdjustSheet } from './AdjustSheet';
import { DiscardSheet } from './DiscardSheet';
import { getStockTone } from './getStockTone';
import { LevelsSheet } from './LevelsSheet';

/** @param {{item: object, hasHistoryLink?: boolean}} props `item` comes from `getItem`. */
export function ItemStockCard({ item, hasHistoryLink = true }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Card>
      <Row isSpread style={styles.figures}>
        <Stat
          size="small"
          label={t('card.inStock')}
          value={format.quantity(item.stockQty, item.unit)}
          tone={getStockTone(item)}
        />
        <Stat size="small" label={t('card.threshold')} value={format.number(item.threshold)} />
        <Stat size="small" label={t('card.target')} value={format.number(item.targetLevel)} />
      </Row>
      {!item.deleted && item.threshold === 0 && (
        <TextLink
          icon="notifications-outline"
          label={t('reorder.open')}
          onPress={() => setOpenSheet('levels')}
        />
      )}
      {!item.deleted && (
        <Columns>
          <Button
            variant="outline"
            label={t('discard.title')}
            onPress={() => setOpenSheet('discard')}
          />
          <Button
            variant="outline"
            label={t('adjust.open')}
            onPress={() => setOpenSheet('adjust')}
          />
        </Columns>
      )}
      {hasHistoryLink && (
        <TextLink
          label={t('history.title')}
          trailingIcon="arrow-forward"
          onPress={() => navigation.navigate('StockHistory', { itemId: item.id })}
          style={styles.link}
        />
      )}
      {openSheet === 'discard' && <DiscardSheet item={item} onClose={closeSheet} />}
      {openSheet === 'adjust' && <AdjustSheet item={item} onClose={closeSheet} />}
      {openSheet === 'levels' && <LevelsSheet item={item} onClose={closeSheet} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  link: { alignSelf: 'center' },
});
