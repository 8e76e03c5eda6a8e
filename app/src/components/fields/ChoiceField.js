import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/**
 * Binds `input`, a component that takes `value`, `onChange` and `error`, to react-hook-form.
 * `validate(value, formValues)` adds a rule, and `onValueChange(value)` runs after each choice.
 */
export function ChoiceField({
  input: InputComponent,
  control,
  name,
  isRequired = false,
  validate,
  onValueChange,
  ...inputProps
}) {
  const { t } = useTranslation();

  function validateChoice(value, formValues) {
    if (isRequired && (value ?? '') === '') return t('validation.choiceRequired');
    return validate?.(value, formValues);
  }

  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validateChoice },
  });

  function handleChange(value) {
    field.onChange(value);
    onValueChange?.(value);
  }

  return (
    <InputComponent
      value={field.value}
      onChange={handleChange}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}
