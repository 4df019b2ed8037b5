import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getStoreProfile } from '../../src/database/storeProfile';
import { addMonths, getBusinessDate, getMonthEnd } from '../../src/domain/dates';
import { RouteName } from '../../src/navigation/routeNames';
import { addItemToBill, pressButton, saveOpenBill } from '../support/billingActions';
import { renderOwnerApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock } from '../support/stockFixtures';
import { listMedicines, openInventory } from '../support/stockActions';

const server = setUpTestServer();
const name = 'Iodine';
const today = getBusinessDate(Date.now());

const getExpiryIn = monthCount => {
  const [year, month] = addMonths(today, monthCount).split('-').map(Number);
  return getMonthEnd(year, month);
};

const renderWithStock = (fields, render = renderOwnerApp) =>
  render(server, { arrange: context => addTestStock(context, { name, ...fields }) });

test('check 5: billing down to the reorder level raises the low-stock count on Home', async () => {
  const app = await renderWithStock({ reorderLevel: 5, quantity: 6 });
  await screen.findByRole('button', { name: /Low stock\D+0|0\D+Low stock/ });

  await pressButton('New Bill');
  await addItemToBill(name);
  await saveOpenBill();
  await app.navigate(RouteName.TABS, { screen: RouteName.HOME });

  expect(
    await screen.findByRole('button', { name: /Low stock\D+1|1\D+Low stock/ })
  ).toBeOnTheScreen();
});

describe('Inventory', () => {
  const renderWithAlerts = controls =>
    renderOwnerApp(server, {
      controls,
      arrange: async context => {
        await addTestStock(context, { name: 'Low Item', reorderLevel: 10 });
        await addTestStock(context, { name: 'Old Item', expiry: getExpiryIn(-1) });
        await addTestStock(context, { name: 'Soon Item', expiry: getExpiryIn(1) });
      },
    });

  const expectListedNames = names =>
    waitFor(() =>
      expect(screen.queryAllByText(/ Item$/).map(text => text.props.children)).toEqual(names)
    );

  test.each([
    [/Low stock/, 'Low Item'],
    [/Expiring soon/, 'Soon Item'],
  ])("Home's count %s opens its list", async (tileName, expectedName) => {
    await renderWithAlerts();

    await pressButton(tileName);

    await expectListedNames([expectedName]);
  });

  test('filters expired stock', async () => {
    await openInventory(await renderWithAlerts());

    await pressButton('Expired 1');

    await expectListedNames(['Old Item']);
  });

  test('schedules the morning notification, whose press opens the list', async () => {
    const app = await renderWithAlerts();
    await waitFor(() => expect(app.controls.getState().scheduledNotifications).toHaveLength(7));
    const [{ body, data }] = app.controls.getState().scheduledNotifications;
    expect(body).toBe('1 low on stock · 1 expiring soon');

    await act(async () => app.controls.update({ pressedNotificationData: data }));

    await expectListedNames(['Low Item']);
  });

  test('shows the counts on Home without notification permission', async () => {
    await renderWithAlerts({ notificationsPermission: 'blocked' });

    expect(
      await screen.findByRole('button', { name: /Low stock\D+1|1\D+Low stock/ })
    ).toBeOnTheScreen();
  });

  test('saves the expiry window', async () => {
    const app = await renderWithAlerts();
    await app.navigate(RouteName.ALERT_SETTINGS);

    await userEvent.press(await screen.findByRole('tab', { name: '180 days' }));
    await pressButton('Save alerts');

    await screen.findByText('Saved');
    expect((await getStoreProfile(app.context.database)).expiryAlertDays).toBe(180);
  });

  test('moves every medicine off an old GST rate', async () => {
    const app = await renderWithAlerts();
    await app.navigate(RouteName.BULK_TAX, { filter: 'superseded' });

    await pressButton('Select all');
    await pressButton('Change 3 medicines');
    await userEvent.press((await screen.findAllByRole('button', { name: '5%' })).at(-1));
    await pressButton('Apply to 3 medicines');

    await screen.findByText('No medicine is at the old 12% or 28%.');
    await app.waitForSync();
    expect((await listMedicines(app)).map(medicine => medicine.gstRate)).toEqual([5, 5, 5]);
  });
});
