import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Colors } from '../constants/theme';
import { useDialog } from '../context/DialogContext';
import { RowActionsContext } from '../context/RowActionsContext';
import { SwipeActions } from './SwipeActions';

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
  const isSwipedRef = useRef(false);

  useEffect(() => {
    swipeableRef.current?.reset();
    isSwipedRef.current = false;
  }, [itemId]);

  const rowActions = {
    isSwiped: () => isSwipedRef.current,
    onLongPress: () => showActions({ title, actions }),
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };

  function renderActions(progress, _translation, swipeable) {
    return <SwipeActions actions={actions} progress={progress} onClose={swipeable.close} />;
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      onSwipeableOpenStartDrag={() => {
        isSwipedRef.current = true;
      }}
      onSwipeableWillClose={() => {
        isSwipedRef.current = false;
      }}
      overshootRight={false}
      renderRightActions={renderActions}
      childrenContainerStyle={styles.row}
    >
      <RowActionsContext value={rowActions}>{children}</RowActionsContext>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: Colors.card },
});
