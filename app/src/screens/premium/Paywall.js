import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, Button, Screen } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { BenefitList } from './BenefitList';
import { PaywallFooter } from './PaywallFooter';
import { PaywallHero } from './PaywallHero';
import { PlanList } from './PlanList';
import { useBillingRequest } from './useBillingRequest';

/** @param {{feature?: string, onUnlock?: () => void}} props `feature` leads the page. */
export function Paywall({ feature, onUnlock }) {
  const { t } = useTranslation('premium');
  const { billing } = useServices();
  const getErrorMessage = useErrorMessage('premium');
  const isSubscribed = useEntitlement().status === 'subscribed';
  const plansQuery = useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    // Plans come from the store, so a write to the database must not reload them.
    staleTime: 'static',
    enabled: !isSubscribed,
  });
  const [selectedPlan, setSelectedPlan] = useState(null);
  const request = useBillingRequest(onUnlock);
  const plan = isSubscribed ? null : (selectedPlan ?? plansQuery.data?.[0]);

  const errorBanner = request.error && (
    <Banner tone="error" message={getErrorMessage(request.error)} />
  );
  const footer = (plan || errorBanner) && (
    <>
      {errorBanner}
      {plan && <PaywallFooter plan={plan} request={request} />}
    </>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <PaywallHero feature={feature} />
      {!isSubscribed && (
        <PlanList query={plansQuery} selectedPlan={plan} onSelect={setSelectedPlan} />
      )}
      <Button
        variant="text"
        label={t('restore')}
        isLoading={request.pendingMethod === 'restore'}
        isDisabled={Boolean(request.pendingMethod)}
        onPress={() => request.sendRequest({ method: 'restore' })}
      />
      <BenefitList />
      <AppText variant="micro" tone="muted" align="center">
        {t('terms')}
      </AppText>
    </Screen>
  );
}
