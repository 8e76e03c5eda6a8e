import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, ChipRow } from '../../components';
import { Spacing } from '../../constants/theme';
import { ZoomableImage } from './ZoomableImage';

/** Shows the pages of an invoice, one of `uris` each. Mount it to show it. */
export function InvoicePhotoSheet({ uris, initialIndex = 0, onClose }) {
  const { t } = useTranslation('purchases');
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const options = uris.map((_uri, index) => ({
    value: index,
    label: t('photo.page', { number: index + 1 }),
  }));

  return (
    <BottomSheet title={t('photo.title')} onClose={onClose} isScrollable={false}>
      <View style={styles.content}>
        {uris.length > 1 && <ChipRow options={options} value={pageIndex} onChange={setPageIndex} />}
        <ZoomableImage key={pageIndex} uri={uris[pageIndex]} label={options[pageIndex].label} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: Spacing.md, paddingHorizontal: Spacing.lg, paddingBottom: Spacing.lg },
});
