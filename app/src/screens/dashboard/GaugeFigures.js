import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Stat } from '../../components';
import { useFormat } from '../../hooks/useFormat';

const NO_VALUE = '—';

export function GaugeFigures({ result: { gauge, isPast } }) {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const { status, date } = gauge.breakEven;
  const surplus = gauge.margin - gauge.fixedCosts;
  const outcome = isPast
    ? { label: t(surplus < 0 ? 'gauge.shortfall' : 'gauge.surplus'), amount: Math.abs(surplus) }
    : { label: t('gauge.projection'), amount: status === 'noSales' ? null : gauge.projection };

  return (
    <>
      {status === 'notReached' ? (
        <View>
          <AppText variant="caption" tone="onPrimaryMuted">
            {t('gauge.breakEven')}
          </AppText>
          <AppText variant="heading" tone="onPrimary">
            {t('gauge.notReached')}
          </AppText>
        </View>
      ) : (
        <Stat
          tone="onPrimary"
          label={t(status === 'reached' ? 'gauge.breakEvenReached' : 'gauge.breakEven')}
          value={date ? format.shortDate(date) : NO_VALUE}
        />
      )}
      <View>
        <AppText variant="caption" tone="onPrimaryMuted">
          {outcome.label}
        </AppText>
        <AppText variant="figureSmall" tone="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
          {format.wholeMoney(outcome.amount)}
        </AppText>
      </View>
    </>
  );
}
