import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStore } from '../../context/StoreContext';
import { getItem } from '../../db/itemRepository';
import {
  addEntry,
  convertToSurcharge,
  replaceEntry,
  skipEntry,
} from '../../importers/invoice/review/review';

/**
 * The actions on a review's entries, and the open `sheet`: null, or `{name, entry}` with the name
 * `line`, `itemPicker` or `newItem`. An action on an entry closes the sheet.
 */
export function useEntryEditor(setReview) {
  const { t } = useTranslation('scan');
  const store = useStore();
  const [sheet, setSheet] = useState(null);

  function updateReview(update) {
    setReview(update);
    setSheet(null);
  }

  return {
    sheet,
    openSheet: (name, entry) => setSheet({ name, entry }),
    closeSheet: () => setSheet(null),
    saveEntry: (entry) => updateReview((review) => replaceEntry(review, entry)),
    skipEntry: (entry) => updateReview((review) => skipEntry(review, entry)),
    convertToSurcharge: (entry) =>
      updateReview((review) => convertToSurcharge(review, entry, t('review.charge'))),
    async addLine(line) {
      const item = await store.read((db) => getItem(db, line.itemId));
      setReview((review) => addEntry(review, item, line));
    },
  };
}
