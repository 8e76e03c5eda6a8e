import { useTranslation } from 'react-i18next';

import { AppText, Badge, Card, Row } from '../../components';
import { Spacing } from '../../constants/theme';
import { roundTo } from '../../domain/rounding';
import { useFormat } from '../../hooks/useFormat';
import { PriceChart } from './PriceChart';

/** Takes the result of `getPriceTrend`. */
export function PriceHistoryCard({ unit, points, changePct }) {
  const { t } = useTranslation('catalogue');
  const format = useFormat();

  function renderChange() {
    if (roundTo(changePct) === 0) return <Badge label={t('history.stable')} tone="neutral" />;
    const label = t('history.change', { change: format.signedPercent(changePct) });
    return <Badge label={label} tone={changePct > 0 ? 'warning' : 'good'} />;
  }

  function describeShortHistory() {
    if (points.length === 0) return t('history.empty');
    const [{ date, unitPrice }] = points;
    const price = t(`perUnit.${unit}`, { price: format.unitPrice(unitPrice) });
    return t('history.single', { price, date: format.longDate(date) });
  }

  return (
    <Card>
      <Row isSpread isWrapping gap={Spacing.sm}>
        <AppText role="heading" variant="bodyStrong">
          {t('history.title')}
        </AppText>
        {changePct !== null && renderChange()}
      </Row>
      {points.length > 1 ? (
        <PriceChart points={points} />
      ) : (
        <AppText variant="bodySmall" tone="secondary">
          {describeShortHistory()}
        </AppText>
      )}
    </Card>
  );
}
