import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '../../../theme';
import { AppIcon, AppText, Touchable } from '../../../widgets';

const SHUTTER_SIZE = 72;

const SideAction = ({ icon, label, onPress, isDisabled }) => (
  <Touchable
    label={label}
    onPress={onPress}
    disabled={isDisabled}
    style={[styles.side, isDisabled && styles.disabled]}
    pressedStyle={styles.sidePressed}
  >
    <AppIcon name={icon} color="primary" />
    <AppText variant="smallStrong" color="primary" align="center">
      {label}
    </AppText>
  </Touchable>
);

/** The shutter, between the gallery and manual entry. */
export const CaptureControls = ({ isReading, isFull, onCapture, onPick, onEnterManually }) => {
  const { t } = useTranslation('scanning');
  const isDisabled = isReading || isFull;
  return (
    <View style={styles.row}>
      <SideAction
        icon="image-outline"
        label={t('bill.gallery')}
        onPress={onPick}
        isDisabled={isDisabled}
      />
      <Touchable
        label={t('bill.capture')}
        aria-busy={isReading}
        disabled={isDisabled}
        onPress={onCapture}
        style={[styles.shutter, isFull && styles.disabled]}
        pressedStyle={styles.shutterPressed}
      >
        {isReading ? (
          <ActivityIndicator color={colors.onDark} />
        ) : (
          <AppIcon name="camera-outline" size={30} color="onDark" />
        )}
      </Touchable>
      <SideAction
        icon="keyboard-outline"
        label={t('enterManually')}
        onPress={onEnterManually}
        isDisabled={isReading}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  side: {
    flex: 1,
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  sidePressed: { backgroundColor: colors.primaryTint },
  shutter: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    borderRadius: radius.pill,
    borderWidth: 5,
    borderColor: colors.primaryMuted,
    backgroundColor: colors.primary,
  },
  shutterPressed: { backgroundColor: colors.primaryPressed },
  disabled: { opacity: 0.4 },
});
