import { StyleSheet, View } from 'react-native';

import { formatMoneyShort } from '../../localization';
import { colors, radius, spacing } from '../../theme';
import { AppText } from '../../widgets';

/** A balance on a charcoal panel, with `captions` under it. Falsy captions are skipped. */
export const DuesPanel = ({ label, amountPaise, captions, style }) => (
  <View accessible style={[styles.panel, style]}>
    <AppText variant="small" color="onDarkSecondary">
      {label}
    </AppText>
    <AppText variant="display" color="onDark" numberOfLines={1} adjustsFontSizeToFit>
      {formatMoneyShort(amountPaise)}
    </AppText>
    {captions.filter(Boolean).map(caption => (
      <AppText key={caption} variant="small" color="onDarkSecondary" numberOfLines={2}>
        {caption}
      </AppText>
    ))}
  </View>
);

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.darkPanel,
  },
});
