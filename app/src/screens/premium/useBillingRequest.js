import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../context/StoreContext';
import { saveDeviceEntitlement } from '../../db/premium/entitlementRepository';
import { AppError } from '../../domain/AppError';
import { isEntitlementActive } from '../../domain/entitlement';
import { useToast } from '../../hooks/useToast';

/**
 * Calls one Billing method at a time and stores its reply. A failed call stores nothing.
 * @param {() => void} [onUnlock] Called when the reply grants premium.
 */
export function useBillingRequest(onUnlock) {
  const { t } = useTranslation('premium');
  const { billing, haptics } = useServices();
  const store = useStore();
  const toast = useToast();

  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn({ method, planId }) {
      const entitlement = await billing[method](planId);
      await store.write((db) => saveDeviceEntitlement(db, entitlement));
      if (!isEntitlementActive(entitlement, store.clock.getTime())) {
        throw new AppError('no_active_purchase', `${method} returned no active entitlement`);
      }
    },
    onSuccess(_result, { method }) {
      haptics.notifySuccess();
      toast.success(t(`success.${method}`));
      onUnlock?.();
    },
  });

  return {
    /** @type {(request: {method: 'startTrial' | 'purchase' | 'restore', planId?: string}) => void} */
    sendRequest: mutate,
    pendingMethod: isPending ? variables.method : null,
    error: error?.code === 'billing_cancelled' ? null : error,
  };
}
