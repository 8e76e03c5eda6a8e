import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Banner,
  Button,
  Card,
  ChipRow,
  Columns,
  DateInput,
  Divider,
  QueryView,
  Screen,
  ValueRow,
} from '../../components';
import { loadRangeSummary } from '../../db/sales/loadRecalculationRange';
import { useFormat } from '../../hooks/useFormat';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useRecalculation } from './useRecalculation';

export function RecalculateCostsForm({ presets, today }) {
  const { t } = useTranslation('sales');
  const format = useFormat();
  const recalculateRange = useRecalculation();
  const [{ presetName, ...range }, setSelection] = useState({
    presetName: 'month',
    ...presets.month,
  });
  const query = useStoreQuery(['rangeSummary', range], (db) => loadRangeSummary(db, range), {
    placeholderData: keepPreviousData,
  });
  const presetOptions = Object.keys(presets).map((value) => ({
    value,
    label: t(`recalculate.presets.${value}`),
  }));

  function renderSummary({ saleCount, materialCost, estimatedCost, margin }) {
    if (saleCount === 0) return <Banner message={t('recalculate.noSales')} />;
    return (
      <Card>
        <ValueRow label={t('recalculate.saleCount')} value={format.number(saleCount)} />
        <ValueRow label={t('materialCost')} value={format.money(materialCost + estimatedCost)} />
        <Divider />
        <ValueRow label={t('margin')} value={format.money(margin)} isTotal />
      </Card>
    );
  }

  return (
    <Screen
      title={t('recalculate.title')}
      footer={
        <Button
          label={t('recalculate.action')}
          isDisabled={!query.data?.saleCount}
          onPress={() => recalculateRange(range)}
        />
      }
    >
      <AppText tone="secondary">{t('recalculate.intro')}</AppText>
      <ChipRow
        isWrapping
        options={presetOptions}
        value={presetName}
        onChange={(name) => setSelection({ presetName: name, ...presets[name] })}
      />
      <Columns>
        <DateInput
          label={t('recalculate.start')}
          value={range.start}
          maximumDate={range.end}
          onChange={(start) => setSelection({ ...range, start })}
        />
        <DateInput
          label={t('recalculate.end')}
          value={range.end}
          minimumDate={range.start}
          maximumDate={today}
          onChange={(end) => setSelection({ ...range, end })}
        />
      </Columns>
      <QueryView query={query}>{renderSummary}</QueryView>
      <AppText variant="caption" tone="muted">
        {t('recalculate.note', { tax: format.taxName })}
      </AppText>
    </Screen>
  );
}
