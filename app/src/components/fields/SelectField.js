import { ChoiceField } from './ChoiceField';
import { SelectInput } from './SelectInput';

/** A SelectInput bound to react-hook-form. */
export function SelectField(props) {
  return <ChoiceField input={SelectInput} {...props} />;
}
