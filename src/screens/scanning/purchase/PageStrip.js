import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../../theme';
import { AppText, IconAction } from '../../../widgets';

/** The pages read so far, each with its number of lines and a button to remove it. */
export const PageStrip = ({ pages, onRemove }) => {
  const { t } = useTranslation('scanning');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {pages.map((page, index) => (
        <View key={index} style={styles.page}>
          <Image source={{ uri: page.uri }} resizeMethod="resize" style={styles.thumbnail} />
          <View>
            <AppText variant="smallStrong">{t('bill.page', { number: index + 1 })}</AppText>
            <AppText variant="caption" color="secondaryText">
              {t('bill.lineCount', { count: page.reading.lines.length })}
            </AppText>
          </View>
          <IconAction
            icon="close"
            color="secondaryText"
            label={t('bill.removePage', { number: index + 1 })}
            onPress={() => onRemove(page)}
          />
        </View>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: { gap: spacing.sm },
  page: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  thumbnail: {
    width: 28,
    height: 36,
    borderRadius: radius.tag / 2,
    backgroundColor: colors.border,
  },
});
