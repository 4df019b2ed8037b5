import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes } from '../../theme';

/** The border and fill around an input, which show its state. */
export const InputFrame = ({ isFocused, hasError, isHighlighted, isDisabled, children }) => {
  const accentColor = hasError ? colors.danger : colors.primary;
  return (
    <View
      style={[
        styles.frame,
        isHighlighted && styles.highlighted,
        isDisabled && styles.disabled,
        (isFocused || hasError) && { borderColor: accentColor },
        isFocused && [styles.focused, { outlineColor: accentColor }],
      ]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { outlineStyle: 'solid', outlineWidth: 1 },
  highlighted: { backgroundColor: colors.warningTint },
  disabled: { borderColor: colors.border, backgroundColor: colors.panel },
});
