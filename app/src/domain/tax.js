export function addTax(amountHT, vatRate) {
  return amountHT * (1 + vatRate / 100);
}

export function removeTax(amountTTC, vatRate) {
  return amountTTC / (1 + vatRate / 100);
}

/** @param {number | null} [ownVatRate] The rate of a composition or a fee, if it has one. */
export function getVatRate(settings, ownVatRate) {
  return settings.isVatRegistered ? (ownVatRate ?? settings.vatRate) : 0;
}
