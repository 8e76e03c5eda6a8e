import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import fieldLimits from '../../api/fieldLimits.json';
import { ChoiceField, Columns, NumberField, RowCard, SwitchRow } from '../../components';
import { ITEM_CATEGORIES } from '../../domain/itemDraft';
import { getCoefficient } from '../../domain/pricing';
import { toSettings } from '../../domain/settingsDraft';
import { useFormat } from '../../hooks/useFormat';
import { CategoryPricingExample } from './CategoryPricingExample';

export function CategoryPricingFields() {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const { control } = useFormContext();
  const draft = useWatch();
  const settings = toSettings(draft);
  const generalCoefficient = format.number(getCoefficient(settings));

  return (
    <>
      <RowCard>
        <ChoiceField
          input={SwitchRow}
          control={control}
          name="hasCategoryCoefficients"
          title={t('categoryPricing.switch')}
          subtitle={t('categoryPricing.switchHint', { coefficient: generalCoefficient })}
        />
      </RowCard>
      {draft.hasCategoryCoefficients && (
        <Columns count={2}>
          {ITEM_CATEGORIES.map((category) => (
            <NumberField
              key={category}
              control={control}
              name={`categoryCoefficients.${category}`}
              label={t(`categories.${category}`)}
              prefix="×"
              placeholder={generalCoefficient}
              limits={fieldLimits.CategoryCoefficients[category]}
            />
          ))}
        </Columns>
      )}
      <NumberField
        control={control}
        name="designFeePct"
        label={t('categoryPricing.designFee')}
        hint={t('categoryPricing.designFeeHint')}
        placeholder="0"
        suffix="%"
        limits={fieldLimits.Settings.designFeePct}
      />
      <CategoryPricingExample settings={settings} />
    </>
  );
}
