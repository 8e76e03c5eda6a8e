import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Colors, Spacing } from '../constants/theme';
import { useDialog } from '../context/DialogContext';
import { RowActionsContext } from '../context/RowActionsContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * Reveals `actions` when the ListRow inside is swiped left. A long press and the screen reader's
 * actions menu offer them too.
 *
 * @param {object} props
 * @param {string} props.itemId Closes the row when a list recycles it for another item.
 * @param {{ label: string, icon: string, onPress: Function, isDestructive?: boolean }[]} props.actions
 * @param {string} [props.title] The title of the long-press menu.
 */
export function SwipeRow({ itemId, actions, title, children }) {
  const { showActions } = useDialog();
  const swipeableRef = useRef(null);

  useEffect(() => {
    swipeableRef.current?.reset();
  }, [itemId]);

  const rowActionProps = {
    onLongPress: () => showActions({ title, actions }),
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };

  function renderActions(_progress, _translation, swipeable) {
    return (
      <View aria-hidden style={styles.actions}>
        {actions.map(({ label, icon, onPress, isDestructive }) => (
          <Pressable
            key={label}
            style={[styles.action, isDestructive && styles.destructive]}
            onPress={() => {
              swipeable.close();
              onPress();
            }}
          >
            <Icon name={icon} tone="onPrimary" />
            <AppText variant="microStrong" tone="onPrimary">
              {label}
            </AppText>
          </Pressable>
        ))}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      childrenContainerStyle={styles.row}
    >
      <RowActionsContext value={rowActionProps}>{children}</RowActionsContext>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: Colors.card },
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: Spacing.md,
    backgroundColor: Colors.textSecondary,
  },
  destructive: { backgroundColor: Colors.error },
});
