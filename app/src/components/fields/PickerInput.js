import { useState } from 'react';

import { PickerSheet } from '../PickerSheet';
import { FieldButton } from './FieldButton';

/**
 * A field that opens a PickerSheet. The `onPress(query)` of `createAction` may resolve to the value
 * of the option that it created, which is then selected.
 */
export function PickerInput({
  label,
  options,
  value,
  onChange,
  isClearable = false,
  createAction,
  renderLeading,
  emptyMessage,
  ...fieldProps
}) {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  async function createOption(query) {
    setIsOpen(false);
    const createdValue = await createAction.onPress(query);
    if (createdValue !== undefined) onChange(createdValue);
  }

  return (
    <FieldButton
      label={label}
      text={options.find((option) => option.value === value)?.label}
      onPress={() => setIsOpen(true)}
      onClear={isClearable ? () => onChange(null) : undefined}
      {...fieldProps}
    >
      <PickerSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={selectValue}
        onClose={() => setIsOpen(false)}
        createAction={createAction && { label: createAction.label, onPress: createOption }}
        renderLeading={renderLeading}
        emptyMessage={emptyMessage}
      />
    </FieldButton>
  );
}
