import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import {
  BottomSheet,
  Button,
  ChipRow,
  ChoiceField,
  FieldFrame,
  NumberField,
  SegmentedControl,
  TextField,
} from '../../components';
import { ADJUSTMENT_CAUSES, getAdjustedQty } from '../../domain/stock';
import { useConfirmedClose } from '../../hooks/useConfirmedClose';
import { useFormat } from '../../hooks/useFormat';
import { ItemSummary } from './ItemSummary';
import { useManualMove } from './useManualMove';

const MODES = ['remove', 'add', 'count'];

/** Removes stock with a cause, adds some with a note, or counts one item. Mount it to show it. */
export function AdjustSheet({ item, onClose }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const saveMove = useManualMove(item, onClose);
  const { control, handleSubmit } = useForm({
    defaultValues: {
      mode: item.stockQty < 0 ? 'count' : 'remove',
      qty: null,
      cause: 'discarded',
      note: '',
    },
  });
  const { mode, qty, cause, note } = useWatch({ control });
  const closeSheet = useConfirmedClose(qty !== null || note !== '', onClose);

  const hasNote = mode === 'add' || (mode === 'remove' && cause === 'other');
  const adjustedQty = qty === null ? null : getAdjustedQty(item.stockQty, { mode, qty });
  const submitForm = handleSubmit((move) => saveMove({ ...move, note: hasNote ? move.note : '' }));

  return (
    <BottomSheet
      title={t('adjust.title')}
      onClose={closeSheet}
      footer={<Button label={t('actions.save')} onPress={submitForm} />}
    >
      <ItemSummary
        item={item}
        caption={t('inStock', { quantity: format.quantity(item.stockQty, item.unit) })}
      />
      <ChoiceField
        input={SegmentedControl}
        control={control}
        name="mode"
        label={t('adjust.title')}
        options={MODES.map((value) => ({ value, label: t(`adjust.modes.${value}`) }))}
      />
      <NumberField
        control={control}
        name="qty"
        label={t(`adjust.quantity.${mode}`)}
        suffix={format.unit(qty ?? 2, item.unit)}
        hint={
          adjustedQty === null
            ? undefined
            : t('adjust.result', { quantity: format.quantity(adjustedQty, item.unit) })
        }
        limits={{ ...fieldLimits.StockMove.countedQty, exclusiveMinimum: mode !== 'count' }}
        isRequired
      />
      {mode === 'remove' && (
        <FieldFrame label={t('adjust.cause')}>
          <ChoiceField
            input={ChipRow}
            control={control}
            name="cause"
            options={ADJUSTMENT_CAUSES.map((value) => ({ value, label: t(`causes.${value}`) }))}
            isWrapping
          />
        </FieldFrame>
      )}
      {hasNote && (
        <TextField
          control={control}
          name="note"
          label={t('adjust.note')}
          limits={fieldLimits.StockMove.note}
          isRequired
        />
      )}
    </BottomSheet>
  );
}
