import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { Banner, DateField, Screen, SectionHeader, TextField } from '../../components';
import { QUOTE_VALIDITY_DAY_COUNT } from '../../domain/events';
import { isLineLocked } from '../../domain/quote';
import { DiscountFields } from './DiscountFields';
import { EventLinesEditor } from './EventLinesEditor';
import { QuoteTotalBar } from './QuoteTotalBar';
import { QuoteTotalsCard } from './QuoteTotalsCard';
import { useEventForm } from './useEventForm';

export function EventForm({ title, event: sourceEvent, costing }) {
  const { t } = useTranslation('events');
  const { form, event, quote, setLines, submitForm } = useEventForm(sourceEvent, costing);
  const { control, setFocus } = form;

  function getTextFieldProps(name) {
    return { control, name, label: t(`fields.${name}`), limits: fieldLimits.Event[name] };
  }

  return (
    <Screen
      title={title}
      footer={
        <QuoteTotalBar quote={quote} action={{ label: t('actions.save'), onPress: submitForm }} />
      }
    >
      {sourceEvent.deleted && <Banner tone="warning" message={t('form.deleted')} />}
      {sourceEvent.status === 'done' && <Banner tone="warning" message={t('form.done')} />}
      <TextField
        {...getTextFieldProps('name')}
        placeholder={t('form.namePlaceholder')}
        isRequired
        onNext={() => setFocus('client')}
      />
      <TextField
        {...getTextFieldProps('client')}
        autoCapitalize="words"
        onNext={() => setFocus('venue')}
      />
      <TextField {...getTextFieldProps('venue')} autoCapitalize="words" />
      <DateField control={control} name="date" label={t('fields.date')} isRequired />

      <SectionHeader title={t('detail.lines')} />
      {sourceEvent.lines.some(isLineLocked) && (
        <Banner icon="lock-closed" message={t('form.locked')} />
      )}
      <EventLinesEditor lines={event.lines} quote={quote} costing={costing} onChange={setLines} />
      <DiscountFields form={form} discountKind={event.discountKind} subtotalHT={quote.subtotalHT} />
      {event.lines.length > 0 && <QuoteTotalsCard event={event} quote={quote} />}

      <DateField
        control={control}
        name="validUntil"
        label={t('fields.validUntil')}
        hint={t('form.validityHint', { dayCount: QUOTE_VALIDITY_DAY_COUNT })}
        isClearable
      />
      <TextField {...getTextFieldProps('notes')} hint={t('form.notesHint')} isMultiline />
    </Screen>
  );
}
