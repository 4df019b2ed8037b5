import { useTranslation } from 'react-i18next';

import { scaleAmount } from '../../../domain/money';
import { AppText, Card, EmptyState, FieldRow, StatTile } from '../../../widgets';
import { SalesChartCard } from '../charts/SalesChartCard';
import { formatMarginPercent, formatRange, formatRupees, getGrowthTag } from '../reportFormats';

const getMarginTile = (report, t) => {
  if (report.marginPaise === null && report.billCount > 0) {
    return { value: '–', tag: { label: t('margin.unknown'), tone: 'warning' } };
  }
  const percent = formatMarginPercent(report);
  return {
    value: formatRupees(report.marginPaise ?? 0),
    tag: percent && { label: t('margin.ofTaxable', { percent }) },
  };
};

const getSalesTag = ({ growthBasisPoints, salesPaise, billCount }, t) => {
  const averagePaise = billCount > 0 && scaleAmount(salesPaise, 1, billCount);
  return (
    getGrowthTag(growthBasisPoints) ??
    (averagePaise > 0 && { label: t('overview.average', { amount: formatRupees(averagePaise) }) })
  );
};

const listNotes = (report, t) =>
  [
    report.growthBasisPoints !== null &&
      t('overview.comparison', {
        amount: formatRupees(report.previousSalesPaise),
        range: formatRange(report.previousRange),
      }),
    report.returnedPaise > 0 &&
      t('overview.returns', { amount: formatRupees(report.returnedPaise) }),
    report.uncostedPaise > 0 &&
      t('overview.uncosted', { amount: formatRupees(report.uncostedPaise) }),
  ].filter(Boolean);

/** The totals and the chart of a `getSalesReport` result, and what the totals leave out. */
export const SalesOverview = ({ report }) => {
  const { t } = useTranslation('reports');
  const notes = listNotes(report, t);
  return (
    <>
      <FieldRow>
        <StatTile
          label={t('overview.sales')}
          value={formatRupees(report.salesPaise)}
          tag={getSalesTag(report, t)}
        />
        <StatTile label={t('overview.margin')} {...getMarginTile(report, t)} />
      </FieldRow>
      {report.billCount > 0 || report.returnedPaise > 0 ? (
        <SalesChartCard series={report.series} />
      ) : (
        <Card>
          <EmptyState
            icon="chart-box-outline"
            title={t('overview.emptyTitle')}
            message={t('overview.emptyMessage')}
          />
        </Card>
      )}
      {notes.length > 0 && (
        <AppText variant="small" color="secondaryText">
          {notes.join(' ')}
        </AppText>
      )}
    </>
  );
};
