import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';

/** A label with its value at the right. `isStrong` suits a total. */
export const ValueRow = ({ label, value, isStrong, color, style }) => (
  <View style={[styles.row, style]}>
    <AppText
      variant={isStrong ? 'heading' : 'body'}
      color={isStrong ? 'text' : 'secondaryText'}
      style={styles.label}
    >
      {label}
    </AppText>
    <AppText
      variant={isStrong ? 'amount' : 'body'}
      color={color}
      align="right"
      style={styles.value}
    >
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  label: { maxWidth: '60%' },
  value: { flex: 1 },
});
