import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors } from '../../theme';
import { AppText, Button, Inline, ProgressMeter, Stack } from '../../widgets';

const describeStep = ({ kind, fileNumber, fileCount }, t) => {
  if (!kind) {
    return t('progress.syncing');
  }
  const title = t(`files.${kind.key}.title`);
  return fileCount > 1
    ? t('progress.numberedFile', { title, fileNumber, fileCount })
    : t('progress.file', { title });
};

/** The running export. It is not a sheet, because iOS cannot share while a modal is closing. */
export const ExportProgress = ({ progress, onCancel }) => {
  const { t } = useTranslation('exports');
  const step = describeStep(progress, t);
  return (
    <Stack gap="sm">
      <Inline>
        <ActivityIndicator color={colors.primary} />
        <AppText variant="strong" aria-live="polite" style={styles.step}>
          {step}
        </AppText>
        <Button variant="text" isCompact label={t('common:actions.cancel')} onPress={onCancel} />
      </Inline>
      <ProgressMeter fraction={progress.fraction} label={step} />
    </Stack>
  );
};

const styles = StyleSheet.create({
  step: { flex: 1 },
});
