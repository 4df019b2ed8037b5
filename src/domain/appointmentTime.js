import { getBusinessDate, getStartOfDate } from './dates';

const SLOT_MS = 30 * 60 * 1000;
const DEFAULT_TIME_OF_DAY_MS = 10 * 60 * 60 * 1000;

/** Returns the next half hour after `now` if `date` is today or absent, else 10:00 on `date`. */
export const suggestAppointmentTime = (date, now) =>
  !date || date === getBusinessDate(now)
    ? (Math.floor(now / SLOT_MS) + 1) * SLOT_MS
    : getStartOfDate(date) + DEFAULT_TIME_OF_DAY_MS;
