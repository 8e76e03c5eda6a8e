import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogContext';
import { useStore } from '../../context/StoreContext';
import { previewRecalculation, recalculateCosts } from '../../db/sales/recalculateCosts';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormat } from '../../hooks/useFormat';
import { useStoreMutation } from '../../hooks/useStoreMutation';
import { useToast } from '../../hooks/useToast';

/** Returns `recalculateRange(range)`, which shows what would change and writes once confirmed. */
export function useRecalculation() {
  const { t } = useTranslation('sales');
  const format = useFormat();
  const toast = useToast();
  const showError = useErrorToast('sales');
  const { confirm } = useDialog();
  const store = useStore();
  const recalculation = useStoreMutation(recalculateCosts);

  function confirmChanges({ changedCount, vatRateChangedCount, marginChange }) {
    const sentences = [
      t('recalculate.marginChange', { amount: format.signedMoney(marginChange) }),
      vatRateChangedCount > 0 &&
        t('recalculate.vatRateChange', { count: vatRateChangedCount, tax: format.taxName }),
      t('recalculate.irreversible'),
    ];
    return confirm({
      title: t('recalculate.confirmTitle', { count: changedCount }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('recalculate.confirm'),
    });
  }

  return async function recalculateRange(range) {
    try {
      const preview = await store.read((db) => previewRecalculation(db, range));
      if (preview.changedCount === 0) {
        toast.success(t('recalculate.upToDate'));
      } else if (await confirmChanges(preview)) {
        const { changedCount } = await recalculation.mutateAsync(range);
        toast.success(t('recalculate.done', { count: changedCount }));
      }
    } catch (error) {
      showError(error);
    }
  };
}
