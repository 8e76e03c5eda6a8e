import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, LoadingState } from '../../components';
import { Spacing } from '../../constants/theme';
import { getSavingPct } from '../../domain/plans';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { PlanCard } from './PlanCard';

export function PlanList({ query, selectedPlan, onSelect }) {
  const { t } = useTranslation('premium');
  const getErrorMessage = useErrorMessage('premium');
  const { data: plans, error } = query;

  if (!plans && error) {
    const canRetry = error.code !== 'billing_unavailable';
    const action = canRetry ? { label: t('actions.retry'), onPress: () => query.refetch() } : null;
    return <Banner tone="warning" message={getErrorMessage(error)} action={action} />;
  }
  if (!plans) return <LoadingState message={t('plans.loading')} />;

  return (
    <View role="radiogroup" accessibilityLabel={t('plans.label')} style={styles.list}>
      {plans.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          savingPct={getSavingPct(plan, plans)}
          isSelected={plan.id === selectedPlan?.id}
          onPress={() => onSelect(plan)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: Spacing.sm },
});
