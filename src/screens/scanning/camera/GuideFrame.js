import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../../theme';
import { AppText } from '../../../widgets';

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];
const CORNER_SIZE = 36;
const CORNER_WIDTH = 4;
const MAX_HEIGHT_BY_MODE = { barcode: 180, pack: 280, document: '100%' };

/** The corners within which to hold what the camera `mode` reads, with a `hint` below. */
export const GuideFrame = ({ mode, hint }) => (
  <View style={styles.area}>
    <View
      style={[
        styles.frame,
        mode !== 'document' && styles.narrow,
        { maxHeight: MAX_HEIGHT_BY_MODE[mode] },
      ]}
    >
      {CORNERS.map(corner => (
        <View key={corner} style={[styles.corner, CORNER_STYLES[corner]]} />
      ))}
    </View>
    <View style={styles.hint}>
      <AppText variant="small" color="onDark" align="center">
        {hint}
      </AppText>
    </View>
  </View>
);

const CORNER_STYLES = {
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radius.control,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: CORNER_WIDTH,
    borderRightWidth: CORNER_WIDTH,
    borderTopRightRadius: radius.control,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderBottomLeftRadius: radius.control,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderRightWidth: CORNER_WIDTH,
    borderBottomRightRadius: radius.control,
  },
};

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  frame: { flex: 1, width: '100%' },
  narrow: { maxWidth: 320 },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderColor: colors.onDark,
  },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.darkPanel,
  },
});
