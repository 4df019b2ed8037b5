import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCalendarDate } from '../../../localization';
import { colors, radius, sizes } from '../../../theme';
import { AppText, Touchable } from '../../../widgets';

const DISC_SIZE = 40;
const DOT_SIZE = 5;

/** The calendar's `dayComponent`. `marking` is `{isSelected, isToday, appointmentCount}`. */
export const CalendarDay = ({ date, marking, onPress }) => {
  const { t } = useTranslation('customers');
  const { isSelected = false, isToday, appointmentCount = 0 } = marking ?? {};
  const countText = t('calendar.count', { count: appointmentCount });
  const unselectedColor = isToday ? 'primary' : 'text';
  return (
    <Touchable
      label={`${formatCalendarDate(date.dateString)}, ${countText}`}
      aria-selected={isSelected}
      onPress={() => onPress(date)}
      style={styles.target}
    >
      <View style={[styles.disc, isToday && styles.todayDisc, isSelected && styles.selectedDisc]}>
        <AppText
          variant={isSelected || isToday ? 'strong' : 'body'}
          color={isSelected ? 'onDark' : unselectedColor}
        >
          {date.day}
        </AppText>
        {appointmentCount > 0 && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.minimumTouchTarget,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  todayDisc: { backgroundColor: colors.primaryTint },
  selectedDisc: { backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    bottom: 4,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  selectedDot: { backgroundColor: colors.onDark },
});
