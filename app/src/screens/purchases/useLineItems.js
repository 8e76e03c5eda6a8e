import { useTranslation } from 'react-i18next';

/** Returns `getItem(itemId)`, which has a placeholder for an item that sync has not delivered yet. */
export function useLineItems(itemsById) {
  const { t } = useTranslation('purchases');
  return (id) => itemsById.get(id) ?? { id, name: t('unknownItem'), unit: 'piece', price: null };
}
