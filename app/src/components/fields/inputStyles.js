import { StyleSheet } from 'react-native';

import { Colors, Radius, Sizes, Spacing, Typography } from '../../constants/theme';

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: Sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: Sizes.rowInset,
    borderRadius: Radius.control,
    borderWidth: 1,
    borderColor: Colors.border,
    backgroundColor: Colors.card,
  },
  focused: { borderColor: Colors.primary },
  invalid: { borderColor: Colors.error },
  // No lineHeight, which misplaces the text of an iOS input. The box shows focus, not an outline.
  text: {
    padding: 0,
    fontFamily: Typography.body.fontFamily,
    fontSize: Typography.body.fontSize,
    color: Colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  trailingButton: { marginRight: -Sizes.rowInset, marginLeft: -Spacing.sm },
});
