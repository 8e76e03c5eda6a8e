import { deleteSale } from '../../db/sales/saveSaleEntry';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';

export function useSaleDeletion() {
  return useUndoableDelete({ type: 'sale', namespace: 'sales', writeDeletion: deleteSale });
}
