import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toIndiaMoment } from '../../../domain/dates';
import { sumField } from '../../../domain/money';
import {
  formatCalendarDate,
  formatDayAndMonth,
  formatMonthAndYear,
  joinDetails,
} from '../../../localization';
import { colors, radius, spacing } from '../../../theme';
import { AppText, Card, IconAction } from '../../../widgets';
import { formatRange, formatRupees } from '../reportFormats';

import { SalesChart } from './SalesChart';

const formatHour = moment => moment.format('h a');

const TEXTS_BY_INTERVAL = {
  hour: ({ startTime }) => {
    const label = formatHour(toIndiaMoment(startTime));
    return { label, title: `${label} – ${formatHour(toIndiaMoment(startTime).add(1, 'hour'))}` };
  },
  day: ({ date }) => ({ label: formatDayAndMonth(date), title: formatCalendarDate(date) }),
  month: month => ({ label: formatMonthAndYear(month.startDate), title: formatRange(month) }),
};

const SelectedPoint = ({ point, onPrevious, onNext }) => {
  const { t } = useTranslation('reports');
  const { title, salesPaise, billCount, marginPaise } = point;
  return (
    <View style={styles.selection}>
      <IconAction
        icon="chevron-left"
        label={t('chart.previous')}
        isDisabled={!onPrevious}
        onPress={onPrevious}
      />
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="smallStrong" align="center">
          {joinDetails(title, formatRupees(salesPaise))}
        </AppText>
        <AppText variant="small" color="secondaryText" align="center">
          {joinDetails(
            t('common:counts.bill', { count: billCount }),
            marginPaise !== null && t('chart.margin', { amount: formatRupees(marginPaise) })
          )}
        </AppText>
      </View>
      <IconAction
        icon="chevron-right"
        label={t('chart.next')}
        isDisabled={!onNext}
        onPress={onNext}
      />
    </View>
  );
};

/** The chart of `series`, with the figures of the selected bar: at first, the last with a bill. */
export const SalesChartCard = ({ series: { interval, points } }) => {
  const { t } = useTranslation('reports');
  const [selectedTitle, setSelectedTitle] = useState(null);
  const chartPoints = points.map(point => ({ ...point, ...TEXTS_BY_INTERVAL[interval](point) }));
  const pressedIndex = chartPoints.findIndex(point => point.title === selectedTitle);
  const latestIndex = points.map(point => point.billCount > 0).lastIndexOf(true);
  const selectedIndex = pressedIndex === -1 ? Math.max(latestIndex, 0) : pressedIndex;
  const selectPoint = index => setSelectedTitle(chartPoints[index].title);
  const createStepHandler = step =>
    chartPoints[selectedIndex + step] && (() => selectPoint(selectedIndex + step));

  return (
    <Card
      title={t(`chart.titles.${interval}`)}
      trailing={
        <AppText variant="small" color="secondaryText">
          {t('common:counts.bill', { count: sumField(points, 'billCount') })}
        </AppText>
      }
    >
      <SalesChart points={chartPoints} selectedIndex={selectedIndex} onSelect={selectPoint} />
      <SelectedPoint
        point={chartPoints[selectedIndex]}
        onPrevious={createStepHandler(-1)}
        onNext={createStepHandler(1)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  selection: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  texts: { flex: 1, paddingVertical: spacing.xs },
});
