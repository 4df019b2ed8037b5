import { act, screen } from '@testing-library/react-native';

import { RouteName } from '../../src/navigation/routeNames';
import { pressButton } from '../support/billingActions';
import { addCreditSale, returnUnits } from '../support/customerFixtures';
import { renderStaffApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { getBatchQuantity } from '../support/stockFixtures';

const server = setUpTestServer();

const INCREASE_LABEL = 'Increase Quantity of Paracetamol 650 Tablet to return';

/** Opens, as staff, the return of a bill of 5 units at ₹100 with ₹150 unpaid. */
const openReturn = async () => {
  const app = await renderStaffApp(server, {
    arrange: context => addCreditSale(context, { paidPaise: 35000 }),
  });
  await app.navigate(RouteName.INVOICE, { billId: app.arranged.billId });
  await pressButton('More actions');
  await pressButton('Return items');
  await screen.findByRole('button', { name: 'Return all' });
  return app;
};

test('staff take a return against dues and cash, and get its credit note', async () => {
  await openReturn();
  await pressButton(INCREASE_LABEL);
  await pressButton(INCREASE_LABEL);

  await pressButton('Save return ₹200');

  expect(await screen.findByText(/₹50 .* · ₹150 /)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
});

test('a written-off return adds no stock', async () => {
  const { context, arranged } = await openReturn();
  await pressButton('Return all');
  await pressButton('Write off');

  await pressButton('Save return ₹500');
  await screen.findByRole('button', { name: 'Done' });

  expect(await getBatchQuantity(context.database, arranged.batchId)).toBe(5);
});

test('the chosen quantity shrinks when another return of the bill arrives', async () => {
  const { context, arranged } = await openReturn();
  await pressButton('Return all');

  await act(() => returnUnits(context, arranged.billId, 3));

  expect(await screen.findByRole('button', { name: 'Save return ₹200' })).toBeOnTheScreen();
});

test('leaving with chosen items asks first', async () => {
  await openReturn();
  await pressButton('Return all');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
