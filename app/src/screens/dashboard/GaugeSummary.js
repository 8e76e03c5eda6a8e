import { Trans, useTranslation } from 'react-i18next';
import { AppText } from '../../components';
import { useFormat } from '../../hooks/useFormat';

export function GaugeSummary({ result: { gauge, period, today, lastSaleDate } }) {
  const { t } = useTranslation('dashboard');
  const format = useFormat();

  function getRecordedText() {
    if (gauge.breakEven.status === 'noSales') return t('gauge.recorded.none');
    if (lastSaleDate > period.end) return t('gauge.recorded.wholePeriod');
    if (lastSaleDate === today) return t('gauge.recorded.today');
    return t('gauge.recorded.date', { date: format.shortDate(lastSaleDate) });
  }

  return (
    <>
      <AppText variant="caption" tone="onPrimaryMuted">
        <Trans
          t={t}
          i18nKey="gauge.summary"
          values={{
            margin: format.wholeMoney(gauge.margin),
            fixedCosts: format.wholeMoney(gauge.fixedCosts),
          }}
          components={{ amount: <AppText variant="captionStrong" tone="onPrimary" /> }}
        />
      </AppText>
      <AppText variant="caption" tone="onPrimaryMuted">
        {getRecordedText()}
      </AppText>
    </>
  );
}
