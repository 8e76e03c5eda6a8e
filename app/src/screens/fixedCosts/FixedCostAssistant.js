import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Columns,
  IconTile,
  ProgressBar,
  Row,
  Screen,
  ValueRow,
} from '../../components';
import { FIXED_COST_PRESETS } from '../../domain/fixedCostPresets';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormat } from '../../hooks/useFormat';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useSteps } from '../setup/useSteps';
import { AmountFields } from './AmountFields';
import { getPresetIcon } from './getPresetIcon';
import { useAssistantForm } from './useAssistantForm';

const STEP_COUNT = FIXED_COST_PRESETS.length;

/** Each step is saved when the user continues, so leaving midway loses none of them. */
export function FixedCostAssistant({ fixedCosts }) {
  const { t } = useTranslation('fixedCosts');
  const format = useFormat();
  const navigation = useNavigation();
  const showError = useErrorToast('fixedCosts');
  const { stepIndex, isFirstStep, isLastStep, goBack, goForward } = useSteps(STEP_COUNT);
  const { presetKey } = FIXED_COST_PRESETS[stepIndex];
  const form = useAssistantForm(fixedCosts, presetKey);
  const leaveScreen = useUnsavedChangesGuard(form.isDirty);

  function advanceStep() {
    if (isLastStep) leaveScreen(() => navigation.popTo('FixedCosts'));
    else goForward();
  }

  function skipStep() {
    form.resetStep();
    advanceStep();
  }

  const submitStep = form.handleSubmit(async () => {
    try {
      await form.saveStep();
      advanceStep();
    } catch (error) {
      showError(error);
    }
  });

  const closeAction = {
    label: t('actions.close'),
    icon: 'close',
    isIconOnly: true,
    onPress: () => navigation.goBack(),
  };
  const footer = (
    <>
      <ValueRow label={t('assistant.total')} value={format.money(form.monthlyTotal)} isTotal />
      <Columns>
        <Button variant="outline" label={t('actions.skip')} onPress={skipStep} />
        <Button
          label={t(isLastStep ? 'assistant.finish' : 'actions.continue')}
          onPress={submitStep}
        />
      </Columns>
    </>
  );

  return (
    <Screen
      key={presetKey}
      title={t('assistant.progress', { step: stepIndex + 1, total: STEP_COUNT })}
      hasBack={!isFirstStep}
      onBack={goBack}
      action={closeAction}
      footer={footer}
    >
      <ProgressBar ratio={(stepIndex + 1) / STEP_COUNT} />
      <Row>
        <AppText role="heading" variant="figure" style={styles.heading}>
          {form.storedCost?.label ?? t(`presets.${presetKey}.label`)}
        </AppText>
        <IconTile icon={getPresetIcon(presetKey)} tone="primary" size={56} />
      </Row>
      <AppText tone="secondary">{t(`presets.${presetKey}.hint`)}</AppText>
      <AmountFields
        control={form.control}
        namePrefix={`${presetKey}.`}
        isRequired={Boolean(form.storedCost)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
});
