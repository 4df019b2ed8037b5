import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useIsTablet } from '../../../hooks/useIsTablet';
import { LANGUAGES } from '../../../localization';
import { selectSettings, settingsChanged } from '../../../slices/settings';
import { spacing } from '../../../theme';
import { AppText, Button, Inline, Screen, ScrollBody, Stack } from '../../../widgets';

import { BrandMark } from './BrandMark';
import { WelcomePanel } from './WelcomePanel';

// In a shorter window the panel would push Create account out of view.
const MIN_WELCOME_WINDOW_HEIGHT = 740;

const LanguageToggle = () => {
  const dispatch = useDispatch();
  const { language } = useSelector(selectSettings);
  const otherLanguage = LANGUAGES.find(option => option.value !== language);
  return (
    <Button
      variant="text"
      isCompact
      icon="translate"
      label={otherLanguage.label}
      onPress={() => dispatch(settingsChanged({ language: otherLanguage.value }))}
    />
  );
};

/** The frame of the screens before sign-in. A tablet always has room for the welcome panel. */
export const SignedOutLayout = ({ title, message, hasWelcome, children }) => {
  const { t } = useTranslation('accounts');
  const isTablet = useIsTablet();
  const { height } = useWindowDimensions();
  const isWelcomeVisible = isTablet || (hasWelcome && height >= MIN_WELCOME_WINDOW_HEIGHT);
  return (
    <Screen
      titleContent={
        <Inline>
          <BrandMark size={34} />
          <AppText variant="title">{t('appName')}</AppText>
        </Inline>
      }
      actions={<LanguageToggle />}
    >
      <ScrollBody isWide contentContainerStyle={isTablet ? styles.columns : styles.rows}>
        {isWelcomeVisible && <WelcomePanel isTall={isTablet} />}
        <Stack style={isTablet && styles.formColumn}>
          <Stack gap="xs">
            <AppText variant="figure" role="heading">
              {title}
            </AppText>
            {message ? <AppText color="secondaryText">{message}</AppText> : null}
          </Stack>
          {children}
        </Stack>
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  rows: { gap: spacing.xl },
  columns: { flexDirection: 'row' },
  formColumn: { flex: 1, justifyContent: 'center', paddingHorizontal: 2 * spacing.xl },
});
