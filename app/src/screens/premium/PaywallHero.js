import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DaisyMark } from '../../artwork/DaisyMark';
import { AppText, HeroCard, HeroFooter, Row } from '../../components';
import { Colors, Spacing } from '../../constants/theme';
import { toDateString } from '../../domain/calendar';
import { TRIAL_DAY_COUNT } from '../../domain/entitlement';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useFormat } from '../../hooks/useFormat';

export function PaywallHero({ feature }) {
  const { t } = useTranslation('premium');
  const format = useFormat();
  const { isPremium, status, endsAt, remainingDayCount } = useEntitlement();
  const lockedKey = feature ? `features.${feature}` : 'hero.locked';
  const textKey = isPremium ? `hero.${status}` : lockedKey;

  function getStatusText() {
    if (status === 'trial' && remainingDayCount === 0) return t('status.lastTrialDay');
    if (status === 'subscribed' && endsAt === null) return t('status.unlimited');
    const date = endsAt && format.longDate(toDateString(endsAt));
    return t(`status.${status}`, {
      date,
      count: remainingDayCount ?? undefined,
      dayCount: TRIAL_DAY_COUNT,
    });
  }

  return (
    <HeroCard>
      <Row gap={Spacing.lg}>
        <DaisyMark size={88} petalColor={Colors.onPrimary} />
        <View style={styles.texts}>
          <AppText role="heading" variant="figureSmall" tone="onPrimary">
            {t(`${textKey}.title`)}
          </AppText>
          <AppText variant="bodySmall" tone="onPrimaryMuted">
            {t(`${textKey}.description`)}
          </AppText>
        </View>
      </Row>
      <HeroFooter>
        <AppText variant="captionStrong" tone="onPrimary">
          {getStatusText()}
        </AppText>
      </HeroFooter>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: Spacing.xs },
});
