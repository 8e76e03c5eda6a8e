import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import { Radius, Sizes, Spacing, StatusTones } from '../../constants/theme';
import { useSyncSummary } from './useSyncSummary';

const VISIBLE_KEYS = ['offlinePending', 'rejected', 'updateRequired'];

/** One line that opens SyncStatus. It renders nothing unless sync needs attention. */
export function SyncBanner() {
  const { t } = useTranslation('more');
  const navigation = useNavigation();
  const { key, count, icon, tone } = useSyncSummary();
  if (!VISIBLE_KEYS.includes(key)) return null;

  // Working offline is normal, so it gets no warning colour here.
  const bannerTone = key === 'offlinePending' ? 'neutral' : tone;
  return (
    <Touchable
      style={[styles.banner, { backgroundColor: StatusTones[bannerTone].tint }]}
      onPress={() => navigation.navigate('SyncStatus')}
    >
      <Icon name={icon} tone={bannerTone} />
      <AppText variant="label" tone={bannerTone} style={styles.text}>
        {t(`sync.${key}`, { count })}
      </AppText>
      <Icon name="chevron-forward" size={18} tone={bannerTone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: Sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Sizes.rowInset,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.control,
  },
  text: { flex: 1 },
});
