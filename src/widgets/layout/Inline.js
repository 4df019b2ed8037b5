import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Children in a row. `gap` is a key of `spacing`. */
export const Inline = ({ gap = 'sm', align = 'center', justify, isWrapping, style, ...props }) => (
  <View
    style={[
      styles.row,
      isWrapping && styles.wrapping,
      { gap: spacing[gap], alignItems: align, justifyContent: justify },
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
