import { act, screen } from '@testing-library/react-native';

import { createStore } from '../../dev/headless/accounts';
import { arrangeStore } from '../../dev/headless/headlessDevice';
import { cancelBill } from '../../src/database/billCancellation';
import { updateSyncState } from '../../src/database/syncState';
import { RouteName } from '../../src/navigation/routeNames';
import { sellBatches } from '../support/billing';
import { pressButton } from '../support/billingActions';
import { findUnlabelledControls } from '../support/findUnlabelledControls';
import { renderOwnerApp, renderSecondDevice, renderStaffApp } from '../support/renderApp';
import { fillField, pressTab } from '../support/screenActions';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock } from '../support/stockFixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

const server = setUpTestServer();

/** Sells `quantity` units at ₹112, each with a margin of ₹20. */
const sellNewStock = async (context, quantity = 1, fields = {}) => {
  const { batchId } = await addTestStock(context, { purchaseRatePaise: 8000, ...fields });
  return { batchId, billId: await sellBatches(context, [{ batchId, quantity }]) };
};

const openAsOwner = async (routeName, arrange) => {
  const app = await renderOwnerApp(server, { arrange });
  await app.navigate(routeName);
  return app;
};

describe('roles', () => {
  test("check 11: Reports and Dashboard are absent from the staff's menu", async () => {
    await renderStaffApp(server);

    await pressTab('Menu');

    expect(await screen.findByText('Day-end')).toBeVisible();
    expect(screen.queryByText(/^(Reports|Dashboard|Activity)$/)).toBeNull();
  });

  test.each([RouteName.REPORTS, RouteName.REPORT_LIST, RouteName.DASHBOARD, RouteName.ACTIVITY])(
    '%s refuses staff who reach it without the menu',
    async routeName => {
      const app = await renderStaffApp(server);

      await app.navigate(routeName);

      expect(await screen.findByText('Only for the owner')).toBeVisible();
    }
  );
});

describe('Reports', () => {
  test('shows a bill saved offline in the margin by item and by bill', async () => {
    const app = await openAsOwner(RouteName.REPORTS);
    await screen.findByText('No sales on these dates');
    await act(async () => app.controls.update({ isOnline: false }));

    await sellNewStock(app.context, 2);

    expect(await screen.findByText('20.0% of taxable')).toBeVisible();
    expect(await screen.findByRole('button', { name: /^Paracetamol.*₹40\.00/ })).toBeVisible();
    await pressTab('By bill');
    expect(await screen.findByRole('button', { name: /sales ₹224, ₹40\.00/ })).toBeVisible();
  });

  test("a press on a bar shows that day's figures", async () => {
    await openAsOwner(RouteName.REPORTS, async context => {
      await sellNewStock({ ...context, clock: { now: () => Date.now() - 2 * DAY_MS } }, 3);
      await sellNewStock(context, 1, { name: 'Cetirizine' });
    });
    await screen.findByText('1 bill · margin ₹20');

    await pressButton(/· ₹336 · 1 bill$/);

    expect(await screen.findByText('1 bill · margin ₹60')).toBeVisible();
  });

  test('every control has a label', async () => {
    await openAsOwner(RouteName.REPORTS, sellNewStock);
    await screen.findByRole('button', { name: /^Paracetamol/ });

    expect(findUnlabelledControls(screen.root)).toEqual([]);
  });

  test('says how much of the sales has no known cost', async () => {
    await openAsOwner(RouteName.REPORTS, context =>
      sellNewStock(context, 1, { purchaseRatePaise: null })
    );

    expect(await screen.findByText(/Margin leaves out ₹112 of sales/)).toBeVisible();
  });

  test('says so while history is downloading', async () => {
    const app = await openAsOwner(RouteName.REPORTS);
    await act(async () => app.controls.update({ isOnline: false }));

    await app.context.database.transaction(tx => updateSyncState(tx, { historyCursor: 5 }));

    expect(await screen.findByText(/Older bills are still downloading/)).toBeVisible();
  });

  test('refuses a custom range of more than two years', async () => {
    await openAsOwner(RouteName.REPORTS);
    await pressButton('Custom');
    await pressButton(/^From/);
    await fillField('Date', '2020-01-01');
    await pressButton('OK');

    await pressButton('Show report');

    expect(await screen.findByText('Choose two years or less')).toBeVisible();
  });
});

