import { ScrollView, StyleSheet } from 'react-native';

import { Spacing } from '../constants/theme';
import { Chip } from './Chip';
import { Row } from './Row';

/**
 * Chips for `options` (`{ value, label, icon? }`), which scroll sideways or wrap.
 * When `value` is an array, several can be selected and `onChange` receives the new array.
 */
export function ChipRow({ options, value, onChange, isWrapping = false }) {
  const isMultiple = Array.isArray(value);
  const selectedValues = isMultiple ? value : [value];

  function selectOption(optionValue) {
    if (!isMultiple) onChange(optionValue);
    else if (value.includes(optionValue)) onChange(value.filter((other) => other !== optionValue));
    else onChange([...value, optionValue]);
  }

  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      icon={option.icon}
      isSelected={selectedValues.includes(option.value)}
      onPress={() => selectOption(option.value)}
    />
  ));

  if (isWrapping) {
    return (
      <Row isWrapping gap={Spacing.sm}>
        {chips}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margins let chips scroll to the screen's edges and keep their hit slop inside.
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -Spacing.lg,
    marginVertical: -Spacing.xs,
  },
  content: { gap: Spacing.sm, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.xs },
});
