import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext';
import { useDialog } from '../../context/DialogContext';
import { useStore } from '../../context/StoreContext';
import { useSyncEngine } from '../../context/SyncContext';
import { countUnsentChanges } from '../../db/account/countUnsentChanges';
import { useToast } from '../../hooks/useToast';

/** Returns a `signOut` that asks first, since signing out erases the device's unsent changes. */
export function useSignOut() {
  const { t } = useTranslation('account');
  const { signOut } = useAuth();
  const { choose, confirm } = useDialog();
  const toast = useToast();
  const store = useStore();
  const syncEngine = useSyncEngine();

  function confirmSignOut() {
    return confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
    });
  }

  async function syncUnsentChanges() {
    await syncEngine.syncNow();
    const count = await store.read(countUnsentChanges);
    if (count > 0) toast.error(t('signOut.stillUnsent', { count }));
    return count === 0;
  }

  async function resolveUnsentChanges(count) {
    const choice = await choose({
      title: t('signOut.unsentTitle', { count }),
      message: t('signOut.unsentMessage', { count }),
      options: [
        { value: 'sync', label: t('signOut.syncFirst'), icon: 'cloud-upload-outline' },
        {
          value: 'discard',
          label: t('signOut.anyway'),
          icon: 'trash-outline',
          isDestructive: true,
        },
      ],
    });
    return choice === 'sync' ? syncUnsentChanges() : choice === 'discard';
  }

  return async function signOutAfterConfirmation() {
    // The engine's status is refreshed after a write, so the store is the reliable source.
    const unsentCount = await store.read(countUnsentChanges);
    const isConfirmed = await (unsentCount > 0
      ? resolveUnsentChanges(unsentCount)
      : confirmSignOut());
    if (isConfirmed) await signOut();
  };
}
