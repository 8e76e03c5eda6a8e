import { StyleSheet } from 'react-native';

import { AppText, Icon, Row } from '../../components';
import { Sizes, Spacing, StatusTones } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';

/** Introduces the lines of `event` in a supplier's card. */
export function EventHeader({ event }) {
  const format = useFormat();
  return (
    <Row gap={Spacing.sm} style={styles.header}>
      <Icon name="calendar-outline" size={16} color={StatusTones.primary.text} />
      <AppText role="heading" variant="captionStrong" style={[styles.text, styles.name]}>
        {event.name}
      </AppText>
      <AppText variant="caption" style={styles.text}>
        {format.shortDate(event.date)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: Sizes.rowInset,
    paddingVertical: Spacing.sm,
    backgroundColor: StatusTones.primary.tint,
  },
  text: { color: StatusTones.primary.text },
  name: { flex: 1 },
});
