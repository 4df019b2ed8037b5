import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ITEM_RANKINGS } from '../../../database/reports/itemSales';
import { getUnsoldStartDate } from '../../../database/reports/stockReport';
import { FilterChips, SectionHeading, SegmentedControl } from '../../../widgets';
import { ListPreview } from '../lists/ListPreview';

import { GrowthPanel } from './GrowthPanel';
import { StockValuePanel } from './StockValuePanel';

const UNSOLD_MONTH_COUNTS = [1, 3, 6];
const DEFAULT_UNSOLD_MONTH_COUNT = 3;

const ItemsTab = ({ range }) => {
  const { t } = useTranslation('reports');
  const [ranking, setRanking] = useState(ITEM_RANKINGS[0]);
  const options = useMemo(() => ({ range, ranking }), [range, ranking]);
  return (
    <>
      <FilterChips
        isWrapping
        options={ITEM_RANKINGS.map(value => ({ value, label: t(`items.rankings.${value}`) }))}
        value={ranking}
        onChange={setRanking}
      />
      <ListPreview list="items" options={options} />
    </>
  );
};

const BillsTab = ({ range }) => {
  const options = useMemo(() => ({ range }), [range]);
  return <ListPreview list="bills" options={options} />;
};

const StockTab = ({ today }) => {
  const { t } = useTranslation('reports');
  const [monthCount, setMonthCount] = useState(DEFAULT_UNSOLD_MONTH_COUNT);
  const options = useMemo(
    () => ({ today, startDate: getUnsoldStartDate(today, monthCount) }),
    [today, monthCount]
  );
  return (
    <>
      <StockValuePanel today={today} />
      <SectionHeading title={t('unsold.since', { date: options.startDate })} />
      <FilterChips
        isWrapping
        options={UNSOLD_MONTH_COUNTS.map(count => ({
          value: count,
          label: t('unsold.months', { count }),
        }))}
        value={monthCount}
        onChange={setMonthCount}
      />
      <ListPreview list="unsold" options={options} />
    </>
  );
};

const COMPONENT_BY_TAB = { items: ItemsTab, bills: BillsTab, growth: GrowthPanel, stock: StockTab };

/** The detailed reports. Items and bills follow `range`; growth and stock are as of `today`. */
export const ReportTabs = ({ range, today }) => {
  const { t } = useTranslation('reports');
  const [tab, setTab] = useState('items');
  const TabContent = COMPONENT_BY_TAB[tab];
  return (
    <>
      <SegmentedControl
        options={Object.keys(COMPONENT_BY_TAB).map(value => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <TabContent range={range} today={today} />
    </>
  );
};
