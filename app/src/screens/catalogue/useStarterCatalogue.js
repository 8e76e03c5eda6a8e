import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { listStarterItems } from '../../constants/starterCatalogue';
import { useSettings } from '../../context/SettingsContext';
import { importStarterItems } from '../../db/starterCatalogueRepository';
import { sortByName } from '../../domain/searchText';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useStoreMutation } from '../../hooks/useStoreMutation';
import { useToast } from '../../hooks/useToast';

/**
 * Returns the shop's `starterItems` by name, and `importItems(items)`, which reports its outcome in
 * a toast and resolves to whether it succeeded.
 */
export function useStarterCatalogue() {
  const { t, i18n } = useTranslation('catalogue');
  const language = i18n.resolvedLanguage;
  const { country, currency } = useSettings();
  const toast = useToast();
  const showError = useErrorToast('catalogue');
  const mutation = useStoreMutation(importStarterItems);
  const starterItems = useMemo(
    () => sortByName(listStarterItems({ language, country, currency })),
    [language, country, currency],
  );

  async function importItems(items) {
    try {
      toast.success(t('starter.added', { count: await mutation.mutateAsync(items) }));
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  return { starterItems, importItems };
}
