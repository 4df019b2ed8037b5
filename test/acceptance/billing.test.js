import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getBill, listBills } from '../../src/database/bills';
import { saveCustomer } from '../../src/database/customers';
import { addMonths, getBusinessDate, getMonthEnd } from '../../src/domain/dates';
import { RouteName } from '../../src/navigation/routeNames';
import { sellBatches } from '../support/billing';
import {
  addItemToBill,
  getSaveButton,
  pressButton,
  saveOpenBill,
  searchItems,
  typeQuantity,
} from '../support/billingActions';
import { renderOwnerApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock, getBatchQuantity } from '../support/stockFixtures';

const server = setUpTestServer();
const name = 'Iodine';

const openNewBill = async arrange => {
  const app = await renderOwnerApp(server, { arrange });
  await pressButton('New Bill');
  return app;
};

const openBillWithItem = async fields => {
  const app = await openNewBill(context => addTestStock(context, { name, ...fields }));
  await addItemToBill(name);
  return app;
};

const getOnlyBill = async ({ context: { database } }) => {
  const bills = await listBills(database, { limit: 10 });
  expect(bills).toHaveLength(1);
  return getBill(database, { billId: bills[0].id });
};

test('check 2: an MRP of 112 at 12% splits into 100 taxable, 6 CGST and 6 SGST', async () => {
  const app = await openBillWithItem({ mrpPaise: 11200, gstRate: 12, quantity: 10 });

  expect(screen.getByText('Taxable ₹100.00')).toBeOnTheScreen();
  expect(screen.getByText('CGST ₹6.00')).toBeOnTheScreen();
  expect(screen.getByText('SGST ₹6.00')).toBeOnTheScreen();
  await saveOpenBill();

  expect(await getOnlyBill(app)).toMatchObject({ taxablePaise: 10000, totalPaise: 11200 });
  expect(await getBatchQuantity(app.context.database, app.arranged.batchId)).toBe(9);
});

test('check 3: billing 3 from a batch of 2 blocks Save and names the stock', async () => {
  await openBillWithItem({ quantity: 2 });

  typeQuantity(name, 3);

  expect(await screen.findByText('Only 2 of Iodine available in this batch.')).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
});

test('check 4: a batch that expired last month is tagged Expired and cannot be added', async () => {
  const [year, month] = addMonths(getBusinessDate(Date.now()), -1).split('-').map(Number);
  await openNewBill(context => addTestStock(context, { name, expiry: getMonthEnd(year, month) }));

  await searchItems(name);
  await pressButton(/^Iodine,.*Expired$/);

  expect(await screen.findByText(/has expired and cannot be sold/)).toBeOnTheScreen();
  await pressButton('Close');
  expect(screen.queryByRole('button', { name: /^Save bill/ })).toBeNull();
});

test('a search by batch number sells that batch, not the one that expires first', async () => {
  const app = await openNewBill(async context => {
    const { medicineId } = await addTestStock(context, { name, expiry: '2098-01-31' });
    await addTestStock(context, { medicineId, batchNo: 'PC-2417' });
  });

  await searchItems('pc-24');
  await screen.findByText('Add “pc-24” to stock');
  await pressButton(/^Iodine,/);
  await saveOpenBill();

  expect((await getOnlyBill(app)).lines).toMatchObject([{ batchNo: 'PC-2417' }]);
});

test('a three-item cash bill takes five taps from Home', async () => {
  const names = ['Iodine', 'Bandage', 'Calcium'];
  const app = await renderOwnerApp(server, {
    arrange: context => Promise.all(names.map(item => addTestStock(context, { name: item }))),
  });

  await pressButton('New Bill');
  expect(screen.getByRole('searchbox')).toHaveProp('autoFocus', true);
  await addItemToBill(names[0]);
  await addItemToBill(names[1]);
  await addItemToBill(names[2]);
  await saveOpenBill();

  expect(await getOnlyBill(app)).toMatchObject({ mode: 'cash', paidPaise: 33600 });
});

test('pressing Save twice before the next render makes one bill', async () => {
  const app = await openBillWithItem();

  const saveButton = getSaveButton();
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await screen.findByText('Bill saved');

  expect((await getOnlyBill(app)).totalPaise).toBe(11200);
});

test('selling 3 from batches of 2 at ₹100 and 5 at ₹110 gives two lines and ₹310', async () => {
  const app = await openNewBill(async context => {
    const batchA = { batchNo: 'A', expiry: '2098-01-31', quantity: 2, mrpPaise: 10000 };
    const { medicineId } = await addTestStock(context, { name, ...batchA });
    await addTestStock(context, { medicineId, batchNo: 'B', quantity: 5, mrpPaise: 11000 });
  });
  await addItemToBill(name);

  typeQuantity(name, 3);
  await pressButton('Take 1 from batch B at ₹110.00');
  await saveOpenBill();

  expect(await getOnlyBill(app)).toMatchObject({
    totalPaise: 31000,
    lines: [
      { batchNo: 'A', quantity: 2 },
      { batchNo: 'B', quantity: 1 },
    ],
  });
});

test('a part payment with a customer created inline leaves the rest due', async () => {
  const app = await openBillWithItem({ mrpPaise: 50000 });

  await pressButton('Part / split');
  fireEvent.changeText(await screen.findByLabelText('Cash received'), '200');
  await pressButton('Done');
  await pressButton('Choose customer');
  fireEvent.changeText(await screen.findByLabelText('Customer name or phone'), 'Asha Verma');
  await pressButton('New customer');
  await pressButton('Save customer');
  await screen.findByRole('button', { name: 'Customer: Asha Verma' });
  await saveOpenBill();

  expect(await getOnlyBill(app)).toMatchObject({ paidPaise: 20000, buyer: { name: 'Asha Verma' } });
});

test('a customer from another state blocks Save', async () => {
  await openNewBill(async context => {
    await addTestStock(context, { name });
    await saveCustomer(context, { name: 'Mysore Clinic', gstin: '29ABCDE1234F1ZW' });
  });
  await addItemToBill(name);

  await pressButton('Add customer');
  await pressButton('Mysore Clinic');

  expect(await screen.findByText('Inter-state billing not supported')).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
});

test('the owner cancels a bill from the Bills list', async () => {
  const app = await renderOwnerApp(server, {
    arrange: async context => sellBatches(context, [await addTestStock(context)]),
  });
  await app.navigate(RouteName.TABS, { screen: RouteName.BILLS });
  await userEvent.press(await screen.findByText('Walk-in'));

  await pressButton(/^More/);
  await userEvent.press(await screen.findByText('Cancel bill'));
  await screen.findByText('Refund to the customer');
  await pressButton('Cancel bill');

  await waitFor(async () => expect((await getOnlyBill(app)).status).toBe('cancelled'));
});
