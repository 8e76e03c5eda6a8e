import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { Banner, Button, Screen, TextField, ValueRow } from '../../components';
import { saveFixedCost } from '../../db/fixedCostRepository';
import { sumFixedCosts } from '../../domain/fixedCosts';
import { pickChangedFields } from '../../domain/pickChangedFields';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormat } from '../../hooks/useFormat';
import { useStoreMutation } from '../../hooks/useStoreMutation';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { AmountFields } from './AmountFields';
import { useFixedCostDeletion } from './useFixedCostDeletion';

/** Edits `fixedCost`, or creates it when it has no `id`. */
export function FixedCostForm({ title, fixedCost }) {
  const { t } = useTranslation('fixedCosts');
  const format = useFormat();
  const showError = useErrorToast('fixedCosts');
  const { id, deleted, label, amount, frequency } = fixedCost;
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: { label, amount, frequency },
  });
  const draft = useWatch({ control });
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty);
  const { deleteFixedCost, restoreFixedCost } = useFixedCostDeletion();
  const mutation = useStoreMutation(saveFixedCost);

  async function saveAndLeave(values) {
    const fields = { ...values, label: values.label.trim() };
    const changes = id ? pickChangedFields(formState.defaultValues, fields) : fields;
    try {
      if (formState.isDirty) await mutation.mutateAsync({ id, ...changes });
      leaveScreen();
    } catch (error) {
      showError(error);
    }
  }

  const deleteAction = {
    label: t('form.delete'),
    icon: 'trash-outline',
    isIconOnly: true,
    onPress: async () => {
      if (await deleteFixedCost(fixedCost)) leaveScreen();
    },
  };
  const restoreAction = { label: t('form.restore'), onPress: () => restoreFixedCost(fixedCost) };

  return (
    <Screen
      title={title}
      action={id && !deleted ? deleteAction : undefined}
      footer={
        <>
          <ValueRow
            label={t('totals.month')}
            value={format.money(sumFixedCosts([draft], 'month'))}
            isTotal
          />
          <Button
            label={t('actions.save')}
            isDisabled={deleted}
            onPress={handleSubmit(saveAndLeave)}
          />
        </>
      }
    >
      {deleted && <Banner tone="warning" message={t('form.deleted')} action={restoreAction} />}
      <TextField
        control={control}
        name="label"
        label={t('form.label')}
        placeholder={t('form.labelPlaceholder')}
        limits={fieldLimits.FixedCost.label}
        isRequired
        autoFocus={!id}
        onNext={() => setFocus('amount')}
      />
      <AmountFields control={control} isRequired />
    </Screen>
  );
}
