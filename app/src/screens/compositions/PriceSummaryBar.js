import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Row } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { BudgetBadge } from './BudgetBadge';

/** The live price on one line, beside the button of `action`. */
export function PriceSummaryBar({ pricing, budget, action }) {
  const { t } = useTranslation('compositions');
  const format = useFormat();
  const caption = pricing ? (
    <AppText variant="caption" tone="muted">
      {t('list.cost', { cost: format.money(pricing.totalCost) })}
    </AppText>
  ) : (
    <AppText variant="caption" tone="error">
      {t('errors.composition_cycle')}
    </AppText>
  );

  return (
    <Row>
      <View style={styles.figures}>
        {pricing && <AppText variant="figure">{format.money(pricing.priceTTC)}</AppText>}
        {budget ? <BudgetBadge budget={budget} /> : caption}
      </View>
      <Button {...action} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { flex: 1 },
  button: { minWidth: 120 },
});
