import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getCustomer, saveCustomer } from '../../src/database/customers';
import { recordPayment } from '../../src/database/payments';
import { RouteName } from '../../src/navigation/routeNames';
import { addItemToBill, pressButton, saveOpenBill } from '../support/billingActions';
import { addCreditSale, addTestCustomer } from '../support/customerFixtures';
import { findUnlabelledControls } from '../support/findUnlabelledControls';
import { renderOwnerApp, renderStaffApp } from '../support/renderApp';
import { fillField, pressTab } from '../support/screenActions';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock } from '../support/stockFixtures';

const server = setUpTestServer();

const openBuyers = app => app.navigate(RouteName.TABS, { screen: RouteName.CUSTOMERS });

const arrangePartPaidBill = context => addCreditSale(context, { paidPaise: 20000 });

const arrangePayment = async context => {
  const sale = await arrangePartPaidBill(context);
  await recordPayment(context, { customerId: sale.customerId, amountPaise: 10000, mode: 'upi' });
  return sale;
};

/** Opens a buyer, by default one who owes ₹300 of a ₹500 bill. */
const openBuyer = async ({ render = renderOwnerApp, ...options } = {}) => {
  const app = await render(server, { arrange: arrangePartPaidBill, ...options });
  await app.navigate(RouteName.CUSTOMER, { customerId: app.arranged.customerId });
  await screen.findByRole('button', { name: 'Record payment' });
  return app;
};

const waitForOutput = async (app, name) => {
  await waitFor(() => expect(app.controls.getState()[name]).toHaveLength(1));
  return app.controls.getState()[name][0];
};

test('check 9: a bill of 500 with 200 paid shows dues of 300, which Remind sends', async () => {
  const app = await renderOwnerApp(server, {
    arrange: async context => {
      await addTestCustomer(context);
      await addTestStock(context, { name: 'Insulin Pen', mrpPaise: 50000 });
    },
  });
  await pressButton('New Bill');
  await addItemToBill('Insulin Pen');
  await pressButton('Add customer');
  await pressButton(/^Asha Verma/);
  await pressButton('Part / split');
  await fillField('Cash received', '200');
  await pressButton('Done');
  await saveOpenBill();

  await openBuyers(app);
  await pressButton(/^Asha Verma, 9000000101.*₹300 due/);
  await pressButton('Remind');

  expect(screen.getByText('₹300')).toBeOnTheScreen();
  expect(decodeURIComponent(await waitForOutput(app, 'openedUrls'))).toBe(
    'whatsapp://send?phone=919000000101&text=' +
      'Namaste Asha Verma, your pending balance at Nirmal Medicals is ₹300.\nThank you.'
  );
});

test('without WhatsApp, Remind opens the share sheet', async () => {
  const app = await openBuyer({ controls: { isWhatsAppInstalled: false } });

  await pressButton('Remind');

  expect(await waitForOutput(app, 'sharedTexts')).toContain('₹300');
});

test('staff add a customer with opening dues while offline', async () => {
  await openBuyers(await renderStaffApp(server, { controls: { isOnline: false } }));
  await pressButton('Add customer');
  await fillField('Name', 'Vikram Joshi');
  await fillField('Opening dues', '1250');

  await pressButton('Save customer');

  expect(await screen.findByRole('button', { name: 'Vikram Joshi, ₹1,250 due' })).toBeOnTheScreen();
});

test('the form warns about a phone number that already exists', async () => {
  await openBuyers(await renderOwnerApp(server, { arrange: addTestCustomer }));
  await screen.findByText('Asha Verma');
  await pressButton('Add customer');

  await fillField('Phone', '+91 90000 00101');

  expect(await screen.findByText(/^Asha Verma already has this number/)).toBeOnTheScreen();
});

test('saving the form keeps a field that changed while it was open', async () => {
  const { context, arranged } = await openBuyer({ render: renderStaffApp });
  const { customerId } = arranged;
  await pressButton('More actions');
  await pressButton('Edit details');
  await fillField('Default discount', '5');
  await act(() => saveCustomer(context, { id: customerId, address: 'Tilak Road' }));

  await pressButton('Save customer');
  await screen.findByText('Asha Verma saved');

  expect(await getCustomer(context.database, { customerId })).toMatchObject({
    address: 'Tilak Road',
    defaultDiscountBasisPoints: 500,
  });
});

test('an overpayment shows as an advance', async () => {
  await openBuyer();
  await pressButton('Record payment');
  await fillField('Amount received', '450');

  await pressButton(/^Save payment/);

  expect(await screen.findByText('Advance')).toBeOnTheScreen();
  expect(screen.getByText('₹150')).toBeOnTheScreen();
});

test('pressing Save payment twice before the next render records one payment', async () => {
  const app = await openBuyer();
  await pressButton('Record payment');
  const saveButton = await screen.findByRole('button', { name: /^Save payment/ });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await screen.findByText('Nothing due');

  expect(await app.context.database.all('SELECT id FROM payments')).toHaveLength(1);
});

test('the owner reverses a payment from the statement', async () => {
  await openBuyer({ arrange: arrangePayment });
  await pressTab('Statement');
  await pressButton(/^Payment · UPI/);

  await pressButton('Reverse payment');
  await pressButton('Reverse');

  expect(
    await screen.findByRole('button', { name: /^Payment reversed.*Balance ₹300$/ })
  ).toBeOnTheScreen();
});

test('staff cannot reverse a payment', async () => {
  await openBuyer({ render: renderStaffApp, arrange: arrangePayment });
  await pressTab('Statement');

  await pressButton(/^Payment · UPI/);

  expect(await screen.findByRole('button', { name: 'Reverse payment' })).toBeDisabled();
});

test('the statement PDF runs from the oldest entry with a running balance', async () => {
  const app = await openBuyer({ arrange: arrangePayment });
  await pressTab('Statement');
  await pressButton('Share statement');

  await userEvent.press(await screen.findByRole('radio', { name: 'From the beginning' }));

  const { html } = await waitForOutput(app, 'pdfDocuments');
  expect(html).toMatch(/₹200 of ₹500 paid.*300\.00.*Payment · UPI.*100\.00.*200\.00/s);
});

test('Repeat fills a new bill from an earlier one', async () => {
  await openBuyer();

  await pressButton(/^Repeat bill/);

  expect(await screen.findByRole('button', { name: 'Save bill ₹500' })).toBeOnTheScreen();
});

test('every control of a buyer has a label', async () => {
  await openBuyer();
  await screen.findByRole('button', { name: /^Repeat bill/ });

  expect(findUnlabelledControls(screen.root)).toEqual([]);
});
