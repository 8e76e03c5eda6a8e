import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components';
import { Colors, Radius, Spacing } from '../../constants/theme';
import { EVENT_STEPS } from '../../domain/events';

/** The steps of an event on a HeroCard, filled up to `status`. */
export function StatusSteps({ status }) {
  const { t } = useTranslation('events');
  const currentIndex = EVENT_STEPS.indexOf(status);

  return (
    <View
      accessible
      aria-label={t('detail.status', { status: t(`status.${status}`) })}
      style={styles.steps}
    >
      {EVENT_STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View
            style={[
              styles.bar,
              index < currentIndex && styles.completedBar,
              index === currentIndex && styles.currentBar,
            ]}
          />
          <AppText variant={index === currentIndex ? 'microStrong' : 'micro'} tone="onPrimary">
            {t(`status.${step}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: Spacing.xs },
  step: { flex: 1, gap: Spacing.xs },
  bar: { height: 6, borderRadius: Radius.pill, backgroundColor: Colors.onPrimaryFaint },
  completedBar: { backgroundColor: Colors.onPrimary },
  currentBar: { backgroundColor: Colors.gaugeCentre },
});
