import { useTranslation } from 'react-i18next';

import { getLineUnitCount, getLineUnitPrice, getPackUnit } from '../../domain/purchases';
import { preventWrap } from '../../formatting/preventWrap';
import { useFormat } from '../../hooks/useFormat';

export function useLineLabels() {
  const { t } = useTranslation('scan');
  const format = useFormat();

  function quoteDescription({ description }) {
    return description ? t('line.quoted', { text: description }) : t('line.unnamed');
  }

  function describeNumbers({ quantity, unitPriceHT }) {
    return preventWrap(`${format.number(quantity)} × ${format.unitPrice(unitPriceHT)}`);
  }

  function describePrintedLine(printedLine) {
    return `${quoteDescription(printedLine)} · ${describeNumbers(printedLine)}`;
  }

  /** The line in stems or pieces and, on a second row, in packs. */
  function describeQuantities({ line, item }) {
    const units = format.quantity(getLineUnitCount(line), item.unit);
    const unitRow = `${units} × ${format.unitPrice(getLineUnitPrice(line))}`;
    if (line.unitsPerPack === 1) return unitRow;
    const packRow = t('line.packs', {
      packs: format.quantity(line.qty, getPackUnit(item)),
      size: format.number(line.unitsPerPack),
      price: format.unitPrice(line.unitPriceHT),
    });
    return `${unitRow}\n${packRow}`;
  }

  return { quoteDescription, describeNumbers, describePrintedLine, describeQuantities };
}
