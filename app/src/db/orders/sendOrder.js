import fieldLimits from '../../api/fieldLimits.json';
import { AppError } from '../../domain/AppError';
import { deriveId } from '../../domain/deriveId';
import { getOrderId } from '../../domain/orderForm';
import { mergeOrderLines } from '../../domain/ordering';
import { saveSentOrder, updateOrder } from '../orderRepository';
import { groupByDraftId, removeFormLines, restoreFormLines } from './formLines';

const MAXIMUM_LINE_COUNT = fieldLimits.Order.lines.maxItems;

/** A line at 0 is not sent, and stays on the form. */
function listSentLines(group) {
  return group.formLines.filter((line) => line.qty > 0);
}

export function assertOrderSize({ lines }) {
  if (lines.length <= MAXIMUM_LINE_COUNT) return;
  const message = `lines.length is ${lines.length}, above the limit of ${MAXIMUM_LINE_COUNT}`;
  throw new AppError('order_too_long', message, { limit: MAXIMUM_LINE_COUNT });
}

/**
 * Saves the group as one sent order, and moves its event lines from their drafts to event parts.
 * @param {import('../../domain/orderForm').SupplierGroup} group
 */
export async function markOrderSent(db, group) {
  assertOrderSize(group);
  const id = getOrderId(group);
  const supplierId = group.supplier?.id ?? null;
  const sentLines = listSentLines(group);

  for (const [draftId, lines] of groupByDraftId(sentLines)) {
    await saveSentOrder(db, {
      id: deriveId('eventPart', id, draftId),
      supplierId,
      eventId: lines[0].draft.event.id,
      lines: mergeOrderLines(lines),
    });
  }
  await removeFormLines(db, sentLines);
  return saveSentOrder(db, { id, supplierId, lines: mergeOrderLines(sentLines) });
}

/** Reverts `markOrderSent`. */
export async function undoOrderSent(db, group) {
  await updateOrder(db, getOrderId(group), { deleted: true });
  await restoreFormLines(db, listSentLines(group));
}
