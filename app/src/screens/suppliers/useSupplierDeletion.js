import { deleteSupplier } from '../../db/catalogue/supplierItems';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';

export function useSupplierDeletion() {
  return useUndoableDelete({
    type: 'supplier',
    namespace: 'suppliers',
    writeDeletion: deleteSupplier,
  });
}
