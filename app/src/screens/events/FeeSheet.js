import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { BottomSheet, ChipRow, EditorActions, NumberField, TextField } from '../../components';
import { useConfirmedClose } from '../../hooks/useConfirmedClose';
import { useFormat } from '../../hooks/useFormat';
import { VatRateField } from '../compositions/VatRateField';

const PRESET_KEYS = ['delivery', 'setUp', 'hire'];

/** Edits the label, price and tax rate of `fee`, or of a new one without it. Mount it to show it. */
export function FeeSheet({ fee, costing, onSave, onRemove, onClose }) {
  const { t } = useTranslation('events');
  const format = useFormat();
  const { isVatRegistered, vatRate: shopRate } = costing.settings;
  const { label = '', unitPriceHT = null, vatRate = null } = fee ?? {};
  const form = useForm({
    defaultValues: { label, unitPriceHT, vatRate: vatRate === shopRate ? null : vatRate },
  });
  const { control, formState, handleSubmit, setFocus, setValue } = form;
  const values = useWatch({ control });
  const closeSheet = useConfirmedClose(formState.isDirty, onClose);
  const submitForm = handleSubmit((fields) => onSave({ ...fields, label: fields.label.trim() }));
  const presetLabels = PRESET_KEYS.map((key) => t(`fee.presets.${key}`));

  function selectPreset(presetLabel) {
    setValue('label', presetLabel, { shouldDirty: true, shouldValidate: true });
    setFocus('unitPriceHT');
  }

  return (
    <BottomSheet
      title={t('fee.title')}
      onClose={closeSheet}
      footer={
        <EditorActions
          submitLabel={t(fee ? 'actions.done' : 'actions.add')}
          onSubmit={submitForm}
          onRemove={onRemove}
        />
      }
    >
      <ChipRow
        isWrapping
        options={presetLabels.map((value) => ({ value, label: value }))}
        value={values.label}
        onChange={selectPreset}
      />
      <TextField
        control={control}
        name="label"
        label={t('fee.label')}
        limits={fieldLimits.EventLine.label}
        isRequired
        onNext={() => setFocus('unitPriceHT')}
      />
      <NumberField
        control={control}
        name="unitPriceHT"
        label={t(isVatRegistered ? 'fee.priceHT' : 'fee.price', format.taxTerms)}
        limits={fieldLimits.EventLine.unitPriceHT}
        isRequired
        isMoney
      />
      {isVatRegistered && <VatRateField editor={{ form, values, costing }} />}
    </BottomSheet>
  );
}
