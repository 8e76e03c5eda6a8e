import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Divider, SectionHeader, ValueRow } from '../../components';
import { Spacing } from '../../constants/theme';
import { listBreakdownRows } from '../../documents/listBreakdownRows';
import { getEffectiveCoefficients } from '../../domain/priceParts';
import { useFormat } from '../../hooks/useFormat';

export function PriceBreakdown({ editor: { composition, pricing, costing } }) {
  const { t } = useTranslation('compositions');
  const format = useFormat();
  const { settings } = costing;
  const rows = listBreakdownRows({ t, format }, { composition, pricing, settings });
  const coefficients = getEffectiveCoefficients(pricing);

  return (
    <>
      <SectionHeader title={t('breakdown.title')} />
      <Card gap={Spacing.sm}>
        {rows.map((row) => (
          <Fragment key={row.label}>
            {row.isTotal && <Divider />}
            <ValueRow {...row} />
          </Fragment>
        ))}
        {coefficients && (
          <AppText variant="caption" tone="muted">
            {t('breakdown.coefficient', {
              coefficientHT: format.number(coefficients.coefficientHT),
              coefficientTTC: format.number(coefficients.coefficientTTC),
              ...format.taxTerms,
              context: settings.isVatRegistered ? undefined : 'untaxed',
            })}
          </AppText>
        )}
      </Card>
    </>
  );
}
