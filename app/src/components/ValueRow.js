import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Row';

/** One line of a calculation inside a Card: a label and its amount. */
export function ValueRow({ label, value, tone, isTotal = false }) {
  return (
    <Row accessible>
      <AppText
        variant={isTotal ? 'bodyStrong' : 'bodySmall'}
        tone={isTotal ? 'default' : 'secondary'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'heading' : 'label'}
        tone={tone}
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { maxWidth: '60%' },
});
