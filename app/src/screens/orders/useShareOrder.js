import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { renderOrderSheet } from '../../documents/renderOrderSheet';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useSharePdf } from '../../hooks/useSharePdf';
import { useOrderMessage } from './useOrderMessage';

/** Returns `shareOrder({supplier, lines, date?}, extraActions?)`, which opens the format menu. */
export function useShareOrder(contactDetails) {
  const { t } = useTranslation('orders');
  const { sharing } = useServices();
  const { showActions } = useDialog();
  const showError = useErrorToast('orders');
  const buildMessage = useOrderMessage(contactDetails);
  const sharePdf = useSharePdf('orders');

  async function shareText({ lines }) {
    const { subject, text } = buildMessage(lines);
    try {
      await sharing.shareText({ text, title: subject });
    } catch (error) {
      showError(error);
    }
  }

  return function shareOrder(order, extraActions = []) {
    const { supplier } = order;
    const title = supplier ? t('document.title', { name: supplier.name }) : t('document.label');
    const render = (context) => renderOrderSheet(context, order);
    showActions({
      title,
      actions: [
        { label: t('share.text'), icon: 'chatbubble-outline', onPress: () => shareText(order) },
        {
          label: t('share.pdf'),
          icon: 'document-text-outline',
          onPress: () => sharePdf({ title, render }),
        },
        ...extraActions,
      ],
    });
  };
}
