import { StyleSheet, View } from 'react-native';

import { ItemPicture } from '../../artwork/ItemPicture';
import { AppText, Row } from '../../components';

/** Names the item that a sheet or a panel is about. `children` go on its right. */
export function ItemSummary({ item, caption, children }) {
  return (
    <Row>
      <ItemPicture shape={item.shape} color={item.color} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {item.name}
        </AppText>
        <AppText variant="caption" tone="muted">
          {caption}
        </AppText>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
