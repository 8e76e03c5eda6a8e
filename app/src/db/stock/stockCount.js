import { ITEM_CATEGORIES } from '../../domain/itemDraft';
import { listItems } from '../itemRepository';
import { getLocalValue, setLocalValue } from '../localValues';
import { deleteMoves, saveCounts } from '../stockRepository';

const DRAFT_KEY = 'countDraft';

/** @returns {Promise<import('../../domain/countDraft').CountDraft>} It stays on this device. */
export async function getCountDraft(db) {
  return (await getLocalValue(db, DRAFT_KEY)) ?? {};
}

export function saveCountDraft(db, draft) {
  return setLocalValue(db, DRAFT_KEY, draft);
}

/** Returns the `items` by category and then name, and the `draft`. */
export async function loadStockCount(db) {
  const items = await listItems(db);
  return {
    items: ITEM_CATEGORIES.flatMap((category) =>
      items.filter((item) => item.category === category),
    ),
    draft: await getCountDraft(db),
  };
}

/** Saves `counts` and clears the draft. Returns what `undoCount` takes. */
export async function finishCount(db, counts) {
  const draft = await getCountDraft(db);
  await saveCountDraft(db, {});
  return { draft, moveIds: await saveCounts(db, counts) };
}

/** The typed rows return to the draft, so that one can be corrected. */
export async function undoCount(db, { draft, moveIds }) {
  await deleteMoves(db, moveIds);
  await saveCountDraft(db, { ...draft, ...(await getCountDraft(db)) });
}
