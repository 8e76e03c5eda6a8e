import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Spacing } from '../constants/theme';
import { filterBySearch } from '../domain/searchText';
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
        onPress={() => onSelect(option.value, option)}
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
        {header}
        {createAction ? (
          <Button
            variant="outline"
            icon="add"
            label={createAction.label}
            onPress={() => createAction.onPress(query.trim())}
          />
        ) : null}
      </View>
      <CardList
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
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: Spacing.md, paddingHorizontal: Spacing.lg, paddingBottom: Spacing.md },
});
