import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RowCard } from '../../components';
import { useListEditor } from '../../hooks/useListEditor';
import { AddLinesSheet } from './AddLinesSheet';
import { PurchaseLineRow } from './PurchaseLineRow';
import { PurchaseLineSheet } from './PurchaseLineSheet';

/** `hasPriceChanges` compares each line with its item's current price. */
export function PurchaseLinesEditor({ lines, onChange, getItem, supplierId, hasPriceChanges }) {
  const { t } = useTranslation('purchases');
  const [isAdding, setIsAdding] = useState(false);
  const { openEntry: openLine, setOpenIndex, sheetProps } = useListEditor(lines, onChange);

  return (
    <>
      <RowCard>
        {lines.map((line, index) => (
          <PurchaseLineRow
            key={index}
            line={line}
            item={getItem(line.itemId)}
            previousPrice={hasPriceChanges ? getItem(line.itemId).price : null}
            onPress={() => setOpenIndex(index)}
          />
        ))}
        <Button
          variant="text"
          icon="add-circle"
          label={t('form.addLine')}
          onPress={() => setIsAdding(true)}
        />
      </RowCard>
      {openLine && (
        <PurchaseLineSheet item={getItem(openLine.itemId)} line={openLine} {...sheetProps} />
      )}
      {isAdding && (
        <AddLinesSheet
          lines={lines}
          supplierId={supplierId}
          onAdd={(line) => onChange([...lines, line])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
