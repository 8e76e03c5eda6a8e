import { Children, cloneElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spacing } from '../constants/theme';

/**
 * Gives children equal widths: on one line, or on lines of `count` children.
 * Each child's `style` gains `flexGrow`, so that cards and buttons on a line are equally tall.
 */
export function Columns({ count, gap = Spacing.md, style, children }) {
  const cells = Children.toArray(children);
  const columnCount = count ?? cells.length;
  const lineCount = cells.length === 0 ? 0 : Math.ceil(cells.length / columnCount);

  return (
    <View style={[{ gap }, style]}>
      {Array.from({ length: lineCount }, (_, lineIndex) => (
        <View key={lineIndex} style={[styles.line, { gap }]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => {
            const cell = cells[lineIndex * columnCount + columnIndex];
            return (
              <View key={cell?.key ?? columnIndex} style={styles.cell}>
                {cell && cloneElement(cell, { style: [styles.content, cell.props.style] })}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0 },
  content: { flexGrow: 1 },
});
