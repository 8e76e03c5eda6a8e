import { saveAdjustment, saveCounts } from '../stockRepository';

/**
 * Saves an adjustment or a count, and returns the ids that `deleteMoves` takes to undo it.
 * @param {object} move
 * @param {string} move.itemId
 * @param {'remove' | 'add' | 'count'} move.mode An addition always has the cause `other`.
 * @param {number} move.qty Not negative.
 * @param {string} [move.cause]
 * @param {string} [move.note]
 */
export async function saveManualMove(db, { itemId, mode, qty, cause, note = '' }) {
  if (mode === 'count') return saveCounts(db, [{ itemId, countedQty: qty }]);
  const change = mode === 'add' ? { delta: qty, cause: 'other' } : { delta: -qty, cause };
  const { id } = await saveAdjustment(db, { itemId, ...change, note: note.trim() || null });
  return [id];
}
