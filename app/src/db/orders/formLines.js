import { groupBy } from '../../domain/collections';
import { getEntity } from '../recordStore/readRecords';
import { saveRecord, updateRecords } from '../recordStore/saveRecords';
import { deleteOrderEdits, saveOrderEdits } from './orderEdits';

/** Returns a Map from the id of each draft order to its lines among `formLines`. */
export function groupByDraftId(formLines) {
  const eventLines = formLines.filter((line) => line.draft);
  return groupBy(eventLines, (line) => line.draft.id);
}

/** Replaces the draft's lines for the items of `formLines`. A draft with no line is deleted. */
async function replaceDraftLines(db, draftId, formLines, newLines) {
  const draft = await getEntity(db, 'order', draftId);
  const itemIds = new Set(formLines.map((line) => line.itemId));
  const lines = [...draft.lines.filter((line) => !itemIds.has(line.itemId)), ...newLines];
  await saveRecord(db, 'order', { ...draft, lines, deleted: lines.length === 0 });
}

/** Deletes the lines' edits, and removes the event lines from their drafts. */
export async function removeFormLines(db, formLines) {
  await deleteOrderEdits(db, formLines);
  for (const [draftId, lines] of groupByDraftId(formLines)) {
    await replaceDraftLines(db, draftId, lines, []);
  }
}

/** Reverts `removeFormLines`. */
export async function restoreFormLines(db, formLines) {
  await saveOrderEdits(db, formLines);
  for (const [draftId, lines] of groupByDraftId(formLines)) {
    const draftLines = lines.map(({ itemId, draft }) => ({ itemId, qty: draft.qty }));
    await replaceDraftLines(db, draftId, lines, draftLines);
  }
}

export function assignSupplier(db, formLines, supplierId) {
  const itemIds = formLines.map((line) => line.itemId);
  return updateRecords(db, 'item', itemIds, { supplierId });
}

/** Reverts `assignSupplier`. */
export async function restoreSuppliers(db, formLines) {
  for (const [supplierId, lines] of groupBy(formLines, ({ item }) => item.supplierId)) {
    await assignSupplier(db, lines, supplierId);
  }
}
