import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, tones } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { getToneColor } from './toneColors';

const ICON_BY_TONE = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** A message that stays on screen, with an optional action. */
export const Banner = ({
  tone = 'warning',
  icon = ICON_BY_TONE[tone],
  title,
  message,
  actionLabel,
  onAction,
  isFullBleed,
  style,
}) => {
  const color = getToneColor(tone);
  return (
    <View
      role="alert"
      style={[
        styles.banner,
        isFullBleed ? styles.fullBleed : styles.inset,
        { backgroundColor: tones[tone].background },
        style,
      ]}
    >
      <AppIcon name={icon} size={title && message ? 28 : 22} color={color} />
      <View style={styles.texts}>
        {title ? (
          <AppText variant="strong" color={color}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="small" color={color}>
            {message}
          </AppText>
        ) : null}
      </View>
      {actionLabel ? (
        <Touchable label={actionLabel} onPress={onAction} style={styles.action}>
          <AppText variant="smallStrong" color={color} align="right" style={styles.actionLabel}>
            {actionLabel}
          </AppText>
        </Touchable>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  inset: { paddingHorizontal: spacing.md, borderRadius: radius.control },
  fullBleed: { paddingHorizontal: spacing.lg },
  texts: { flex: 1 },
  action: {
    justifyContent: 'center',
    minHeight: sizes.minimumTouchTarget,
    minWidth: sizes.minimumTouchTarget,
    maxWidth: '40%',
    marginVertical: -10,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
