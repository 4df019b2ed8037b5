import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { saveSupplierReturn } from '../../src/database/supplierReturns';
import { listSuppliers } from '../../src/database/suppliers';
import { RouteName } from '../../src/navigation/routeNames';
import { pressButton } from '../support/billingActions';
import { addTestPurchase } from '../support/purchaseFixtures';
import { renderOwnerApp, renderStaffApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { getBatchQuantity } from '../support/stockFixtures';

const server = setUpTestServer();

const openSupplier = async renderApp => {
  const app = await renderApp(server, { arrange: context => addTestPurchase(context) });
  await app.navigate(RouteName.SUPPLIERS);
  await pressButton(/^Lotus Distributors, ₹840/);
  return app;
};

test('a payment lowers the balance in the statement and in the list', async () => {
  await openSupplier(renderOwnerApp);
  await pressButton('Record payment');
  await fireEvent.changeText(await screen.findByLabelText(/^Amount/), '500');
  await userEvent.press(screen.getByText('Cheque'));

  await pressButton(/^Save payment/);

  expect(await screen.findByText('Balance ₹340')).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: /^Lotus.*₹340/ })).toBeOnTheScreen();
});

test('staff see no way to pay, edit or return', async () => {
  await openSupplier(renderStaffApp);
  await screen.findByText('Statement');
  expect(screen.queryByRole('button', { name: /Record payment|More actions/ })).toBeNull();
});

test('expired stock goes back to its supplier with a shareable note', async () => {
  const app = await renderOwnerApp(server, {
    arrange: context =>
      addTestPurchase(context, { lines: [{ name: 'Crepe 4" <b>', expiry: '2020-01-31' }] }),
  });
  await app.navigate(RouteName.EXPIRY_RETURNS);
  await pressButton(/^Lotus Distributors, 1 batch/);
  await pressButton(/^Return 1 batch/);
  await pressButton('Save return');

  await pressButton('Share return note');

  await waitFor(() => expect(app.controls.getState().sharedFiles).toHaveLength(1));
  const [{ html }] = app.controls.getState().pdfDocuments;
  expect(html).toContain('Crepe 4&quot; &lt;b&gt;');
  expect(html).toContain('₹840.00');
  expect(await getBatchQuantity(app.context.database, app.arranged.batchIds[0])).toBe(0);
});

test('reversing a return brings back its stock and the balance', async () => {
  const app = await renderOwnerApp(server, {
    arrange: async context => {
      const { supplierId, batchIds } = await addTestPurchase(context);
      const lines = [{ batchId: batchIds[0], quantity: 4 }];
      await saveSupplierReturn(context, { supplierId, lines, totalPaise: 34000 });
      return lines[0];
    },
  });
  await app.navigate(RouteName.SUPPLIERS);
  await pressButton(/^Lotus Distributors, ₹500/);
  await pressButton(/^Return NM/);
  await pressButton('Reverse return');
  await screen.findByText('Reverse this return of ₹340?');

  await userEvent.press(screen.getAllByRole('button', { name: 'Reverse return' }).at(-1));

  await screen.findAllByText('Reversed');
  const { database } = app.context;
  expect(await getBatchQuantity(database, app.arranged.batchId)).toBe(10);
  expect(await listSuppliers(database)).toMatchObject([{ balancePaise: 84000 }]);
});
