import { getBusinessDate } from '../../../src/domain/dates';
import { RouteName } from '../../../src/navigation/routeNames';
import { sellBatches } from '../../../test/support/billing';
import { generateSalesHistory } from '../../../test/support/salesHistory';
import { addTestStock } from '../../../test/support/stockFixtures';
import { createRandom } from '../../demo/random';

const REPORT_TAB_NAMES = { items: 'By item', bills: 'By bill', growth: 'Growth', stock: 'Stock' };

const createScene = (name, start, routeName, run, options) => ({
  name,
  start,
  ...options,
  async run(device) {
    await device.navigate(routeName);
    await run(device);
  },
});

const waitForChart = ({ page }) => page.locator('svg path').last().waitFor();

const scrollToTabs = ({ page }) =>
  page
    .getByRole('tab', { name: REPORT_TAB_NAMES.items })
    .evaluate(element => element.scrollIntoView());

/** Captures each tab, then returns to the top for the scene's own picture. */
const captureTabs = async device => {
  for (const [name, label] of Object.entries(REPORT_TAB_NAMES)) {
    await device.page.getByRole('tab', { name: label }).click();
    await device.page
      .getByRole('progressbar', { name: 'Loading' })
      .first()
      .waitFor({ state: 'hidden' });
    await scrollToTabs(device);
    await device.capture(name);
  }
  await device.page.getByRole('tab', { name: REPORT_TAB_NAMES.items }).click();
  await device.page.getByText('Margin', { exact: true }).scrollIntoViewIfNeeded();
  await device.page.getByText('Sales', { exact: true }).scrollIntoViewIfNeeded();
};

const arrangeYear = context =>
  generateSalesHistory(context, {
    random: createRandom(1),
    endDate: getBusinessDate(Date.now()),
    dayCount: 365,
    dailyBillCount: 3,
  });

const arrangeDay = async context => {
  const { batchId } = await addTestStock(context, { purchaseRatePaise: 7800, quantity: 50 });
  await sellBatches(context, [{ batchId, quantity: 2 }]);
  await sellBatches(context, [{ batchId, quantity: 1 }], { paymentMode: 'upi' });
};

export const scenes = [
  createScene('demo', 'owner', RouteName.REPORTS, async device => {
    await waitForChart(device);
    await captureTabs(device);
  }),
  createScene('today', 'owner', RouteName.REPORTS, async device => {
    await device.press('Today');
    await device.waitForText('Hourly sales');
    await waitForChart(device);
  }),
  createScene('custom', 'owner', RouteName.REPORTS, async ({ press, waitForText }) => {
    await press('Custom');
    await waitForText('Choose the dates');
  }),
  createScene('all-items', 'owner', RouteName.REPORTS, async ({ press, waitForRoute }) => {
    await press('Best sellers');
    await press('See all');
    await waitForRoute(RouteName.REPORT_LIST);
  }),
  createScene(
    'year',
    'emptyStore',
    RouteName.REPORTS,
    async device => {
      await device.press('Financial year');
      await waitForChart(device);
      await captureTabs(device);
    },
    { arrange: arrangeYear }
  ),
  createScene(
    'one-day',
    'emptyStore',
    RouteName.REPORTS,
    async device => {
      await waitForChart(device);
      await captureTabs(device);
    },
    { arrange: arrangeDay }
  ),
  createScene('empty', 'emptyStore', RouteName.REPORTS, async device => {
    await device.waitForText('No sales on these dates');
    await captureTabs(device);
  }),
  createScene('staff', 'staff', RouteName.REPORTS, ({ waitForText }) =>
    waitForText('Only for the owner')
  ),

  createScene('dashboard', 'owner', RouteName.DASHBOARD, async device => {
    await device.waitForText('Share of sales');
    await device.fill('Find a medicine in any store', 'am');
    await device.waitForText('Expires');
    await device.capture('search');
    await device.fill('Find a medicine in any store', 'zzz');
    await device.waitForText('No store has it');
    await device.capture('no-results');
    await device.fill('Find a medicine in any store', '');
    await device.waitForText('Share of sales');
  }),
  createScene('dashboard-offline', 'owner', RouteName.DASHBOARD, async device => {
    await device.waitForText('Share of sales');
    await device.controls.update({ isOnline: false });
    await device.waitForText('Last updated');
  }),
  createScene('dashboard-empty', 'emptyStore', RouteName.DASHBOARD, ({ waitForText }) =>
    waitForText('This store')
  ),

  createScene('day-end', 'owner', RouteName.DAY_END, async ({ press, capture, waitForText }) => {
    await press('Yesterday');
    await press('Whole store');
    await waitForText('₹20 short');
    await capture('store');
    await press('Sunita Yadav');
    await waitForText('Day closed');
    await capture('closed');
    await press('Today');
    await press('Mine');
    await waitForText('Tea and snacks');
  }),
  createScene('day-end-count', 'staff', RouteName.DAY_END, async ({ press, fill, waitForText }) => {
    await press('Count the cash');
    await fill('Counted cash', '3000');
    await waitForText('Close the day');
  }),
  createScene('day-end-empty', 'emptyStore', RouteName.DAY_END, async device => {
    await device.press('Add payout');
    await device.press('Save payout');
    await device.waitForText('Fill this in');
    await device.capture('payout');
    await device.press('Close');
  }),

  createScene('activity', 'owner', RouteName.ACTIVITY, ({ waitForText }) =>
    waitForText('MRP changed')
  ),
  createScene('activity-empty', 'emptyStore', RouteName.ACTIVITY, ({ waitForText }) =>
    waitForText('Nothing to review')
  ),
];
