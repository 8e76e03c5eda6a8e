import { useTranslation } from 'react-i18next';

import { getOrderSubject, renderOrderText } from '../../documents/renderOrderText';
import { useFormat } from '../../hooks/useFormat';

/** Returns `buildMessage(lines)`, which returns the `subject` and `text` for the supplier. */
export function useOrderMessage(contactDetails) {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const context = { t, format, contactDetails };
  return (lines) => ({ subject: getOrderSubject(context), text: renderOrderText(context, lines) });
}
