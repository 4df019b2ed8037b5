import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { countAppointmentsByDate } from '../../../database/appointments';
import { addDays, addMonths } from '../../../domain/dates';
import { getMonthStart } from '../../../domain/reportPeriods';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { formatMonthAndYear } from '../../../localization';
import { colors, spacing } from '../../../theme';
import { AppText, Button, IconAction, Inline } from '../../../widgets';
import { CalendarDay } from './CalendarDay';

const MONDAY = 1;
const WEEKDAY_NUMBERS = [1, 2, 3, 4, 5, 6, 7];
const CALENDAR_THEME = { calendarBackground: colors.card, weekVerticalMargin: 0 };

const WeekdayNames = () => {
  const { t } = useTranslation('customers');
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_NUMBERS.map(number => (
        <AppText
          key={number}
          variant="caption"
          color="secondaryText"
          align="center"
          style={styles.fill}
        >
          {t(`calendar.weekdays.${number}`)}
        </AppText>
      ))}
    </View>
  );
};

const buildMarkings = (countsByDate, selectedDate, today) =>
  Object.fromEntries(
    [...Object.keys(countsByDate), selectedDate, today].map(date => [
      date,
      {
        appointmentCount: countsByDate[date],
        isSelected: date === selectedDate,
        isToday: date === today,
      },
    ])
  );

/** The month of `selectedDate`, with a dot on each day that has appointments. */
export const MonthCalendar = ({ selectedDate, today, onSelect }) => {
  const { t } = useTranslation('customers');
  const startDate = getMonthStart(selectedDate);
  const endDate = addDays(addMonths(startDate, 1), -1);
  const { data: countsByDate = {} } = useLiveQuery(
    database => countAppointmentsByDate(database, { startDate, endDate }),
    [endDate, startDate]
  );

  const moveByMonths = monthCount => {
    const date = addMonths(startDate, monthCount);
    onSelect(date === getMonthStart(today) ? today : date);
  };

  return (
    <View style={styles.calendar}>
      <Inline gap="xs" style={styles.header}>
        <AppText variant="heading" role="heading" style={styles.fill}>
          {formatMonthAndYear(startDate)}
        </AppText>
        {selectedDate !== today && (
          <Button
            isCompact
            variant="text"
            label={t('common:labels.today')}
            onPress={() => onSelect(today)}
          />
        )}
        <IconAction
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          onPress={() => moveByMonths(-1)}
        />
        <IconAction
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          onPress={() => moveByMonths(1)}
        />
      </Inline>
      <Calendar
        key={startDate}
        current={startDate}
        firstDay={MONDAY}
        hideExtraDays
        theme={CALENDAR_THEME}
        customHeader={WeekdayNames}
        dayComponent={CalendarDay}
        markedDates={buildMarkings(countsByDate, selectedDate, today)}
        onDayPress={day => onSelect(day.dateString)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  calendar: {
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  weekdays: { flexDirection: 'row' },
  fill: { flex: 1 },
});
