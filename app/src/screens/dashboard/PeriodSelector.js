import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Icon, Row, SegmentedControl, Touchable } from '../../components';
import { Sizes, Spacing } from '../../constants/theme';
import { PeriodPickerSheet } from './PeriodPickerSheet';
import { usePeriodLabel } from './usePeriodLabel';

const KINDS = ['week', 'month', 'year'];
const MIN_WIDE_WINDOW_WIDTH = 390;

/** A longer label takes smaller type, so that the control beside it never moves. */
function getLabelProps(label, windowWidth) {
  if (label.length <= 7) return { variant: 'title', numberOfLines: 1 };
  if (label.length <= 9) {
    const variant = windowWidth < MIN_WIDE_WINDOW_WIDTH ? 'heading' : 'figureSmall';
    return { variant, numberOfLines: 1 };
  }
  return { variant: 'heading', numberOfLines: 2 };
}

/**
 * Takes the `selection` of usePeriodQuery. The period's name opens the list of earlier ones.
 * With large text, the control moves under a name that does not fit beside it.
 */
export function PeriodSelector({ period, currentPeriod, onKindChange, onPeriodChange, style }) {
  const { t } = useTranslation('dashboard');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const label = usePeriodLabel(currentPeriod)(period);

  function handleSelect(newPeriod) {
    setIsPickerOpen(false);
    onPeriodChange(newPeriod);
  }

  return (
    <Row isSpread isWrapping={fontScale > 1} gap={Spacing.xs} style={style}>
      <Touchable
        accessibilityLabel={t('period.change', { period: label })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <AppText adjustsFontSizeToFit {...getLabelProps(label, width)} style={styles.label}>
          {label}
        </AppText>
        <Icon name="chevron-down" size={16} tone="primary" />
      </Touchable>
      <SegmentedControl
        label={t('period.length')}
        options={KINDS.map((kind) => ({ value: kind, label: t(`periods.${kind}`) }))}
        value={period.kind}
        onChange={onKindChange}
      />
      {isPickerOpen && (
        <PeriodPickerSheet
          period={period}
          currentPeriod={currentPeriod}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: Sizes.touchTarget + Spacing.xs,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
  label: { flexShrink: 1 },
});
