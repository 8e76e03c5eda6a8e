import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '../../components';
import { saveSaleEntry } from '../../db/sales/saveSaleEntry';
import { getSaleChanges, toSaleFields } from '../../domain/saleDraft';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useStoreMutation } from '../../hooks/useStoreMutation';
import { useToast } from '../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { SaleAmountFields } from './SaleAmountFields';
import { SaleMarginCard } from './SaleMarginCard';
import { SaleNotice } from './SaleNotice';
import { SaleProductFields } from './SaleProductFields';
import { useSaleDeletion } from './useSaleDeletion';
import { useSaleForm } from './useSaleForm';
import { useSaleRecording } from './useSaleRecording';

/** Edits `sale`, or records a new one when it is null. */
export function SaleForm({ title, sale, composition, today }) {
  const { t } = useTranslation('sales');
  const toast = useToast();
  const showError = useErrorToast('sales');
  const form = useSaleForm({ sale, composition, today });
  const { isDirty, defaultValues } = form.formState;
  const isRefund = useWatch({ control: form.control, name: 'isRefund' });
  const leaveScreen = useUnsavedChangesGuard(isDirty);
  const { recordSale } = useSaleRecording();
  const { deleteRecord, restoreRecord } = useSaleDeletion();
  const update = useStoreMutation(saveSaleEntry);

  async function saveNewSale(draft) {
    if (await recordSale(toSaleFields(draft))) leaveScreen();
  }

  async function saveChanges(draft) {
    try {
      if (isDirty)
        await update.mutateAsync({ id: sale.id, ...getSaleChanges(defaultValues, draft) });
      toast.success(t('saved'));
      leaveScreen();
    } catch (error) {
      showError(error);
    }
  }

  async function deleteAndLeave() {
    if (await deleteRecord(sale)) leaveScreen();
  }

  const deleteAction = {
    label: t('form.delete'),
    icon: 'trash-outline',
    isIconOnly: true,
    onPress: deleteAndLeave,
  };
  const recordLabel = t(isRefund ? 'form.recordRefund' : 'form.recordSale');

  return (
    <Screen
      title={title}
      action={sale && !sale.deleted ? deleteAction : undefined}
      footer={
        <Button
          label={sale ? t('actions.save') : recordLabel}
          isDisabled={sale?.deleted}
          onPress={form.handleSubmit(sale ? saveChanges : saveNewSale)}
        />
      }
    >
      {sale && <SaleNotice sale={sale} onRestore={() => restoreRecord(sale)} />}
      <SaleProductFields form={form} sale={sale} />
      <SaleAmountFields form={form} today={today} />
      {sale && !isDirty && <SaleMarginCard sale={sale} />}
    </Screen>
  );
}
