import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from '../../components';

/** A line's quantity, which may be a fraction, such as 0.25 of a foam brick. */
export function QuantityStepper({ name, isFocusRequested = false, ...stepperProps }) {
  const { t } = useTranslation('compositions');
  const inputRef = useRef(null);

  useEffect(() => {
    if (isFocusRequested) inputRef.current.focus();
  }, [isFocusRequested]);

  return (
    <Stepper
      ref={inputRef}
      label={t('line.quantity', { name })}
      minimum={0.001}
      decimals={3}
      {...stepperProps}
    />
  );
}
