import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard, SectionHeader } from '../../components';
import { listParentCompositions } from '../../domain/compositionLines';
import { sortByName } from '../../domain/searchText';
import { CompositionRow } from './CompositionRow';

const MAX_ROW_COUNT = 8;

/** The compositions whose price follows that of the composition `id`. */
export function ParentCompositions({ id, costing }) {
  const { t } = useTranslation('compositions');
  const navigation = useNavigation();
  const parents = useMemo(
    () => sortByName(listParentCompositions(costing.compositions, id)),
    [costing, id],
  );
  if (parents.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('editor.usedIn')}
        detail={t('editor.parentCount', { count: parents.length })}
      />
      <RowCard>
        {parents.slice(0, MAX_ROW_COUNT).map((parent) => (
          <CompositionRow
            key={parent.id}
            composition={{ ...parent, pricing: costing.priceComposition(parent) }}
            onPress={() => navigation.push('CompositionEditor', { id: parent.id })}
          />
        ))}
      </RowCard>
    </>
  );
}
