import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, CardList, NoResults, Row, Screen, TextLink } from '../../components';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { ItemFilters } from './ItemFilters';
import { StarterRow } from './StarterRow';
import { useItemFilter } from './useItemFilter';
import { useStarterCatalogue } from './useStarterCatalogue';

const getKey = (item) => item.key;

/** With nothing ticked, the button adds every listed item that the shop lacks. */
export function StarterList({ importedKeys }) {
  const { t } = useTranslation('catalogue');
  const { starterItems, importItems } = useStarterCatalogue();
  const filter = useItemFilter(starterItems);
  const [selectedKeys, setSelectedKeys] = useState([]);
  const leaveScreen = useUnsavedChangesGuard(selectedKeys.length > 0);

  const isMissing = (item) => !importedKeys.has(item.key);
  const isSelected = (item) => selectedKeys.includes(item.key);
  const missingMatches = filter.matches.filter(isMissing);
  const selectedItems = starterItems.filter(isMissing).filter(isSelected);
  const itemsToAdd = selectedItems.length > 0 ? selectedItems : missingMatches;
  const areMatchesSelected = missingMatches.every(isSelected);
  const isAddingAll = selectedItems.length === 0 && itemsToAdd.length > 1;

  function setSelection(items, shouldSelect) {
    const keys = items.map(getKey);
    const otherKeys = selectedKeys.filter((key) => !keys.includes(key));
    setSelectedKeys(shouldSelect ? [...otherKeys, ...keys] : otherKeys);
  }

  async function addItems() {
    if (await importItems(itemsToAdd)) leaveScreen();
  }

  const header = filter.matches.length > 0 && (
    <>
      <AppText variant="bodySmall" tone="secondary">
        {t(starterItems.some(isMissing) ? 'starter.note' : 'starter.complete')}
      </AppText>
      {missingMatches.length > 0 && (
        <Row isSpread>
          <AppText variant="caption" tone="muted">
            {t('itemCount', { count: filter.matches.length })}
          </AppText>
          <TextLink
            label={t(areMatchesSelected ? 'starter.selectNone' : 'starter.selectAll')}
            onPress={() => setSelection(missingMatches, !areMatchesSelected)}
          />
        </Row>
      )}
    </>
  );
  const addLabel = t(isAddingAll ? 'starter.addAll' : 'starter.addSelected', {
    count: itemsToAdd.length,
  });

  return (
    <Screen
      title={t('starter.title')}
      isScrollable={false}
      footer={itemsToAdd.length > 0 && <Button label={addLabel} onPress={addItems} />}
    >
      <ItemFilters filter={filter} />
      <CardList
        key={filter.category}
        items={filter.matches}
        getKey={getKey}
        header={header}
        empty={<NoResults query={filter.query} />}
        renderItem={(item) => (
          <StarterRow
            item={item}
            isImported={!isMissing(item)}
            isSelected={isSelected(item)}
            onToggle={() => setSelection([item], !isSelected(item))}
          />
        )}
      />
    </Screen>
  );
}
