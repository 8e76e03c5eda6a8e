import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, Icon, Row } from '../../components';
import { Spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';

const MATCHING = { icon: 'checkmark-circle', tone: 'good' };
const DIFFERENT = { icon: 'warning', tone: 'warning' };
const APPEARANCE_BY_STATUS = {
  matching: MATCHING,
  matchingWithSkipped: MATCHING,
  under: DIFFERENT,
  over: DIFFERENT,
  unknown: { icon: 'help-circle', tone: 'muted' },
};

export function ReviewFooter({ totals: { status, difference, total }, onConfirm }) {
  const { t } = useTranslation('scan');
  const format = useFormat();
  const { icon, tone } = APPEARANCE_BY_STATUS[status];
  return (
    <>
      <Row gap={Spacing.xs} aria-live="polite">
        <Icon name={icon} size={17} tone={tone} />
        <AppText variant="captionStrong" tone={tone} style={styles.status}>
          {t(`total.${status}`, { amount: format.money(Math.abs(difference)) })}
        </AppText>
        <AppText variant="figure">{format.money(total)}</AppText>
      </Row>
      <Button label={t('purchases:form.confirm')} onPress={onConfirm} />
    </>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1 },
});
