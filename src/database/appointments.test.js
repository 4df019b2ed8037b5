import { addTestCustomer } from '../../test/support/customerFixtures';
import { createTestContext } from '../../test/support/testContext';
import { countAppointmentsByDate, listAppointments, saveAppointment } from './appointments';

let context;
let customerId;

beforeEach(async () => {
  context = await createTestContext();
  customerId = await addTestCustomer(context);
});

const bookAppointmentAt = (indiaTime, fields) =>
  saveAppointment(context, {
    customerId,
    scheduledAt: Date.parse(`${indiaTime}+05:30`),
    ...fields,
  });

const countJanuary = () =>
  countAppointmentsByDate(context.database, { startDate: '2027-01-01', endDate: '2027-01-31' });

test('the list runs from the start of startDate in India, earliest first', async () => {
  const laterId = await bookAppointmentAt('2027-01-15T09:00');
  const earlierId = await bookAppointmentAt('2027-01-12T00:15');
  await bookAppointmentAt('2027-01-11T23:45');

  const rows = await listAppointments(context.database, { startDate: '2027-01-12', limit: 10 });

  expect(rows.map(row => row.id)).toEqual([earlierId, laterId]);
});

test('appointments are counted on their date in India', async () => {
  await bookAppointmentAt('2027-01-31T00:15');
  await bookAppointmentAt('2027-01-31T23:45');
  await bookAppointmentAt('2027-02-01T00:15');

  expect(await countJanuary()).toEqual({ '2027-01-31': 2 });
});

test('a cancelled appointment is not counted', async () => {
  await saveAppointment(context, {
    id: await bookAppointmentAt('2027-01-15T09:00'),
    status: 'cancelled',
  });

  expect(await countJanuary()).toEqual({});
});

test('an appointment needs a customer', async () => {
  await expect(bookAppointmentAt('2027-01-15T09:00', { customerId: null })).rejects.toMatchObject({
    code: 'customers:errors.appointmentIncomplete',
  });
});
