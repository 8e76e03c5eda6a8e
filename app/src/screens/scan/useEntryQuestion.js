import { useTranslation } from 'react-i18next';

import { getPackUnit } from '../../domain/purchases';
import { useFormat } from '../../hooks/useFormat';
import { getQuestion, setItem, setPriceUnit } from '../../importers/invoice/review/entries';
import { getEntryTotal } from '../../importers/invoice/review/totals';
import { useLineLabels } from './useLineLabels';

/** Returns the `title`, `subtitle` and `answers` of the next question about a doubtful `entry`. */
export function useEntryQuestion(entry, { openSheet, saveEntry }) {
  const { t } = useTranslation('scan');
  const format = useFormat();
  const labels = useLineLabels();
  const { item, line, printedLine } = entry;
  const chooseItem = { label: t('line.chooseItem'), onPress: () => openSheet('itemPicker', entry) };

  switch (getQuestion(entry)) {
    case 'unmatched':
      return {
        title: labels.quoteDescription(printedLine),
        subtitle: `${t('question.unmatched')} · ${labels.describeNumbers(printedLine)}`,
        answers: [
          { label: t('line.createItem'), onPress: () => openSheet('newItem', entry) },
          chooseItem,
        ],
      };
    case 'item':
      return {
        title: t('question.item', { name: item.name }),
        subtitle: labels.describePrintedLine(printedLine),
        answers: [
          { label: t('actions.yes'), onPress: () => saveEntry(setItem(entry, item)) },
          chooseItem,
        ],
      };
    case 'unit':
      return {
        title: t('question.unit', {
          name: item.name,
          price: format.unitPrice(printedLine.unitPriceHT),
        }),
        subtitle: labels.describePrintedLine(printedLine),
        answers: [
          {
            label: t(`question.per.${item.unit}`),
            onPress: () => saveEntry(setPriceUnit(entry, item.unit)),
          },
          {
            label: t(`question.per.${getPackUnit(item)}`, { size: line.unitsPerPack }),
            onPress: () => saveEntry(setPriceUnit(entry, 'pack')),
          },
        ],
      };
    default: {
      const reason = t(`question.${printedLine.status}`, {
        total: format.money(getEntryTotal(entry)),
        printedTotal: format.money(printedLine.totalHT),
      });
      return {
        title: t('question.numbers', { name: item.name }),
        subtitle: `${labels.describeQuantities(entry)}\n${reason}`,
        answers: [
          {
            label: t('actions.yes'),
            onPress: () => saveEntry({ ...entry, areNumbersDoubtful: false }),
          },
          { label: t('question.correct'), onPress: () => openSheet('line', entry) },
        ],
      };
    }
  }
}
