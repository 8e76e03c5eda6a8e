import { useTranslation } from 'react-i18next';

import { NotFoundScreen, QueryView } from '../../components';
import { loadEventForm } from '../../db/events/loadEvents';
import { copyEvent, EMPTY_EVENT } from '../../domain/events';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { EventForm } from './EventForm';

/** Route params, both optional: `id` edits an event, and `duplicateOf` copies one. */
export function EventFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation('events');
  const sourceId = params.id ?? params.duplicateOf ?? null;
  const title = t(params.id ? 'form.editTitle' : 'form.newTitle');
  const query = useStoreQuery(['eventForm', sourceId], (db) => loadEventForm(db, sourceId));

  function renderForm({ event, costing }) {
    if (!sourceId) return <EventForm title={title} event={EMPTY_EVENT} costing={costing} />;
    if (!event) return <NotFoundScreen title={title} />;
    const formEvent = params.id
      ? event
      : copyEvent(event, t('form.copyName', { name: event.name }));
    return <EventForm title={title} event={formEvent} costing={costing} />;
  }

  return (
    <QueryView query={query} screenTitle={title}>
      {renderForm}
    </QueryView>
  );
}
