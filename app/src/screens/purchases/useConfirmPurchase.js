import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useStore } from '../../context/StoreContext';
import { confirmPurchase } from '../../db/purchases/confirmPurchase';
import { loadPriceImpact } from '../../db/purchases/priceImpact';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useToast } from '../../hooks/useToast';
import { usePurchaseQuestions } from './usePurchaseQuestions';

/**
 * Returns `submitPurchase(changes, writeMore?)`. It asks about threefold prices and later counts,
 * saves `changes` as a confirmed purchase, and replaces the screen with PriceImpact or, if no
 * composition moved, goes back. `writeMore(db, purchase)` runs in the same transaction. It shows its
 * own errors, and resolves to the purchase, or to null if nothing was saved.
 * @param {(navigate: () => void) => void} leaveScreen From `useUnsavedChangesGuard`.
 */
export function useConfirmPurchase(leaveScreen) {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  const store = useStore();
  const toast = useToast();
  const showError = useErrorToast('purchases');
  const askQuestions = usePurchaseQuestions();

  function writePurchase(changes, writeMore) {
    return store.write(async (db) => {
      const { purchase, previousPrices } = await confirmPurchase(db, changes);
      await writeMore?.(db, purchase);
      const { impacts } = await loadPriceImpact(db, previousPrices);
      return { purchase, previousPrices, hasImpact: impacts.length > 0 };
    });
  }

  return async function submitPurchase(changes, writeMore) {
    try {
      const answers = await askQuestions(changes);
      if (!answers) return null;
      const result = await writePurchase({ ...changes, ...answers }, writeMore);
      const { purchase, previousPrices, hasImpact } = result;
      toast.success(t('form.saved'));
      leaveScreen(() =>
        hasImpact ? navigation.replace('PriceImpact', { previousPrices }) : navigation.goBack(),
      );
      return purchase;
    } catch (error) {
      showError(error);
      return null;
    }
  };
}
