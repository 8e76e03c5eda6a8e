import { parseDate } from './calendar';
import { removeTax } from './tax';

export function isRefund({ qty, totalTTC }) {
  return qty < 0 || totalTTC < 0;
}

/** An event's sales change only through their event. */
export function isEventSale(sale) {
  return sale.source === 'event';
}

function getCostTag(sale) {
  if (sale.compositionId || isEventSale(sale)) return null;
  if (sale.materialCostHT === null) return sale.source === 'import' ? 'unlinked' : 'estimated';
  return sale.source === 'import' ? 'noMaterialCost' : 'oneOff';
}

function getStatusTag(sale) {
  if (sale.isExcluded) return 'excluded';
  return isRefund(sale) ? 'refund' : getCostTag(sale);
}

/** Returns what sets `sale` apart from a manual sale of a composition: its source, then its status. */
export function listSaleTags(sale) {
  return [sale.source === 'manual' ? null : sale.source, getStatusTag(sale)].filter(Boolean);
}

/** Returns sales HT − material cost, or null when the sale is excluded or its cost is unknown. */
export function getSaleMargin(sale) {
  const materialCost = sale.materialCostHT ?? (isRefund(sale) ? 0 : null);
  if (sale.isExcluded || materialCost === null) return null;
  return removeTax(sale.totalTTC, sale.vatRate) - materialCost;
}

/** A backdated sale has no time of its own: its `at` is noon. */
export function hasOwnTime({ date, at }) {
  return at !== parseDate(date, 12).getTime();
}
