import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import fieldLimits from '../../api/fieldLimits.json';
import { Button, Divider, RowCard, Stepper } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { buildEventLine } from '../../domain/events';
import { isFee, unlockLine } from '../../domain/quote';
import { useToast } from '../../hooks/useToast';
import { CompositionPickerSheet } from '../compositions/CompositionPickerSheet';
import { FeeSheet } from './FeeSheet';
import { QuoteLineRow } from './QuoteLineRow';
import { QuoteTotalBar } from './QuoteTotalBar';

const MAXIMUM_LINE_COUNT = fieldLimits.Event.lines.maxItems;

/** Edits an event's `lines`, which `quote` prices. */
export function EventLinesEditor({ lines, quote, costing, onChange }) {
  const { t } = useTranslation('events');
  const { createId } = useServices();
  const toast = useToast();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const findQuoteLine = (id) => quote.lines.find((line) => line.compositionId === id);

  function openSheet(kind, fee) {
    Keyboard.dismiss();
    setSheet({ kind, fee });
  }

  function addLine(fields) {
    if (lines.length < MAXIMUM_LINE_COUNT)
      onChange([...lines, buildEventLine({ id: createId(), ...fields })]);
    else toast.error(t('form.tooManyLines', { limit: MAXIMUM_LINE_COUNT }));
  }

  function updateLine(id, changeLine) {
    onChange(lines.map((line) => (line.id === id ? changeLine(line) : line)));
  }

  function removeLine(id) {
    onChange(lines.filter((line) => line.id !== id));
  }

  function addComposition({ id, name }) {
    if (!findQuoteLine(id)) addLine({ compositionId: id, label: name });
  }

  function saveFee(fields) {
    if (sheet.fee) updateLine(sheet.fee.id, (line) => unlockLine({ ...line, ...fields }));
    else addLine(fields);
    closeSheet();
  }

  function removeFee() {
    removeLine(sheet.fee.id);
    closeSheet();
  }

  function renderQuantity({ id, name, qty }) {
    return (
      <Stepper
        key={id}
        label={t('line.quantity', { name })}
        minimum={1}
        value={qty}
        onChange={(newQty) => updateLine(id, (line) => ({ ...line, qty: newQty }))}
        onRemove={() => removeLine(id)}
      />
    );
  }

  function renderPickerControl({ value: compositionId }) {
    const line = findQuoteLine(compositionId);
    return line && renderQuantity(line);
  }

  return (
    <>
      <RowCard>
        {quote.lines.map((line, index) => (
          <QuoteLineRow
            key={line.id}
            line={line}
            control={renderQuantity(line)}
            onPress={isFee(line) ? () => openSheet('fee', lines[index]) : undefined}
          />
        ))}
        <Button
          variant="text"
          icon="add-circle"
          label={t('form.addCompositions')}
          onPress={() => openSheet('compositions')}
        />
        <Button
          variant="text"
          icon="add-circle-outline"
          label={t('form.addFee')}
          onPress={() => openSheet('fee')}
        />
      </RowCard>
      {sheet?.kind === 'compositions' && (
        <CompositionPickerSheet
          title={t('form.addCompositions')}
          onSelect={addComposition}
          onClose={closeSheet}
          renderControl={renderPickerControl}
          footer={
            <>
              <Divider />
              <QuoteTotalBar
                quote={quote}
                action={{ label: t('actions.done'), onPress: closeSheet }}
              />
            </>
          }
        />
      )}
      {sheet?.kind === 'fee' && (
        <FeeSheet
          fee={sheet.fee}
          costing={costing}
          onSave={saveFee}
          onRemove={sheet.fee && removeFee}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
