import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { useFormat } from '../../hooks/useFormat';

/** The label of `totalHT`. A shop that is not registered for tax types its prices as paid. */
export function useTotalLabel() {
  const { t } = useTranslation('purchases');
  const { taxTerms } = useFormat();
  const { isVatRegistered } = useSettings();
  return isVatRegistered ? t('totalBeforeTax', taxTerms) : t('total');
}
