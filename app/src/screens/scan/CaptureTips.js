import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyPicture } from '../../artwork/EmptyPicture';
import { AppText, Card, IconTile, Row } from '../../components';
import { Spacing } from '../../constants/theme';

const ICON_BY_TIP = { flat: 'sunny-outline', frame: 'scan-outline', pages: 'documents-outline' };

export function CaptureTips() {
  const { t } = useTranslation('scan');
  return (
    <>
      <View style={styles.hero}>
        <EmptyPicture name="scan" />
        <AppText role="heading" variant="figureSmall" align="center">
          {t('capture.heading')}
        </AppText>
        <AppText variant="bodySmall" tone="secondary" align="center">
          {t('capture.message')}
        </AppText>
      </View>
      <Card>
        {Object.entries(ICON_BY_TIP).map(([tip, icon]) => (
          <Row key={tip}>
            <IconTile icon={icon} tone="primary" size={36} />
            <AppText variant="bodySmall" style={styles.tip}>
              {t(`capture.tips.${tip}`)}
            </AppText>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
  },
  tip: { flex: 1 },
});
