import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useStore } from '../../context/StoreContext';
import { loadAccountingEntries } from '../../db/exports/accountingRepository';
import { renderAccountingCsv } from '../../documents/renderAccountingCsv';
import { getAccountCodes } from '../../domain/journal';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormat } from '../../hooks/useFormat';

/** Returns `shareCsv({ range, form, dialect })`, which shows its own failure. */
export function useShareAccountingCsv() {
  const { t } = useTranslation('exports');
  const { files, sharing } = useServices();
  const accountCodes = getAccountCodes(useSettings());
  const store = useStore();
  const format = useFormat();
  const showError = useErrorToast('exports');

  return async function shareCsv({ range, form, dialect }) {
    try {
      const entries = await store.read((db) => loadAccountingEntries(db, range, form));
      const title = `${t(`forms.${form}.fileName`)}_${range.start}_${range.end}`;
      const uri = await files.writeTemporaryFile({
        name: `${title}.csv`,
        content: renderAccountingCsv(form, entries, { t, format, dialect, accountCodes }),
      });
      await sharing.shareFile({ uri, mimeType: 'text/csv', title });
    } catch (error) {
      showError(error);
    }
  };
}
