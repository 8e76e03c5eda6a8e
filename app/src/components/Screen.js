import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Colors, Sizes, Spacing } from '../constants/theme';
import { useToastOffset } from '../context/ToastOffsetContext';
import { useBottomInset } from '../hooks/useBottomInset';
import { AddButton } from './AddButton';
import { FooterPanel } from './FooterPanel';
import { FormScrollView } from './FormScrollView';
import { ScreenHeader } from './ScreenHeader';

/**
 * The frame of every screen: safe areas, header, keyboard avoidance and footer.
 *
 * @param {object} props
 * @param {string} [props.title] Without it there is no header. On a tab it is the large title.
 * @param {boolean} [props.hasBack] False hides the back button.
 * @param {Function} [props.onBack] Replaces `navigation.goBack`.
 * @param {{ label: string, onPress: Function, icon?: string, isIconOnly?: boolean }} [props.action]
 * @param {object[]} [props.menuActions] The actions of the header's "…" menu.
 * @param {import('react').ReactNode} [props.headerRight] Any other control for the header.
 * @param {boolean} [props.isScrollable] False for a CardList, which scrolls and pads itself.
 * @param {import('react').ReactNode} [props.footer] Shown in a FooterPanel above the keyboard.
 * @param {{ label: string, onPress: Function }} [props.addAction] The floating add button.
 */
export function Screen({
  isScrollable = true,
  footer,
  addAction,
  contentStyle,
  children,
  ...headerProps
}) {
  const insets = useSafeAreaInsets();
  const homeBarInset = useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);

  const isTab = tabBarHeight !== undefined;
  const bottomInset = isTab ? 0 : homeBarInset;
  const addButtonHeight = addAction ? Sizes.addButton + Spacing.lg : 0;
  useToastOffset((tabBarHeight ?? 0) + (footer ? footerHeight : bottomInset) + addButtonHeight);

  // Android draws edge to edge and does not resize the window, so it needs the padding too.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {headerProps.title !== undefined && <ScreenHeader isTab={isTab} {...headerProps} />}
      <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>
        {isScrollable ? (
          <FormScrollView
            contentContainerStyle={[
              styles.content,
              { paddingBottom: Spacing.xl + addButtonHeight },
              contentStyle,
            ]}
          >
            {children}
          </FormScrollView>
        ) : (
          children
        )}
        {addAction ? <AddButton {...addAction} /> : null}
      </View>
      {footer ? (
        <FooterPanel
          bottomInset={bottomInset}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </FooterPanel>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: Colors.page },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: Spacing.md, paddingHorizontal: Spacing.lg },
});