describe('Dashboard', () => {
  const openWithBranch = async () => {
    const app = await renderOwnerApp(server, { arrange: sellNewStock });
    const storeId = await createStore(server.url, app.owner, { name: 'Kothrud Branch' });
    const branchOwner = { ...app.owner, storeId };
    await arrangeStore(server.url, branchOwner, context =>
      sellNewStock(context, 2, { name: 'Insulin Glargine' })
    );
    await screen.findByRole('button', { name: /Nirmal Medicals/ });
    await app.navigate(RouteName.DASHBOARD);
    await screen.findByText('₹336');
    return { app, branchOwner };
  };

  test("follows another branch's sale without a reload", async () => {
    const { branchOwner } = await openWithBranch();

    await arrangeStore(server.url, branchOwner, sellNewStock);

    expect(
      await screen.findByRole('button', { name: /^Kothrud Branch, ₹336, 2 bills/ })
    ).toBeVisible();
  });

  test('shows the last figures and their age after an offline restart', async () => {
    const { app } = await openWithBranch();
    await act(async () => app.controls.update({ isOnline: false }));
    await app.restart();
    await act(async () => app.controls.update({ clockOffsetMs: 330_000 }));

    await app.navigate(RouteName.DASHBOARD);

    expect(await screen.findByText('Last updated 5 min ago')).toBeVisible();
    expect(screen.getByText('₹336')).toBeVisible();
  });

  test('a press on a card opens that store', async () => {
    await openWithBranch();

    await pressButton(/^Kothrud Branch/);

    expect(await screen.findByRole('heading', { name: 'Kothrud Branch' })).toBeVisible();
    expect(await screen.findByText("Today's sales")).toBeVisible();
  });

  test('finds the branch that has a medicine', async () => {
    await openWithBranch();

    await fillField('Find a medicine in any store', 'insul');

    expect(await screen.findByText('Insulin Glargine')).toBeVisible();
    expect(screen.getByText('Kothrud Branch')).toBeVisible();
  });
});

describe('Day-end', () => {
  const countCash = async amountText => {
    await pressButton('Count the cash');
    await fillField('Opening cash', '500');
    await fillField('Counted cash', amountText);
    await pressButton('Close the day');
  };

  test("the owner sees a staff member's count after a payout", async () => {
    const app = await renderStaffApp(server);
    await sellNewStock(app.context, 2);
    await app.navigate(RouteName.DAY_END);
    await pressButton('Add payout');
    await fillField('Amount', '24');
    await fillField('What for', 'Tea');
    await pressButton('Save payout');
    await screen.findByText('−₹24');
    await countCash('680');
    await screen.findByText('Day closed · ₹20 short');
    await app.waitForSync();

    const ownerApp = await renderSecondDevice(server, { account: app.owner });
    await ownerApp.navigate(RouteName.DAY_END);
    await pressButton('Whole store');

    expect(
      await screen.findByRole('button', { name: 'Sunita Yadav, ₹224, ₹20 short' })
    ).toBeVisible();
  });

  test('a bill after the count asks for another count', async () => {
    const app = await openAsOwner(RouteName.DAY_END);
    await countCash('500');
    await screen.findByText('Day closed · Cash matches');

    await sellNewStock(app.context);

    expect(await screen.findByText(/Expected cash has changed by ₹112/)).toBeVisible();
  });
});

test('Activity names who cancelled a bill, and why', async () => {
  await openAsOwner(RouteName.ACTIVITY, async context => {
    const { billId } = await sellNewStock(context);
    await cancelBill(context, { billId, reason: 'Billed twice' });
  });

  expect(await screen.findByText(/“Billed twice”$/)).toBeVisible();
  expect(screen.getByText(/^Nirmal Shah · \d+:\d+ [ap]m$/)).toBeVisible();
});
