import { screen, waitFor } from '@testing-library/react-native';
import { getBill, listBills } from '../../src/database/bills';
import { saveDoctor } from '../../src/database/doctors';
import { RouteName } from '../../src/navigation/routeNames';
import { addItemToBill, getSaveButton, pressButton, saveOpenBill } from '../support/billingActions';
import { renderOwnerApp } from '../support/renderApp';
import { fillField } from '../support/screenActions';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock } from '../support/stockFixtures';

const server = setUpTestServer();

const DOCTOR = { name: 'Dr. Anil Rao', phone: '9000000201' };

const openDirectory = async arrange => {
  const app = await renderOwnerApp(server, { arrange });
  await app.navigate(RouteName.DOCTORS);
  return app;
};

const openScheduleH1Bill = async () => {
  const app = await renderOwnerApp(server, {
    arrange: context => addTestStock(context, { name: 'Cefixime', schedule: 'H1' }),
  });
  await pressButton('New Bill');
  await addItemToBill('Cefixime');
  return app;
};

test('a new doctor appears in the directory', async () => {
  await openDirectory();
  await pressButton('Add doctor');
  await fillField("Doctor's name", 'Dr. Sana Qureshi');
  await fillField('Specialty', 'Paediatrician');

  await pressButton('Save doctor');

  expect(
    await screen.findByRole('button', { name: 'Dr. Sana Qureshi, Paediatrician' })
  ).toBeOnTheScreen();
});

test('the phone icon opens the dialler', async () => {
  const app = await openDirectory(context => saveDoctor(context, DOCTOR));

  await pressButton('Call Dr. Anil Rao');

  await waitFor(() => expect(app.controls.getState().openedUrls).toEqual(['tel:+919000000201']));
});

test('an archived doctor moves to the Archived filter', async () => {
  await openDirectory(context => saveDoctor(context, DOCTOR));
  await pressButton(/^Dr\. Anil Rao/);
  await pressButton('Archive doctor');

  await pressButton('Archive');
  await screen.findByText('No doctors yet');
  await pressButton('Archived');

  expect(await screen.findByText('Dr. Anil Rao')).toBeOnTheScreen();
});

test('a Schedule H1 bill is refused without a doctor and a patient', async () => {
  await openScheduleH1Bill();
  await pressButton('Add names');

  await pressButton('Add to bill');

  expect(await screen.findByText('Choose the doctor who wrote the prescription')).toBeOnTheScreen();
  await pressButton('Close');
  expect(getSaveButton()).toBeDisabled();
});

test('a Schedule H1 bill saves with a doctor added at the counter', async () => {
  const {
    context: { database },
  } = await openScheduleH1Bill();
  await pressButton('Add names');
  await pressButton(/^Doctor(,|:|$)/);
  await pressButton('Add doctor');
  await fillField("Doctor's name", 'Dr. Sana Qureshi');
  await fillField('Clinic', 'Little Steps');
  await pressButton('Save doctor');
  await fillField("Patient's name", 'Aarav Joshi');
  await pressButton('Add to bill');
  await waitFor(() => expect(getSaveButton()).toBeEnabled());

  await saveOpenBill();

  const [{ id: billId }] = await listBills(database, { limit: 1 });
  expect((await getBill(database, { billId })).prescription).toEqual({
    doctorName: 'Dr. Sana Qureshi',
    doctorAddress: 'Little Steps',
    patientName: 'Aarav Joshi',
    patientAddress: null,
  });
});
