import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Row, Stat } from '../../components';
import { useSettings } from '../../context/SettingsContext';
import { useFormat } from '../../hooks/useFormat';

/** From this amount, three figures with cents no longer fit on a small phone. */
const WHOLE_AMOUNT_THRESHOLD = 1000;

export function TodayTotalsCard({ summary }) {
  const { t } = useTranslation('sales');
  const format = useFormat();
  const { isVatRegistered } = useSettings();
  const { totalTTC, margin, saleCount, unlinkedSalesHT } = summary;
  const formatAmount =
    Math.abs(totalTTC) < WHOLE_AMOUNT_THRESHOLD ? format.money : format.wholeMoney;

  return (
    <Card>
      <Row isSpread>
        <Stat
          label={isVatRegistered ? t('today.total', format.taxTerms) : t('days.today')}
          value={formatAmount(totalTTC)}
        />
        <Stat
          label={t(unlinkedSalesHT > 0 ? 'today.estimatedMargin' : 'margin')}
          value={formatAmount(margin)}
          tone={margin < 0 ? 'error' : 'good'}
        />
        <Stat label={t('title')} value={format.number(saleCount)} style={styles.count} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 0 },
});
