import { useForm } from 'react-hook-form';

import { saveSupplier } from '../../db/supplierRepository';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useStoreMutation } from '../../hooks/useStoreMutation';

/**
 * `useForm` for a supplier, with `submitForm(onSaved)`. With an `id`, only changed fields are saved.
 * @param {{id?: string, name?: string, contact?: string | null, email?: string | null}} supplier
 */
export function useSupplierForm({ id, name = '', contact, email }) {
  const showError = useErrorToast('suppliers');
  const form = useForm({ defaultValues: { name, contact: contact ?? '', email: email ?? '' } });
  const { defaultValues, isDirty } = form.formState;
  const mutation = useStoreMutation(saveSupplier);

  function getChanges(values) {
    const entries = Object.entries(values)
      .filter(([field, text]) => !id || text !== defaultValues[field])
      .map(([field, text]) => [field, text.trim() || null]);
    return { id, ...Object.fromEntries(entries) };
  }

  function submitForm(onSaved) {
    return form.handleSubmit(async (values) => {
      // Saving an unchanged supplier would beat an edit that another device has not synced yet.
      if (id && !isDirty) return onSaved();
      try {
        onSaved(await mutation.mutateAsync(getChanges(values)));
      } catch (error) {
        showError(error);
      }
    })();
  }

  return { ...form, submitForm };
}
