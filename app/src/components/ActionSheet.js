import { ScrollView, StyleSheet } from 'react-native';

import { Spacing } from '../constants/theme';
import { AppText } from './AppText';
import { ListRow } from './ListRow';
import { RowCard } from './RowCard';
import { SheetFrame } from './SheetFrame';

/** The menu of `useDialog().choose` and `showActions`. `onAnswer` receives a value, or null. */
export function ActionSheet({ title, message, options, onAnswer }) {
  return (
    <SheetFrame title={title} onClose={() => onAnswer(null)}>
      <ScrollView contentContainerStyle={styles.content}>
        {message ? <AppText tone="secondary">{message}</AppText> : null}
        <RowCard>
          {options.map((option, index) => (
            <ListRow
              key={index}
              accessibilityLabel={option.label}
              accessibilityHint={option.description}
              title={option.label}
              subtitle={option.description}
              titleTone={option.isDestructive ? 'error' : 'default'}
              icon={option.icon}
              iconTone={option.isDestructive ? 'error' : 'primary'}
              hasChevron={false}
              onPress={() => onAnswer(option.value)}
            />
          ))}
        </RowCard>
      </ScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: Spacing.md, padding: Spacing.lg, paddingTop: Spacing.xs },
});
