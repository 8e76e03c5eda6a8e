import { StyleSheet, View } from 'react-native';

import { FieldFrame, Stepper } from '../../components';
import { Sizes } from '../../constants/theme';

/** A Stepper that lines up with a field beside it. */
export function QuantityInput({ label, error, value, onChange }) {
  return (
    <FieldFrame label={label} error={error}>
      <View style={styles.control}>
        <Stepper label={label} value={value} onChange={onChange} decimals={2} />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: { minHeight: Sizes.control, justifyContent: 'center' },
});
