import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../theme';
import { AppText, Inline } from '../../widgets';

/** A headline `amount` on the dark panel, above a row of smaller `figures` (`{label, value}`). */
export const SummaryPanel = ({ label, amount, figures }) => (
  <View style={styles.panel}>
    <AppText variant="small" color="onDarkSecondary">
      {label}
    </AppText>
    <AppText variant="display" color="onDark" numberOfLines={1} adjustsFontSizeToFit>
      {amount}
    </AppText>
    <Inline isWrapping align="flex-end" style={styles.figures}>
      {figures.map(figure => (
        <View key={figure.label} accessible style={styles.figure}>
          <AppText variant="small" color="onDarkSecondary">
            {figure.label}
          </AppText>
          <AppText variant="amount" color="onDark">
            {figure.value}
          </AppText>
        </View>
      ))}
    </Inline>
  </View>
);

const styles = StyleSheet.create({
  panel: { padding: spacing.lg, borderRadius: radius.control, backgroundColor: colors.darkPanel },
  figures: {
    marginTop: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.secondaryText,
  },
  figure: { flexGrow: 1 },
});
