import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { addDays, getBusinessDate, getStartOfDate } from '../../domain/dates';
import { formatCalendarDate, formatTimeOfDay } from '../../localization';
import { useServices } from '../../services';
import { FieldRow } from '../layout/FieldRow';
import { PickerField } from './PickerField';

const MINUTE_MS = 60 * 1000;

const getTimeOfDayMs = instant => {
  const elapsedMs = instant - getStartOfDate(getBusinessDate(instant));
  return elapsedMs - (elapsedMs % MINUTE_MS);
};

/** A `PickerField` that opens the system picker at `instant`, or at the current time. */
const InstantField = ({ mode, instant, onChange, minimumDate, maximumDate, ...props }) => {
  const { DatePicker, clock } = useServices();
  const [initialValue, setInitialValue] = useState(null);

  const openPicker = () => {
    Keyboard.dismiss();
    setInitialValue(new Date(instant ?? clock.now()));
  };
  const confirmValue = pickedValue => {
    setInitialValue(null);
    onChange(pickedValue.getTime());
  };

  return (
    <>
      <PickerField onPress={openPicker} {...props} />
      {initialValue && (
        <DatePicker
          mode={mode}
          value={initialValue}
          minimumDate={minimumDate ? new Date(getStartOfDate(minimumDate)) : undefined}
          maximumDate={
            maximumDate ? new Date(getStartOfDate(addDays(maximumDate, 1)) - 1) : undefined
          }
          onConfirm={confirmValue}
          onCancel={() => setInitialValue(null)}
        />
      )}
    </>
  );
};

/** A calendar date. `value`, `minimumDate` and `maximumDate` are `YYYY-MM-DD`. */
export const DateField = ({ value, onChange, ...props }) => (
  <InstantField
    mode="date"
    icon="calendar-blank-outline"
    text={value && formatCalendarDate(value)}
    instant={value ? getStartOfDate(value) : null}
    onChange={instant => onChange(getBusinessDate(instant))}
    {...props}
  />
);

/** A date beside a time, both in Asia/Kolkata. `value` is an instant; `label` names the date. */
export const DateTimeField = ({ value, onChange, style, ...props }) => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const changeValue = (date, time) => onChange(getStartOfDate(date) + getTimeOfDayMs(time));
  return (
    <FieldRow style={style}>
      <DateField
        value={value ? getBusinessDate(value) : null}
        onChange={date => changeValue(date, value ?? clock.now())}
        {...props}
      />
      <InstantField
        mode="time"
        icon="clock-outline"
        label={t('labels.time')}
        text={value && formatTimeOfDay(value)}
        instant={value}
        isRequired={props.isRequired}
        isDisabled={props.isDisabled}
        onChange={time => changeValue(getBusinessDate(value ?? clock.now()), time)}
      />
    </FieldRow>
  );
};
