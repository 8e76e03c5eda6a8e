import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';

/** Reads the permission again on each return to the foreground, as from the system settings. */
export function useNotificationPermission() {
  const { t } = useTranslation('reminders');
  const { notifications, lifecycle } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notifications.getPermission,
  });
  useEffect(() => lifecycle.onForeground(refetch), [lifecycle, refetch]);

  async function requestPermission() {
    await notifications.requestPermission(t('title'));
    await refetch();
  }

  return { permission, requestPermission };
}
