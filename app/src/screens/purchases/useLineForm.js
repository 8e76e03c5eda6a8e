import { useForm } from 'react-hook-form';

import { deriveLineValues, toLineDraft } from '../../domain/purchaseLineDraft';

/**
 * The form of a line draft. After an edit, `updateDerivedValues(basis?)` recomputes the other
 * quantity and the other price; `basis` sets `quantityBasis` or `priceBasis` first.
 */
export function useLineForm(line, priceBasis) {
  const form = useForm({ defaultValues: toLineDraft(line, priceBasis) });
  const { getValues, setValue, formState } = form;

  function updateDerivedValues(basis = {}) {
    const values = { ...basis, ...deriveLineValues({ ...getValues(), ...basis }) };
    for (const [name, value] of Object.entries(values)) {
      setValue(name, value, { shouldValidate: formState.isSubmitted });
    }
  }

  return { ...form, updateDerivedValues };
}
