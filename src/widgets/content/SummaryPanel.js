import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../theme';
import { Inline } from '../layout/Inline';
import { AppText } from './AppText';
import { Tag } from './Tag';

// A longer value, such as `12,345 strips + 14`, does not fit a small phone's width in the large type.
const MAX_LARGE_VALUE_LENGTH = 15;

/**
 * A headline `value` on the dark panel. Under it are `captions` (falsy ones are skipped), `tags`
 * (`Tag` props) and a row of smaller `figures` (`{label, value}`).
 */
export const SummaryPanel = ({ label, value, captions = [], tags = [], figures = [], style }) => (
  <View style={[styles.panel, style]}>
    <View accessible>
      <AppText variant="small" color="onDarkSecondary">
        {label}
      </AppText>
      <AppText
        variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'figure' : 'display'}
        color="onDark"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
      {captions.filter(Boolean).map(caption => (
        <AppText key={caption} variant="small" color="onDarkSecondary">
          {caption}
        </AppText>
      ))}
    </View>
    {tags.length > 0 && (
      <Inline isWrapping>
        {tags.map(tag => (
          <Tag key={tag.label} {...tag} />
        ))}
      </Inline>
    )}
    {figures.length > 0 && (
      <Inline isWrapping align="flex-start" gap="md" style={styles.figures}>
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
    )}
  </View>
);

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.darkPanel,
  },
  figures: {
    paddingTop: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.secondaryText,
  },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
