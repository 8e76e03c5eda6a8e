import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '../../components';
import { getLineId, priceLine } from '../../domain/compositionLines';
import { sortByName } from '../../domain/searchText';
import { useFormat } from '../../hooks/useFormat';
import { ItemPickerSheet } from '../catalogue/ItemPickerSheet';
import { describeFittingUnits } from './describeLine';
import { PriceSummaryBar } from './PriceSummaryBar';
import { QuantityStepper } from './QuantityStepper';
import { useLineEditing } from './useLineEditing';

function buildLine({ type, id }) {
  const isItem = type === 'item';
  return { itemId: isItem ? id : null, subCompositionId: isItem ? null : id, qty: 1 };
}

/** Bases come first. The composition being edited is offered too: Save is what refuses a cycle. */
function listSubCompositions(costing) {
  const compositions = sortByName(costing.priceAllCompositions());
  return ['base', 'product'].flatMap((kind) => compositions.filter((entry) => entry.kind === kind));
}

/** A tap adds a line and focuses its quantity, with the live price underneath. */
export function LinePickerSheet({ editor, onClose }) {
  const { form, costing, composition, pricing, budget } = editor;
  const { t } = useTranslation('compositions');
  const format = useFormat();
  const { addLine, setQuantity, removeLine } = useLineEditing(form);
  const [focusRequestId, setFocusRequestId] = useState(null);
  const subCompositions = useMemo(() => listSubCompositions(costing), [costing]);

  function selectEntry(entry) {
    addLine(buildLine(entry));
    setFocusRequestId(entry.id);
  }

  function renderQuantity({ id, name }) {
    const line = composition.lines.find((candidate) => getLineId(candidate) === id);
    if (!line) return null;
    // The request ends on focus, so that a row that scrolls back into view does not repeat it.
    return (
      <QuantityStepper
        key={id}
        name={name}
        value={line.qty}
        onChange={(qty) => setQuantity(id, qty)}
        onRemove={() => removeLine(id)}
        isFocusRequested={id === focusRequestId}
        onFocus={() => setFocusRequestId(null)}
      />
    );
  }

  function describeBudgetFit(entry) {
    const line = priceLine(costing, composition, buildLine(entry));
    const fit = describeFittingUnits(t, budget, line);
    return fit && t('budget.unitFit', { fit, price: format.money(line.unitPricing.priceTTC) });
  }

  return (
    <ItemPickerSheet
      title={t('editor.pickerTitle')}
      compositions={subCompositions}
      onSelect={selectEntry}
      onClose={onClose}
      renderControl={renderQuantity}
      getSubtitle={budget ? describeBudgetFit : undefined}
      footer={
        <>
          <Divider />
          <PriceSummaryBar
            pricing={pricing}
            budget={budget}
            action={{ label: t('actions.done'), onPress: onClose }}
          />
        </>
      }
    />
  );
}
