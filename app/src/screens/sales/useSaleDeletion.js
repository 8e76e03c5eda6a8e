import { deleteSale } from '../../db/sales/saveSaleEntry';
import { useUndoableDelete } from '../catalogue/useUndoableDelete';

export function useSaleDeletion() {
  return useUndoableDelete({ type: 'sale', namespace: 'sales', writeDeletion: deleteSale });
}
