import { screen, userEvent } from '@testing-library/react-native';

import { saveAppointment } from '../../src/database/appointments';
import { saveDoctor } from '../../src/database/doctors';
import { RouteName } from '../../src/navigation/routeNames';
// The screen loads this lazily; on a cold Jest cache its transform would use up a test's timeout.
import '../../src/screens/customers/appointments/MonthCalendar';
import { pressButton } from '../support/billingActions';
import { addTestCustomer } from '../support/customerFixtures';
import { renderStaffApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

const ONE_HOUR_MS = 60 * 60 * 1000;

const arrangeAppointment = async context =>
  saveAppointment(context, {
    customerId: await addTestCustomer(context),
    scheduledAt: context.clock.now() + ONE_HOUR_MS,
  });

const openAppointments = async arrange => {
  const app = await renderStaffApp(server, { arrange });
  await app.navigate(RouteName.TABS, { screen: RouteName.CUSTOMERS });
  await userEvent.press(await screen.findByRole('tab', { name: 'Appointments' }));
};

const findButton = name => screen.findByRole('button', { name });

test('an appointment booked on a chosen day is listed and counted on it', async () => {
  await openAppointments(async context => {
    await addTestCustomer(context);
    await saveDoctor(context, { name: 'Dr. Anil Rao' });
  });
  await pressButton('Next month');
  await pressButton(/^15 .*, 0 appointments$/);
  await pressButton('Book appointment');
  await pressButton('Customer');
  await pressButton(/^Asha Verma/);
  await pressButton('Doctor (optional)');
  await pressButton(/^Dr\. Anil Rao/);

  await pressButton('Save appointment');

  expect(await findButton('10:00 am, Asha Verma, Dr. Anil Rao, Booked')).toBeOnTheScreen();
  expect(await findButton(/^15 .*, 1 appointment$/)).toBeOnTheScreen();
});

test('one tap marks an appointment as done', async () => {
  await openAppointments(arrangeAppointment);

  await pressButton('Mark Asha Verma as done');

  expect(await findButton(/Asha Verma, Done$/)).toBeOnTheScreen();
});

test('an appointment is cancelled from its form', async () => {
  await openAppointments(arrangeAppointment);
  await pressButton(/Asha Verma, Booked$/);
  await pressButton('Cancelled');

  await pressButton('Save appointment');

  expect(await findButton(/Asha Verma, Cancelled$/)).toBeOnTheScreen();
});

test('the calendar collapses to the seven days of a week', async () => {
  await openAppointments();

  await pressButton(/show one week$/);

  expect(screen.getAllByRole('button', { name: /, 0 appointments$/ })).toHaveLength(7);
});
