import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DaisyGauge } from '../../artwork/DaisyGauge';
import { AppText, Icon, Touchable } from '../../components';
import { Colors, Spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';

/** The daisy, with `coveredPct` or else `icon` at its centre, and `children` beside it. */
export function GaugeDial({ coveredPct, icon, children, ...touchableProps }) {
  const { t } = useTranslation('dashboard');
  const format = useFormat();

  return (
    <Touchable style={styles.dial} {...touchableProps}>
      <DaisyGauge percent={coveredPct} size={156}>
        {icon ? (
          <Icon name={icon} size={30} color={Colors.gaugeText} />
        ) : (
          <>
            <AppText
              variant={coveredPct < 100 ? 'figure' : 'figureSmall'}
              allowFontScaling={false}
              style={styles.centerText}
            >
              {format.percent(coveredPct)}
            </AppText>
            <AppText
              variant="microStrong"
              allowFontScaling={false}
              style={[styles.centerText, styles.centerLabel]}
            >
              {t('gauge.covered')}
            </AppText>
          </>
        )}
      </DaisyGauge>
      <View style={styles.details}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  dial: { flexDirection: 'row', alignItems: 'center', gap: Spacing.lg },
  centerText: { color: Colors.gaugeText },
  centerLabel: { marginTop: -Spacing.xs },
  details: { flex: 1, gap: Spacing.md },
});
