import { saveCustomer } from '../../../src/database/customers';
import { RouteName } from '../../../src/navigation/routeNames';

const createScene = (name, start, run, options) => ({
  name,
  start,
  ...options,
  async run(device) {
    await device.navigate(RouteName.TABS, { screen: RouteName.CUSTOMERS });
    await run(device);
  },
});

const openBuyer = async ({ press, waitForText }, name) => {
  await press(new RegExp(`^${name}`));
  await waitForText('Record payment');
};

export const scenes = [
  createScene('empty', 'emptyStore', async ({ press, waitForText, capture }) => {
    await waitForText('No buyers yet');
    await capture('buyers');
    await press('Appointments');
    await waitForText('No appointments ahead');
    await waitForText(/^\w{3} \d{4}$/);
  }),
  createScene('buyers', 'owner', async ({ press, fill, waitForText, capture }) => {
    await waitForText('Total outstanding');
    await capture('by-name');
    await press('Highest dues');
    await capture('by-dues');
    await fill('Name or phone', 'Zubin');
    await waitForText('Nothing found');
  }),
  createScene('form', 'owner', async ({ press, fill, waitForText }) => {
    await press('Add customer');
    await fill('Phone', '90000 00101');
    await fill('GSTIN', '29ABCDE1234F1ZW');
    await fill('Opening dues', '1250');
    await press('Save customer');
    await waitForText('Asha Verma already has this number');
  }),
  createScene('detail', 'owner', async device => {
    const { press, waitForText, capture } = device;
    await openBuyer(device, 'Asha Verma');
    await capture('bills');
    await press('Items');
    await capture('items');
    await press('Statement');
    await waitForText('Payment · UPI');
    await capture('statement');
    await press('Share statement');
    await waitForText('Last 30 days');
  }),
  createScene('payment', 'owner', async device => {
    const { press, fill, waitForText, capture } = device;
    await openBuyer(device, 'Asha Verma');
    await press('Record payment');
    await fill('Amount received', '9000');
    await waitForText('will be kept as advance');
    await capture('advance');
    await fill('Amount received', '200');
    await press('UPI');
  }),
  createScene('reversal', 'owner', async device => {
    const { press, waitForText, capture } = device;
    await openBuyer(device, 'Harpreet Singh');
    await press('Statement');
    await press(/^Payment · Card/);
    await waitForText('Recorded by');
    await capture('payment');
    await press('Reverse payment');
    await waitForText('Keep payment');
  }),
  createScene(
    'long-name',
    'emptyStore',
    async device => {
      await device.waitForText('Total outstanding');
      await device.capture('list');
      await openBuyer(device, 'Shri Venkateswara');
    },
    {
      arrange: context =>
        saveCustomer(context, {
          name: 'Shri Venkateswara Multispeciality Hospital and Research Centre',
          address:
            'Survey No. 114, behind the Old Octroi Post, Sinhagad Road, Vadgaon, Pune 411041',
          gstin: '27ABCDE5678K1Z1',
          defaultDiscountBasisPoints: 1250,
          openingDuesPaise: -123456750,
        }),
    }
  ),
  createScene(
    'archived',
    'emptyStore',
    async device => {
      const { press, waitForText } = device;
      await openBuyer(device, 'Vikram Joshi');
      await press('More actions');
      await device.capture('menu');
      await press('Archive customer');
      await press('Statement');
      await waitForText('Archived: hidden');
    },
    { arrange: context => saveCustomer(context, { name: 'Vikram Joshi', phone: '9000000108' }) }
  ),
  createScene('appointments', 'owner', async ({ press, waitForText, capture }) => {
    await press('Appointments');
    await waitForText('Bring last reports');
    await capture('list');
    await press(/Bring last reports/);
    await waitForText('Status');
  }),
  createScene('booking', 'staff', async ({ press, waitForText }) => {
    await press('Appointments');
    await press('Book appointment');
    await press('Save appointment');
    await waitForText('Choose one');
  }),
];
