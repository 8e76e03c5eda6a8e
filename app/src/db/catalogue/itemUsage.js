import { deleteRecords } from '../recordStore/saveRecords';

/** Returns the ids of the non-deleted compositions that contain the item at any depth. */
export async function listCompositionIdsUsingItem(db, itemId) {
  const rows = await db.getAll(
    `WITH RECURSIVE parents (id) AS (
       SELECT ref_id FROM composition_lines WHERE item_id = ?
       UNION
       SELECT ref_id FROM composition_lines JOIN parents ON sub_composition_id = parents.id
     ) SELECT id FROM compositions WHERE deleted = 0 AND id IN parents`,
    [itemId],
  );
  return rows.map((row) => row.id);
}

/** Deletes the item, and returns the number of compositions that still use it. */
export async function deleteItem(db, id) {
  await deleteRecords(db, 'item', [id]);
  return (await listCompositionIdsUsingItem(db, id)).length;
}
