import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ChipRow, Stepper } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { ItemSummary } from './ItemSummary';
import { useManualMove } from './useManualMove';

const QUICK_QUANTITIES = [2, 3, 5, 10];

/** Mount it to show it. */
export function DiscardSheet({ item, onClose }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const saveMove = useManualMove(item, onClose);
  const [qty, setQty] = useState(1);

  const options = QUICK_QUANTITIES.map((value) => ({ value, label: format.number(value) }));
  if (item.stockQty > 1 && !QUICK_QUANTITIES.includes(item.stockQty)) {
    const label = t('discard.all', { qty: format.number(item.stockQty) });
    options.push({ value: item.stockQty, label });
  }

  return (
    <BottomSheet
      title={t('discard.title')}
      onClose={onClose}
      footer={
        <Button
          icon="trash-outline"
          label={t('discard.submit', { quantity: format.quantity(qty, item.unit) })}
          onPress={() => saveMove({ mode: 'remove', cause: 'discarded', qty })}
        />
      }
    >
      <ItemSummary
        item={item}
        caption={t('inStock', { quantity: format.quantity(item.stockQty, item.unit) })}
      >
        <Stepper label={t('discard.quantity')} value={qty} onChange={setQty} minimum={1} />
      </ItemSummary>
      <ChipRow options={options} value={qty} onChange={setQty} isWrapping />
    </BottomSheet>
  );
}
