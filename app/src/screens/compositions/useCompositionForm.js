import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { calculateBudget } from '../../domain/budget';
import {
  getCompositionChanges,
  toComposition,
  toFormValues,
} from '../../domain/compositionFormValues';

/**
 * Holds the editor's fields, and prices them on every change. A later `initialComposition` is
 * ignored, so that a refetch never resets what was typed.
 * @param {object} initialComposition It has an `id` only if it is saved.
 */
export function useCompositionForm(initialComposition, costing) {
  const { settings } = costing;
  const [initialValues] = useState(() => toFormValues(initialComposition, settings));
  const form = useForm({ defaultValues: initialValues });
  const values = useWatch({ control: form.control });

  const composition = { id: initialComposition.id, ...toComposition(values, settings) };
  const pricing = costing.priceComposition(composition);
  return {
    form,
    values,
    costing,
    composition,
    pricing,
    budget: pricing && values.budgetTTC > 0 ? calculateBudget(pricing, values.budgetTTC) : null,
    changedFields: getCompositionChanges(initialValues, values, settings),
  };
}

/** @typedef {ReturnType<typeof useCompositionForm>} Editor */
