import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors } from '../../theme';

/** A full page outside any navigator. */
export const ShellPage = ({ children }) => (
  <SafeAreaView style={styles.page}>{children}</SafeAreaView>
);

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
});
