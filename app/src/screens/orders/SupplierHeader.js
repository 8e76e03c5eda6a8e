import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Row, TextLink } from '../../components';
import { Sizes, Spacing } from '../../constants/theme';
import { useLinesSummary } from './useLinesSummary';

export function SupplierHeader({ group: { supplier, lines }, onChoose }) {
  const { t } = useTranslation('orders');
  const summary = useLinesSummary(lines);
  return (
    <Row style={styles.header}>
      <View style={styles.texts}>
        <AppText role="heading" variant="subheading">
          {supplier?.name ?? t('noSupplier')}
        </AppText>
        <AppText variant="caption" tone="muted">
          {summary}
        </AppText>
      </View>
      {!supplier && <TextLink label={t('form.chooseSupplier')} onPress={onChoose} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: Sizes.rowInset, paddingVertical: Spacing.md },
  texts: { flex: 1 },
});
