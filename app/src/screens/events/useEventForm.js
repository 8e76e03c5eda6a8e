import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { saveEvent } from '../../db/events/eventRepository';
import { fromFormValues, pickEventChanges, toFormValues } from '../../domain/eventFormValues';
import { buildQuote } from '../../domain/quote';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useStoreMutation } from '../../hooks/useStoreMutation';
import { useToast } from '../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';

/** The state of the event form and its live quote. Later values of `sourceEvent` are ignored. */
export function useEventForm(sourceEvent, costing) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const toast = useToast();
  const showError = useErrorToast('events');
  const mutation = useStoreMutation(saveEvent);

  const [initialEvent] = useState(sourceEvent);
  const [lines, setLines] = useState(initialEvent.lines);
  const form = useForm({ defaultValues: toFormValues(initialEvent) });
  const [discountKind, discountValue] = useWatch({
    control: form.control,
    name: ['discountKind', 'discountValue'],
  });
  const leaveScreen = useUnsavedChangesGuard(
    form.formState.isDirty || lines !== initialEvent.lines,
  );
  const event = {
    ...initialEvent,
    lines,
    discountKind,
    discountValue: Math.max(discountValue ?? 0, 0),
  };

  async function saveValues(values) {
    const fields = { ...fromFormValues(values), lines };
    try {
      if (initialEvent.id) {
        await mutation.mutateAsync(pickEventChanges(initialEvent, fields));
        leaveScreen();
      } else {
        const { id } = await mutation.mutateAsync(fields);
        leaveScreen(() => navigation.replace('EventDetail', { id }));
      }
    } catch (error) {
      showError(error);
    }
  }

  return {
    form,
    event,
    quote: buildQuote(costing, event),
    setLines,
    submitForm: form.handleSubmit(saveValues, () => toast.error(t('form.invalidFields'))),
  };
}
