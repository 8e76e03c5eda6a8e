import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText, BottomSheet, Button } from '../../components';
import { saveItem } from '../../db/itemRepository';
import { toStockLevels } from '../../domain/itemDraft';
import { useConfirmedClose } from '../../hooks/useConfirmedClose';
import { useFormat } from '../../hooks/useFormat';
import { useUndoableWrite } from '../../hooks/useUndoableWrite';
import { ItemLevelFields } from '../catalogue/ItemLevelFields';
import { ItemSummary } from './ItemSummary';

/** Edits an item's threshold and target level. Mount it to show it. */
export function LevelsSheet({ item, onClose }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const writeWithUndo = useUndoableWrite('stock');
  const { id, name, threshold, targetLevel } = item;
  const form = useForm({
    defaultValues: { threshold: threshold || null, targetLevel: targetLevel || null },
  });
  const closeSheet = useConfirmedClose(form.formState.isDirty, onClose);

  const submitLevels = form.handleSubmit(async (draft) => {
    const isSaved = await writeWithUndo({
      write: (db) => saveItem(db, { id, ...toStockLevels(draft) }),
      undo: (db) => saveItem(db, { id, threshold, targetLevel }),
      message: t('reorder.saved', { name }),
    });
    if (isSaved) onClose();
  });

  return (
    <BottomSheet
      title={t('reorder.title')}
      onClose={closeSheet}
      footer={<Button label={t('actions.save')} onPress={submitLevels} />}
    >
      <ItemSummary
        item={item}
        caption={t('inStock', { quantity: format.quantity(item.stockQty, item.unit) })}
      />
      <ItemLevelFields form={form} autoFocus />
      <AppText variant="caption" tone="muted">
        {t('reorder.help')}
      </AppText>
    </BottomSheet>
  );
}
