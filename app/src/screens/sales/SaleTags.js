import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Row } from '../../components';
import { Spacing } from '../../constants/theme';
import { listSaleTags } from '../../domain/saleKinds';

const TONE_BY_TAG = { unlinked: 'warning', refund: 'error', event: 'primary', oneOff: 'primary' };

export function SaleTags({ sale }) {
  const { t } = useTranslation('sales');
  const tags = listSaleTags(sale);
  if (tags.length === 0) return null;

  return (
    <Row isWrapping gap={Spacing.xs} style={styles.tags}>
      {tags.map((tag) => (
        <Badge key={tag} label={t(`tags.${tag}`)} tone={TONE_BY_TAG[tag]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tags: { marginVertical: 3 },
});
