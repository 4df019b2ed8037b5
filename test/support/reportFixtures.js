/** Sets the clock of `context` to `indiaTime`, such as `2027-01-10T12:00`. */
export const setIndiaTime = (context, indiaTime) =>
  context.clock.setTime(Date.parse(`${indiaTime}+05:30`));

export const createDayRange = date => ({ startDate: date, endDate: date });
