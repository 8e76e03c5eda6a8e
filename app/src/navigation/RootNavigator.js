import { ErrorFallback } from '../components';
import { useAuth } from '../context/AuthContext';
import { DialogProvider } from '../context/DialogContext';
import { StoreProvider } from '../context/StoreContext';
import { SyncProvider } from '../context/SyncContext';
import { LoadingScreen } from '../screens/auth/LoadingScreen';
import { EntitlementProvider } from '../screens/premium/EntitlementProvider';
import { AuthNavigator } from './AuthNavigator';
import { FirstDownloadGate } from './FirstDownloadGate';
import { ShopNavigator } from './ShopNavigator';

export function RootNavigator({ navigationRef }) {
  const { status, account, shop, restore } = useAuth();

  if (status === 'loading') return <LoadingScreen />;
  if (status === 'failed') return <ErrorFallback resetErrorBoundary={restore} />;
  if (status === 'signedOut') return <AuthNavigator navigationRef={navigationRef} />;

  // The key discards one account's query cache, dialogs and routes before the next one renders.
  return (
    <StoreProvider key={account.id} store={shop.store}>
      <SyncProvider syncEngine={shop.syncEngine}>
        <DialogProvider>
          <FirstDownloadGate isSkipped={shop.isCreatedOnDevice}>
            <EntitlementProvider>
              <ShopNavigator navigationRef={navigationRef} />
            </EntitlementProvider>
          </FirstDownloadGate>
        </DialogProvider>
      </SyncProvider>
    </StoreProvider>
  );
}
