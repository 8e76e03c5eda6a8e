import { drawArrangement } from './drawArrangement';
import { getTones } from './palette';
import { renderItemSvg } from './renderItemSvg';
import { selectMainItems } from './selectMainItems';
import { wrapInTile } from './svgElements';

const EMPTY_COMPOSITION_ITEMS = [{ shape: 'daisy', color: 'blush', category: 'flower', qty: 1 }];

/**
 * A standalone SVG of a composition on a tile tinted like its main flower, `size` pixels wide.
 * A composition with no flower or foliage shows its main container or supply alone.
 * @param {{ items: import('./selectMainItems').PictureItem[], size?: number }} options
 */
export function renderCompositionSvg({ items, size = 48 }) {
  const mainItems = selectMainItems(items.length > 0 ? items : EMPTY_COMPOSITION_ITEMS);
  const mainPlant = mainItems.flowers[0] ?? mainItems.foliage[0];
  if (!mainPlant) {
    return renderItemSvg({ ...(mainItems.containers[0] ?? mainItems.supplies[0]), size });
  }
  const { tint } = getTones(mainPlant.color);
  return wrapInTile(drawArrangement(mainItems), { size, boxSize: 100, padding: 3, tint });
}
