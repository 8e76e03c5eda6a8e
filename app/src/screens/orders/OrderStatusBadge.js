import { useTranslation } from 'react-i18next';

import { Badge } from '../../components';

const TONE_BY_STATUS = { sent: 'warning', received: 'good', cancelled: 'neutral' };

export function OrderStatusBadge({ status }) {
  const { t } = useTranslation('orders');
  return <Badge tone={TONE_BY_STATUS[status]} label={t(`status.${status}`)} />;
}
