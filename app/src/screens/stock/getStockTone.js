import { getStockStatus } from '../../domain/stock';

const TONE_BY_STATUS = { negative: 'error', low: 'warning', ok: 'good' };

export function getStockTone(item) {
  const status = getStockStatus(item);
  return status === 'ok' && item.stockQty === 0 ? 'neutral' : TONE_BY_STATUS[status];
}
