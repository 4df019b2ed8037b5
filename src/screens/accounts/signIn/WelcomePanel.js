import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../../theme';
import { AppIcon, AppText, Inline, Stack } from '../../../widgets';

import { CounterIllustration } from './CounterIllustration';

const ICON_BY_FEATURE = {
  bills: 'receipt-text-outline',
  expiry: 'calendar-clock-outline',
  offline: 'cloud-check-outline',
};

/** What the app is for: a band above the form, or with `isTall` a column beside it. */
export const WelcomePanel = ({ isTall }) => {
  const { t } = useTranslation('accounts');
  return (
    <View style={[styles.panel, isTall ? styles.tall : styles.band]}>
      <Stack gap={isTall ? 'lg' : 'sm'} style={!isTall && styles.bandTexts}>
        <AppText variant={isTall ? 'display' : 'title'} color="onDark">
          {t('welcome.headline')}
        </AppText>
        <Stack gap={isTall ? 'sm' : 'xs'}>
          {Object.entries(ICON_BY_FEATURE).map(([feature, icon]) => (
            <Inline key={feature}>
              <AppIcon name={icon} size={isTall ? 22 : 18} color="primaryMuted" />
              <AppText
                variant={isTall ? 'body' : 'small'}
                color="onDarkSecondary"
                style={styles.feature}
              >
                {t(`welcome.features.${feature}`)}
              </AppText>
            </Inline>
          ))}
        </Stack>
      </Stack>
      <View style={styles.illustration}>
        <CounterIllustration width={isTall ? 270 : 116} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { borderRadius: radius.control, backgroundColor: colors.darkPanel },
  band: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg },
  bandTexts: { flex: 1 },
  tall: { flex: 1, justifyContent: 'center', gap: spacing.xl, padding: 2 * spacing.xl },
  feature: { flexShrink: 1 },
  illustration: { alignSelf: 'center' },
});
