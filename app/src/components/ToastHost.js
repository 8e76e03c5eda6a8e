import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';

import { Spacing } from '../constants/theme';
import { ToastOffsetContext } from '../context/ToastOffsetContext';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { ToastMessage } from './ToastMessage';

function renderToast({ isVisible, type, text1, props, hide }) {
  return isVisible ? (
    <ToastMessage type={type} message={text1} action={props.action} onHide={hide} />
  ) : null;
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

/**
 * Shows the toasts of `useToast` over `children`, clear of the focused Screen's tab bar and footer.
 * A Modal covers the root host, so each BottomSheet mounts another, with `topOffset`.
 */
export function ToastHost({ topOffset, children }) {
  const [screenOffset, setScreenOffset] = useState(0);
  const keyboardHeight = useKeyboardHeight();
  const visibleToastRef = useRef(null);

  // A toast outlives the sheet in which it appeared by moving to the host underneath.
  useEffect(
    () => () => {
      if (visibleToastRef.current) Toast.show(visibleToastRef.current);
    },
    [],
  );

  return (
    <ToastOffsetContext value={setScreenOffset}>
      {children}
      <View style={[styles.layer, { bottom: screenOffset + keyboardHeight }]}>
        <Toast
          config={TOAST_CONFIG}
          position={topOffset === undefined ? 'bottom' : 'top'}
          topOffset={topOffset}
          bottomOffset={Spacing.md}
          avoidKeyboard={false}
          onShow={(toast) => {
            visibleToastRef.current = toast;
          }}
          onHide={() => {
            visibleToastRef.current = null;
          }}
        />
      </View>
    </ToastOffsetContext>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});
