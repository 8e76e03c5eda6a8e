import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Chip, Row, waitForSheetDismissal } from '../../components';
import { Spacing } from '../../constants/theme';
import { setItem, setLine } from '../../importers/invoice/review/entries';
import { InvoicePhotoSheet } from '../purchases/InvoicePhotoSheet';
import { PurchaseLineSheet } from '../purchases/PurchaseLineSheet';
import { EntryItemPicker } from './EntryItemPicker';
import { useLineLabels } from './useLineLabels';

export function EntryLineSheet({ entry, editor, uris }) {
  const { t } = useTranslation('scan');
  const { describePrintedLine } = useLineLabels();
  const [childSheet, setChildSheet] = useState(null);
  const closeChildSheet = () => setChildSheet(null);

  async function selectItem(item) {
    closeChildSheet();
    await waitForSheetDismissal();
    editor.saveEntry(setItem(entry, item));
  }

  return (
    <PurchaseLineSheet
      item={entry.item}
      line={entry.line}
      onSave={(line) => editor.saveEntry(setLine(entry, line))}
      onRemove={() => editor.skipEntry(entry)}
      onClose={editor.closeSheet}
    >
      {entry.printedLine && (
        <Banner icon="document-text-outline" message={describePrintedLine(entry.printedLine)} />
      )}
      <Row gap={Spacing.sm} isWrapping>
        <Chip label={t('line.photo')} onPress={() => setChildSheet('photo')} />
        <Chip label={t('line.changeItem')} onPress={() => setChildSheet('itemPicker')} />
        <Chip label={t('line.convertToCharge')} onPress={() => editor.convertToSurcharge(entry)} />
      </Row>
      {childSheet === 'photo' && <InvoicePhotoSheet uris={uris} onClose={closeChildSheet} />}
      {childSheet === 'itemPicker' && (
        <EntryItemPicker entry={entry} onSelect={selectItem} onClose={closeChildSheet} />
      )}
    </PurchaseLineSheet>
  );
}
