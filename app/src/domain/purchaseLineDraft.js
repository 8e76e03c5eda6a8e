// A line draft is a purchase line as its editor holds it: the quantity and the price both per pack
// and per unit (stem or piece). Each basis names the one of a pair that the other is computed from.
import { hasRealPrice } from './itemDraft';
import { getUsualPackPrice } from './prices';
import { getLineUnitCount } from './purchases';
import { removeNoise } from './rounding';

/** Returns a line of `unitCount` stems or pieces at the item's last price, null if it has none. */
export function createPurchaseLine(item, unitCount = item.unitsPerPack) {
  return {
    itemId: item.id,
    qty: unitCount / item.unitsPerPack,
    unitsPerPack: item.unitsPerPack,
    unitPriceHT: hasRealPrice(item) ? removeNoise(getUsualPackPrice(item)) : null,
  };
}

/** @param {'pack' | 'unit'} priceBasis The price that a change of pack size keeps. */
export function toLineDraft(line, priceBasis) {
  return {
    packCount: line.qty,
    unitCount: getLineUnitCount(line),
    quantityBasis: 'pack',
    unitsPerPack: line.unitsPerPack,
    packPrice: line.unitPriceHT,
    unitPrice: line.unitPriceHT === null ? null : line.unitPriceHT / line.unitsPerPack,
    priceBasis,
  };
}

/** Returns the quantity and the price that are computed from the other two. */
export function deriveLineValues(draft) {
  const { unitsPerPack } = draft;
  const canConvert = (value) => value !== null && unitsPerPack > 0;
  const multiply = (value) => (canConvert(value) ? removeNoise(value * unitsPerPack) : null);
  const divide = (value) => (canConvert(value) ? value / unitsPerPack : null);
  return {
    ...(draft.quantityBasis === 'pack'
      ? { unitCount: multiply(draft.packCount) }
      : { packCount: divide(draft.unitCount) }),
    ...(draft.priceBasis === 'pack'
      ? { unitPrice: divide(draft.packPrice) }
      : { packPrice: multiply(draft.unitPrice) }),
  };
}

export function fromLineDraft({ packCount, packPrice, unitsPerPack }) {
  return { qty: packCount, unitPriceHT: packPrice, unitsPerPack };
}
