import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { addDays, getBusinessDate, toIndiaMoment } from '../../../domain/dates';
import { formatRelativeDate, joinDetails } from '../../../localization';
import { colors, spacing } from '../../../theme';
import { AppText, EmptyState, QueryList } from '../../../widgets';
import { AppointmentRow } from './AppointmentRow';

const DayHeading = ({ instant, today }) => {
  const { t } = useTranslation('customers');
  const date = getBusinessDate(instant);
  return (
    <AppText variant="smallStrong" color="secondaryText" role="heading" style={styles.day}>
      {joinDetails(
        date === addDays(today, 1) ? t('appointments.tomorrow') : formatRelativeDate(date, today),
        t(`calendar.weekdays.${toIndiaMoment(instant).isoWeekday()}`)
      )}
    </AppText>
  );
};

/** The `listAppointments` rows of `query`, grouped by day, under `header`. */
export const AppointmentList = ({ query, today, header, onOpen, onBook }) => {
  const { t } = useTranslation('customers');
  const getDateAt = index => query.data[index] && getBusinessDate(query.data[index].scheduledAt);

  const renderAppointment = ({ item, index }) => (
    <>
      {getDateAt(index) !== getDateAt(index - 1) && (
        <DayHeading instant={item.scheduledAt} today={today} />
      )}
      <AppointmentRow appointment={item} onPress={() => onOpen(item.id)} />
    </>
  );

  return (
    <QueryList
      query={query}
      ListHeaderComponent={header}
      renderItem={renderAppointment}
      empty={
        <EmptyState
          icon="calendar-heart"
          title={t('appointments.emptyTitle')}
          message={t('appointments.emptyMessage')}
          actionLabel={t('appointments.book')}
          onAction={onBook}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  day: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
});
