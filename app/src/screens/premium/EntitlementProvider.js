import { useEffect } from 'react';
import { ErrorFallback } from '../../components';
import { EntitlementContext } from '../../context/EntitlementContext';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../context/StoreContext';
import { getPremiumStatus, saveDeviceEntitlement } from '../../db/premium/entitlementRepository';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { LoadingScreen } from '../auth/LoadingScreen';

const MAX_CHECK_INTERVAL_MS = 60_000;

function getCheckInterval(premiumStatus, now) {
  if (!premiumStatus?.isPremium || premiumStatus.endsAt === null) return false;
  return Math.min(MAX_CHECK_INTERVAL_MS, Math.max(1, premiumStatus.endsAt - now));
}

/** Asks Billing at launch and on each return to the foreground, and locks at the end date. */
export function EntitlementProvider({ children }) {
  const store = useStore();
  const { billing, lifecycle } = useServices();
  const { data, isError, refetch } = useStoreQuery(['premiumStatus'], getPremiumStatus, {
    structuralSharing: true,
    refetchInterval: (query) => getCheckInterval(query.state.data, store.clock.getTime()),
  });

  useEffect(() => {
    async function refreshEntitlement() {
      try {
        const entitlement = await billing.getEntitlement();
        await store.write((db) => saveDeviceEntitlement(db, entitlement));
      } catch {
        // The last known entitlement stays. The Paywall reports the errors of its own calls.
      }
    }
    refreshEntitlement();
    return lifecycle.onForeground(() => {
      refetch();
      refreshEntitlement();
    });
  }, [billing, lifecycle, refetch, store]);

  if (!data) return isError ? <ErrorFallback resetErrorBoundary={refetch} /> : <LoadingScreen />;
  return <EntitlementContext value={data}>{children}</EntitlementContext>;
}
