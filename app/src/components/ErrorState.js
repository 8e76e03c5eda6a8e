import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function ErrorState({ title, message, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title ?? t('states.errorTitle')}
      message={message ?? t('errors.unknown')}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
