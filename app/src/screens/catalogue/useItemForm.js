import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import { suggestArtwork } from '../../artwork/suggestArtwork';
import { CATEGORY_DEFAULTS, createDraft } from '../../domain/itemDraft';

/** The picture that the user chose, or else the one suggested by the name and category. */
export function getDraftArtwork({ artwork, name, category }) {
  return artwork ?? suggestArtwork({ name, category });
}

/**
 * `useForm` for an item draft. `applyCategoryDefaults` leaves alone the fields that are in
 * `initialValues` and those passed to `markEdited`.
 */
export function useItemForm(initialValues = {}) {
  const form = useForm({ defaultValues: createDraft(initialValues) });
  const editedNamesRef = useRef(new Set(Object.keys(initialValues)));

  function markEdited(name) {
    editedNamesRef.current.add(name);
  }

  function applyCategoryDefaults(category) {
    for (const [name, value] of Object.entries(CATEGORY_DEFAULTS[category])) {
      if (!editedNamesRef.current.has(name)) form.setValue(name, value, { shouldValidate: true });
    }
  }

  return { ...form, markEdited, applyCategoryDefaults };
}
