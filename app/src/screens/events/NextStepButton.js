import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { getResumedStatus } from '../../domain/events';

const TRANSITION_BY_STATUS = { draft: 'quote', quoted: 'book', booked: 'complete', done: 'reopen' };

export function NextStepButton({ event, actions }) {
  const { t } = useTranslation('events');

  if (event.status === 'cancelled') {
    return (
      <Button
        variant="outline"
        label={t('transitions.resume.action')}
        onPress={() => actions.saveStatus(getResumedStatus(event), t('transitions.resume.success'))}
      />
    );
  }
  const transition = TRANSITION_BY_STATUS[event.status];
  return (
    <Button
      variant={event.status === 'done' ? 'outline' : 'primary'}
      label={t(`transitions.${transition}.action`)}
      onPress={() => actions.runTransition(transition)}
    />
  );
}
