import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { NumberField, RowCard, SwitchRow } from '../../components';

export function BudgetCard({ editor: { form, values } }) {
  const { t } = useTranslation('compositions');
  const [isEnabled, setIsEnabled] = useState(false);

  function toggleBudget(nextIsEnabled) {
    setIsEnabled(nextIsEnabled);
    form.setValue('budgetTTC', null);
  }

  const budgetField = (
    <NumberField
      control={form.control}
      name="budgetTTC"
      label={t('budget.amount')}
      hint={values.hasOwnPrice ? t('budget.ignoresOwnPrice') : undefined}
      limits={fieldLimits.Composition.priceOverrideHT}
      isMoney
      autoFocus
    />
  );
  return (
    <RowCard footer={isEnabled && budgetField}>
      <SwitchRow
        icon="wallet-outline"
        title={t('budget.title')}
        subtitle={t('budget.description')}
        value={isEnabled}
        onChange={toggleBudget}
      />
    </RowCard>
  );
}
