import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { AppText, Button, ProgressMeter, Screen } from '../../widgets';

import { ICONS_BY_KIND } from './importTexts';
import { Introduction } from './Introduction';

/** Shows a running `task` of `useImportTask`. */
export const ProgressStep = ({ kind, task: { phase, fraction }, onCancel }) => {
  const { t } = useTranslation('importing');
  const label = t(`progress.${phase}`);
  return (
    <Screen
      title={t(`kinds.${kind}.title`)}
      hasSyncStatus={false}
      footer={<Button variant="outline" label={t('common:actions.cancel')} onPress={onCancel} />}
    >
      <View style={styles.body}>
        <Introduction icon={ICONS_BY_KIND[kind]} heading={label} message={t('progress.hint')} />
        <View style={styles.meter}>
          {fraction === null ? (
            <ActivityIndicator aria-label={label} color={colors.primary} />
          ) : (
            <>
              <ProgressMeter fraction={fraction} label={label} />
              <AppText variant="amount">{`${Math.round(fraction * 100)}%`}</AppText>
            </>
          )}
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  meter: {
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 340,
    minHeight: 48,
    marginTop: spacing.md,
  },
});
