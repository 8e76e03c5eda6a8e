import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogContext';
import { saveItem } from '../../db/itemRepository';
import { getItemChanges, toItemInput } from '../../domain/itemDraft';
import { getUnitPrice } from '../../domain/prices';
import { isPriceJump } from '../../domain/priceTrend';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormat } from '../../hooks/useFormat';
import { useStoreMutation } from '../../hooks/useStoreMutation';
import { getDraftArtwork } from './useItemForm';

/**
 * Returns `saveDraft(draft)`, which resolves to the saved item, or to null if the save failed or the
 * user withdrew a threefold price change.
 * @param {string | undefined} id The edited item, of which only changes to `initialDraft` are saved.
 */
export function useItemSave(id, initialDraft) {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const { confirm } = useDialog();
  const showError = useErrorToast('catalogue');
  const mutation = useStoreMutation(saveItem);

  function confirmPrice(draft) {
    if (!id || initialDraft.packPrice === null) return true;
    const [previousPrice, price] = [initialDraft, draft].map(getUnitPrice);
    if (!isPriceJump(previousPrice, price)) return true;
    return confirm({
      title: t('price.jumpTitle'),
      message: t('price.jumpMessage', {
        previousPrice: format.unitPrice(previousPrice),
        price: t(`perUnit.${draft.unit}`, { price: format.unitPrice(price) }),
      }),
      confirmLabel: t('price.jumpConfirm'),
      cancelLabel: t('price.jumpCancel'),
    });
  }

  return async function saveDraft(draft) {
    if (!(await confirmPrice(draft))) return null;
    const input = id
      ? { id, ...getItemChanges(initialDraft, draft) }
      : toItemInput({ ...draft, artwork: getDraftArtwork(draft) });
    try {
      return await mutation.mutateAsync(input);
    } catch (error) {
      showError(error);
      return null;
    }
  };
}
