import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/SettingsContext';
import { useStore } from '../context/StoreContext';
import { getContactDetails } from '../db/settingsRepository';
import { useErrorToast } from './useErrorToast';
import { useFormat } from './useFormat';

const LETTER_PAPER_COUNTRIES = ['US', 'CA', 'MX'];

/**
 * Returns `sharePdf({ title, render })`, which opens the share sheet with `<title>.pdf`.
 * `render(context)` returns the HTML, from a DocumentContext whose `t` reads `namespace`.
 * `sharePdf` resolves to true, or shows the failure in a toast and resolves to false.
 */
export function useSharePdf(namespace) {
  const { t } = useTranslation(namespace);
  const { printer, sharing } = useServices();
  const { country } = useSettings();
  const store = useStore();
  const format = useFormat();
  const showError = useErrorToast(namespace);

  return async function sharePdf({ title, render }) {
    try {
      const letterhead = await store.read(async (db) => ({
        contactDetails: await getContactDetails(db),
        today: db.today,
      }));
      const uri = await printer.createPdf({
        html: render({ ...letterhead, format, t }),
        fileName: `${title}.pdf`,
        paperSize: LETTER_PAPER_COUNTRIES.includes(country) ? 'letter' : 'a4',
      });
      await sharing.shareFile({ uri, mimeType: 'application/pdf', title });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
