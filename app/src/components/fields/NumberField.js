import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { findNumberError } from './findLimitError';
import { NumberInput } from './NumberInput';

/**
 * A NumberInput bound to react-hook-form; its value is a number or null. Text that is not a number
 * blocks the submit. `validate(value, formValues)` adds a rule, and returns true or a message.
 * `onValueChange(value)` runs after each edit by the user, for a field that fills in another.
 */
export function NumberField({
  control,
  name,
  limits = {},
  isRequired = false,
  isInteger = limits.isInteger,
  validate,
  onValueChange,
  ...inputProps
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const invalidTextRef = useRef('');

  function validateNumber(number, formValues) {
    if (Number.isFinite(number)) {
      const error = findNumberError(number, { ...limits, isInteger });
      if (error) return t(error.key, { limit: format.number(error.limit, 4) });
    } else if (format.isAmbiguousInput(invalidTextRef.current)) {
      return t('validation.ambiguousComma');
    } else if (invalidTextRef.current) {
      return t('validation.number');
    } else if (isRequired) {
      return t('validation.required');
    }
    return validate?.(number, formValues);
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: validateNumber } });

  // A number set by the form replaces the invalid text.
  useEffect(() => {
    if (Number.isFinite(value)) invalidTextRef.current = '';
  }, [value]);

  function handleChange(number, text) {
    invalidTextRef.current = number === null ? text.trim() : '';
    onChange(number);
    onValueChange?.(number);
  }

  return (
    <NumberInput
      ref={ref}
      value={value ?? null}
      onChange={handleChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      isInteger={isInteger}
      isSigned={limits.minimum < 0}
      {...inputProps}
    />
  );
}
