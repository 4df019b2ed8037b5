import { useTranslation } from 'react-i18next';

import { formatMoneyShort, joinDetails } from '../../localization';
import { AppText, FieldRow, StatTile } from '../../widgets';

const PENDING_VALUE = '…';

/** The figures that the files will add up to. `summary` is undefined while it loads. */
export const PeriodTotals = ({ summary }) => {
  const { t } = useTranslation('exports');
  const formatFigure = field => (summary ? formatMoneyShort(summary[field]) : PENDING_VALUE);
  return (
    <>
      <FieldRow>
        <StatTile
          label={
            summary ? t('totals.salesOfBills', { count: summary.billCount }) : t('totals.sales')
          }
          value={formatFigure('salesPaise')}
        />
        <StatTile label={t('totals.tax')} value={formatFigure('taxPaise')} />
      </FieldRow>
      {summary?.stores.length > 1 && (
        <AppText variant="small" color="secondaryText">
          {t('totals.stores', { names: joinDetails(...summary.stores.map(store => store.name)) })}
        </AppText>
      )}
    </>
  );
};
