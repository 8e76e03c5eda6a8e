import { useTranslation } from 'react-i18next';
import { AppText, Card, Divider, Stat, ValueRow } from '../../components';
import { useSettings } from '../../context/SettingsContext';
import { roundMoney } from '../../domain/rounding';
import { useFormat } from '../../hooks/useFormat';

const RATE_DECIMALS = 2;

/** The net in pocket, then each line of its calculation. */
export function NetStatement({ statement, period, isProjected = false }) {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const { chargeRate, turnoverChargeRate } = useSettings();
  const isLoss = roundMoney(statement.net) < 0;
  const tone = isLoss ? 'error' : 'good';

  function renderDeduction(field, rate) {
    const label = t(`net.lines.${field}`, { rate: format.percent(rate, RATE_DECIMALS) });
    return <ValueRow label={label} value={format.money(-statement[field])} />;
  }

  function renderTotal(field, valueTone) {
    return (
      <>
        <Divider />
        <ValueRow
          isTotal
          label={t(`net.lines.${field}`)}
          value={format.money(statement[field])}
          tone={valueTone}
        />
      </>
    );
  }

  return (
    <>
      <Card>
        <Stat
          size="large"
          label={
            isProjected
              ? t('net.expectedBy', { date: format.shortDate(period.end) })
              : t('net.afterEverything')
          }
          value={format.wholeMoney(statement.net)}
          tone={tone}
          caption={t(`net.explanation.${period.kind}`)}
        />
      </Card>
      <Card>
        <ValueRow
          label={t('net.lines.salesHT', format.taxTerms)}
          value={format.money(statement.salesHT)}
        />
        {renderDeduction('materialCost')}
        {statement.estimatedCost > 0 && renderDeduction('estimatedCost')}
        {renderTotal('margin')}
        {renderDeduction('fixedCosts')}
        {turnoverChargeRate > 0 && renderDeduction('turnoverCharges', turnoverChargeRate)}
        {renderTotal('profit')}
        {renderDeduction('profitCharges', chargeRate)}
        {isLoss && (
          <AppText variant="caption" tone="muted">
            {t('net.noChargesOnLoss')}
          </AppText>
        )}
        {renderTotal('net', tone)}
      </Card>
    </>
  );
}
