import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../theme';

/** A bar filled to `fraction`, from 0 to 1. `label` is its accessible name. */
export const ProgressMeter = ({ fraction, label, style }) => {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.primary },
});
