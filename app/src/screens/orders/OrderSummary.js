import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Card, ListRow, Row, RowCard } from '../../components';
import { Spacing } from '../../constants/theme';
import { toDateString } from '../../domain/calendar';
import { useFormat } from '../../hooks/useFormat';
import { OrderStatusBadge } from './OrderStatusBadge';
import { useLinesSummary } from './useLinesSummary';

export function OrderSummary({ order, supplier, lines, purchase }) {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const navigation = useNavigation();
  const outlaySummary = useLinesSummary(lines);
  // The outlay uses today's prices, which say nothing about a closed order.
  const summary = order.status === 'sent' ? outlaySummary : t('itemCount', { count: lines.length });
  return (
    <>
      <Card gap={Spacing.xs}>
        <Row isSpread isWrapping>
          <AppText variant="caption" tone="muted">
            {t('sentOn', { date: format.date(toDateString(order.sentAt)) })}
          </AppText>
          <OrderStatusBadge status={order.status} />
        </Row>
        <AppText variant="figure">{supplier?.name ?? t('noSupplier')}</AppText>
        <AppText variant="bodySmall" tone="secondary">
          {summary}
        </AppText>
        {supplier?.contact ? (
          <AppText variant="bodySmall" tone="secondary" selectable>
            {supplier.contact}
          </AppText>
        ) : null}
      </Card>
      {purchase && (
        <RowCard>
          <ListRow
            icon="receipt-outline"
            title={t('detail.purchase', { date: format.shortDate(purchase.date) })}
            onPress={() => navigation.navigate('PurchaseDetail', { id: purchase.id })}
          />
        </RowCard>
      )}
    </>
  );
}
