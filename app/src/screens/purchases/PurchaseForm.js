import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import {
  ChoiceField,
  Columns,
  DateField,
  NumberField,
  RowCard,
  Screen,
  SectionHeader,
  TextField,
} from '../../components';
import { useSettings } from '../../context/SettingsContext';
import { capitalize } from '../../formatting/capitalize';
import { useFormat } from '../../hooks/useFormat';
import { SupplierField } from '../suppliers/SupplierField';
import { DuplicateInvoiceBanner } from './DuplicateInvoiceBanner';
import { InvoicePhotoRow } from './InvoicePhotoRow';
import { OpenOrderSwitch } from './OpenOrderSwitch';
import { PurchaseFormFooter } from './PurchaseFormFooter';
import { PurchaseLinesEditor } from './PurchaseLinesEditor';
import { SurchargesEditor } from './SurchargesEditor';
import { useLineItems } from './useLineItems';
import { usePurchaseForm } from './usePurchaseForm';

export function PurchaseForm({ title, purchase: loadedPurchase, itemsById, today }) {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const { isVatRegistered } = useSettings();
  const getItem = useLineItems(itemsById);
  const form = usePurchaseForm(loadedPurchase, getItem);
  const { purchase, control, draft, orderLookup, setDraftValue } = form;
  const { scanImagePath, scanPageCount } = purchase;
  const isConfirmed = purchase.status === 'confirmed';

  return (
    <Screen
      title={title}
      footer={
        <PurchaseFormFooter
          draft={draft}
          isConfirmed={isConfirmed}
          isSubmitting={form.isSubmitting}
          onConfirm={form.submitConfirmed}
          onSaveDraft={form.submitDraft}
        />
      }
    >
      {scanPageCount > 0 && (
        <RowCard>
          <InvoicePhotoRow scanImagePath={scanImagePath} scanPageCount={scanPageCount} />
        </RowCard>
      )}
      <SupplierField control={control} />
      <Columns>
        <DateField control={control} name="date" label={t('form.date')} maximumDate={today} />
        <TextField
          control={control}
          name="invoiceNumber"
          label={t('form.invoiceNumber')}
          placeholder={t('form.optional')}
          limits={fieldLimits.Purchase.invoiceNumber}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Columns>
      <DuplicateInvoiceBanner
        purchaseId={purchase.id}
        supplierId={draft.supplierId}
        invoiceNumber={draft.invoiceNumber}
      />
      <ChoiceField
        input={OpenOrderSwitch}
        control={control}
        name="isOrderReceived"
        lookup={orderLookup}
      />
      <SectionHeader title={t('form.lines')} />
      <PurchaseLinesEditor
        lines={draft.lines}
        onChange={(lines) => setDraftValue('lines', lines)}
        getItem={getItem}
        supplierId={draft.supplierId}
        hasPriceChanges={!isConfirmed}
      />
      <SurchargesEditor
        surcharges={draft.surcharges}
        onChange={(surcharges) => setDraftValue('surcharges', surcharges)}
      />
      {isVatRegistered && (
        <NumberField
          control={control}
          name="taxAmount"
          label={capitalize(t('form.taxAmount', { tax: format.taxName }))}
          hint={t('form.taxHint')}
          placeholder={t('form.optional')}
          limits={fieldLimits.Purchase.taxAmount}
          isSigned={false}
          isMoney
        />
      )}
    </Screen>
  );
}
