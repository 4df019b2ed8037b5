import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, sizes, spacing } from '../../theme';
import { AppIcon } from '../content/AppIcon';
import { AppText } from '../content/AppText';
import { Touchable } from '../controls/Touchable';

const ICON_BY_TONE = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** A transient message with at most one action. `style` sets its vertical position. */
export const Toast = ({ message, tone, onUndo, actionLabel, onAction, onDismiss, style }) => {
  const { t } = useTranslation();
  const label = onUndo ? t('actions.undo') : actionLabel;
  const runAction = () => {
    onDismiss();
    (onUndo ?? onAction)();
  };
  return (
    <View style={[styles.anchor, style]}>
      <View style={[styles.toast, tone === 'danger' && styles.danger, !label && styles.passive]}>
        {ICON_BY_TONE[tone] ? <AppIcon name={ICON_BY_TONE[tone]} size={22} color="onDark" /> : null}
        <AppText color="onDark" style={styles.message}>
          {message}
        </AppText>
        {label ? (
          <Touchable label={label} onPress={runAction} style={styles.action}>
            <AppText variant="strong" color={tone === 'danger' ? 'onDark' : 'primaryMuted'}>
              {label}
            </AppText>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.darkPanel,
    ...shadows.floating,
  },
  danger: { backgroundColor: colors.danger },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginRight: -spacing.lg,
    paddingHorizontal: spacing.lg,
  },
});
