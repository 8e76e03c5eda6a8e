import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, CardList, EmptyState, NoResults, Screen, SearchField } from '../../components';
import { finishCount, undoCount } from '../../db/stock/stockCount';
import { listDraftCounts } from '../../domain/countDraft';
import { useAsyncPress } from '../../hooks/useAsyncPress';
import { useToast } from '../../hooks/useToast';
import { useUndoableWrite } from '../../hooks/useUndoableWrite';
import { CategoryChips } from '../catalogue/CategoryChips';
import { CountPanel } from './CountPanel';
import { CountRow } from './CountRow';
import { useCountCursor } from './useCountCursor';
import { useCountDraft } from './useCountDraft';

/** One input under the list serves every row, so the keyboard stays open while rows are recycled. */
export function CountForm({ items, initialDraft }) {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  const toast = useToast();
  const writeWithUndo = useUndoableWrite('stock');
  const { draft, setText, restartCount } = useCountDraft(initialDraft);
  const { listRef, inputRef, filter, setFilter, visibleItems, index, selectIndex, revealItem } =
    useCountCursor(items);
  const currentItem = visibleItems[index];
  const counts = listDraftCounts(draft, items);

  const { handlePress: submitCount } = useAsyncPress(async () => {
    if (counts.length === 0) return toast.error(t('count.nothingTyped'));
    const invalidCount = counts.find((count) => count.countedQty === null);
    if (invalidCount) return revealItem(invalidCount.itemId);
    const isSaved = await writeWithUndo({
      write: (db) => finishCount(db, counts),
      undo: undoCount,
      message: t('count.saved', { count: counts.length }),
    });
    if (isSaved) navigation.goBack();
  });

  const restartAction = { label: t('count.restart'), onPress: restartCount };
  const header = (
    <>
      <Banner message={t('count.help')} action={counts.length > 0 ? restartAction : undefined} />
      <SearchField
        value={filter.searchText}
        onChangeText={(searchText) => setFilter({ ...filter, searchText })}
        label={t('search')}
      />
      <CategoryChips
        value={filter.category}
        onChange={(category) => setFilter({ ...filter, category })}
      />
    </>
  );
  const saveAction = { label: t('count.save', { count: counts.length }), onPress: submitCount };

  return (
    <Screen
      title={t('count.title')}
      isScrollable={false}
      action={counts.length > 0 ? saveAction : undefined}
      footer={
        currentItem && (
          <CountPanel
            inputRef={inputRef}
            item={currentItem}
            index={index}
            itemCount={visibleItems.length}
            entry={draft[currentItem.id]}
            autoFocus={filter.searchText === '' && counts.length === 0}
            onChangeText={(text) => setText(currentItem, text)}
            onSelectIndex={selectIndex}
            onFinish={submitCount}
          />
        )
      }
    >
      <CardList
        ref={listRef}
        items={visibleItems}
        header={header}
        empty={
          filter.searchText ? (
            <NoResults query={filter.searchText} />
          ) : (
            <EmptyState message={t('empty.category')} />
          )
        }
        renderItem={(item, rowIndex) => (
          <CountRow
            item={item}
            entry={draft[item.id]}
            isSelected={rowIndex === index}
            onPress={() => selectIndex(rowIndex)}
          />
        )}
      />
    </Screen>
  );
}
