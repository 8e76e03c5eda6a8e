import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '../../components';
import { Spacing } from '../../constants/theme';
import { CategoryChips } from './CategoryChips';

/** The search field and category chips above a list. `filter` comes from `useItemFilter`. */
export function ItemFilters({ filter }) {
  const { t } = useTranslation('catalogue');
  return (
    <View style={styles.filters}>
      <SearchField label={t('search')} value={filter.query} onChangeText={filter.setQuery} />
      <CategoryChips value={filter.category} onChange={filter.setCategory} />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: Spacing.md, paddingHorizontal: Spacing.lg, paddingBottom: Spacing.md },
});
