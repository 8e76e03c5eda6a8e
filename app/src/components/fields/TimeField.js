import { ChoiceField } from './ChoiceField';
import { TimeInput } from './TimeInput';

/** A TimeInput bound to react-hook-form. */
export function TimeField(props) {
  return <ChoiceField input={TimeInput} {...props} />;
}
