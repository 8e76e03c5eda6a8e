import { ChoiceField } from '../../components';
import { SupplierInput } from './SupplierInput';

/** A SupplierInput bound to react-hook-form. */
export function SupplierField({ name = 'supplierId', ...props }) {
  return <ChoiceField input={SupplierInput} name={name} {...props} />;
}
