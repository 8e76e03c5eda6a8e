import { sumBy } from './collections';
import { removeNoise, roundMoney } from './rounding';

/** The stems or pieces that a purchase line brings in. Its `qty` counts packs. */
export function getLineUnitCount(line) {
  // 10 stems of a 3-stem pack are stored as 3.333… packs.
  return removeNoise(line.qty * line.unitsPerPack);
}

export function getLineTotal(line) {
  return line.qty * line.unitPriceHT;
}

/** Adds up lines as an invoice does, each rounded to the cent. */
export function getPurchaseTotal({ lines, surcharges }) {
  const linesTotal = sumBy(lines, (line) => roundMoney(getLineTotal(line)));
  return roundMoney(linesTotal + sumBy(surcharges, (surcharge) => surcharge.amount));
}

/** The price of one stem or piece of a purchase line. */
export function getLineUnitPrice(line) {
  return line.unitPriceHT / line.unitsPerPack;
}

/** The key under `units` of an item's pack: stems come in bunches. */
export function getPackUnit(item) {
  return item.unit === 'stem' ? 'bunch' : 'pack';
}

export function getPurchaseTotalTTC({ totalHT, taxAmount }) {
  return totalHT + (taxAmount ?? 0);
}
