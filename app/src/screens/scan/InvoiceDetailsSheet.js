import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { BottomSheet, Button, Columns, DateField, NumberField, TextField } from '../../components';
import { capitalize } from '../../formatting/capitalize';
import { useConfirmedClose } from '../../hooks/useConfirmedClose';
import { useFormat } from '../../hooks/useFormat';
import { SupplierField } from '../suppliers/SupplierField';

function pickDetails({
  supplierId,
  newSupplierName,
  date,
  invoiceNumber,
  printedTotal,
  taxAmount,
}) {
  return {
    supplierId,
    newSupplierName: newSupplierName.trim(),
    date,
    invoiceNumber: invoiceNumber.trim(),
    printedTotal,
    taxAmount,
  };
}

export function InvoiceDetailsSheet({ review, today, onSave, onClose }) {
  const { t } = useTranslation('scan');
  const { taxName: tax } = useFormat();
  const { control, formState, handleSubmit } = useForm({ defaultValues: pickDetails(review) });
  const supplierId = useWatch({ control, name: 'supplierId' });
  const closeSheet = useConfirmedClose(formState.isDirty, onClose);
  const submitForm = handleSubmit((values) => onSave(pickDetails(values)));
  const optionalProps = { control, placeholder: t('purchases:form.optional') };

  return (
    <BottomSheet
      title={t('details.title')}
      onClose={closeSheet}
      footer={<Button label={t('actions.done')} onPress={submitForm} />}
    >
      <SupplierField control={control} />
      {supplierId === null && (
        <TextField
          {...optionalProps}
          name="newSupplierName"
          label={t('details.newSupplier')}
          limits={{ maxLength: fieldLimits.Supplier.name.maxLength }}
        />
      )}
      <Columns>
        <DateField
          control={control}
          name="date"
          label={t('purchases:form.date')}
          maximumDate={today}
        />
        <TextField
          {...optionalProps}
          name="invoiceNumber"
          label={t('purchases:form.invoiceNumber')}
          limits={fieldLimits.Purchase.invoiceNumber}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Columns>
      <Columns>
        <NumberField
          {...optionalProps}
          name="printedTotal"
          label={t('details.printedTotal')}
          limits={fieldLimits.Purchase.totalHT}
          isSigned={false}
          isMoney
        />
        <NumberField
          {...optionalProps}
          name="taxAmount"
          label={capitalize(t('details.taxAmount', { tax }))}
          limits={fieldLimits.Purchase.taxAmount}
          isSigned={false}
          isMoney
        />
      </Columns>
    </BottomSheet>
  );
}
