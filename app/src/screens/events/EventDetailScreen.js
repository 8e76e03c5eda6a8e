import { useTranslation } from 'react-i18next';

import { NotFoundScreen, QueryView } from '../../components';
import { loadEventDetail } from '../../db/events/loadEvents';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { EventDetail } from './EventDetail';

export function EventDetailScreen({ route: { params } }) {
  const { t } = useTranslation('events');
  const query = useStoreQuery(['eventDetail', params.id], (db) => loadEventDetail(db, params.id));

  return (
    <QueryView query={query} screenTitle={t('detail.title')}>
      {({ event, costing }) =>
        // A deleted event stays reachable while it has sales, so that they can be resolved.
        event && (!event.deleted || event.salesConflict) ? (
          <EventDetail event={event} costing={costing} />
        ) : (
          <NotFoundScreen title={t('detail.title')} />
        )
      }
    </QueryView>
  );
}
