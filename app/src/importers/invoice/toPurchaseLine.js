import { getUnitPrice } from '../../domain/prices';
import { removeNoise } from '../../domain/rounding';

/** Tells whether `price` is nearer by ratio to `first` than to `second`. */
function isNearer(price, first, second) {
  return Math.abs(Math.log(price / first)) < Math.abs(Math.log(price / second));
}

function resolvePriceUnit(line, item, unitsPerPack, knownUnitPrice) {
  if (hasExplicitUnit(line)) return line.priceUnit;
  // An invoice's "piece" or "each" can be one article or one pack of them.
  if (knownUnitPrice > 0) {
    const isPerPack = isNearer(line.unitPriceHT, knownUnitPrice * unitsPerPack, knownUnitPrice);
    return isPerPack ? 'pack' : item.unit;
  }
  return line.priceUnit === 'piece' || line.quantity >= unitsPerPack ? item.unit : 'pack';
}

/** A shop can count a whole "bunch of 10" as one piece, which its known price then reveals. */
function resolvePackSize(line, item, knownUnitPrice) {
  const printedSize = line.unitsPerPack ?? item.unitsPerPack;
  const countsPacksAsUnits =
    line.priceUnit === 'pack' &&
    item.unitsPerPack === 1 &&
    knownUnitPrice > 0 &&
    isNearer(knownUnitPrice, line.unitPriceHT, line.unitPriceHT / printedSize);
  return countsPacksAsUnits ? 1 : printedSize;
}

/** Converts `line` to packs, given that its quantity and price are for one `priceUnit`. */
export function convertToPacks(line, priceUnit, unitsPerPack) {
  const pricedUnitsPerPack = priceUnit === 'pack' ? 1 : unitsPerPack;
  return {
    qty: line.quantity / pricedUnitsPerPack,
    unitPriceHT: removeNoise(line.unitPriceHT * pricedUnitsPerPack),
    unitsPerPack,
  };
}

export function hasExplicitUnit(line) {
  return line.priceUnit === 'stem' || line.priceUnit === 'pack';
}

/**
 * Converts a line of an invoice to a line of a purchase of `item`.
 *
 * @param {Pick<import('./parseInvoice').InvoiceLine,
 *   'quantity' | 'unitPriceHT' | 'priceUnit' | 'unitsPerPack'>} line
 * @param {{ unit: 'stem' | 'piece', unitsPerPack: number,
 *   price?: import('../../domain/prices').PriceEntry | null }} item
 * @returns {{ qty: number, unitPriceHT: number, unitsPerPack: number,
 *   priceUnit: 'stem' | 'pack' | 'piece', isUnitGuessed: boolean }} `qty` counts packs and
 *   `unitPriceHT` is per pack. `priceUnit` is what the printed price was taken to be for, and
 *   `isUnitGuessed` says that neither the invoice nor a known price settled it.
 */
export function toPurchaseLine(line, item) {
  const knownUnitPrice = item.price ? getUnitPrice(item.price) : 0;
  const unitsPerPack = resolvePackSize(line, item, knownUnitPrice);
  const priceUnit = resolvePriceUnit(line, item, unitsPerPack, knownUnitPrice);
  return {
    ...convertToPacks(line, priceUnit, unitsPerPack),
    priceUnit,
    isUnitGuessed: !hasExplicitUnit(line) && knownUnitPrice === 0 && unitsPerPack > 1,
  };
}
