import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, getBusinessDate, getStartOfDate } from '../../domain/dates';
import { formatCalendarDate } from '../../localization';
import { useServices } from '../../services';
import { FilterChips } from '../../widgets';

/** Chooses one business date, or null for all bills unless `isDateRequired`. */
export const BillDateFilter = ({ date, today, isDateRequired, onChange }) => {
  const { t } = useTranslation('billing');
  const { DatePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const presetDates = { all: null, today, yesterday: addDays(today, -1) };
  const presets = Object.keys(presetDates).filter(preset => !isDateRequired || preset !== 'all');
  const selectedPreset = presets.find(preset => presetDates[preset] === date);
  const options = [
    ...presets.map(preset => ({ value: preset, label: t(`common:labels.${preset}`) })),
    {
      value: 'other',
      icon: 'calendar-blank-outline',
      label: selectedPreset ? t('bills.pickDate') : formatCalendarDate(date),
    },
  ];

  return (
    <>
      <FilterChips
        options={options}
        value={selectedPreset ?? 'other'}
        onChange={value => (value === 'other' ? setIsPicking(true) : onChange(presetDates[value]))}
      />
      {isPicking && (
        <DatePicker
          mode="date"
          value={new Date(getStartOfDate(date ?? today))}
          maximumDate={new Date(getStartOfDate(addDays(today, 1)) - 1)}
          onCancel={() => setIsPicking(false)}
          onConfirm={value => {
            setIsPicking(false);
            onChange(getBusinessDate(value.getTime()));
          }}
        />
      )}
    </>
  );
};
