import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Spacing } from '../constants/theme';
import { filterBySearch } from '../domain/searchText';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { Button } from './Button';
import { CardList } from './CardList';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { NoResults } from './NoResults';
import { SearchField } from './SearchField';

function getOptionKey(option) {
  return String(option.value);
}

/**
 * @param {object} props
 * @param {{ value: any, label: string, description?: string }[]} props.options
 * @param {any} [props.value] The value of the option to tick.
 * @param {(value: any, option: object) => void} props.onSelect
 * @param {(option: object) => import('react').ReactNode} [props.renderLeading]
 * @param {(option: object) => import('react').ReactNode} [props.renderControl] A Stepper, for example.
 * @param {{ label: string, onPress: (query: string) => void }} [props.createAction]
 * @param {import('react').ReactNode} [props.header] Shown under the search field.
 */
export function PickerList({
  options,
  value,
  onSelect,
  renderLeading,
  renderControl,
  createAction,
  header,
  searchLabel,
  emptyMessage,
  children,
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => filterBySearch(options, query, (option) => option.label),
    [options, query],
  );

  // While a row's control has the keyboard, the list needs the room of the header and the button.
  const listRef = useRef(null);
  const [pressedValue, setPressedValue] = useState(null);
  const isEditingRow = useKeyboardHeight() > 0 && pressedValue !== null;

  function revealPressedRow() {
    const index = matches.findIndex((option) => option.value === pressedValue);
    if (isEditingRow && index >= 0) listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
  }

  function selectOption(option) {
    if (renderControl) setPressedValue(option.value);
    onSelect(option.value, option);
  }

  function renderOption(option) {
    const isSelected = option.value === value;
    return (
      <ListRow
        title={option.label}
        subtitle={option.description}
        leading={renderLeading?.(option)}
        control={renderControl?.(option)}
        trailing={isSelected && <Icon name="checkmark-circle" size={22} tone="primary" />}
        aria-selected={isSelected}
        hasChevron={false}
        onPress={() => selectOption(option)}
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label={searchLabel}
          value={query}
          onChangeText={setQuery}
          onFocus={() => setPressedValue(null)}
        />
        {!isEditingRow && header}
        {createAction && !isEditingRow ? (
          <Button
            variant="outline"
            icon="add"
            label={createAction.label}
            onPress={() => createAction.onPress(query.trim())}
          />
        ) : null}
      </View>
      <View style={styles.list} onLayout={revealPressedRow}>
        <CardList
          ref={listRef}
          items={matches}
          getKey={getOptionKey}
          renderItem={renderOption}
          empty={
            query ? (
              <NoResults query={query} />
            ) : (
              <EmptyState message={emptyMessage ?? t('states.noOptions')} />
            )
          }
        />
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: Spacing.md, paddingHorizontal: Spacing.lg, paddingBottom: Spacing.md },
  list: { flex: 1 },
});
