import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, CardList, EmptyState, NoResults, Screen, SwipeRow } from '../../components';
import { hasEstimatedPrice } from '../../domain/itemDraft';
import { ALL_CATEGORIES } from './CategoryChips';
import { ItemFilters } from './ItemFilters';
import { ItemRow } from './ItemRow';
import { useItemDeletion } from './useItemDeletion';
import { useItemFilter } from './useItemFilter';

export function CatalogueList({ items }) {
  const { t } = useTranslation('catalogue');
  const navigation = useNavigation();
  const filter = useItemFilter(items);
  const { deleteRecord } = useItemDeletion();
  const { matches, category } = filter;
  const query = filter.query.trim();
  const estimateCount = matches.filter(hasEstimatedPrice).length;
  const summary = [
    t('itemCount', { count: matches.length }),
    estimateCount > 0 && t('estimateCount', { count: estimateCount }),
  ];

  function openNewItem(name) {
    const initialValues = { name, ...(category !== ALL_CATEGORIES && { category }) };
    navigation.navigate('ItemForm', { initialValues });
  }

  function renderItem(item) {
    const deleteAction = {
      label: t('actions.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteRecord(item),
    };
    return (
      <SwipeRow itemId={item.id} title={item.name} actions={[deleteAction]}>
        <ItemRow item={item} />
      </SwipeRow>
    );
  }

  const addAction = { label: t('add'), onPress: () => openNewItem('') };
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      action={{
        label: t('starter.shortTitle'),
        onPress: () => navigation.navigate('StarterCatalogue'),
      }}
      addAction={matches.length > 0 ? addAction : undefined}
    >
      <ItemFilters filter={filter} />
      <CardList
        key={category}
        items={matches}
        renderItem={renderItem}
        header={
          matches.length > 0 && (
            <AppText variant="caption" tone="muted">
              {summary.filter(Boolean).join(' · ')}
            </AppText>
          )
        }
        empty={
          query ? (
            <NoResults
              query={query}
              action={{ label: t('addNamed'), onPress: () => openNewItem(query) }}
            />
          ) : (
            <EmptyState message={t('emptyCategory')} action={addAction} />
          )
        }
      />
    </Screen>
  );
}
