import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompositionPicture } from '../../artwork/CompositionPicture';
import { listPictureItems } from '../../artwork/listPictureItems';
import { AppText, Button, ListRow } from '../../components';
import { Sizes } from '../../constants/theme';
import { setPriceOverride } from '../../db/purchases/priceImpact';
import { useFormat } from '../../hooks/useFormat';
import { useUndoableWrite } from '../../hooks/useUndoableWrite';
import { PriceChangeBadge } from './PriceChangeBadge';

/** One entry of `listPriceImpacts`, with a button that accepts its suggestion. */
export function CompositionImpactRow({ composition, before, after, suggestion }) {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const writeWithUndo = useUndoableWrite('purchases');
  const { id, name, priceOverrideHT } = composition;
  const isPriceKept = priceOverrideHT !== null && after.priceHT === priceOverrideHT;
  const suggestedPrice = format.money(suggestion?.priceTTC);

  function describeChange(key, field, formatValue) {
    const values = { before: formatValue(before[field]), after: formatValue(after[field]) };
    return t(`impact.${key}`, values);
  }

  function applySuggestion() {
    return writeWithUndo({
      write: (db) => setPriceOverride(db, id, suggestion.priceHT),
      undo: (db) => setPriceOverride(db, id, priceOverrideHT),
      message: t('impact.applied', { name, price: suggestedPrice }),
    });
  }

  return (
    <View>
      <ListRow
        leading={<CompositionPicture items={listPictureItems(after)} />}
        title={name}
        subtitle={describeChange('cost', 'totalCost', format.money)}
        trailing={<PriceChangeBadge previousPrice={before.totalCost} price={after.totalCost} />}
      >
        <AppText variant="captionStrong" tone="secondary">
          {isPriceKept
            ? describeChange('margin', 'marginAfterLabourPct', (pct) => format.percent(pct, 1))
            : describeChange('price', 'priceTTC', format.money)}
        </AppText>
      </ListRow>
      {suggestion && isPriceKept && (
        <Button
          variant="outline"
          label={t('impact.apply', {
            before: format.money(before.priceTTC),
            price: suggestedPrice,
          })}
          accessibilityLabel={t('impact.applyLabel', { name, price: suggestedPrice })}
          onPress={applySuggestion}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: Sizes.rowInset, marginBottom: Sizes.rowInset },
});
