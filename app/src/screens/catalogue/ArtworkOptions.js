import { StyleSheet, View } from 'react-native';

import { ItemPicture } from '../../artwork/ItemPicture';
import { Columns, FieldFrame, Touchable } from '../../components';
import { Colors, Radius } from '../../constants/theme';

const COLUMN_COUNT = 6;

/** A grid of pictures to choose from. An option is `{shape, color, label}`. */
export function ArtworkOptions({ label, options, value, onChange }) {
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" accessibilityLabel={label}>
        <Columns count={COLUMN_COUNT} gap={2}>
          {options.map(({ shape, color, label: optionLabel }) => {
            const isSelected = shape === value.shape && color === value.color;
            return (
              <Touchable
                key={optionLabel}
                role="radio"
                aria-checked={isSelected}
                accessibilityLabel={optionLabel}
                onPress={() => onChange({ shape, color })}
                style={[styles.option, isSelected && styles.selected]}
              >
                <ItemPicture shape={shape} color={color} />
              </Touchable>
            );
          })}
        </Columns>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: {
    alignSelf: 'center',
    padding: 2,
    borderWidth: 2,
    borderRadius: Radius.control + 2,
    borderColor: Colors.transparent,
  },
  selected: { borderColor: Colors.primary },
});
