import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components';
import { Colors, Spacing } from '../../constants/theme';
import { getMonthNumber } from '../../domain/calendar';
import { useFormat } from '../../hooks/useFormat';

const PLOT_HEIGHT = 84;
const MIN_BAR_HEIGHT = 2;
const DAYS_PER_LABEL = 7;

function getAxisLabel(format, periodKind, date, index) {
  if (periodKind === 'year') return format.monthName(getMonthNumber(date), 'narrow');
  if (periodKind === 'week') return format.weekday(date).slice(0, 3);
  return index % DAYS_PER_LABEL === 0 ? String(index + 1) : '';
}

function getBarColor(margin, highestMargin) {
  if (margin === 0) return Colors.track;
  if (margin < 0) return Colors.errorFill;
  return margin === highestMargin ? Colors.primary : Colors.primarySoft;
}

/** One bar for each `{date, margin}` of `series`. A loss extends below the baseline. */
export function MarginChart({ series, periodKind }) {
  const { t } = useTranslation('analysis');
  const format = useFormat();
  const margins = series.map((point) => point.margin);
  const highestMargin = Math.max(0, ...margins);
  const lowestMargin = Math.min(0, ...margins);
  if (highestMargin === lowestMargin) return null;

  const scale = PLOT_HEIGHT / (highestMargin - lowestMargin);
  const bestDate = series.find((point) => point.margin === highestMargin)?.date;
  const formatDate = periodKind === 'year' ? format.month : format.shortDate;

  function getBarStyle(margin) {
    return {
      height: Math.max(MIN_BAR_HEIGHT, Math.abs(margin) * scale),
      marginBottom: (Math.min(0, margin) - lowestMargin) * scale,
      backgroundColor: getBarColor(margin, highestMargin),
    };
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.columns}>
        {series.map(({ date, margin }, index) => (
          <View key={date} style={styles.column}>
            <View style={[styles.bar, getBarStyle(margin)]} />
            <AppText variant="micro" tone="muted" allowFontScaling={false} style={styles.label}>
              {getAxisLabel(format, periodKind, date, index)}
            </AppText>
          </View>
        ))}
      </View>
      {highestMargin > 0 && (
        <AppText variant="captionStrong" tone="primary">
          {t(periodKind === 'year' ? 'chart.bestMonth' : 'chart.bestDay', {
            date: formatDate(bestDate),
            margin: format.wholeMoney(highestMargin),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: Spacing.sm },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, minWidth: 0, alignItems: 'center', gap: Spacing.xs },
  bar: { width: '66%', borderRadius: 4 },
  label: { minWidth: 28, height: 16, textAlign: 'center' },
});
