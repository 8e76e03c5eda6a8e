import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { Colors, Radius, Shadows, Sizes, Spacing, Typography } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { FieldFrame } from './FieldFrame';
import { inputStyles } from './inputStyles';

function renderOption(option, isSelected) {
  return (
    <Row style={styles.option}>
      <AppText style={styles.optionLabel}>{option.label}</AppText>
      {isSelected && <Icon name="checkmark" tone="primary" />}
    </Row>
  );
}

/** On Android, Dropdown adds the status bar's height to a position that already includes it. */
function getStatusBarCorrection() {
  return { transform: [{ translateY: -(StatusBar.currentHeight ?? 0) }] };
}

/** A dropdown for a few `options` (`{ value, label }`). PickerInput suits a long list. */
export function SelectInput({ label, options, value, onChange, placeholder, ...frameProps }) {
  const { t } = useTranslation();
  // Dropdown writes to its items and cannot select a null value, so it gets copies with text keys.
  const items = useMemo(
    () => options.map((option) => ({ ...option, key: String(option.value) })),
    [options],
  );

  return (
    <FieldFrame label={label} {...frameProps}>
      <Dropdown
        accessibilityLabel={label}
        data={items}
        labelField="label"
        valueField="key"
        value={String(value)}
        onChange={(item) => onChange(item.value)}
        placeholder={placeholder ?? t('actions.choose')}
        autoScroll={false}
        activeColor={Colors.primaryTint}
        renderItem={renderOption}
        renderRightIcon={() => <Icon name="chevron-down" size={18} tone="muted" />}
        style={[inputStyles.box, styles.box, frameProps.error && inputStyles.invalid]}
        containerStyle={[styles.menu, getStatusBarCorrection()]}
        selectedTextStyle={styles.value}
        placeholderStyle={styles.placeholder}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'column', alignItems: 'stretch', justifyContent: 'center' },
  value: { ...Typography.body, color: Colors.text, paddingVertical: Spacing.md },
  placeholder: { ...Typography.body, color: Colors.textMuted, paddingVertical: Spacing.md },
  menu: {
    overflow: 'hidden',
    borderRadius: Radius.control,
    borderColor: Colors.border,
    ...Shadows.floating,
  },
  option: {
    minHeight: Sizes.touchTarget,
    paddingHorizontal: Sizes.rowInset,
    paddingVertical: Spacing.sm,
  },
  optionLabel: { flex: 1 },
});
