import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';
import { roundTo } from '../../domain/rounding';
import { useFormat } from '../../hooks/useFormat';

export function SeasonalPriceBadge({ changePct }) {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  if (changePct === null) return <Badge label={t('seasonal.noTrend')} />;
  if (roundTo(changePct) === 0) return <Badge label={t('seasonal.stable')} />;

  return (
    <Badge
      tone={changePct < 0 ? 'good' : 'warning'}
      label={t('seasonal.change', { change: format.signedPercent(changePct) })}
    />
  );
}
