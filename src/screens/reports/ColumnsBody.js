import { StyleSheet } from 'react-native';

import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../theme';
import { ScrollBody, Stack } from '../../widgets';

/** Scrolling content with `primary` above `secondary` on a phone, and beside it on a tablet. */
export const ColumnsBody = ({ primary, secondary }) => {
  const isTablet = useIsTablet();
  return (
    <ScrollBody isWide={isTablet} contentContainerStyle={isTablet && styles.columns}>
      <Stack style={isTablet && styles.column}>{primary}</Stack>
      <Stack style={isTablet && styles.column}>{secondary}</Stack>
    </ScrollBody>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
});
