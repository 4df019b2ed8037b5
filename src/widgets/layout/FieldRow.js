import { Children, cloneElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Children side by side in equal widths. Those that accept `style` also get equal heights. */
export const FieldRow = ({ gap = 'md', style, children }) => (
  <View style={[styles.row, { gap: spacing[gap] }, style]}>
    {Children.toArray(children)
      .filter(Boolean)
      .map(child => (
        <View key={child.key} style={styles.cell}>
          {cloneElement(child, { style: [styles.content, child.props.style] })}
        </View>
      ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  content: { flexGrow: 1 },
});
