import { useTranslation } from 'react-i18next';

import { AppText, Button, Card } from '../../components';

/** Lets the florist decide whether an event whose sales contradict its status is done or not. */
export function ConflictCard({ event, actions }) {
  const { t } = useTranslation('events');
  const isMarkedDone = event.salesConflict === 'differentSales';

  function removeSales() {
    if (event.deleted) return actions.removeEvent();
    return actions.saveStatus(isMarkedDone ? 'booked' : event.status, t('conflict.salesRemoved'));
  }

  return (
    <Card tone="warning">
      <AppText variant="subheading" tone="warning">
        {t('conflict.title')}
      </AppText>
      <AppText variant="bodySmall" tone="secondary">
        {t(event.deleted ? 'conflict.deleted' : `conflict.${event.salesConflict}`)}
      </AppText>
      <Button
        label={t('conflict.recordSales')}
        onPress={() => actions.saveStatus('done', t('transitions.complete.success'))}
      />
      <Button variant="outline" label={t('conflict.removeSales')} onPress={removeSales} />
    </Card>
  );
}
