import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NoResults({ query, action }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      message={t('states.noResults', { query: query.trim() })}
      action={action}
    />
  );
}
