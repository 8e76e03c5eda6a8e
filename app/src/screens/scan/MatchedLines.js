import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Columns, ListRow, RowCard, SectionHeader } from '../../components';
import { capitalize } from '../../formatting/capitalize';
import { useFormat } from '../../hooks/useFormat';
import { useListEditor } from '../../hooks/useListEditor';
import { removeSpreadTax } from '../../importers/invoice/review/totals';
import { AddLinesSheet } from '../purchases/AddLinesSheet';
import { PurchaseLineRow } from '../purchases/PurchaseLineRow';
import { SurchargeRow } from '../purchases/SurchargeRow';
import { SurchargeSheet } from '../purchases/SurchargeSheet';
import { useLineLabels } from './useLineLabels';

/** The `entries` that need no answer, the surcharges, and the buttons that add either. */
export function MatchedLines({ entries, review, totals, editor, onChange }) {
  const { t } = useTranslation('scan');
  const format = useFormat();
  const { describeQuantities } = useLineLabels();
  const [isAdding, setIsAdding] = useState(false);
  const surchargeEditor = useListEditor(review.surcharges, (surcharges) =>
    onChange({ surcharges }),
  );
  const isTaxSpread = totals.priceFactor !== 1;

  return (
    <>
      {entries.length > 0 && (
        <SectionHeader title={t('review.matched', { count: entries.length })} />
      )}
      <RowCard>
        {entries.map((entry) => (
          <PurchaseLineRow
            key={entry.id}
            line={entry.line}
            item={entry.item}
            subtitle={describeQuantities(entry)}
            previousPrice={removeSpreadTax(entry.item.price, totals)}
            onPress={() => editor.openSheet('line', entry)}
          />
        ))}
        {review.surcharges.map((surcharge, index) => (
          <SurchargeRow
            key={index}
            surcharge={surcharge}
            onPress={() => surchargeEditor.setOpenIndex(index)}
          />
        ))}
        {isTaxSpread && (
          <ListRow
            title={capitalize(format.taxName)}
            subtitle={t('review.taxSpread')}
            value={format.money(totals.taxAmount)}
          />
        )}
        <Columns gap={0}>
          <Button
            variant="text"
            icon="add-circle"
            label={t('review.addLine')}
            onPress={() => setIsAdding(true)}
          />
          <Button
            variant="text"
            icon="add-circle-outline"
            label={t('review.addCharge')}
            onPress={() => surchargeEditor.setOpenIndex(review.surcharges.length)}
          />
        </Columns>
      </RowCard>
      {surchargeEditor.isOpen && (
        <SurchargeSheet surcharge={surchargeEditor.openEntry} {...surchargeEditor.sheetProps} />
      )}
      {isAdding && (
        <AddLinesSheet
          lines={entries.map(({ item, line }) => ({ ...line, itemId: item.id }))}
          supplierId={review.supplierId}
          onAdd={editor.addLine}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
