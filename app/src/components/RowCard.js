import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, Sizes } from '../constants/theme';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of a few rows with dividers between them. `footer` follows the rows, padded. */
export function RowCard({ footer, tone, style, children }) {
  return (
    <Card tone={tone} gap={0} style={[styles.card, style]}>
      <View style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider isInset />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  rows: { borderRadius: Radius.card, overflow: 'hidden' },
  footer: { paddingHorizontal: Sizes.rowInset, paddingBottom: Sizes.rowInset },
});
