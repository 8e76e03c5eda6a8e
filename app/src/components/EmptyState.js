import { StyleSheet, View } from 'react-native';

import { Spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

/** A picture (or else `icon`), one sentence, and actions given as the props of a Button. */
export function EmptyState({
  picture,
  icon = 'flower-outline',
  tone = 'primary',
  title,
  message,
  action,
  secondaryAction,
}) {
  return (
    <View style={styles.state}>
      {picture ?? <IconTile icon={icon} tone={tone} size={88} isRound />}
      <View style={styles.group}>
        {title ? (
          <AppText role="heading" variant="figureSmall" align="center">
            {title}
          </AppText>
        ) : null}
        <AppText tone="secondary" align="center">
          {message}
        </AppText>
      </View>
      {action ? (
        <View style={styles.group}>
          <Button {...action} />
          {secondaryAction ? <Button variant="text" {...secondaryAction} /> : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.xxl,
  },
  group: { width: '100%', maxWidth: 300, gap: Spacing.sm },
});
