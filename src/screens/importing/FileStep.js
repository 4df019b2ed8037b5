import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_FILE_MEGABYTES } from '../../importing/limits';
import { colors, radius, spacing } from '../../theme';
import { AppText, Button, Card, Inline, Screen, ScrollBody } from '../../widgets';

import { ErrorBanner } from './ErrorBanner';
import { ICONS_BY_KIND } from './importTexts';
import { Introduction } from './Introduction';

const STEP_NUMBERS = [1, 2, 3];

/** Says how to get a file of `kind` onto the phone, and opens the picker. */
export const FileStep = ({ kind, error, onPickFile, children }) => {
  const { t } = useTranslation('importing');
  return (
    <Screen
      title={t(`kinds.${kind}.title`)}
      hasSyncStatus={false}
      footer={
        <>
          <ErrorBanner error={error} title={t('start.failed')} />
          <Button
            icon="folder-open-outline"
            label={t(error ? 'start.chooseAnother' : 'start.chooseFile')}
            onPress={onPickFile}
          />
        </>
      }
    >
      <ScrollBody>
        <Introduction
          icon={ICONS_BY_KIND[kind]}
          heading={t(`start.${kind}.heading`)}
          message={t('start.limits', { megabytes: MAX_FILE_MEGABYTES })}
        />
        <Card style={styles.steps}>
          {STEP_NUMBERS.map(stepNumber => (
            <Inline key={stepNumber} gap="md" align="flex-start">
              <View style={styles.number}>
                <AppText variant="smallStrong" color="primary">
                  {stepNumber}
                </AppText>
              </View>
              <AppText style={styles.text}>{t(`start.${kind}.step${stepNumber}`)}</AppText>
            </Inline>
          ))}
        </Card>
        {children}
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  steps: { gap: spacing.lg, paddingVertical: spacing.lg },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  text: { flex: 1 },
});
