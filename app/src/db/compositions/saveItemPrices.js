import { saveItem } from '../itemRepository';

/** @param {Record<string, number | null>} packPrices By item id. Null leaves the price alone. */
export async function saveItemPrices(db, packPrices) {
  for (const [id, packPrice] of Object.entries(packPrices)) {
    if (packPrice !== null) await saveItem(db, { id, packPrice });
  }
}
