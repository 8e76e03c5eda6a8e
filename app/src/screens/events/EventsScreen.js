import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPicture } from '../../artwork/EmptyPicture';
import { CardList, EmptyState, NoResults, QueryView, Screen, SearchField } from '../../components';
import { loadEventList } from '../../db/events/loadEvents';
import { filterBySearch } from '../../domain/searchText';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useToday } from '../../hooks/useToday';
import { ConflictLinks } from './ConflictLinks';
import { EventRow } from './EventRow';

const getSearchText = ({ name, client, venue }) => `${name} ${client} ${venue}`;

export function EventsScreen({ navigation }) {
  const { t } = useTranslation('events');
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const query = useStoreQuery(['eventList'], loadEventList);
  const hasEvents = query.data?.openEvents.length > 0 || query.data?.closedEvents.length > 0;
  const addAction = { label: t('list.add'), onPress: () => navigation.navigate('EventForm') };

  function listSections({ openEvents, closedEvents }) {
    return [
      { title: t('list.open'), items: filterBySearch(openEvents, searchText, getSearchText) },
      { title: t('list.closed'), items: filterBySearch(closedEvents, searchText, getSearchText) },
    ].filter((section) => section.items.length > 0);
  }

  function renderHeader({ conflictingEvents }) {
    if (!hasEvents && conflictingEvents.length === 0) return null;
    return (
      <>
        <ConflictLinks events={conflictingEvents} />
        <SearchField label={t('list.search')} value={searchText} onChangeText={setSearchText} />
      </>
    );
  }

  const emptyState = (
    <EmptyState
      picture={<EmptyPicture name="events" />}
      title={t('list.emptyTitle')}
      message={t('list.empty')}
      action={addAction}
    />
  );

  return (
    <Screen title={t('title')} isScrollable={false} addAction={hasEvents ? addAction : undefined}>
      <QueryView query={query}>
        {(eventList) => (
          <CardList
            sections={listSections(eventList)}
            header={renderHeader(eventList)}
            empty={hasEvents ? <NoResults query={searchText} /> : emptyState}
            renderItem={(event) => <EventRow event={event} today={today} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
