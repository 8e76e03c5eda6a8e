/**
 * Returns the `items` of a composition's picture.
 * @param {import('../domain/costing').Pricing | null} pricing null draws the empty picture.
 */
export function listPictureItems(pricing) {
  return (pricing?.ingredients ?? []).map(({ item: { shape, color, category }, qty }) => ({
    shape,
    color,
    category,
    qty,
  }));
}
