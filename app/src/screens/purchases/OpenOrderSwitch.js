import { useTranslation } from 'react-i18next';

import { RowCard, SwitchRow } from '../../components';
import { findReceivableOrder } from '../../db/purchases/purchaseLookups';
import { toDateString } from '../../domain/calendar';
import { useFormat } from '../../hooks/useFormat';
import { useStoreQuery } from '../../hooks/useStoreQuery';

/**
 * Lets the user keep the supplier's order open. Renders nothing when there is no such order.
 * @param {object} props
 * @param {object} props.lookup The second parameter of `findReceivableOrder`.
 * @param {boolean} props.value Whether the purchase receives the order.
 */
export function OpenOrderSwitch({ lookup, value, onChange }) {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const { data: order } = useStoreQuery(['receivableOrder', lookup], (db) =>
    findReceivableOrder(db, lookup),
  );
  if (!order) return null;

  return (
    <RowCard>
      <SwitchRow
        icon="cart-outline"
        title={t('form.receiveOrder')}
        subtitle={t('form.orderSummary', {
          date: format.shortDate(toDateString(order.sentAt)),
          count: order.lines.length,
        })}
        value={value}
        onChange={onChange}
      />
    </RowCard>
  );
}
