import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { deleteRecords } from '../../db/recordStore/saveRecords';
import { createSale } from '../../db/saleRepository';
import { roundMoney } from '../../domain/rounding';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormat } from '../../hooks/useFormat';
import { useStoreMutation } from '../../hooks/useStoreMutation';
import { useToast } from '../../hooks/useToast';

/**
 * Returns `sellNow({ composition, priceTTC, budgetTTC, onUndo })`, which records one sale without
 * saving `composition`, and resolves to whether it did. It asks which amount was paid when a
 * budget differs from the price.
 */
export function useSellNow() {
  const { t } = useTranslation('compositions');
  const { choose } = useDialog();
  const { haptics } = useServices();
  const format = useFormat();
  const toast = useToast();
  const showError = useErrorToast('compositions');
  const creation = useStoreMutation(createSale);
  const deletion = useStoreMutation((db, id) => deleteRecords(db, 'sale', [id]));

  function chooseTotal(priceTTC, budgetTTC) {
    if (!budgetTTC || budgetTTC === priceTTC) return priceTTC;
    const options = [
      { value: priceTTC, label: format.money(priceTTC), description: t('sale.atPrice') },
      { value: budgetTTC, label: format.money(budgetTTC), description: t('sale.atBudget') },
    ];
    return choose({ title: t('sale.chooseTotal'), options });
  }

  return async function sellNow({ composition, priceTTC, budgetTTC, onUndo }) {
    const totalTTC = await chooseTotal(roundMoney(priceTTC), budgetTTC);
    if (totalTTC === null) return false;
    try {
      const rawName = composition.name || t('sale.defaultName');
      const sale = await creation.mutateAsync({ composition, rawName, totalTTC });
      haptics.notifySuccess();
      toast.success(t('sale.done', { total: format.money(totalTTC) }), {
        onUndo: () => deletion.mutateAsync(sale.id).then(onUndo, showError),
      });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
