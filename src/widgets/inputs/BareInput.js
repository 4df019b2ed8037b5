import { StyleSheet, TextInput } from 'react-native';

import { colors, MAX_FONT_SCALE, textVariants } from '../../theme';

/** A `TextInput` in the theme's type, without a frame. */
export const BareInput = ({ style, ...props }) => (
  <TextInput
    autoCorrect={false}
    cursorColor={colors.primary}
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    placeholderTextColor={colors.secondaryText}
    style={[styles.input, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    includeFontPadding: false,
  },
});
