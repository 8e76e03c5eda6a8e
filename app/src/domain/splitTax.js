import { roundCumulatively } from './allocateAmount';
import { sumBy } from './collections';
import { roundMoney } from './rounding';
import { removeTax } from './tax';

/**
 * Gives each group of sales whole-cent `amountHT`, `tax` and `amountTTC`. Rounding the running total
 * rather than each amount makes the groups add up to the app's own total, however they are grouped.
 * @param {{totalTTC: number, vatRate: number}[]} groups Sorted by `vatRate`, then by date, so that
 *   each rate and each day also stays within a cent of its exact total.
 */
export function splitTax(groups) {
  const amountsHT = roundCumulatively(
    groups.map((group) => removeTax(group.totalTTC, group.vatRate)),
  );
  const amountsTTC = roundCumulatively(groups.map((group) => group.totalTTC));
  return groups.map((group, index) => ({
    ...group,
    amountHT: amountsHT[index],
    tax: roundMoney(amountsTTC[index] - amountsHT[index]),
    amountTTC: amountsTTC[index],
  }));
}

/** Adds up entries that have an `amountHT`, a `tax` (null if unknown) and an `amountTTC`. */
export function sumAmounts(entries) {
  const sumField = (field) => roundMoney(sumBy(entries, (entry) => entry[field] ?? 0));
  return { amountHT: sumField('amountHT'), tax: sumField('tax'), amountTTC: sumField('amountTTC') };
}
