import { deleteRecords } from '../../db/recordStore/saveRecords';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';

export function useFixedCostDeletion() {
  const { deleteRecord, restoreRecord } = useUndoableDelete({
    type: 'fixedCost',
    namespace: 'fixedCosts',
    writeDeletion: (db, id) => deleteRecords(db, 'fixedCost', [id]),
  });
  return {
    deleteFixedCost: ({ id, label }) => deleteRecord({ id, name: label }),
    restoreFixedCost: restoreRecord,
  };
}
