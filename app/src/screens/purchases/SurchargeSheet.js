import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { BottomSheet, EditorActions, NumberField, TextField } from '../../components';
import { useConfirmedClose } from '../../hooks/useConfirmedClose';

/** Edits `surcharge` (`{label, amount}`), or a new one without it. Mount it to show it. */
export function SurchargeSheet({ surcharge, onSave, onRemove, onClose }) {
  const { t } = useTranslation('purchases');
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: surcharge ?? { label: t('surcharge.defaultLabel'), amount: null },
  });
  const closeSheet = useConfirmedClose(formState.isDirty, onClose);
  const submitForm = handleSubmit(({ label, amount }) => onSave({ label: label.trim(), amount }));

  return (
    <BottomSheet
      title={t('surcharge.title')}
      onClose={closeSheet}
      footer={
        <EditorActions
          submitLabel={t(surcharge ? 'actions.done' : 'actions.add')}
          onSubmit={submitForm}
          onRemove={onRemove}
        />
      }
    >
      <TextField
        control={control}
        name="label"
        label={t('surcharge.label')}
        limits={fieldLimits.PurchaseSurcharge.label}
        isRequired
        selectTextOnFocus
        onNext={() => setFocus('amount')}
      />
      <NumberField
        control={control}
        name="amount"
        label={t('surcharge.amount')}
        hint={t('surcharge.amountHint')}
        limits={fieldLimits.PurchaseSurcharge.amount}
        isRequired
        isMoney
        autoFocus={!surcharge}
      />
    </BottomSheet>
  );
}
