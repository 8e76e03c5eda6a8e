import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, CardList, NoResults, SearchField, SwipeRow } from '../../components';
import { useSettings } from '../../context/SettingsContext';
import { filterBySearch } from '../../domain/searchText';
import { useFormat } from '../../hooks/useFormat';
import { CompositionRow } from './CompositionRow';
import { useDeleteComposition } from './useDeleteComposition';

const KINDS = ['product', 'base'];

export function CompositionList({ compositions }) {
  const { t } = useTranslation('compositions');
  const navigation = useNavigation();
  const format = useFormat();
  const { isVatRegistered } = useSettings();
  const deleteComposition = useDeleteComposition();
  const [searchText, setSearchText] = useState('');

  const matches = filterBySearch(compositions, searchText);
  const sections = KINDS.map((kind) => {
    const items = matches.filter((composition) => composition.kind === kind);
    return { title: t(`list.sections.${kind}`), detail: format.number(items.length), items };
  });

  function renderComposition(composition) {
    const { id, name } = composition;
    const actions = [
      {
        label: t('actions.duplicate'),
        icon: 'copy-outline',
        onPress: () => navigation.navigate('CompositionEditor', { duplicateOf: id }),
      },
      {
        label: t('actions.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => deleteComposition(composition),
      },
    ];
    return (
      <SwipeRow itemId={id} title={name} actions={actions}>
        <CompositionRow
          composition={composition}
          onPress={() => navigation.navigate('CompositionEditor', { id })}
        />
      </SwipeRow>
    );
  }

  const legend = (
    <AppText variant="caption" tone="muted" align="center">
      {t(isVatRegistered ? 'list.legend' : 'list.legend_untaxed', format.taxTerms)}
    </AppText>
  );
  return (
    <CardList
      sections={sections}
      renderItem={renderComposition}
      header={<SearchField value={searchText} onChangeText={setSearchText} />}
      footer={matches.length > 0 && legend}
      empty={<NoResults query={searchText} />}
    />
  );
}
