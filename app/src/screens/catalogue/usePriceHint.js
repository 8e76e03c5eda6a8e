import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { useFormat } from '../../hooks/useFormat';

/** The hint of a purchase price field: whether the shop types it with or without tax. */
export function usePriceHint() {
  const { t } = useTranslation('catalogue');
  const { taxName } = useFormat();
  const { isVatRegistered } = useSettings();
  return t(isVatRegistered ? 'form.priceBeforeTax' : 'form.priceAsPaid', { taxName });
}
