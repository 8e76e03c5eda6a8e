import { useTranslation } from 'react-i18next';

import { Button, Columns, DateInput, ListRow, RowCard } from '../../components';

export function DateQuestion({ today, onChange }) {
  const { t } = useTranslation('scan');
  const setDate = (date) => onChange({ date });
  return (
    <RowCard
      tone="warning"
      footer={
        <Columns>
          <Button variant="outline" label={t('days.today')} onPress={() => setDate(today)} />
          <DateInput
            value={null}
            placeholder={t('date.choose')}
            maximumDate={today}
            onChange={setDate}
          />
        </Columns>
      }
    >
      <ListRow
        icon="calendar-outline"
        iconTone="warning"
        title={t('date.question')}
        subtitle={t('date.reason')}
      />
    </RowCard>
  );
}
