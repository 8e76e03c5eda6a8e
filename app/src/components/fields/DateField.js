import { ChoiceField } from './ChoiceField';
import { DateInput } from './DateInput';

/** A DateInput bound to react-hook-form. */
export function DateField(props) {
  return <ChoiceField input={DateInput} {...props} />;
}
