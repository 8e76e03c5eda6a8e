import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, IconTile } from '../../components';
import { Spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { formatDateRange } from './tillLabels';

export function ResultSummary({ totals: { saleCount, totalTTC, start, end } }) {
  const { t } = useTranslation('till');
  const format = useFormat();

  return (
    <Card gap={Spacing.sm} style={styles.card}>
      <IconTile icon="checkmark" tone={saleCount > 0 ? 'good' : 'neutral'} size={64} isRound />
      <AppText role="heading" variant="title" align="center">
        {t('result.added', { count: saleCount })}
      </AppText>
      <AppText tone="secondary" align="center">
        {saleCount > 0
          ? `${format.money(totalTTC)} · ${formatDateRange(format, start, end)}`
          : t('notices.nothingNew')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: Spacing.xl },
});
