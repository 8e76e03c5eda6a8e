import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, ListRow } from '../../components';
import { buildSupplierGroups, countLowItems } from '../../domain/orderForm';
import { ItemPickerSheet } from '../catalogue/ItemPickerSheet';
import { SupplierPickerSheet } from '../suppliers/SupplierPickerSheet';
import { EventHeader } from './EventHeader';
import { FormLineRow } from './FormLineRow';
import { FormSummary } from './FormSummary';
import { NothingToOrder } from './NothingToOrder';
import { OrderMailSheet } from './OrderMailSheet';
import { OrderRow } from './OrderRow';
import { SupplierActions } from './SupplierActions';
import { SupplierHeader } from './SupplierHeader';

const ADD_ITEM_ENTRY = { id: 'addItem' };

function buildGroupSection(group) {
  const lineEntries = group.formLines.flatMap((line, index, lines) => {
    const lineEntry = { id: line.key, group, line };
    const event = line.draft?.event;
    const isFirstEventLine = event && event !== lines[index - 1]?.draft?.event;
    return isFirstEventLine ? [{ id: `event/${line.key}`, event }, lineEntry] : [lineEntry];
  });
  return { key: group.supplier?.id ?? 'none', items: [{ id: 'header', group }, ...lineEntries] };
}

function listShopItemIds(groups) {
  const lines = groups.flatMap((group) => group.formLines);
  return lines.filter((line) => !line.draft).map((line) => line.itemId);
}

export function OrderForm({ form, actions }) {
  const { t } = useTranslation('orders');
  const groups = useMemo(() => buildSupplierGroups(form), [form]);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const openItemPicker = () => setSheet({ type: 'item' });
  const { contactDetails, openOrders } = form;
  const lowCounts = countLowItems(form);
  const hasLines = groups.length > 0;

  function renderEntry({ id, order, event, group, line }) {
    if (id === ADD_ITEM_ENTRY.id) {
      return (
        <ListRow
          icon="add"
          iconTone="primary"
          title={t('form.addItem')}
          titleTone="primary"
          hasChevron={false}
          onPress={openItemPicker}
        />
      );
    }
    if (order) return <OrderRow order={order} />;
    if (event) return <EventHeader event={event} />;
    if (!line) {
      return (
        <SupplierHeader group={group} onChoose={() => setSheet({ type: 'supplier', group })} />
      );
    }
    return (
      <>
        <FormLineRow line={line} onChange={actions.setPackCount} onRemove={actions.removeLine} />
        {line === group.formLines.at(-1) && (
          <SupplierActions
            group={group}
            contactDetails={contactDetails}
            onMail={() => setSheet({ type: 'mail', group })}
            onMarkSent={() => actions.markSent(group)}
          />
        )}
      </>
    );
  }

  function selectItem(item) {
    closeSheet();
    actions.addItem(item);
  }

  function selectSupplier(supplier) {
    closeSheet();
    actions.setSupplier(sheet.group, supplier);
  }

  const openOrderEntries = openOrders.map((order) => ({ id: order.id, order }));
  const emptyState = <NothingToOrder {...lowCounts} onAdd={openItemPicker} />;
  const header = hasLines ? (
    <FormSummary groups={groups} {...lowCounts} />
  ) : (
    openOrders.length > 0 && emptyState
  );
  return (
    <>
      <CardList
        sections={[
          ...groups.map(buildGroupSection),
          { items: hasLines ? [ADD_ITEM_ENTRY] : [] },
          { title: t('status.sent'), items: openOrderEntries },
        ]}
        renderItem={renderEntry}
        header={header}
        empty={emptyState}
      />
      {sheet?.type === 'item' && (
        <ItemPickerSheet
          excludedIds={listShopItemIds(groups)}
          onSelect={selectItem}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'supplier' && (
        <SupplierPickerSheet onSelect={selectSupplier} onClose={closeSheet} />
      )}
      {sheet?.type === 'mail' && (
        <OrderMailSheet group={sheet.group} contactDetails={contactDetails} onClose={closeSheet} />
      )}
    </>
  );
}
