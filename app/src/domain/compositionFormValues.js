import { pickChangedFields } from './pickChangedFields';
import { removeNoise, roundMoney } from './rounding';
import { addTax, getVatRate, removeTax } from './tax';

/**
 * The editor's fields. `priceBasis` names the price that is saved: the one that the user typed, or
 * `exactPriceHT` until then. The other own prices follow it, rounded for display.
 * @typedef {object} CompositionFormValues
 * @property {string} name
 * @property {'product' | 'base'} kind
 * @property {object[]} lines
 * @property {number} labourMinutes
 * @property {boolean} hasOwnPrice
 * @property {'exactPriceHT' | 'ownPriceHT' | 'ownPriceTTC'} priceBasis
 * @property {number | null} exactPriceHT The stored or calculated price, unrounded.
 * @property {number | null} ownPriceHT
 * @property {number | null} ownPriceTTC
 * @property {number | null} vatRate Null follows the shop's rate.
 * @property {number | null} budgetTTC Never saved.
 */

function isWholeCents(amount) {
  return roundMoney(amount) === removeNoise(amount);
}

/** Returns both own prices, rounded for display, or nulls for a null `priceHT`. */
export function toOwnPrices(priceHT, vatRate) {
  if (priceHT === null) return { ownPriceHT: null, ownPriceTTC: null };
  return { ownPriceHT: roundMoney(priceHT), ownPriceTTC: roundMoney(addTax(priceHT, vatRate)) };
}

/** @returns {CompositionFormValues} */
export function toFormValues(composition, settings) {
  const { name, kind, lines, labourMinutes, priceOverrideHT, vatRate } = composition;
  const values = {
    name,
    kind,
    lines,
    labourMinutes,
    vatRate,
    hasOwnPrice: priceOverrideHT !== null,
    priceBasis: 'ownPriceTTC',
    exactPriceHT: priceOverrideHT,
    ...toOwnPrices(priceOverrideHT, getVatRate(settings, vatRate)),
    budgetTTC: null,
  };
  if (priceOverrideHT === null) return values;
  // A price typed before tax, or at an earlier rate, is not a whole number of cents with tax.
  return isWholeCents(addTax(priceOverrideHT, getVatRate(settings, vatRate)))
    ? values
    : { ...values, priceBasis: 'exactPriceHT' };
}

function getPriceOverrideHT(values, settings) {
  const price = values[values.priceBasis];
  if (!values.hasOwnPrice || price === null) return null;
  if (values.priceBasis !== 'ownPriceTTC') return price;
  return removeTax(price, getVatRate(settings, values.vatRate));
}

/** Returns the data of a Composition record. */
export function toComposition(values, settings) {
  const { name, kind, lines, labourMinutes, vatRate } = values;
  const priceOverrideHT = getPriceOverrideHT(values, settings);
  return { name: name.trim(), kind, lines, labourMinutes, priceOverrideHT, vatRate };
}

/** Returns the fields of the Composition record that differ between two sets of form values. */
export function getCompositionChanges(initialValues, values, settings) {
  return pickChangedFields(toComposition(initialValues, settings), toComposition(values, settings));
}
