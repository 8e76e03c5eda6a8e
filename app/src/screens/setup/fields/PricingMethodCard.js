import { useTranslation } from 'react-i18next';
import { AppText, OptionCard } from '../../../components';
import { getCoefficient, isValidPricingValue } from '../../../domain/pricing';
import { useFormat } from '../../../hooks/useFormat';

export const EXAMPLE_COST = 10;

/** A pricing method, with the price HT that it gives for EXAMPLE_COST. */
export function PricingMethodCard({ pricingMethod, pricingValue, isSelected, onPress }) {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const isValid = pricingValue !== null && isValidPricingValue(pricingMethod, pricingValue);
  const priceHT = isValid ? EXAMPLE_COST * getCoefficient({ pricingMethod, pricingValue }) : null;
  const formatValue = pricingMethod === 'coefficient' ? format.number : format.percent;

  return (
    <OptionCard
      title={t(`pricing.${pricingMethod}.title`)}
      description={t(`pricing.${pricingMethod}.description`, {
        value: formatValue(pricingValue, 2),
      })}
      trailing={
        <AppText variant="heading" tone={isSelected ? 'primary' : 'secondary'}>
          {format.money(priceHT)}
        </AppText>
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
