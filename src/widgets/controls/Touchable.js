import { Pressable, StyleSheet } from 'react-native';

/** The base of every pressable control: it has a role and a label, and shows a press. */
export const Touchable = ({
  label,
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  ...props
}) => (
  <Pressable
    role={role}
    aria-label={label}
    style={({ pressed }) => [style, pressed && pressedStyle]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
