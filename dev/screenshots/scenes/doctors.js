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
];
