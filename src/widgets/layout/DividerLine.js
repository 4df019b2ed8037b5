import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme';

/** A horizontal line between rows. */
export const DividerLine = ({ style }) => <View style={[styles.line, style]} />;

const styles = StyleSheet.create({
  line: { height: 1, backgroundColor: colors.border },
});
