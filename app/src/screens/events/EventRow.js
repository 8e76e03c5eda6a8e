import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '../../components';
import { countDays } from '../../domain/calendar';
import { isOpenEvent } from '../../domain/events';
import { capitalize } from '../../formatting/capitalize';
import { useFormat } from '../../hooks/useFormat';
import { DateTile } from './DateTile';

const TONE_BY_STATUS = {
  draft: 'neutral',
  quoted: 'warning',
  booked: 'primary',
  done: 'good',
  cancelled: 'neutral',
};

const MAXIMUM_COUNTDOWN_DAY_COUNT = 60;

/** `event` has its `totalTTC`. */
export function EventRow({ event, today, hasStatus = true }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const format = useFormat();
  const isOpen = isOpenEvent(event);
  const dayCount = countDays(today, event.date) - 1;
  const isOverdue = event.status === 'booked' && dayCount < 0;

  function describeDate() {
    if (isOverdue) return t('list.overdue');
    if (!isOpen || dayCount < 0 || dayCount > MAXIMUM_COUNTDOWN_DAY_COUNT) {
      return capitalize(format.monthYear(event.date));
    }
    return dayCount === 0 ? t('days.today') : t('list.inDays', { count: dayCount });
  }

  return (
    <ListRow
      title={event.name}
      subtitle={[event.client, describeDate()].filter(Boolean).join('\n')}
      subtitleTone={isOverdue ? 'warning' : 'muted'}
      leading={<DateTile date={event.date} tone={isOpen ? 'primary' : 'neutral'} />}
      value={format.money(event.totalTTC)}
      valueTone={event.status === 'cancelled' ? 'muted' : 'default'}
      trailing={
        hasStatus && (
          <Badge label={t(`status.${event.status}`)} tone={TONE_BY_STATUS[event.status]} />
        )
      }
      onPress={() => navigation.navigate('EventDetail', { id: event.id })}
    />
  );
}
