import { useTranslation } from 'react-i18next';

import { FilterChips } from '../../widgets';

export const DEFAULT_RETURN_DAY_COUNT = 90;

const DAY_COUNTS = [0, 30, DEFAULT_RETURN_DAY_COUNT, 180];

/** Chooses how many days ahead stock counts as expiring. 0 stands for expired stock only. */
export const ReturnWindowChips = ({ value, onChange }) => {
  const { t } = useTranslation('suppliers');
  const options = DAY_COUNTS.map(count => ({
    value: count,
    label: count === 0 ? t('returns.windowExpired') : t('returns.windowDays', { count }),
  }));
  return <FilterChips options={options} value={value} onChange={onChange} />;
};
