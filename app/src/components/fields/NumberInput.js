import { useState } from 'react';
import { Platform } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { Input } from './Input';

// The numeric keypads of iOS have no minus key.
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function getKeyboardType(isSigned, isInteger) {
  if (isSigned) return SIGNED_KEYBOARD;
  return isInteger ? 'number-pad' : 'decimal-pad';
}

function getCurrencyProps(format) {
  const { symbol, isPrefix } = format.getCurrencySymbol();
  return isPrefix ? { prefix: symbol } : { suffix: symbol };
}

/**
 * An Input for a number outside a form. `onChange(number, text)` receives null when the text is
 * empty, ambiguous or not a number. `isMoney` adds the currency's symbol and decimals.
 */
export function NumberInput({
  value,
  onChange,
  isMoney = false,
  isInteger = false,
  isSigned = false,
  ...inputProps
}) {
  const format = useFormat();
  const formattedValue = isMoney ? format.moneyInput(value) : format.input(value);
  const [text, setText] = useState(formattedValue);
  const [previousValue, setPreviousValue] = useState(value);

  // A value set from outside replaces the text; the echo of a keystroke ("4," as 4) does not.
  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    if (format.parseInput(text) !== value) setText(formattedValue);
  }

  function handleChangeText(nextText) {
    setText(nextText);
    onChange(format.parseInput(nextText), nextText);
  }

  return (
    <Input
      value={text}
      onChangeText={handleChangeText}
      keyboardType={getKeyboardType(isSigned, isInteger)}
      selectTextOnFocus
      {...(isMoney && getCurrencyProps(format))}
      {...inputProps}
    />
  );
}
