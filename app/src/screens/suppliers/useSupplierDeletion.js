import { deleteSupplier } from '../../db/catalogue/supplierItems';
import { useUndoableDelete } from '../catalogue/useUndoableDelete';

export function useSupplierDeletion() {
  return useUndoableDelete({
    type: 'supplier',
    namespace: 'suppliers',
    writeDeletion: deleteSupplier,
  });
}
