import { addDays, getBusinessDate, getStartOfDate } from '../domain/dates';
import { RuleError } from '../domain/errors';
import { createId } from '../domain/ids';
import { runWrite } from './changes';
import { getRow, pickChangedFields } from './rows';

export const APPOINTMENT_STATUSES = ['booked', 'done', 'cancelled'];

const APPOINTMENT_DEFAULTS = { doctorId: null, note: null, status: 'booked' };

const SELECT_APPOINTMENTS = `
  SELECT appointments.*, customers.name AS customerName, doctors.name AS doctorName
  FROM appointments
  LEFT JOIN customers ON customers.id = customerId
  LEFT JOIN doctors ON doctors.id = doctorId`;

/** Returns an appointment with `customerName` and `doctorName`, or null. */
export const getAppointment = (database, { appointmentId }) =>
  database.get(`${SELECT_APPOINTMENTS} WHERE appointments.id = ?`, [appointmentId]);

/** Returns one page of the appointments from `startDate` on, earliest first. */
export const listAppointments = (database, { startDate, limit, offset = 0 }) =>
  database.all(
    `${SELECT_APPOINTMENTS} WHERE scheduledAt >= ?
     ORDER BY scheduledAt, appointments.id LIMIT ? OFFSET ?`,
    [getStartOfDate(startDate), limit, offset]
  );

/** Returns the number of uncancelled appointments on each date of a range that has any. */
export const countAppointmentsByDate = async (database, { startDate, endDate }) => {
  const rows = await database.all(
    `SELECT scheduledAt FROM appointments
     WHERE scheduledAt >= ? AND scheduledAt < ? AND status <> 'cancelled'`,
    [getStartOfDate(startDate), getStartOfDate(addDays(endDate, 1))]
  );
  const countsByDate = {};
  for (const date of rows.map(row => getBusinessDate(row.scheduledAt))) {
    countsByDate[date] = (countsByDate[date] ?? 0) + 1;
  }
  return countsByDate;
};

/** Books an appointment, or changes `fields` of the appointment `id`. Returns the id. */
export const saveAppointment = (context, { id, ...fields }) =>
  runWrite(context, async write => {
    const storedRow = id && (await getRow(write.tx, 'appointments', id));
    const appointment = {
      ...(storedRow || { id: createId(), ...APPOINTMENT_DEFAULTS }),
      ...fields,
    };
    if (!appointment.customerId || !appointment.scheduledAt) {
      throw new RuleError('customers:errors.appointmentIncomplete');
    }
    const row = storedRow ? pickChangedFields(storedRow, fields) : appointment;
    if (row) {
      await write.commit('appointment.save', { appointments: [row] });
    }
    return appointment.id;
  });
