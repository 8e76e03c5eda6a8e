import { useTranslation } from 'react-i18next';
import { AppText, Card, Divider, ValueRow } from '../../components';
import { Spacing } from '../../constants/theme';
import { calculatePrice, getCategoryCoefficient } from '../../domain/pricing';
import { useFormat } from '../../hooks/useFormat';

const EXAMPLE_COSTS = { materialCostByCategory: { flower: 20, container: 8 }, labourMinutes: 0 };

export function CategoryPricingExample({ settings }) {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const { designFee, priceHT } = calculatePrice(EXAMPLE_COSTS, settings);

  function renderCategoryRow([category, cost]) {
    const coefficient = getCategoryCoefficient(settings, category);
    const formula = `${format.wholeMoney(cost)} × ${format.number(coefficient)}`;
    return (
      <ValueRow
        key={category}
        label={`${t(`categories.${category}`)} · ${formula}`}
        value={format.money(cost * coefficient)}
      />
    );
  }

  return (
    <Card gap={Spacing.sm}>
      <AppText variant="bodyStrong">{t('categoryPricing.example')}</AppText>
      {Object.entries(EXAMPLE_COSTS.materialCostByCategory).map(renderCategoryRow)}
      <ValueRow label={t('categoryPricing.designFee')} value={format.money(designFee)} />
      <Divider />
      <ValueRow
        label={t(settings.isVatRegistered ? 'categoryPricing.priceHT' : 'categoryPricing.price', {
          ...format.taxTerms,
        })}
        value={format.money(priceHT)}
        isTotal
      />
    </Card>
  );
}
