import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../theme';
import { AppText, Inline, Tag } from '../../widgets';

/** The stock of a medicine or a batch in large type, with `tags` and `facts` (`{label, value}`). */
export const StockPanel = ({ label, quantityText, tags, facts }) => (
  <View style={styles.panel}>
    <View>
      <AppText variant="small" color="onDarkSecondary">
        {label}
      </AppText>
      <AppText variant="display" color="onDark">
        {quantityText}
      </AppText>
    </View>
    {tags.length > 0 && (
      <Inline isWrapping>
        {tags.map(tag => (
          <Tag key={tag.label} {...tag} />
        ))}
      </Inline>
    )}
    <View style={styles.facts}>
      {facts.map(fact => (
        <View key={fact.label} style={styles.fact}>
          <AppText variant="small" color="onDarkSecondary">
            {fact.label}
          </AppText>
          <AppText variant="amount" color="onDark">
            {fact.value}
          </AppText>
        </View>
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.darkPanel,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.secondaryText,
  },
  fact: { flexGrow: 1 },
});
