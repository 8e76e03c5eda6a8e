import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../components';
import { Spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';

export function StepIntroduction({ stepName, picture }) {
  const { t } = useTranslation('setup');
  const { taxName } = useFormat();

  return (
    <View style={styles.introduction}>
      <Row gap={Spacing.lg}>
        <AppText role="heading" variant="figure" style={styles.heading}>
          {t(`steps.${stepName}.heading`, { tax: taxName })}
        </AppText>
        {picture}
      </Row>
      <AppText tone="secondary">{t(`steps.${stepName}.intro`)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: Spacing.sm, marginVertical: Spacing.xs },
  heading: { flex: 1 },
});
