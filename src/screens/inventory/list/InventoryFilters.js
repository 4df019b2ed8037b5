import { useTranslation } from 'react-i18next';

import { countInventoryFilters } from '../../../database/inventory';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useStoreProfile } from '../../../hooks/useStoreProfile';
import { useToday } from '../../../hooks/useToday';
import { FilterChips } from '../../../widgets';

const STANDARD_DAY_COUNTS = [30, 60, 90];

/** The store's own alert window is always offered, because Home opens that list. */
const listDayCounts = expiryAlertDays =>
  Array.from(new Set([...STANDARD_DAY_COUNTS, expiryAlertDays])).sort((a, b) => a - b);

/** The filter chips with their counts. `value` is `{filter, dayCount?}`. */
export const InventoryFilters = ({ value, onChange }) => {
  const { t } = useTranslation('inventory');
  const today = useToday();
  const { expiryAlertDays } = useStoreProfile();
  const { data: counts } = useLiveQuery(
    database =>
      countInventoryFilters(database, { today, dayCounts: listDayCounts(expiryAlertDays) }),
    [expiryAlertDays, today]
  );

  // The value of an expiry chip is its day count.
  const options = [
    { value: 'all', label: t('common:labels.all'), count: counts?.allCount },
    { value: 'low', label: t('filters.low'), count: counts?.lowStockCount },
    { value: 'expired', label: t('filters.expired'), count: counts?.expiredCount },
    ...listDayCounts(expiryAlertDays).map((dayCount, index) => ({
      value: dayCount,
      icon: 'calendar-clock-outline',
      label: t('filters.expiring', { dayCount }),
      count: counts?.expiringCounts[index],
    })),
    (counts?.archivedCount > 0 || value.filter === 'archived') && {
      value: 'archived',
      label: t('common:labels.archived'),
      count: counts?.archivedCount,
    },
  ].filter(Boolean);

  return (
    <FilterChips
      options={options}
      value={value.filter === 'expiring' ? value.dayCount : value.filter}
      onChange={choice =>
        onChange(
          typeof choice === 'number' ? { filter: 'expiring', dayCount: choice } : { filter: choice }
        )
      }
    />
  );
};
