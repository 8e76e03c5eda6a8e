import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CompositionPicture } from '../../artwork/CompositionPicture';
import { ItemPicture } from '../../artwork/ItemPicture';
import { listPictureItems } from '../../artwork/listPictureItems';
import { PickerList, waitForSheetDismissal } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { ALL_CATEGORIES, CategoryChips, filterByCategory } from './CategoryChips';
import { ImportStarterButton } from './ImportStarterButton';
import { NewItemSheet } from './NewItemSheet';

const COMPOSITION_CATEGORY = 'composition';

function renderPicture({ entry }) {
  if (entry.type === 'item') return <ItemPicture shape={entry.shape} color={entry.color} />;
  return <CompositionPicture items={listPictureItems(entry.pricing)} />;
}

/**
 * An entry is an item with `type: 'item'`, or a composition with `type: 'composition'`.
 * @param {object} props
 * @param {object[]} props.items
 * @param {object[]} [props.compositions] Offered after the items, each with its `pricing`.
 * @param {string} [props.value] The id of the entry to tick.
 * @param {string[]} [props.excludedIds]
 * @param {object} [props.newItemValues] The `initialValues` of an item created in place.
 * @param {(entry: object) => void} props.onSelect Also receives an item created in place.
 * @param {(entry: object) => import('react').ReactNode} [props.renderControl]
 * @param {(entry: object) => string | undefined} [props.getSubtitle] Replaces the cost.
 */
export function ItemPickerList({
  items,
  compositions = [],
  value,
  excludedIds = [],
  newItemValues,
  onSelect,
  renderControl,
  getSubtitle,
}) {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const [category, setCategory] = useState(ALL_CATEGORIES);
  const [initialValues, setInitialValues] = useState(null);
  const [createdIds, setCreatedIds] = useState([]);

  function describeEntry(entry) {
    if (entry.type === 'composition') {
      return t(`picker.${entry.kind}`, { cost: format.money(entry.pricing?.totalCost) });
    }
    if (!entry.price) return t('noPrice');
    return t(`perUnit.${entry.unit}`, { price: format.unitPrice(entry.unitCost) });
  }

  function openNewItem(query) {
    const isItemCategory = category !== ALL_CATEGORIES && category !== COMPOSITION_CATEGORY;
    setInitialValues({
      ...(isItemCategory && { category }),
      ...newItemValues,
      ...(query && { name: query }),
    });
  }

  async function selectCreatedItem(item) {
    setInitialValues(null);
    setCategory(ALL_CATEGORIES);
    setCreatedIds([...createdIds, item.id]);
    await waitForSheetDismissal();
    onSelect({ ...item, type: 'item' });
  }

  // Items created in place come first, so that their control is on screen.
  const isCreated = (item) => createdIds.includes(item.id);
  const orderedItems = [...items.filter(isCreated), ...items.filter((item) => !isCreated(item))];
  const entries = [
    ...orderedItems.map((item) => ({ ...item, type: 'item' })),
    ...compositions.map((composition) => ({
      ...composition,
      type: 'composition',
      category: COMPOSITION_CATEGORY,
    })),
  ];
  const options = filterByCategory(entries, category)
    .filter((entry) => !excludedIds.includes(entry.id))
    .map((entry) => ({
      value: entry.id,
      label: entry.name,
      // Formatted on demand: the list renders only a few of its rows.
      get description() {
        return getSubtitle?.(entry) ?? describeEntry(entry);
      },
      entry,
    }));
  const compositionChip = { value: COMPOSITION_CATEGORY, label: t('picker.compositions') };

  return (
    <PickerList
      options={options}
      value={value}
      searchLabel={t('search')}
      emptyMessage={t(items.length === 0 ? 'picker.empty' : 'emptyCategory')}
      header={
        <>
          {entries.length > 0 && (
            <CategoryChips
              value={category}
              onChange={setCategory}
              extraOptions={compositions.length > 0 ? [compositionChip] : []}
            />
          )}
          {items.length === 0 && <ImportStarterButton />}
        </>
      }
      createAction={{ label: t('form.newTitle'), onPress: openNewItem }}
      renderLeading={renderPicture}
      renderControl={(option) => renderControl?.(option.entry)}
      onSelect={(_id, option) => onSelect(option.entry)}
    >
      {initialValues && (
        <NewItemSheet
          initialValues={initialValues}
          onCreated={selectCreatedItem}
          onClose={() => setInitialValues(null)}
        />
      )}
    </PickerList>
  );
}
