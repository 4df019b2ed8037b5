import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, spacing } from '../../theme';
import { AppIcon } from '../../widgets';

// The share of each cell that its bar fills, row by row.
const BAR_WIDTHS = [
  ['85%', '70%', '55%'],
  ['60%', '85%', '80%'],
  ['95%', '60%', '45%'],
];

const TableRow = ({ widths, isHeader }) => (
  <View style={[styles.row, isHeader && styles.headerRow]}>
    {widths.map((width, columnIndex) => (
      <View key={columnIndex} style={columnIndex === 0 ? styles.wideCell : styles.cell}>
        <View style={[styles.bar, isHeader && styles.headerBar, { width }]} />
      </View>
    ))}
  </View>
);

/** A spreadsheet with `icon` at its corner. It is decorative. */
export const TableIllustration = ({ icon }) => (
  <View aria-hidden style={styles.frame}>
    <View style={styles.sheet}>
      <TableRow isHeader widths={['50%', '70%', '70%']} />
      {BAR_WIDTHS.map((widths, rowIndex) => (
        <TableRow key={rowIndex} widths={widths} />
      ))}
    </View>
    <View style={styles.seal}>
      <AppIcon name={icon} size={28} color="onDark" />
    </View>
  </View>
);

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', marginTop: spacing.sm, paddingHorizontal: 22, paddingBottom: 16 },
  sheet: {
    width: 200,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.card,
    ...shadows.raised,
  },
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 11,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  headerRow: { borderTopWidth: 0, backgroundColor: colors.darkPanel },
  cell: { flex: 1 },
  wideCell: { flex: 2 },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  headerBar: { backgroundColor: colors.primaryMuted },
  seal: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 60,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
});
