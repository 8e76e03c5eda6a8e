import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextLink } from '../../components';
import { Spacing } from '../../constants/theme';
import { roundUp } from '../../domain/rounding';
import { useFormat } from '../../hooks/useFormat';
import { useOpenUnlinkedSales } from './useOpenUnlinkedSales';

/** Names the share of sales whose cost is estimated, rounded up so that it never reads 0 %. */
export function UnlinkedSalesLink({ sharePct, tone }) {
  const { t } = useTranslation('dashboard');
  const openUnlinkedSales = useOpenUnlinkedSales();
  const format = useFormat();
  if (sharePct === 0) return null;

  return (
    <TextLink
      tone={tone}
      variant="captionStrong"
      trailingIcon="arrow-forward"
      label={t('unlinked.message', { share: format.percent(roundUp(sharePct)) })}
      onPress={openUnlinkedSales}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { paddingTop: Spacing.xs },
});
