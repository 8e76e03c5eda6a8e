import { AppText } from '../../components';
import { suggestItemValues } from '../../importers/invoice/review/suggestItemValues';
import { ItemPickerSheet } from '../catalogue/ItemPickerSheet';
import { useLineLabels } from './useLineLabels';

export function EntryItemPicker({ entry: { item, printedLine }, onSelect, onClose }) {
  const { describePrintedLine } = useLineLabels();
  return (
    <ItemPickerSheet
      value={item?.id}
      newItemValues={printedLine && suggestItemValues(printedLine)}
      onSelect={onSelect}
      onClose={onClose}
      footer={
        printedLine && (
          <AppText variant="caption" tone="secondary" align="center" numberOfLines={2}>
            {describePrintedLine(printedLine)}
          </AppText>
        )
      }
    />
  );
}
