import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PERIOD_PRESETS } from '../../../domain/reportPeriods';
import { FilterChips } from '../../../widgets';
import { formatRange } from '../reportFormats';

import { CustomRangeSheet } from './CustomRangeSheet';

const CUSTOM = 'custom';

/** Calls `onChange` with `{preset}` or `{customRange}`. `range` is the one that is showing. */
export const PeriodFilter = ({ preset, range, today, onChange }) => {
  const { t } = useTranslation('reports');
  const [isPicking, setIsPicking] = useState(false);
  const options = [
    ...PERIOD_PRESETS.map(value => ({ value, label: t(`period.presets.${value}`) })),
    {
      value: CUSTOM,
      icon: 'calendar-blank-outline',
      label: preset ? t('period.custom') : formatRange(range),
    },
  ];

  return (
    <>
      <FilterChips
        options={options}
        value={preset ?? CUSTOM}
        onChange={value => (value === CUSTOM ? setIsPicking(true) : onChange({ preset: value }))}
      />
      {isPicking && (
        <CustomRangeSheet
          range={range}
          today={today}
          onClose={() => setIsPicking(false)}
          onApply={customRange => {
            setIsPicking(false);
            onChange({ customRange });
          }}
        />
      )}
    </>
  );
};
