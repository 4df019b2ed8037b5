import { RouteName } from '../../../src/navigation/routeNames';

const createScene = (name, start, run) => ({
  name,
  start,
  async run(device) {
    await device.navigate(RouteName.DOCTORS);
    await run(device);
  },
});

export const scenes = [
  createScene('empty', 'emptyStore', ({ waitForText }) => waitForText('No doctors yet')),
  createScene('list', 'owner', ({ waitForText }) => waitForText('Dr. Anil Deshpande')),
  createScene('no-results', 'owner', async ({ fill, waitForText }) => {
    await fill('Name, specialty or clinic', 'surgeon');
    await waitForText('Nothing found');
  }),
  createScene('selected', 'owner', ({ press }) => press('Dr. Meera Kulkarni')),
  createScene('form-errors', 'emptyStore', async ({ press, fill, waitForText }) => {
    await press('Add doctor');
    await fill('Phone', '98220');
    await press('Save doctor');
    await waitForText('Enter a 10-digit phone number');
  }),
  {
    name: 'prescription',
    start: 'owner',
    async run({ press, fill, waitForText, capture }) {
      await press('New Bill');
      await fill('Name, batch or maker', 'Cefixime 200');
      await press(/^Cefixime 200 Tablet,/);
      await press('Add names');
      await press('Add to bill');
      await waitForText('Choose the doctor who wrote');
      await capture('errors');
      await press('Choose a doctor');
      await waitForText('Dr. Kavita Rao');
      await capture('picker');
      await fill('Name, specialty or clinic', 'Dr. Ira Sen');
      await press('Add “Dr. Ira Sen”');
      await fill('Clinic', 'Sen Polyclinic');
      await capture('new-doctor');
      await press('Save doctor');
      await waitForText('Sen Polyclinic');
      await fill("Patient's name", 'Aarav Joshi');
    },
  },
];
