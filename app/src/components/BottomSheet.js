import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Spacing } from '../constants/theme';
import { FormScrollView } from './FormScrollView';
import { SheetFrame } from './SheetFrame';
import { ToastHost } from './ToastHost';

/** Focus events bubble through a Modal, and would make the form behind the sheet scroll. */
function stopPropagation(event) {
  event.stopPropagation();
}

/**
 * A sheet whose children are mounted only while `isVisible`. With `isScrollable` false it takes the
 * full height, for a CardList. iOS cannot present two sibling Modals: render a sheet that opens
 * from this one among its children.
 */
export function BottomSheet({
  isVisible = true,
  title,
  onClose,
  isScrollable = true,
  footer,
  children,
}) {
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.root} onFocus={stopPropagation}>
        <ToastHost topOffset={insets.top + Spacing.sm}>
          <SheetFrame title={title} onClose={onClose} isTall={!isScrollable}>
            {isScrollable ? (
              <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
            ) : (
              children
            )}
            {footer ? <View style={styles.content}>{footer}</View> : null}
          </SheetFrame>
        </ToastHost>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  content: {
    gap: Spacing.md,
    paddingHorizontal: Spacing.lg,
    paddingTop: Spacing.xs,
    paddingBottom: Spacing.lg,
  },
});
