import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, sizes, spacing } from '../../theme';
import { AppIcon } from '../content/AppIcon';
import { AppText } from '../content/AppText';
import { Touchable } from './Touchable';

const ChoiceRow = ({ label, description, leading, trailing, isDisabled, style, ...props }) => (
  <Touchable label={label} disabled={isDisabled} style={[styles.row, style]} {...props}>
    {leading}
    <View style={styles.texts}>
      <AppText color={isDisabled ? 'secondaryText' : 'text'}>{label}</AppText>
      {description ? (
        <AppText variant="small" color="secondaryText">
          {description}
        </AppText>
      ) : null}
    </View>
    {trailing}
  </Touchable>
);

/** A setting that is on or off. The whole row is the control. */
export const SwitchRow = ({ value, onChange, ...props }) => (
  <ChoiceRow
    role="switch"
    aria-checked={Boolean(value)}
    onPress={() => onChange(!value)}
    trailing={
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    }
    {...props}
  />
);

/** One of several independent choices. */
export const CheckboxRow = ({ value, onChange, ...props }) => (
  <ChoiceRow
    role="checkbox"
    aria-checked={Boolean(value)}
    onPress={() => onChange(!value)}
    leading={
      <AppIcon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={value ? 'primary' : 'control'}
      />
    }
    {...props}
  />
);

/** One of several exclusive choices. */
export const RadioRow = ({ isSelected, ...props }) => (
  <ChoiceRow
    role="radio"
    aria-checked={Boolean(isSelected)}
    leading={
      <AppIcon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'control'}
      />
    }
    {...props}
  />
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.control },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    ...shadows.raised,
  },
});
