import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { AppText } from '../content/AppText';

/** Fills its parent with a progress indicator. */
export const LoadingState = ({ message, style }) => {
  const { t } = useTranslation();
  return (
    <View style={[styles.state, style]}>
      <ActivityIndicator aria-label={t('states.loading')} size="large" color={colors.primary} />
      {message ? (
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
