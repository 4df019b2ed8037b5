import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addDays, getStartOfDate, toIndiaMoment } from '../../../domain/dates';
import { AppText } from '../../../widgets';
import { CalendarDay } from './CalendarDay';

const WEEKDAY_NUMBERS = [1, 2, 3, 4, 5, 6, 7];

export const WEEK_DAY_COUNT = WEEKDAY_NUMBERS.length;

export const WeekdayNames = () => {
  const { t } = useTranslation('customers');
  return (
    <View aria-hidden style={styles.row}>
      {WEEKDAY_NUMBERS.map(number => (
        <AppText
          key={number}
          variant="caption"
          color="secondaryText"
          align="center"
          style={styles.column}
        >
          {t(`calendar.weekdays.${number}`)}
        </AppText>
      ))}
    </View>
  );
};

/** The week of `selectedDate`, from Monday. `markings` holds each `CalendarDay`'s by date. */
export const CalendarWeek = ({ selectedDate, markings, onSelect }) => {
  const selectedWeekday = toIndiaMoment(getStartOfDate(selectedDate)).isoWeekday();
  const dates = WEEKDAY_NUMBERS.map(number => addDays(selectedDate, number - selectedWeekday));
  return (
    <View style={styles.week}>
      <WeekdayNames />
      <View style={styles.row}>
        {dates.map(date => (
          <View key={date} style={styles.column}>
            <CalendarDay
              date={{ dateString: date, day: Number(date.slice(-2)) }}
              marking={markings[date]}
              onPress={() => onSelect(date)}
            />
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // The horizontal padding of the library's month grid.
  week: { paddingHorizontal: 5 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
