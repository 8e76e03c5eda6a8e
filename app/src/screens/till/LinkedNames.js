import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CompositionPicture } from '../../artwork/CompositionPicture';
import { listPictureItems } from '../../artwork/listPictureItems';
import { CardList, EmptyState, ListRow, NoResults, QueryView, SearchField } from '../../components';
import { listNameMappings } from '../../db/till/loadLinking';
import { filterBySearch } from '../../domain/searchText';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { ICON_BY_KIND } from './linkTargets';

const getSearchText = ({ name, composition }) => `${name} ${composition?.name ?? ''}`;

export function LinkedNames({ onChoose }) {
  const { t } = useTranslation('till');
  const [search, setSearch] = useState('');
  const query = useStoreQuery(['nameMappings'], listNameMappings);

  function getTargetProps({ kind, composition }) {
    if (kind !== 'composition') {
      return { icon: ICON_BY_KIND[kind], subtitle: t(`linking.kinds.${kind}`) };
    }
    if (!composition?.pricing || composition.deleted) {
      const subtitle = t('linking.unavailable');
      return { icon: 'warning-outline', iconTone: 'warning', subtitle, subtitleTone: 'warning' };
    }
    const leading = <CompositionPicture items={listPictureItems(composition.pricing)} />;
    return { leading, subtitle: composition.name };
  }

  return (
    <QueryView query={query} namespace="till">
      {(mappings) => (
        <CardList
          items={filterBySearch(mappings, search, getSearchText)}
          header={mappings.length > 0 && <SearchField value={search} onChangeText={setSearch} />}
          renderItem={(mapping) => (
            <ListRow
              title={mapping.name}
              {...getTargetProps(mapping)}
              onPress={() => onChoose(mapping)}
            />
          )}
          empty={
            mappings.length > 0 ? (
              <NoResults query={search} />
            ) : (
              <EmptyState icon="link-outline" message={t('linking.noLinks')} />
            )
          }
        />
      )}
    </QueryView>
  );
}
