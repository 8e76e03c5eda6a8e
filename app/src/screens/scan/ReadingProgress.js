import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, ProgressBar, Row } from '../../components';
import { Colors, Spacing } from '../../constants/theme';
import { PageImage } from './PageImage';

const PREVIEW_WIDTH = 210;

export function ReadingProgress({ uris, pageIndex }) {
  const { t } = useTranslation('scan');
  const label = t('capture.readingPage', { number: pageIndex + 1, total: uris.length });
  return (
    <View style={styles.progress}>
      <PageImage uri={uris[pageIndex]} style={styles.preview} />
      <ProgressBar ratio={(pageIndex + 0.5) / uris.length} label={label} style={styles.preview} />
      <AppText role="heading" variant="figureSmall" align="center">
        {t('capture.reading')}
      </AppText>
      <Row gap={Spacing.sm} aria-live="polite">
        <ActivityIndicator color={Colors.primary} />
        <AppText tone="secondary">{label}</AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: Spacing.md },
  preview: { width: PREVIEW_WIDTH },
});
