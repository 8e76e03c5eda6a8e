import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Chip, Columns } from '../../components';
import { Spacing } from '../../constants/theme';
import { capitalize } from '../../formatting/capitalize';
import { useFormat } from '../../hooks/useFormat';

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** A chip for each month. `value` is an array of month numbers. */
export function SeasonInput({ value, onChange }) {
  const { t } = useTranslation('catalogue');
  const format = useFormat();

  function toggleMonth(month) {
    onChange(value.includes(month) ? value.filter((other) => other !== month) : [...value, month]);
  }

  return (
    <>
      <AppText variant="caption" tone="muted">
        {t('form.seasonHint')}
      </AppText>
      <Columns count={4} gap={Spacing.sm}>
        {MONTHS.map((month) => (
          <Chip
            key={month}
            label={capitalize(format.monthName(month, 'short'))}
            accessibilityLabel={format.monthName(month)}
            isSelected={value.includes(month)}
            onPress={() => toggleMonth(month)}
            style={styles.chip}
          />
        ))}
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: Spacing.xs },
});
