import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { sellBatches } from '../support/billing';
import { pressButton } from '../support/billingActions';
import { renderOwnerApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock } from '../support/stockFixtures';

const server = setUpTestServer();

const TWO_DAYS_MS = 48 * 60 * 60 * 1000;

const arrangeOldAndNewBill = async context => {
  const { batchId } = await addTestStock(context, { mrpPaise: 11200 });
  const pastClock = { now: () => context.clock.now() - TWO_DAYS_MS };
  await sellBatches({ ...context, clock: pastClock }, [{ batchId, quantity: 2 }]);
  await sellBatches(context, [{ batchId, quantity: 1 }]);
};

test("today's sales open the bills of today", async () => {
  await renderOwnerApp(server, { arrange: arrangeOldAndNewBill });

  await pressButton("Today's sales, ₹112, 1 bill");

  await screen.findByRole('heading', { name: 'Today' });
  expect(screen.getAllByRole('button', { name: /^Walk-in/ })).toHaveLength(1);
});

test('See all clears the date filter of Bills', async () => {
  await renderOwnerApp(server, { arrange: arrangeOldAndNewBill });
  await pressButton(/^Today's sales/);
  await screen.findByRole('heading', { name: 'Today' });
  await userEvent.press(screen.getByRole('tab', { name: 'Home' }));

  await pressButton('See all');

  await waitFor(() => expect(screen.getAllByRole('button', { name: /^Walk-in/ })).toHaveLength(2));
});
