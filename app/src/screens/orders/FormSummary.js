import { useTranslation } from 'react-i18next';

import { AppText } from '../../components';

export function FormSummary({ groups, lowCount, coveredCount }) {
  const { t } = useTranslation('orders');
  const hasPieces = groups.some((group) =>
    group.formLines.some(({ item }) => item.unit === 'piece'),
  );
  const sentences = [
    lowCount > 0 && t('form.low', { count: lowCount }),
    coveredCount > 0 && t('form.covered', { count: coveredCount }),
    t(hasPieces ? 'form.inPacks' : 'form.inBunches'),
  ];
  return (
    <AppText variant="bodySmall" tone="muted">
      {sentences.filter(Boolean).join(' ')}
    </AppText>
  );
}
