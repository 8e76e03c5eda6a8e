import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, OptionCard } from '../../components';
import { Spacing } from '../../constants/theme';
import { useSettings } from '../../context/SettingsContext';
import { getMonthlyPrice } from '../../domain/plans';
import { useFormat } from '../../hooks/useFormat';

export function PlanCard({ plan, savingPct, isSelected, onPress }) {
  const { t } = useTranslation('premium');
  const format = useFormat({ ...useSettings(), currency: plan.currency });
  const monthlyPrice = format.money(getMonthlyPrice(plan));

  return (
    <OptionCard
      title={t(`plans.${plan.period}.title`)}
      description={t(`plans.${plan.period}.description`, { monthlyPrice })}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
      trailing={
        <View style={styles.price}>
          <AppText variant="heading">{format.money(plan.price)}</AppText>
          {savingPct > 0 && (
            <Badge tone="good" label={t('plans.saving', { saving: format.percent(savingPct) })} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: Spacing.md },
  price: { alignItems: 'flex-end', gap: 2 },
});
