import { saveCustomer } from '../../../src/database/customers';
import { RouteName } from '../../../src/navigation/routeNames';
import { sellBatches } from '../../../test/support/billing';
import { addTestStock } from '../../../test/support/stockFixtures';

const SEARCH_LABEL = 'Name, batch or maker';

const addItemToCart = async ({ fill, press, waitForText }, name) => {
  await fill(SEARCH_LABEL, name);
  await waitForText(`Add “${name}” to stock`);
  await press(new RegExp(`^${name}`));
};

const fillCart = async device => {
  const { press } = device;
  await press('New Bill');
  await addItemToCart(device, 'Paracetamol 650 Tablet');
  await addItemToCart(device, 'Pantoprazole 40 Tablet');
  await addItemToCart(device, 'Cough Syrup 100 ml');
  await press('Quantity of Pantoprazole 40 Tablet');
  await press('6 tabs');
  await press('Discount on Pantoprazole 40 Tablet');
  await press('10%');
};

const LONG_NAME = 'Amoxicillin and Potassium Clavulanate 625 Duo Dispersible Tablet IP';

export const scenes = [
  {
    name: 'new-store',
    start: 'emptyStore',
    async run({ press, fill, waitForText, capture }) {
      await press('Bills');
      await waitForText('No bills yet');
      await capture('bills');
      await press('New Bill');
      await waitForText('Add the first item');
      await capture('cart');
      await press('Add customer');
      await waitForText('No customers yet');
      await capture('customers');
      await press('Close');
      await fill(SEARCH_LABEL, 'Zincovit');
      await waitForText('Note a shortage');
    },
  },
  {
    name: 'search',
    start: 'owner',
    async run(device) {
      const { press, fill, waitForText, capture } = device;
      await press('New Bill');
      await waitForText('Often sold');
      await capture('frequent');
      await addItemToCart(device, 'Cough Syrup 100 ml');
      await fill(SEARCH_LABEL, 'parac 65');
      await waitForText('Out of stock');
      await capture('results');
      await press(/^Paracare 650/);
      await waitForText('cannot be sold');
    },
  },
  {
    name: 'cart',
    start: 'owner',
    async run(device) {
      const { press, fill, waitForText, capture } = device;
      await fillCart(device);
      await press('Add customer');
      await waitForText('Farida Shaikh');
      await capture('customers');
      await press(/^Asha Verma/);
      await capture('filled');
      await press('Quantity of Paracetamol 650 Tablet');
      await capture('quantity');
      await press('Close');
      await press('Change batch of Paracetamol 650 Tablet');
      await waitForText('Batch PC2503');
      await capture('batches');
      await press('Close');
      await press('Bill discount');
      await fill('Amount off', '21');
      await capture('discount');
      await press(/^Apply discount/);
      await press('Remove Cough Syrup 100 ml');
      await waitForText('Undo');
    },
  },
  {
    name: 'long-cart',
    start: 'staff',
    async run(device) {
      await fillCart(device);
      for (const name of ['Aspirin 75 Tablet', 'Bandage 10 cm', 'Calcium D3 Tablet']) {
        await addItemToCart(device, name);
      }
      await device.press('Discount on Calcium D3 Tablet');
      await device.capture('line-discount');
      await device.press('Close');
      await addItemToCart(device, 'Cetirizine 10 Tablet');
    },
  },
  {
    name: 'payment',
    start: 'owner',
    async run(device) {
      const { press, fill, waitForText, capture } = device;
      await fillCart(device);
      await press('UPI');
      await capture('upi');
      await press('Part / split');
      await press('₹500');
      await capture('change');
      await fill('Cash received', '100');
      await capture('part');
      await press('Done');
      await waitForText('Who owes');
      await capture('customer-needed');
      await press('Choose customer');
      await fill('Customer name or phone', 'Kiran Desai');
      await press('New customer');
      await waitForText('Save customer');
    },
  },
  {
    name: 'held',
    start: 'owner',
    async run(device) {
      const { press, waitForText, capture } = device;
      await fillCart(device);
      await press('Hold');
      await addItemToCart(device, 'Cefixime 200 Tablet');
      await waitForText('Schedule H1');
      await capture('prescription-needed');
      await press('Held (1)');
      await waitForText('Bills on hold');
    },
  },
  {
    name: 'short-stock',
    start: 'emptyStore',
    async arrange(context) {
      const fields = { name: LONG_NAME, unitsPerPack: 10, packUnit: 'strip', looseUnit: 'tablet' };
      const item = await addTestStock(context, { ...fields, quantity: 24, mrpPaise: 1234550 });
      const soldOutItem = await addTestStock(context, { name: 'Crepe Bandage 4"', quantity: 1 });
      await addTestStock(context, {
        medicineId: item.medicineId,
        ...fields,
        batchNo: 'AX2291',
        quantity: 90,
        mrpPaise: 1299000,
      });
      const customerId = await saveCustomer(context, {
        name: 'Sri Venkateswara Multispeciality Nursing Home',
      });
      const items = [{ ...item, quantity: 10 }, soldOutItem];
      return sellBatches(context, items, { customerId, paymentMode: 'credit' });
    },
    async run({ navigate, press, waitForText, capture, arranged }) {
      await navigate(RouteName.NEW_BILL, { repeatBillId: arranged });
      await waitForText('Not enough in stock');
      await capture('repeat');
      await press('Close');
      await press(`Increase Quantity of ${LONG_NAME}`);
      await waitForText('from batch AX2291');
    },
  },
  {
    name: 'bills',
    start: 'owner',
    async run({ press, fill, waitForText, capture }) {
      await press('Bills');
      await waitForText('Yesterday');
      await capture('list');
      await fill('Bill number, customer or date', 'no such buyer');
      await capture('no-results');
      await fill('Bill number, customer or date', 'verma');
      await press(/^Asha Verma/);
      await waitForText('Share PDF');
      await capture('invoice');
      await press(/^More/);
      await press('Cancel bill');
      await waitForText('Keep bill');
    },
  },
];
