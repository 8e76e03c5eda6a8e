import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button } from '../../components';
import { sumBy } from '../../domain/collections';
import { getLineUnitCount } from '../../domain/purchases';
import { useFormat } from '../../hooks/useFormat';
import { ItemPickerSheet } from '../catalogue/ItemPickerSheet';
import { PurchaseLineSheet } from './PurchaseLineSheet';
import { useLastPriceLabel } from './useLastPriceLabel';

/** Picks items one after another, and asks for the quantity and price of each. */
export function AddLinesSheet({ lines, supplierId, onAdd, onClose }) {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const describeLastPrice = useLastPriceLabel();
  const [pickedItem, setPickedItem] = useState(null);

  function renderAddedQuantity(item) {
    const itemLines = lines.filter((line) => line.itemId === item.id);
    if (itemLines.length === 0) return null;
    const label = format.quantity(sumBy(itemLines, getLineUnitCount), item.unit);
    return <Badge tone="good" icon="checkmark" label={label} />;
  }

  function addLine(line) {
    onAdd(line);
    setPickedItem(null);
  }

  return (
    <ItemPickerSheet
      title={t('form.lines')}
      newItemValues={{ supplierId }}
      getSubtitle={describeLastPrice}
      renderControl={renderAddedQuantity}
      onSelect={setPickedItem}
      onClose={onClose}
      footer={
        <>
          <Button label={t('actions.done')} onPress={onClose} />
          {pickedItem && (
            <PurchaseLineSheet
              item={pickedItem}
              onSave={addLine}
              onClose={() => setPickedItem(null)}
            />
          )}
        </>
      }
    />
  );
}
