import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Colors } from '../constants/theme';
import { inputStyles } from './fields/inputStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** `label` is both the placeholder and the accessibility label. */
export function SearchField({ value, onChangeText, label, style, ...inputProps }) {
  const { t } = useTranslation();
  const searchLabel = label ?? t('actions.search');
  return (
    <View style={[inputStyles.box, style]}>
      <Icon name="search-outline" tone="muted" />
      <TextInput
        role="searchbox"
        accessibilityLabel={searchLabel}
        placeholder={searchLabel}
        placeholderTextColor={Colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[inputStyles.text, styles.input]}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label={t('controls.clearSearch')}
          tone="muted"
          size={20}
          onPress={() => onChangeText('')}
          style={inputStyles.trailingButton}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch' },
});
