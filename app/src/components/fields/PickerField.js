import { ChoiceField } from './ChoiceField';
import { PickerInput } from './PickerInput';

/** A PickerInput bound to react-hook-form. */
export function PickerField(props) {
  return <ChoiceField input={PickerInput} {...props} />;
}
