import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components';
import { Colors, Radius, Spacing } from '../../constants/theme';

const ZOOM_FACTOR = 2.5;

/** Fits the image in the available space. A button, usable with one hand, enlarges it. */
export function ZoomableImage({ uri, label }) {
  const { t } = useTranslation('purchases');
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = isZoomed ? ZOOM_FACTOR : 1;

  return (
    <View style={styles.viewer}>
      <View style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
        <ScrollView>
          <ScrollView horizontal>
            <Image
              source={{ uri }}
              accessible
              accessibilityLabel={label}
              resizeMode="contain"
              resizeMethod="scale"
              style={{ width: frame.width * scale, height: frame.height * scale }}
            />
          </ScrollView>
        </ScrollView>
      </View>
      <Button
        variant="outline"
        icon={isZoomed ? 'contract-outline' : 'expand-outline'}
        label={t(isZoomed ? 'photo.zoomOut' : 'photo.zoomIn')}
        onPress={() => setIsZoomed(!isZoomed)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, gap: Spacing.md },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: Radius.control,
    backgroundColor: Colors.neutralTint,
  },
});
