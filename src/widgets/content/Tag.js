import { StyleSheet, View } from 'react-native';

import { radius, spacing, tones } from '../../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { getToneColor } from './toneColors';

/** A short status in words, on the tint of `tone`. */
export const Tag = ({ label, tone = 'neutral', icon, style }) => (
  <View style={[styles.tag, { backgroundColor: tones[tone].background }, style]}>
    {icon ? <AppIcon name={icon} size={15} color={getToneColor(tone)} /> : null}
    {label ? (
      <AppText variant="tag" color={getToneColor(tone)} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 21,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tag,
  },
  label: { flexShrink: 1 },
});
