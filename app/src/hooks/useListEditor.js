import { useState } from 'react';

/**
 * Tracks which of `entries` is open in an editing sheet. The index `entries.length` opens a new one.
 * `sheetProps` are the sheet's `onSave`, `onRemove` and `onClose`.
 */
export function useListEditor(entries, onChange) {
  const [openIndex, setOpenIndex] = useState(null);

  function replaceOpenEntry(...replacements) {
    onChange([...entries.slice(0, openIndex), ...replacements, ...entries.slice(openIndex + 1)]);
    setOpenIndex(null);
  }

  return {
    isOpen: openIndex !== null,
    openEntry: entries[openIndex],
    setOpenIndex,
    sheetProps: {
      onSave: replaceOpenEntry,
      onRemove: openIndex < entries.length ? () => replaceOpenEntry() : undefined,
      onClose: () => setOpenIndex(null),
    },
  };
}
