import { deleteItem } from '../../db/catalogue/itemUsage';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';

export function useItemDeletion() {
  return useUndoableDelete({ type: 'item', namespace: 'catalogue', writeDeletion: deleteItem });
}
