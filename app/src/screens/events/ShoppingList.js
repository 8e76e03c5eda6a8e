import { useTranslation } from 'react-i18next';

import { EmptyPicture } from '../../artwork/EmptyPicture';
import { AppText, Card, CardList, Columns, EmptyState, Screen, Stat } from '../../components';
import { groupBy, indexById, sumBy } from '../../domain/collections';
import { isOpenEvent } from '../../domain/events';
import { roundMoney } from '../../domain/rounding';
import { useFormat } from '../../hooks/useFormat';
import { OrderFooter } from './OrderFooter';
import { ShoppingRow } from './ShoppingRow';

export function ShoppingList({ event, lines, suppliers, outlayHT, costedHT, orderState }) {
  const { t } = useTranslation('events');
  const format = useFormat();
  const hasLines = lines.length > 0;
  const canOrder = isOpenEvent(event) && hasLines;
  const extraOutlay = roundMoney(outlayHT - roundMoney(costedHT));

  const suppliersById = indexById(suppliers);
  const sections = Array.from(
    groupBy(lines, (line) => line.supplierId),
    ([supplierId, items]) => ({
      key: String(supplierId),
      title: suppliersById.get(supplierId)?.name ?? t('shopping.noSupplier'),
      items,
      outlayHT: sumBy(items, (line) => line.outlayHT),
    }),
  )
    .sort((left, right) => right.outlayHT - left.outlayHT)
    .map((section) => ({ ...section, detail: format.money(section.outlayHT) }));

  const summary = (
    <Card>
      <AppText variant="subheading">{event.name}</AppText>
      <Columns>
        <Stat label={t('shopping.outlay')} value={format.money(outlayHT)} tone="primary" />
        <Stat label={t('shopping.costed')} value={format.money(costedHT)} />
      </Columns>
      {extraOutlay > 0 && (
        <AppText variant="caption" tone="muted">
          {t('shopping.extraOutlay', { amount: format.money(extraOutlay) })}
        </AppText>
      )}
    </Card>
  );

  return (
    <Screen
      title={t('shopping.title')}
      isScrollable={false}
      footer={canOrder ? <OrderFooter eventId={event.id} orderState={orderState} /> : undefined}
    >
      <CardList
        sections={sections}
        getKey={(line) => line.item.id}
        header={hasLines ? summary : undefined}
        empty={
          <EmptyState picture={<EmptyPicture name="orders" />} message={t('shopping.empty')} />
        }
        renderItem={(line) => (
          <ShoppingRow line={line} hasOrderStatus={canOrder && orderState !== 'notAdded'} />
        )}
      />
    </Screen>
  );
}
