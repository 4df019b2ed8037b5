import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';
import { AppIcon } from '../content/AppIcon';
import { AppText } from '../content/AppText';
import { Touchable } from './Touchable';

// A longer amount, such as ₹12,34,567, would wrap the label of a half-width button.
const MAX_LARGE_AMOUNT_LENGTH = 7;

// Values are keys of `colors`.
const PALETTES = {
  primary: { text: 'onDark', fill: 'primary', border: 'transparent', pressed: 'primaryPressed' },
  outline: { text: 'primary', fill: 'card', border: 'border', pressed: 'primaryTint' },
  text: { text: 'primary', fill: 'transparent', border: 'transparent', pressed: 'primaryTint' },
  danger: { text: 'onDark', fill: 'danger', border: 'transparent', pressed: 'dangerPressed' },
  dangerOutline: { text: 'danger', fill: 'card', border: 'border', pressed: 'dangerTint' },
};

const getDisabledPalette = palette => ({
  ...palette,
  text: 'secondaryText',
  fill: palette.fill === 'transparent' ? 'transparent' : 'border',
});

/** A labelled button. `amount` trails the label; `disabledReason` disables it and says why. */
export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  amount,
  isBusy = false,
  isDisabled = false,
  disabledReason,
  isCompact,
  accessibilityLabel = amount ? `${label} ${amount}` : label,
  style,
}) => {
  const isUnavailable = isDisabled || Boolean(disabledReason);
  const palette = isUnavailable ? getDisabledPalette(PALETTES[variant]) : PALETTES[variant];
  return (
    <View style={[styles.container, style]}>
      {disabledReason ? (
        <AppText variant="small" color="secondaryText" align="center" aria-live="polite">
          {disabledReason}
        </AppText>
      ) : null}
      <Touchable
        label={accessibilityLabel}
        aria-busy={isBusy}
        disabled={isUnavailable || isBusy}
        onPress={() => onPress()}
        style={[
          styles.button,
          isCompact && styles.compact,
          variant === 'text' && styles.textOnly,
          { backgroundColor: colors[palette.fill], borderColor: colors[palette.border] },
        ]}
        pressedStyle={{ backgroundColor: colors[palette.pressed] }}
      >
        {isBusy && <ActivityIndicator color={colors[palette.text]} />}
        {icon && !isBusy ? (
          <AppIcon name={icon} size={isCompact ? 20 : 22} color={palette.text} />
        ) : null}
        <AppText
          variant={isCompact ? 'strong' : 'button'}
          color={palette.text}
          align={amount ? 'left' : 'center'}
          style={amount ? styles.leadingLabel : styles.label}
        >
          {label}
        </AppText>
        {amount ? (
          <AppText
            variant={amount.length > MAX_LARGE_AMOUNT_LENGTH ? 'amount' : 'title'}
            color={palette.text}
          >
            {amount}
          </AppText>
        ) : null}
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    minWidth: sizes.minimumTouchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.minimumTouchTarget, paddingHorizontal: spacing.md },
  textOnly: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  leadingLabel: { flex: 1 },
});
