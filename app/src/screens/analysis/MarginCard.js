import { useTranslation } from 'react-i18next';
import { Card, Divider, Row, Stat } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { MarginChart } from './MarginChart';

export function MarginCard({ analysis }) {
  const { t } = useTranslation('analysis');
  const format = useFormat();
  const { margin, marginPct, salesHT, saleCount, series, period } = analysis;

  return (
    <Card>
      <Stat
        size="large"
        label={t('summary.margin')}
        value={format.money(margin)}
        tone={margin < 0 ? 'error' : 'default'}
      />
      <MarginChart series={series} periodKind={period.kind} />
      <Divider />
      <Row isSpread isWrapping>
        <Stat
          size="small"
          label={t('summary.salesHT', format.taxTerms)}
          value={format.money(salesHT)}
        />
        <Stat size="small" label={t('summary.marginPct')} value={format.percent(marginPct)} />
        <Stat size="small" label={t('summary.saleCount')} value={format.number(saleCount)} />
      </Row>
    </Card>
  );
}
