import { FieldFrame, Stepper } from '../../components';

export function QuantityInput({ label, error, value, onChange }) {
  return (
    <FieldFrame label={label} error={error}>
      <Stepper label={label} value={value} onChange={onChange} decimals={2} />
    </FieldFrame>
  );
}
