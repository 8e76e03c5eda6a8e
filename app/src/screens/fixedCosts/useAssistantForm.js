import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { savePresetCost } from '../../db/fixedCostRepository';
import { FIXED_COST_PRESETS, findPresetCost } from '../../domain/fixedCostPresets';
import { sumFixedCosts } from '../../domain/fixedCosts';
import { useStoreMutation } from '../../hooks/useStoreMutation';

/**
 * One form for all the presets, so that going back keeps what was typed. Its values are
 * `{amount, frequency}` by preset key. `saveStep` and `resetStep` act on the preset `presetKey`.
 */
export function useAssistantForm(fixedCosts, presetKey) {
  const { t } = useTranslation('fixedCosts');
  const getLabel = (key) => t(`presets.${key}.label`);
  const findCost = (key) => findPresetCost(fixedCosts, { presetKey: key, label: getLabel(key) });
  const defaultEntries = FIXED_COST_PRESETS.map((preset) => {
    const { amount = null, frequency } = findCost(preset.presetKey) ?? preset;
    return [preset.presetKey, { amount, frequency }];
  });
  const form = useForm({ defaultValues: Object.fromEntries(defaultEntries) });
  const { isDirty, dirtyFields, defaultValues } = form.formState;
  const draft = useWatch({ control: form.control })[presetKey];
  const mutation = useStoreMutation(savePresetCost);
  const storedCost = findCost(presetKey);
  const otherCosts = fixedCosts.filter((cost) => cost !== storedCost);

  function resetStep({ amount, frequency } = defaultValues[presetKey]) {
    form.resetField(`${presetKey}.amount`, { defaultValue: amount });
    form.resetField(`${presetKey}.frequency`, { defaultValue: frequency });
  }

  /** An empty or zero amount creates no line. */
  async function saveStep() {
    const isChanged = Object.values(dirtyFields[presetKey] ?? {}).includes(true);
    if (isChanged && (storedCost || draft.amount > 0)) {
      await mutation.mutateAsync({ presetKey, label: getLabel(presetKey), ...draft });
    }
    resetStep(draft);
  }

  return {
    control: form.control,
    handleSubmit: form.handleSubmit,
    isDirty,
    storedCost,
    monthlyTotal: sumFixedCosts([...otherCosts, draft], 'month'),
    saveStep,
    resetStep,
  };
}
