import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listMonthlyGrowth } from '../../../database/reports/salesReport';
import { addDays } from '../../../domain/dates';
import { getMonth } from '../../../domain/reportPeriods';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { formatMonthAndYear, joinDetails } from '../../../localization';
import { spacing } from '../../../theme';
import { Card, ListRow, ProgressMeter, QueryView } from '../../../widgets';
import { EmptyNote } from '../lists/EmptyNote';
import { formatRange, formatRupees, getGrowthTag } from '../reportFormats';

const MonthRow = ({ month, peakPaise }) => {
  const { t } = useTranslation('reports');
  const { startDate, endDate, salesPaise, marginPaise, growthBasisPoints } = month;
  const isPartial = getMonth(addDays(endDate, 1)) === getMonth(endDate);
  const title = isPartial ? formatRange(month) : formatMonthAndYear(startDate);
  const subtitle =
    isPartial && growthBasisPoints !== null
      ? t('growth.against', {
          amount: formatRupees(month.previousSalesPaise),
          range: formatRange(month.previousRange),
        })
      : joinDetails(
          t('common:counts.bill', { count: month.billCount }),
          marginPaise !== null && t('chart.margin', { amount: formatRupees(marginPaise) })
        );
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      value={formatRupees(salesPaise)}
      tag={getGrowthTag(growthBasisPoints)}
    >
      <ProgressMeter fraction={salesPaise / peakPaise} label={title} style={styles.meter} />
    </ListRow>
  );
};

/** The sales of each of the last twelve months against those of the month before. */
export const GrowthPanel = ({ today }) => {
  const { t } = useTranslation('reports');
  const query = useLiveQuery(database => listMonthlyGrowth(database, { today }), [today]);
  return (
    <QueryView query={query}>
      {months => {
        const peakPaise = Math.max(1, ...months.map(month => month.salesPaise));
        return (
          <Card isFlush>
            {months.length === 0 && <EmptyNote message={t('growth.empty')} />}
            {months.map(month => (
              <MonthRow key={month.startDate} month={month} peakPaise={peakPaise} />
            ))}
          </Card>
        );
      }}
    </QueryView>
  );
};

const styles = StyleSheet.create({
  meter: {
    alignSelf: 'flex-start',
    width: 180,
    maxWidth: '100%',
    height: 4,
    marginTop: spacing.xs,
  },
});
