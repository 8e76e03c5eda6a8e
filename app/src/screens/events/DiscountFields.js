import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { Card, ChoiceField, NumberField, SegmentedControl } from '../../components';
import { useSettings } from '../../context/SettingsContext';
import { useFormat } from '../../hooks/useFormat';

export function DiscountFields({ form: { control }, discountKind, subtotalHT }) {
  const { t } = useTranslation('events');
  const format = useFormat();
  const { isVatRegistered } = useSettings();
  const isPercent = discountKind === 'percent';
  const isBeforeTax = isVatRegistered && !isPercent;

  return (
    <Card>
      <NumberField
        control={control}
        name="discountValue"
        label={t(isBeforeTax ? 'discount.labelHT' : 'discount.label', format.taxTerms)}
        limits={{ ...fieldLimits.Event.discountValue, maximum: isPercent ? 100 : subtotalHT }}
        isMoney={!isPercent}
        suffix={isPercent ? '%' : undefined}
      />
      <ChoiceField
        input={SegmentedControl}
        control={control}
        name="discountKind"
        label={t('discount.kind')}
        options={['percent', 'amount'].map((value) => ({ value, label: t(`discount.${value}`) }))}
      />
    </Card>
  );
}
