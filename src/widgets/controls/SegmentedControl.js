import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, sizes, spacing } from '../../theme';
import { AppText } from '../content/AppText';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

/** A single choice among two to four options, all in view. */
export const SegmentedControl = ({ options, value, onChange, style }) => (
  <View role="tablist" style={[styles.track, style]}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="tab"
          label={option.label}
          aria-selected={isSelected}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.segment, isSelected && styles.selectedSegment]}>
            <AppText
              variant={isSelected ? 'strong' : 'body'}
              color={isSelected ? 'primary' : 'secondaryText'}
              align="center"
            >
              {option.label}
            </AppText>
          </View>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.panel },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs / 2,
    borderRadius: radius.control - TRACK_PADDING,
  },
  selectedSegment: { backgroundColor: colors.card, ...shadows.raised },
});
