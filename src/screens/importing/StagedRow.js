import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasWarning } from '../../importing/importPlan';
import { colors, spacing } from '../../theme';
import { AppIcon, AppText, Inline, ListRow } from '../../widgets';

import { formatNotes, formatRowSubtitle, formatRowValue } from './importTexts';

/** One row of the file, with what the import does with it and why. */
export const StagedRow = memo(({ row }) => {
  const { t } = useTranslation('importing');
  const { title, notes, details, outcome } = row;
  const isWarning = hasWarning(row);
  return (
    <View style={styles.row}>
      <ListRow
        title={title || formatRowSubtitle(row)}
        subtitle={title && formatRowSubtitle(row)}
        isMuted={outcome === 'skipped'}
        value={formatRowValue(row)}
        valueCaption={details?.mrpPaise ? t('preview.mrp', details) : undefined}
      />
      {notes.length > 0 && (
        <Inline gap="xs" align="flex-start" style={styles.notes}>
          {isWarning && <AppIcon name="alert-outline" size={18} color="warning" />}
          <AppText
            variant="small"
            color={isWarning ? 'warning' : 'secondaryText'}
            style={styles.text}
          >
            {formatNotes(notes)}
          </AppText>
        </Inline>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { backgroundColor: colors.card },
  notes: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  text: { flex: 1 },
});
