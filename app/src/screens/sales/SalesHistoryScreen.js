import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPicture } from '../../artwork/EmptyPicture';
import { CardList, DateInput, EmptyState, LoadingState, QueryView, Screen } from '../../components';
import { loadSalesHistory } from '../../db/sales/loadSalesHistory';
import { shiftDate } from '../../domain/calendar';
import { capitalize } from '../../formatting/capitalize';
import { useFormat } from '../../hooks/useFormat';
import { usePagedStoreQuery } from '../../hooks/usePagedStoreQuery';
import { SaleRow } from './SaleRow';
import { useSaleDeletion } from './useSaleDeletion';

export function SalesHistoryScreen({ navigation }) {
  const { t } = useTranslation('sales');
  const format = useFormat();
  const { deleteRecord } = useSaleDeletion();
  const [endDate, setEndDate] = useState(null);
  const { query, loadMore } = usePagedStoreQuery(['salesHistory', endDate], (db, limit) =>
    loadSalesHistory(db, { limit, endDate }),
  );
  const addAction = { label: t('history.add'), onPress: () => navigation.navigate('SaleForm') };

  function formatDay(date, today) {
    if (date === today) return t('days.today');
    if (date === shiftDate(today, -1)) return t('days.yesterday');
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return isThisYear ? capitalize(format.weekdayDate(date)) : format.longDate(date);
  }

  function renderHistory({ days, today, hasMore }) {
    const dateFilter = (
      <DateInput
        label={t('history.endDate')}
        placeholder={t('days.today')}
        value={endDate}
        maximumDate={today}
        isClearable
        onChange={setEndDate}
      />
    );
    return (
      <CardList
        header={days.length > 0 || endDate ? dateFilter : undefined}
        sections={days.map(({ date, sales, totalTTC }) => ({
          key: date,
          title: formatDay(date, today),
          detail: format.money(totalTTC),
          items: sales,
        }))}
        renderItem={(sale) => <SaleRow sale={sale} figure="total" onDelete={deleteRecord} />}
        onEndReached={loadMore}
        footer={hasMore ? <LoadingState /> : undefined}
        empty={
          <EmptyState
            picture={<EmptyPicture name={endDate ? 'search' : 'sales'} />}
            message={t(endDate ? 'history.noResults' : 'history.empty')}
            action={addAction}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={t('history.title')}
      isScrollable={false}
      action={{ ...addAction, icon: 'add', isIconOnly: true }}
    >
      <QueryView query={query}>{renderHistory}</QueryView>
    </Screen>
  );
}
