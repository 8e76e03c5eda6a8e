import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, MarginBadge, Row, StackedBar, Stat } from '../../components';
import { Colors, Spacing } from '../../constants/theme';
import { useSettings } from '../../context/SettingsContext';
import { getDisplayedTax } from '../../domain/priceParts';
import { capitalize } from '../../formatting/capitalize';
import { useFormat } from '../../hooks/useFormat';
import { BudgetBadge } from './BudgetBadge';

/** The panel is pinned over the recipe, so its figures follow the system text size less far. */
const MAXIMUM_FONT_SCALE = 1.15;

/** The selling price, and how it divides into materials, labour, margin and tax. */
export function PriceFigures({ pricing, budget }) {
  const { t } = useTranslation('compositions');
  const format = useFormat();
  const { isVatRegistered } = useSettings();
  const { fontScale } = useWindowDimensions();
  const { marginAfterLabour, marginAfterLabourPct } = pricing;
  const taxValues = { ...format.taxTerms, rate: format.percent(pricing.vatRate, 3) };

  const segments = [
    { value: pricing.materialCost, color: Colors.primary },
    { value: pricing.labourCost, color: Colors.primarySoft },
    { value: marginAfterLabour, color: Colors.goodFill },
    { value: getDisplayedTax(pricing), color: Colors.neutralFill },
  ];
  const amounts = {
    materials: pricing.materialCost,
    withLabour: pricing.totalCost,
    marginAfterLabour,
    ...(isVatRegistered && { priceHT: pricing.priceHT }),
  };
  const hasAmounts = segments.some(({ value }) => value > 0);

  return (
    <View testID="price-figures" style={styles.figures}>
      <View>
        <Row isSpread isWrapping gap={Spacing.xs}>
          <AppText variant="caption" tone="muted">
            {t(isVatRegistered ? 'figures.priceTTC' : 'figures.priceTTC_untaxed', taxValues)}
          </AppText>
          {budget && <BudgetBadge budget={budget} />}
        </Row>
        <Row isSpread isWrapping gap={0}>
          <AppText variant="display" aria-live="polite" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
            {format.money(pricing.priceTTC)}
          </AppText>
          <MarginBadge
            marginPct={marginAfterLabourPct}
            label={t('figures.marginPct', { rate: format.percent(marginAfterLabourPct) })}
          />
        </Row>
      </View>
      {hasAmounts && (
        <>
          <StackedBar segments={segments} />
          <Row isSpread gap={Spacing.sm} style={styles.amounts}>
            {Object.entries(amounts).map(([key, amount]) => (
              <Stat
                key={key}
                size="small"
                label={capitalize(t(`figures.${key}`, taxValues))}
                value={format.money(amount)}
                tone={amount < 0 ? 'error' : 'default'}
                maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
                style={fontScale > 1 && styles.equalColumn}
              />
            ))}
          </Row>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: Spacing.sm },
  amounts: { alignItems: 'flex-end' },
  // With large text, the longest label would otherwise take the width that the amounts need.
  equalColumn: { flex: 1 },
});
