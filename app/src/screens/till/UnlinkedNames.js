import { useTranslation } from 'react-i18next';

import { EmptyPicture } from '../../artwork/EmptyPicture';
import { AppText, Banner, CardList, EmptyState, QueryView } from '../../components';
import { loadUnlinkedNames } from '../../db/till/loadLinking';
import { usePagedStoreQuery } from '../../hooks/usePagedStoreQuery';
import { toCompositionTarget } from './linkTargets';
import { UnlinkedNameRow } from './UnlinkedNameRow';

export function UnlinkedNames({ onLink, onChoose, onDone }) {
  const { t } = useTranslation('till');
  const { query, loadMore } = usePagedStoreQuery(['unlinkedNames'], loadUnlinkedNames);

  return (
    <QueryView query={query} namespace="till">
      {({ entries, namelessSaleCount }) => (
        <CardList
          items={entries}
          onEndReached={loadMore}
          header={
            entries.length > 0 && (
              <AppText variant="bodySmall" tone="secondary">
                {t('linking.message')}
              </AppText>
            )
          }
          footer={
            namelessSaleCount > 0 && (
              <Banner message={t('linking.nameless', { count: namelessSaleCount })} />
            )
          }
          renderItem={(entry) => (
            <UnlinkedNameRow
              entry={entry}
              onAccept={() => onLink(entry.name, toCompositionTarget(entry.suggestion))}
              onChoose={() => onChoose(entry)}
            />
          )}
          empty={
            <EmptyState
              picture={<EmptyPicture name="compositions" />}
              title={t('linking.allLinked')}
              message={t('linking.allLinkedMessage')}
              action={{ label: t('actions.done'), onPress: onDone }}
            />
          }
        />
      )}
    </QueryView>
  );
}
