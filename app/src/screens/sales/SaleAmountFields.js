import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { ChoiceField, Columns, DateField, NumberField, RowCard, SwitchRow } from '../../components';
import { useSettings } from '../../context/SettingsContext';
import { useFormat } from '../../hooks/useFormat';
import { QuantityInput } from './QuantityInput';

/** The Refund switch carries the sign. */
const TOTAL_LIMITS = { ...fieldLimits.Sale.totalTTC, minimum: 0 };

export function SaleAmountFields({ form, today }) {
  const { t } = useTranslation('sales');
  const { taxTerms } = useFormat();
  const { isVatRegistered } = useSettings();
  const { control } = form;

  return (
    <>
      <Columns>
        <ChoiceField
          input={QuantityInput}
          control={control}
          name="qty"
          label={t('form.qty')}
          validate={(qty) => qty > 0 || t('validation.exclusiveMinimum', { limit: 0 })}
          onValueChange={form.handleQtyChange}
        />
        <NumberField
          control={control}
          name="totalTTC"
          label={isVatRegistered ? t('form.totalWithTax', taxTerms) : t('form.total')}
          limits={TOTAL_LIMITS}
          isRequired
          isMoney
          onValueChange={form.handleTotalChange}
        />
      </Columns>
      <DateField control={control} name="date" label={t('form.date')} maximumDate={today} />
      <RowCard>
        <ChoiceField
          input={SwitchRow}
          control={control}
          name="isRefund"
          title={t('tags.refund')}
          subtitle={t('form.refundHint')}
        />
      </RowCard>
    </>
  );
}
