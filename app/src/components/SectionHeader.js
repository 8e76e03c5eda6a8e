import { StyleSheet } from 'react-native';

import { Spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Row } from './Row';
import { TextLink } from './TextLink';

/** `action` is `{ label, onPress }`; `detail` is a text shown in its place, such as a total. */
export function SectionHeader({ title, action, detail, style }) {
  return (
    <Row style={[styles.header, style]}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="label" tone="muted">
          {detail}
        </AppText>
      ) : null}
      {action ? <TextLink {...action} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margin brings a header closer to its own section than to the previous one.
  header: { marginTop: Spacing.xs, marginBottom: -Spacing.xs, paddingHorizontal: 2 },
  title: { flexGrow: 1, flexShrink: 1 },
});
