import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { deleteSale, saveSaleEntry } from '../../db/sales/saveSaleEntry';
import { isRefund } from '../../domain/saleKinds';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormat } from '../../hooks/useFormat';
import { useStoreMutation } from '../../hooks/useStoreMutation';
import { useToast } from '../../hooks/useToast';

/**
 * Returns `recordSale(fields)`, which offers Undo and resolves to whether it succeeded,
 * `undoSale(sale)` and `lastSaleId`. Calls may overlap: each one records its own sale.
 */
export function useSaleRecording() {
  const { t } = useTranslation('sales');
  const format = useFormat();
  const toast = useToast();
  const showError = useErrorToast('sales');
  const { haptics } = useServices();
  const creation = useStoreMutation(saveSaleEntry);
  const deletion = useStoreMutation(deleteSale);
  const [lastSaleId, setLastSaleId] = useState(null);

  async function undoSale(sale) {
    try {
      await deletion.mutateAsync(sale.id);
      toast.success(t('undone'));
    } catch (error) {
      showError(error);
    }
  }

  async function recordSale(fields) {
    try {
      const sale = await creation.mutateAsync(fields);
      const values = { name: sale.rawName, total: format.money(Math.abs(sale.totalTTC)) };
      haptics.notifySuccess();
      setLastSaleId(sale.id);
      toast.success(t(isRefund(sale) ? 'refunded' : 'sold', values), {
        onUndo: () => undoSale(sale),
      });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  return { recordSale, undoSale, lastSaleId };
}
