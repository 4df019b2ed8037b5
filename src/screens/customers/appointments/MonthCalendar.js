import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { countAppointmentsByDate } from '../../../database/appointments';
import { addDays, addMonths } from '../../../domain/dates';
import { getMonthStart } from '../../../domain/reportPeriods';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { formatMonthAndYear } from '../../../localization';
import { colors, sizes, spacing } from '../../../theme';
import { AppIcon, AppText, Button, IconAction, Inline, Touchable } from '../../../widgets';
import { CalendarDay } from './CalendarDay';
import { CalendarWeek, WEEK_DAY_COUNT, WeekdayNames } from './CalendarWeek';

const MONDAY = 1;
// In a shorter window, a whole month leaves no room for the appointments.
const MIN_MONTH_WINDOW_HEIGHT = 720;
const CALENDAR_THEME = { calendarBackground: colors.card, weekVerticalMargin: 0 };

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

/** The month or the week of `selectedDate`, with a dot on each day that has appointments. */
export const MonthCalendar = ({ selectedDate, today, onSelect }) => {
  const { t } = useTranslation('customers');
  const { height: windowHeight } = useWindowDimensions();
  const [isCollapsed, setIsCollapsed] = useState(windowHeight < MIN_MONTH_WINDOW_HEIGHT);
  const startDate = getMonthStart(selectedDate);
  // A week can reach into the neighbouring months.
  const { data: countsByDate = {} } = useLiveQuery(
    database =>
      countAppointmentsByDate(database, {
        startDate: addDays(startDate, -WEEK_DAY_COUNT),
        endDate: addDays(addMonths(startDate, 1), WEEK_DAY_COUNT),
      }),
    [startDate]
  );
  const markings = buildMarkings(countsByDate, selectedDate, today);

  const moveByMonths = monthCount => {
    const date = addMonths(startDate, monthCount);
    onSelect(date === getMonthStart(today) ? today : date);
  };
  const moveByWeeks = weekCount => onSelect(addDays(selectedDate, weekCount * WEEK_DAY_COUNT));
  const moveByPeriods = isCollapsed ? moveByWeeks : moveByMonths;

  return (
    <View style={styles.calendar}>
      <Inline gap="xs" style={styles.header}>
        <Touchable
          label={t(isCollapsed ? 'calendar.showMonth' : 'calendar.showWeek', {
            month: formatMonthAndYear(startDate),
          })}
          onPress={() => setIsCollapsed(!isCollapsed)}
          style={styles.month}
        >
          <AppText variant="heading">{formatMonthAndYear(startDate)}</AppText>
          <AppIcon name={isCollapsed ? 'chevron-down' : 'chevron-up'} size={22} />
        </Touchable>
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
          label={t(isCollapsed ? 'calendar.previousWeek' : 'calendar.previousMonth')}
          onPress={() => moveByPeriods(-1)}
        />
        <IconAction
          icon="chevron-right"
          label={t(isCollapsed ? 'calendar.nextWeek' : 'calendar.nextMonth')}
          onPress={() => moveByPeriods(1)}
        />
      </Inline>
      {isCollapsed ? (
        <CalendarWeek {...{ selectedDate, markings, onSelect }} />
      ) : (
        <Calendar
          key={startDate}
          current={startDate}
          firstDay={MONDAY}
          hideExtraDays
          theme={CALENDAR_THEME}
          customHeader={WeekdayNames}
          dayComponent={CalendarDay}
          markedDates={markings}
          onDayPress={day => onSelect(day.dateString)}
        />
      )}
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
  month: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
