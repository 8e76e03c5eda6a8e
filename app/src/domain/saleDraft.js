import { pickChangedFields } from './pickChangedFields';
import { roundMoney } from './rounding';
import { isRefund } from './saleKinds';

/**
 * The values of the sale form. `qty` and `totalTTC` are never negative: `isRefund` holds the sign.
 * @typedef {object} SaleDraft
 * @property {string | null} compositionId
 * @property {string} rawName
 * @property {number} vatRate
 * @property {number} qty
 * @property {number | null} totalTTC
 * @property {string} date
 * @property {boolean} isRefund
 */

/** The price that a customer pays for one composition: the displayed one, to the cent. */
export function getSellingPrice(pricing) {
  return roundMoney(pricing.priceTTC);
}

/** @returns {SaleDraft} */
export function createSaleDraft(sale) {
  const { compositionId = null, rawName = '', qty = 1, totalTTC = null, vatRate, date } = sale;
  return {
    compositionId,
    rawName,
    vatRate,
    date,
    qty: Math.abs(qty),
    totalTTC: totalTTC === null ? null : Math.abs(totalTTC),
    isRefund: isRefund({ qty, totalTTC }),
  };
}

/** Returns the sale fields of `draft`. A composition supplies its own name and tax rate. */
export function toSaleFields(draft) {
  const { compositionId, date, rawName, vatRate } = draft;
  const applySign = (value) => (draft.isRefund ? 0 - value : value);
  return {
    compositionId,
    date,
    qty: applySign(draft.qty),
    totalTTC: applySign(roundMoney(draft.totalTTC)),
    ...(!compositionId && { rawName: rawName.trim(), vatRate }),
  };
}

export function getSaleChanges(initialDraft, draft) {
  return pickChangedFields(toSaleFields(initialDraft), toSaleFields(draft));
}
