import { StyleSheet } from 'react-native';

import { colors, radius, sizes } from '../../theme';
import { AppIcon } from '../content/AppIcon';
import { Touchable } from './Touchable';

const PALETTES = {
  plain: { icon: 'text', fill: 'transparent', pressed: 'panel' },
  tinted: { icon: 'primary', fill: 'primaryTint', pressed: 'primaryMuted' },
  overlay: { icon: 'onDark', fill: 'scrim', pressed: 'secondaryText' },
};

/** A button that shows only an icon. `label` is its accessible name. */
export const IconAction = ({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
  style,
  ...props
}) => {
  const palette = PALETTES[variant];
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[palette.fill] },
        isDisabled && styles.disabled,
        style,
      ]}
      pressedStyle={{ backgroundColor: colors[palette.pressed] }}
      {...props}
    >
      <AppIcon name={icon} color={color ?? palette.icon} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.control,
  },
  disabled: { opacity: 0.4 },
});
