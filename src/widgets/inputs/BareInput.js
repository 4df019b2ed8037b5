import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { colors, MAX_FONT_SCALE, textVariants } from '../../theme';

/** A `TextInput` in the theme's type, without a frame. */
export const BareInput = ({ selectTextOnFocus, onChangeText, onBlur, style, ...props }) => {
  // With `selectTextOnFocus`, Android also selects all text when a focused input is resized, so
  // the next keystroke would replace what was just typed.
  const [isEdited, setIsEdited] = useState(false);

  return (
    <TextInput
      autoCorrect={false}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      selectTextOnFocus={selectTextOnFocus && !isEdited}
      onChangeText={text => {
        setIsEdited(true);
        onChangeText?.(text);
      }}
      onBlur={event => {
        setIsEdited(false);
        onBlur?.(event);
      }}
      style={[styles.input, style]}
      {...props}
    />
  );
};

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
