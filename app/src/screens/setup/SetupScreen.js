import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ProgressBar, Screen } from '../../components';
import { getCountry } from '../../constants/countries';
import { useServices } from '../../context/ServicesContext';
import { saveSetup } from '../../db/settingsRepository';
import { createSettingsDraft, toSettings } from '../../domain/settingsDraft';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useStoreMutation } from '../../hooks/useStoreMutation';
import { useSignOut } from '../account/useSignOut';
import { SettingsFormProvider } from './fields/SettingsFormProvider';
import { SETUP_STEPS } from './setupSteps';
import { StepIntroduction } from './StepIntroduction';
import { useSteps } from './useSteps';

/** The navigator replaces this screen as soon as settings exist, so only the last step saves. */
export function SetupScreen() {
  const { t } = useTranslation('setup');
  const { locale } = useServices();
  const showError = useErrorToast('setup');
  const signOut = useSignOut();
  const saveMutation = useStoreMutation(saveSetup);
  const form = useForm({
    defaultValues: { shopName: '', ...createSettingsDraft(getCountry(locale.getRegionCode())) },
  });
  const { stepIndex, isFirstStep, isLastStep, goBack, goForward } = useSteps(SETUP_STEPS.length);
  const { name, Fields, picture } = SETUP_STEPS[stepIndex];

  async function saveShop({ shopName, ...draft }) {
    try {
      await saveMutation.mutateAsync({ shopName: shopName.trim(), settings: toSettings(draft) });
    } catch (error) {
      showError(error);
    }
  }

  // `handleSubmit` validates the mounted fields only, which are those of the current step.
  const submitStep = form.handleSubmit(isLastStep ? saveShop : goForward);

  return (
    <SettingsFormProvider form={form}>
      <Screen
        key={name}
        title={t('progress', { step: stepIndex + 1, total: SETUP_STEPS.length })}
        hasBack={!isFirstStep}
        onBack={goBack}
        menuActions={[
          {
            label: t('account:signOut.action'),
            icon: 'log-out-outline',
            onPress: signOut,
          },
        ]}
        footer={
          <Button label={t(isLastStep ? 'finish' : 'actions.continue')} onPress={submitStep} />
        }
      >
        <ProgressBar ratio={(stepIndex + 1) / SETUP_STEPS.length} />
        <StepIntroduction stepName={name} picture={picture} />
        <Fields />
      </Screen>
    </SettingsFormProvider>
  );
}
