import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, QueryView, RowCard, SectionHeader } from '../../components';
import { loadUpcomingEvents } from '../../db/events/loadEvents';
import { sumBy } from '../../domain/collections';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useFormat } from '../../hooks/useFormat';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useToday } from '../../hooks/useToday';
import { ConflictLinks } from './ConflictLinks';
import { EventRow } from './EventRow';

const MAXIMUM_ROW_COUNT = 3;

/** Home's section for booked events. It renders nothing without premium, or without any. */
export function UpcomingEvents() {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const { isPremium } = useEntitlement();
  const query = useStoreQuery(['upcomingEvents'], loadUpcomingEvents, { enabled: isPremium });
  if (!isPremium || query.isPending) return null;

  function renderBookedEvents(events) {
    const total = format.money(sumBy(events, (event) => event.totalTTC));
    return (
      <>
        <SectionHeader
          title={t('upcoming.title')}
          action={{ label: t('actions.seeAll'), onPress: () => navigation.navigate('Events') }}
        />
        <RowCard
          footer={
            <AppText variant="caption" tone="muted">
              {t('upcoming.total', { total })}
            </AppText>
          }
        >
          {events.slice(0, MAXIMUM_ROW_COUNT).map((event) => (
            <EventRow key={event.id} event={event} today={today} hasStatus={false} />
          ))}
        </RowCard>
      </>
    );
  }

  return (
    <QueryView query={query}>
      {({ bookedEvents, conflictingEvents }) => (
        <>
          <ConflictLinks events={conflictingEvents} />
          {bookedEvents.length > 0 && renderBookedEvents(bookedEvents)}
        </>
      )}
    </QueryView>
  );
}
