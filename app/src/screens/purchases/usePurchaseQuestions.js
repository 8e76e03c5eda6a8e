import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogContext';
import { useStore } from '../../context/StoreContext';
import { loadPurchaseQuestions } from '../../db/purchases/confirmPurchase';
import { useFormat } from '../../hooks/useFormat';

const MAX_LISTED_ITEMS = 4;

/**
 * Returns `askQuestions(changes)`, which resolves to the purchase fields that the user's answers
 * set, or to null if the user goes back to the purchase.
 */
export function usePurchaseQuestions() {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const store = useStore();
  const { confirm, choose } = useDialog();

  function joinTexts(texts, separator) {
    const count = texts.length - MAX_LISTED_ITEMS;
    const remainder = count > 0 ? [t('questions.more', { count })] : [];
    return [...texts.slice(0, MAX_LISTED_ITEMS), ...remainder].join(separator);
  }

  function confirmPriceJumps(priceJumps) {
    const descriptions = priceJumps.map(({ item, previousUnitPrice, unitPrice }) =>
      t('questions.priceJump.line', {
        name: item.name,
        price: t(`perUnit.${item.unit}`, { price: format.unitPrice(unitPrice) }),
        previousPrice: format.unitPrice(previousUnitPrice),
      }),
    );
    return confirm({
      title: t('questions.priceJump.title', { count: priceJumps.length }),
      message: joinTexts(descriptions, '\n'),
      confirmLabel: t('questions.priceJump.confirm'),
      cancelLabel: t('questions.priceJump.cancel'),
    });
  }

  function askIsAlreadyCounted(countedItems) {
    const names = countedItems.map((item) => item.name);
    const toOption = (value, key, icon) => ({
      value,
      icon,
      label: t(`questions.counted.${key}`),
      description: t(`questions.counted.${key}Description`),
    });
    return choose({
      title: t('questions.counted.title'),
      message: t('questions.counted.message', { names: joinTexts(names, ', ') }),
      options: [
        toOption(true, 'keep', 'checkmark-done-outline'),
        toOption(false, 'add', 'add-circle-outline'),
      ],
    });
  }

  return async function askQuestions(changes) {
    const { priceJumps, countedItems } = await store.read((db) =>
      loadPurchaseQuestions(db, changes),
    );
    if (priceJumps.length > 0 && !(await confirmPriceJumps(priceJumps))) return null;
    if (countedItems.length === 0) return {};
    const isAlreadyCounted = await askIsAlreadyCounted(countedItems);
    return isAlreadyCounted === null ? null : { isAlreadyCounted };
  };
}
