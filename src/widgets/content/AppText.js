import { Text } from 'react-native';

import { colors, devanagariTextVariants, MAX_FONT_SCALE, textVariants } from '../../theme';

const DEVANAGARI_PATTERN = /[\u0900-\u097f]/;

const containsDevanagari = children =>
  Array.isArray(children)
    ? children.some(containsDevanagari)
    : typeof children === 'string' && DEVANAGARI_PATTERN.test(children);

/** Text in one of the theme's `textVariants`. `color` is a key of `colors`. */
export const AppText = ({ variant = 'body', color = 'text', align, style, children, ...props }) => {
  const variants = containsDevanagari(children) ? devanagariTextVariants : textVariants;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variants[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    >
      {children}
    </Text>
  );
};
