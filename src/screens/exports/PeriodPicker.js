import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  PERIOD_LENGTHS,
  getFilingPeriod,
  getNextPeriod,
  getPreviousPeriod,
} from '../../domain/filingPeriods';
import { formatMonthAndYear } from '../../localization';
import { sizes, spacing } from '../../theme';
import { AppText, IconAction, Inline, SegmentedControl, Stack } from '../../widgets';

const formatPeriod = ({ length, startDate, endDate }) =>
  length === 'month'
    ? formatMonthAndYear(startDate)
    : `${formatMonthAndYear(startDate)} – ${formatMonthAndYear(endDate)}`;

/** Steps through months, quarters or financial years, up to the one that contains `today`. */
export const PeriodPicker = ({ period, today, onChange }) => {
  const { t } = useTranslation('exports');
  return (
    <Stack gap="sm" style={styles.picker}>
      <SegmentedControl
        options={PERIOD_LENGTHS.map(value => ({ value, label: t(`period.lengths.${value}`) }))}
        value={period.length}
        onChange={length =>
          onChange(getFilingPeriod(length, period.endDate < today ? period.endDate : today))
        }
      />
      <Inline>
        <IconAction
          icon="chevron-left"
          variant="tinted"
          label={t('period.previous')}
          onPress={() => onChange(getPreviousPeriod(period))}
        />
        <AppText variant="heading" align="center" aria-live="polite" style={styles.label}>
          {formatPeriod(period)}
        </AppText>
        <IconAction
          icon="chevron-right"
          variant="tinted"
          label={t('period.next')}
          isDisabled={period.endDate >= today}
          onPress={() => onChange(getNextPeriod(period))}
        />
      </Inline>
    </Stack>
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', width: '100%', maxWidth: sizes.contentWidth - 2 * spacing.lg },
  label: { flex: 1 },
});
