import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDayAndMonth, formatMoneyShort } from '../../localization';
import { colors, radius, spacing } from '../../theme';
import { AppText, Touchable } from '../../widgets';

const SMALL_BAR = { width: 13, maxHeight: 62 };
const LARGE_BAR = { width: 18, maxHeight: 150 };
const EMPTY_BAR_HEIGHT = 3;

// A longer amount, such as ₹12,34,567, does not fit beside the chart in the large type.
const MAX_LARGE_AMOUNT_LENGTH = 7;

const describeDailySales = dailySales =>
  dailySales
    .map(day => `${formatDayAndMonth(day.date)} ${formatMoneyShort(day.salesPaise)}`)
    .join(', ');

const WeekChart = ({ dailySales, barSize: { width, maxHeight } }) => {
  const peakPaise = Math.max(1, ...dailySales.map(day => day.salesPaise));
  return (
    <View style={styles.chart}>
      {dailySales.map((day, index) => (
        <View
          key={day.date}
          style={[
            styles.bar,
            index === dailySales.length - 1 && styles.todayBar,
            { width, height: Math.max((day.salesPaise / peakPaise) * maxHeight, EMPTY_BAR_HEIGHT) },
          ]}
        />
      ))}
    </View>
  );
};

/** Today's sales and bill count beside the week's bars. The last of `dailySales` is today. */
export const SalesCard = ({ dailySales, isLarge, onPress }) => {
  const { t } = useTranslation('home');
  const { salesPaise, billCount } = dailySales[dailySales.length - 1];
  const amount = formatMoneyShort(salesPaise);
  const billCountText = t('common:counts.bill', { count: billCount });
  return (
    <Touchable
      label={[t('todaySales'), amount, billCountText].join(', ')}
      accessibilityHint={t('weekChart', { summary: describeDailySales(dailySales) })}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.figures}>
        <AppText variant="small" color="onDarkSecondary">
          {t('todaySales')}
        </AppText>
        <AppText
          variant={amount.length > MAX_LARGE_AMOUNT_LENGTH ? 'figure' : 'display'}
          color="onDark"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {amount}
        </AppText>
        <AppText variant="small" color="onDarkSecondary">
          {billCountText}
        </AppText>
      </View>
      <WeekChart dailySales={dailySales} barSize={isLarge ? LARGE_BAR : SMALL_BAR} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 120,
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.darkPanel,
  },
  figures: { flex: 1, justifyContent: 'center', gap: 2 },
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 5, marginBottom: 2 },
  bar: {
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.primaryMuted,
  },
  todayBar: { backgroundColor: colors.primary },
});
