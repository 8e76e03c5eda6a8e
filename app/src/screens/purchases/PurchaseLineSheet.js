import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText, BottomSheet, EditorActions } from '../../components';
import { createPurchaseLine, fromLineDraft } from '../../domain/purchaseLineDraft';
import { getLineTotal } from '../../domain/purchases';
import { useConfirmedClose } from '../../hooks/useConfirmedClose';
import { useFormat } from '../../hooks/useFormat';
import { ItemSummary } from '../stock/ItemSummary';
import { PurchaseLineFields } from './PurchaseLineFields';
import { useLastPriceLabel } from './useLastPriceLabel';
import { useLineForm } from './useLineForm';

/**
 * Edits one purchase line in packs or in units. Mount it to show it: it reads `line` once.
 * @param {object} props
 * @param {object} props.item With its `price`.
 * @param {{qty: number, unitPriceHT: number | null, unitsPerPack: number}} [props.line] By default,
 *   one usual pack at the item's last price.
 * @param {(line: object) => void} props.onSave Receives a complete line, with its `itemId`.
 * @param {() => void} [props.onRemove]
 * @param {import('react').ReactNode} [props.children] Shown above the fields.
 */
export function PurchaseLineSheet({ item, line, onSave, onRemove, onClose, children }) {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const describeLastPrice = useLastPriceLabel();
  const form = useLineForm(line ?? createPurchaseLine(item), line ? 'pack' : 'unit');
  const typedLine = fromLineDraft(useWatch({ control: form.control }));
  const closeSheet = useConfirmedClose(form.formState.isDirty, onClose);
  const submitForm = form.handleSubmit((draft) =>
    onSave({ itemId: item.id, ...fromLineDraft(draft) }),
  );

  return (
    <BottomSheet
      title={t('line.title')}
      onClose={closeSheet}
      footer={
        <EditorActions
          submitLabel={t(line ? 'actions.done' : 'actions.add')}
          onSubmit={submitForm}
          onRemove={onRemove}
        />
      }
    >
      <ItemSummary item={item} caption={describeLastPrice(item)}>
        <AppText variant="figureSmall">{format.money(getLineTotal(typedLine))}</AppText>
      </ItemSummary>
      {children}
      <PurchaseLineFields form={form} unit={item.unit} autoFocus={!line} />
    </BottomSheet>
  );
}
