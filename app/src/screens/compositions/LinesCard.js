import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, RowCard } from '../../components';
import { listItemsToPrice, priceLines } from '../../domain/compositionLines';
import { ItemPricesSheet } from './ItemPricesSheet';
import { LineRow } from './LineRow';
import { useLineEditing } from './useLineEditing';

/** The recipe, and a way to set the prices in it that are missing or estimated. */
export function LinesCard({ editor: { form, costing, composition, pricing, budget }, onAdd }) {
  const { t } = useTranslation('compositions');
  const navigation = useNavigation();
  const { setQuantity, removeLine } = useLineEditing(form);
  const [sheetItems, setSheetItems] = useState(null);
  const itemsToPrice = listItemsToPrice(pricing);

  function openLine({ id, item, subComposition, unitPricing }) {
    if (subComposition) navigation.push('CompositionEditor', { id });
    else if (listItemsToPrice(unitPricing).length > 0) setSheetItems([item]);
    else navigation.push('ItemDetail', { id });
  }

  function canOpenLine({ id, item, subComposition }) {
    return Boolean(item ?? subComposition) && id !== composition.id;
  }

  return (
    <>
      <RowCard>
        {priceLines(costing, composition).map((line) => (
          <LineRow
            key={line.id}
            line={line}
            budget={budget}
            onPress={canOpenLine(line) ? () => openLine(line) : undefined}
            onChangeQuantity={(qty) => setQuantity(line.id, qty)}
            onRemove={() => removeLine(line.id)}
          />
        ))}
        <Button variant="text" icon="add-circle" label={t('editor.addLines')} onPress={onAdd} />
      </RowCard>
      {itemsToPrice.length > 0 && (
        <Banner
          tone="warning"
          message={t(pricing.hasMissingPrice ? 'prices.missing' : 'prices.estimated', {
            count: itemsToPrice.length,
          })}
          action={{
            label: t('prices.set', { count: itemsToPrice.length }),
            onPress: () => setSheetItems(itemsToPrice),
          }}
        />
      )}
      {sheetItems && <ItemPricesSheet items={sheetItems} onClose={() => setSheetItems(null)} />}
    </>
  );
}
