import i18n from 'i18next';

import { addDays, getBusinessDate, toIndiaMoment } from '../domain/dates';

// `value` is a `YYYY-MM-DD` date or an instant. `options.language` overrides the UI language.

const getDateParts = (value, { language } = {}) => {
  const date = typeof value === 'number' ? getBusinessDate(value) : value;
  const [year, month, day] = date.split('-').map(Number);
  return { year, monthName: i18n.t(`common:months.${month}`, { lng: language }), day };
};

/** `11 Jan 2027` */
export const formatCalendarDate = (value, options) => {
  const { year, monthName, day } = getDateParts(value, options);
  return `${day} ${monthName} ${year}`;
};

/** `11 Jan` */
export const formatDayAndMonth = (value, options) => {
  const { monthName, day } = getDateParts(value, options);
  return `${day} ${monthName}`;
};

/** `Jan 2027` */
export const formatMonthAndYear = (value, options) => {
  const { year, monthName } = getDateParts(value, options);
  return `${monthName} ${year}`;
};

/** `Today`, `Yesterday` or `9 Jan 2027`. */
export const formatRelativeDate = (date, today) => {
  if (date === today) {
    return i18n.t('common:labels.today');
  }
  return date === addDays(today, -1) ? i18n.t('common:labels.yesterday') : formatCalendarDate(date);
};

/** `6:42 pm`, in Asia/Kolkata. */
export const formatTimeOfDay = instant => toIndiaMoment(instant).format('h:mm a');

/** `11 Jan 2027, 6:42 pm`, in Asia/Kolkata. */
export const formatDateTime = (instant, options) =>
  `${formatCalendarDate(instant, options)}, ${formatTimeOfDay(instant)}`;

/** `02/28`, or a dash for an item without expiry. */
export const formatExpiry = expiry =>
  expiry ? `${expiry.slice(5, 7)}/${expiry.slice(2, 4)}` : '-';
