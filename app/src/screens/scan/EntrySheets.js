import { setItem } from '../../importers/invoice/review/entries';
import { suggestItemValues } from '../../importers/invoice/review/suggestItemValues';
import { NewItemSheet } from '../catalogue/NewItemSheet';
import { EntryItemPicker } from './EntryItemPicker';
import { EntryLineSheet } from './EntryLineSheet';

/** Renders the sheet that `editor` has open, if any. */
export function EntrySheets({ editor, uris }) {
  if (!editor.sheet) return null;
  const { name, entry } = editor.sheet;
  const selectItem = (item) => editor.saveEntry(setItem(entry, item));

  if (name === 'line') return <EntryLineSheet entry={entry} editor={editor} uris={uris} />;
  if (name === 'itemPicker') {
    return <EntryItemPicker entry={entry} onSelect={selectItem} onClose={editor.closeSheet} />;
  }
  return (
    <NewItemSheet
      initialValues={suggestItemValues(entry.printedLine)}
      onCreated={selectItem}
      onClose={editor.closeSheet}
    />
  );
}
