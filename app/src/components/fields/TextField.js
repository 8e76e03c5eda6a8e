import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findTextError } from './findLimitError';
import { Input } from './Input';

/**
 * An Input bound to react-hook-form; its value is the text as typed.
 * `validate(text, formValues)` adds a rule, and returns true or a message.
 */
export function TextField({ control, name, limits, isRequired = false, validate, ...inputProps }) {
  const { t } = useTranslation();

  function validateText(value, formValues) {
    const text = value ?? '';
    if (text.trim() === '') {
      if (isRequired) return t('validation.required');
    } else {
      const error = findTextError(
        text,
        inputProps.type === 'email' ? { ...limits, format: 'email' } : { ...limits },
      );
      if (error) return t(error.key, { limit: error.limit });
    }
    return validate?.(text, formValues);
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: validateText } });

  return (
    <Input
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}
