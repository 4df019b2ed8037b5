import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../theme';
import { AppText } from '../../widgets';

/** A code to read out or write down. */
export const CodePanel = ({ caption, code }) => (
  <View style={styles.panel}>
    <AppText variant="small" color="onDarkSecondary" align="center">
      {caption}
    </AppText>
    <AppText variant="figure" color="onDark" align="center" selectable>
      {code}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
    borderRadius: radius.control,
    backgroundColor: colors.darkPanel,
  },
});
