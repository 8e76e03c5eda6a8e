import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Colors, Radius, Spacing } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const SLIDE_DISTANCE = 120;

/** The backdrop, panel and title bar that BottomSheet and ActionSheet share. */
export function SheetFrame({ title, onClose, isTall = false, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: 200 }));
  }, [offset]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.backdrop, { paddingTop: insets.top + Spacing.lg }]}
    >
      <Pressable aria-hidden accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isTall && styles.tallPanel,
          { paddingBottom: bottomInset },
          slideStyle,
        ]}
      >
        <View style={styles.titleBar}>
          <AppText role={title ? 'heading' : undefined} variant="figureSmall" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('actions.close')} tone="secondary" onPress={onClose} />
        </View>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: Colors.backdrop },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
    backgroundColor: Colors.page,
  },
  tallPanel: { flex: 1 },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: Spacing.lg + 2,
    paddingRight: Spacing.xs,
    paddingTop: Spacing.md,
    paddingBottom: Spacing.xs,
  },
  title: { flex: 1 },
});
