import { useTranslation } from 'react-i18next';
import { RowCard, SwitchRow, TimeInput } from '../../components';

export function ReminderCard({ id, icon, isOn, time, onToggle, onTimeChange }) {
  const { t } = useTranslation('reminders');

  return (
    <RowCard
      footer={isOn && <TimeInput label={t(`${id}.time`)} value={time} onChange={onTimeChange} />}
    >
      <SwitchRow
        icon={icon}
        iconTone="primary"
        title={t(`${id}.title`)}
        subtitle={t(`${id}.description`)}
        value={isOn}
        onChange={onToggle}
      />
    </RowCard>
  );
}
