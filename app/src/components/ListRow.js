import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sizes, Spacing } from '../constants/theme';
import { RowActionsContext } from '../context/RowActionsContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/**
 * A row of a RowCard or CardList. `children` go between the title and the subtitle.
 * `trailing` is part of the row's button; `control` (a Stepper, a link) is a sibling of it, so that
 * screen readers reach both.
 */
export function ListRow({
  title,
  subtitle,
  titleTone,
  subtitleTone = 'muted',
  isStruckThrough = false,
  icon,
  iconTone,
  leading,
  value,
  valueTone,
  trailing,
  control,
  onPress,
  hasChevron = Boolean(onPress) && !value && !trailing && !control,
  style,
  children,
  ...touchableProps
}) {
  const { isSwiped, ...rowActionProps } = useContext(RowActionsContext) ?? {};
  const isPressable = Boolean(onPress || rowActionProps.onLongPress);

  // Lifting the finger at the end of a swipe is not a press.
  function handlePress() {
    if (!isSwiped?.()) onPress?.();
  }

  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" tone={titleTone} style={isStruckThrough && styles.struck}>
          {title}
        </AppText>
        {children}
        {subtitle ? (
          <AppText variant="caption" tone={subtitleTone}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value || trailing ? (
        <View style={styles.trailing}>
          {value ? (
            <AppText variant="bodyStrong" tone={valueTone} align="right">
              {value}
            </AppText>
          ) : null}
          {trailing}
        </View>
      ) : null}
      {hasChevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );

  return (
    <View style={[styles.row, style]}>
      {isPressable ? (
        <Touchable
          onPress={handlePress}
          style={styles.main}
          {...rowActionProps}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Sizes.rowInset,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    minHeight: 56,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
  trailing: { alignItems: 'flex-end', maxWidth: '50%' },
  control: { maxWidth: '55%' },
});
