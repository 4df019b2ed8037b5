import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listOrders } from '../../src/database/orders';
import { getRow } from '../../src/database/rows';
import { RouteName } from '../../src/navigation/routeNames';
import { sellBatches } from '../support/billing';
import { pressButton } from '../support/billingActions';
import { addTestPurchase, addTestSupplier } from '../support/purchaseFixtures';
import { renderOwnerApp, renderStaffApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock } from '../support/stockFixtures';

const server = setUpTestServer();

const arrangeLowStock = async context => {
  const supplierId = await addTestSupplier(context, { phone: '9822000101' });
  for (const name of ['Gauze', 'Iodine']) {
    await addTestStock(context, { name, quantity: 2, reorderLevel: 5, supplierId });
  }
  return supplierId;
};

const openGeneratedOrder = async (arrange = arrangeLowStock) => {
  const app = await renderOwnerApp(server, { arrange });
  await app.navigate(RouteName.ORDERS);
  await pressButton('Generate');
  await pressButton(/^Lotus Distributors, 2 items.*Draft/);
  return app;
};

test('check 6: two low medicines of one supplier generate one draft with both lines', async () => {
  const app = await openGeneratedOrder();

  expect(await screen.findByLabelText('Quantity of Gauze')).toHaveDisplayValue('8');
  expect(screen.getByLabelText('Quantity of Iodine')).toHaveDisplayValue('8');
  expect(await listOrders(app.context.database)).toHaveLength(1);
});

test('sending an order opens WhatsApp with the edited quantities', async () => {
  const app = await openGeneratedOrder();

  await fireEvent.changeText(await screen.findByLabelText('Quantity of Gauze'), '12');
  await pressButton('Send on WhatsApp');

  await screen.findByRole('button', { name: 'Mark received' });
  const url = decodeURIComponent(app.controls.getState().openedUrls[0]);
  expect(url).toContain('phone=919822000101');
  expect(url).toContain('1. Gauze: 12\n2. Iodine: 8');
});

test('an order that is linked to a purchase offers its undelivered line again', async () => {
  await openGeneratedOrder(async context => {
    const supplierId = await arrangeLowStock(context);
    // Expired stock leaves Gauze low, so that it is on the order.
    await addTestPurchase(context, {
      supplierId,
      lines: [{ name: 'Gauze', expiry: '2020-01-31' }],
    });
  });
  await pressButton('Send on WhatsApp');
  await pressButton('Mark received');
  await pressButton(/LD\/4471/);

  await pressButton('Order 1 item again');

  expect(await screen.findByLabelText('Quantity of Iodine')).toHaveDisplayValue('8');
  expect(screen.queryByLabelText('Quantity of Gauze')).toBeNull();
});

test('the owner accepts suggested reorder levels', async () => {
  const app = await renderOwnerApp(server, {
    arrange: async context => {
      const { batchId, medicineId } = await addTestStock(context);
      await sellBatches(context, [{ batchId, quantity: 3 }]);
      await sellBatches(context, [{ batchId, quantity: 4 }]);
      return medicineId;
    },
  });
  await app.navigate(RouteName.REORDER_SUGGESTIONS);

  await pressButton('Accept 1 level');

  await waitFor(async () =>
    expect((await getRow(app.context.database, 'medicines', app.arranged)).reorderLevel).toBe(7)
  );
});

test('staff cannot open orders', async () => {
  const app = await renderStaffApp(server);
  await app.navigate(RouteName.ORDERS);
  expect(await screen.findByText('Only for the owner')).toBeOnTheScreen();
});
