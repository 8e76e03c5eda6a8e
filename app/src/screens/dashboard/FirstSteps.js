import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowCard, SectionHeader } from '../../components';
import { hideFirstSteps } from '../../db/dashboard/firstSteps';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useStoreMutation } from '../../hooks/useStoreMutation';

const STEP_DETAILS = {
  items: { icon: 'leaf', routeName: 'StarterCatalogue' },
  composition: { icon: 'flower', routeName: 'CompositionEditor' },
  fixedCosts: { icon: 'wallet', routeName: 'FixedCostAssistant' },
  sale: { icon: 'pricetag', routeName: 'Sales' },
};

/** Hiding writes no record, so no query reloads by itself: `onHide` must reload the steps. */
export function FirstSteps({ steps, onHide }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const showError = useErrorToast();
  const hideMutation = useStoreMutation(hideFirstSteps, {
    onSuccess: () => onHide(),
    onError: showError,
  });
  const doneCount = steps.filter((step) => step.isDone).length;

  return (
    <>
      <SectionHeader
        title={t('firstSteps.title')}
        detail={t('firstSteps.progress', { doneCount, stepCount: steps.length })}
        action={{ label: t('firstSteps.hide'), onPress: () => hideMutation.mutate() }}
      />
      <RowCard>
        {steps.map(({ key, isDone }) => (
          <ListRow
            key={key}
            icon={isDone ? 'checkmark' : STEP_DETAILS[key].icon}
            iconTone={isDone ? 'good' : 'primary'}
            title={t(`firstSteps.${key}.title`)}
            titleTone={isDone ? 'muted' : 'default'}
            subtitle={isDone ? t('firstSteps.done') : t(`firstSteps.${key}.description`)}
            onPress={isDone ? undefined : () => navigation.navigate(STEP_DETAILS[key].routeName)}
          />
        ))}
      </RowCard>
    </>
  );
}
