import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useSettings } from '../../context/SettingsContext';
import { TRIAL_DAY_COUNT } from '../../domain/entitlement';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useFormat } from '../../hooks/useFormat';

export function PaywallFooter({ plan, request: { sendRequest, pendingMethod } }) {
  const { t } = useTranslation('premium');
  const format = useFormat({ ...useSettings(), currency: plan.currency });
  const canStartTrial = useEntitlement().status === 'free';

  function getButtonProps(method, planId) {
    return {
      isLoading: pendingMethod === method,
      isDisabled: pendingMethod !== null && pendingMethod !== method,
      onPress: () => sendRequest({ method, planId }),
    };
  }

  return (
    <>
      {canStartTrial && (
        <Button
          label={t('startTrial', { dayCount: TRIAL_DAY_COUNT })}
          {...getButtonProps('startTrial')}
        />
      )}
      <Button
        variant={canStartTrial ? 'outline' : 'primary'}
        label={t(`plans.${plan.period}.subscribe`, { price: format.money(plan.price) })}
        {...getButtonProps('purchase', plan.id)}
      />
    </>
  );
}
