import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { addDays, getBusinessDate, getStartOfDate } from '../../src/domain/dates';
import { RouteName } from '../../src/navigation/routeNames';
import { createPickedFile, joinLines } from '../support/importFiles';

import { setUpBrowser } from './setUpBrowser';
import {
  addCartItem,
  closeDay,
  openMenuItem,
  returnToTabs,
  signUp,
  waitForFigures,
} from './userFlows';

const MAX_TEST_DURATION_MS = 5 * 60 * 1000;

// At 5% GST, a pack of Dolora has a margin of ₹10, and a bottle of Cofril has one of ₹30.
const STOCK_FILE = createPickedFile(
  'Stock.csv',
  joinLines(
    'Item,Pack,Batch,Expiry,Qty,MRP,Purchase Rate,GST %,Reorder Level',
    'Dolora 650 Tablet,15 S,DL4417,12/68,20,42,30,5,5',
    'Cofril Syrup,100 ML,CS118A,12/68,6,105,70,5,5'
  )
);

// A margin of ₹50 a pack.
const PURCHASE_CELLS = { Batch: 'PN1140', Expiry: '1268', Qty: '10', Rate: '150', MRP: '210' };

const browser = setUpBrowser();

/** The figures are those of one business date, and devices take their time from the server. */
const waitForImminentMidnight = async () => {
  const remainingMs = getStartOfDate(addDays(getBusinessDate(Date.now()), 1)) - Date.now();
  if (remainingMs < MAX_TEST_DURATION_MS) {
    await sleep(remainingMs);
  }
};

const createStore = async ({ owner }) => {
  await signUp(owner, { name: 'Kavita Deshmukh', login: 'kavita@example.com' });
  await owner.fill('Store name', 'Deshmukh Medicals');
  await owner.fill('GSTIN', '27ABCDE1234F1Z0');
  await owner.fill('Drug licence number', 'MH-PZ1-482913');
  await owner.fill('Address', 'Shop 4, Laxmi Road, Pune 411030');
  await owner.press('Create store');

  await waitForFigures(owner, { "Today's sales": '₹0' });
};

const importStock = async ({ owner }) => {
  await owner.controls.update({ nextPickedFile: STOCK_FILE });
  await owner.press('Import from your old software');
  await owner.press('Choose file');
  await owner.press('See the preview');
  await waitForFigures(owner, { 'New medicines': '2', 'Stock at MRP': '₹1,470' });
  await owner.press('Import 2 rows');

  await owner.waitForText('Your stock is in');
  await owner.press('Done');
  await owner.waitForText('20 strips');
};

const enterPurchase = async ({ owner }) => {
  await openMenuItem(owner, 'Purchases');
  await owner.press('Add purchase');
  await owner.press(/^Distributor/);
  await owner.fill('Name, area or phone', 'Lotus Distributors');
  await owner.press('Add “Lotus Distributors”');
  await owner.press('Save distributor');
  await owner.fill('Bill number', 'LD/4471');
  await owner.press('Add a line');
  await owner.fill('Name, batch or maker', 'Pantorin 40 Tablet');
  await owner.press(/Pantorin 40 Tablet/);
  for (const [label, text] of Object.entries({ ...PURCHASE_CELLS, 'Pack of': '1', 'GST %': '5' })) {
    await owner.fill(`${label}, Pantorin 40 Tablet`, text);
  }
  await owner.press(/^Confirm 1 line/);

  await owner.waitForRoute(RouteName.PURCHASES);
  await openMenuItem(owner, 'Distributors');
  await waitForFigures(owner, { 'You owe in all': '₹1,575' });
};

const billOffline = async ({ owner }) => {
  await returnToTabs(owner);
  await owner.press('Home');
  await owner.waitForSync();
  await owner.controls.update({ isOnline: false });

  await owner.press('New Bill');
  await addCartItem(owner, 'Dolora 650 Tablet', 2);
  await owner.press('Save bill ₹84');
  await owner.waitForText('₹84 received in cash');

  await owner.press('New Bill');
  await addCartItem(owner, 'Cofril Syrup 100 ML', 2);
  await owner.press('UPI');
  await owner.press('Save bill ₹210');
  await owner.waitForText('₹210 received by UPI');

  await owner.press('New Bill');
  await addCartItem(owner, 'Pantorin 40 Tablet', 3);
  await owner.press('Add customer');
  await owner.fill('Customer name or phone', 'Asha Verma');
  await owner.press('New customer');
  await owner.press('Save customer');
  await owner.press('Part / split');
  await owner.fill('Cash received', '200');
  await owner.press('Done');
  await owner.press('Save bill ₹630');
  await owner.waitForText('₹430 added to dues');

  await returnToTabs(owner);
  await waitForFigures(owner, { "Today's sales": '₹924' });
  await owner.waitForText('Offline · 4 to send');
};

const reconnect = async ({ owner }) => {
  await owner.controls.update({ isOnline: true });

  await owner.waitForSync();
  await owner.waitForText('Synced');
};

const takeReturn = async ({ owner }) => {
  await owner.press(/^Asha Verma/);
  await owner.press('More actions');
  await owner.press('Return items');
  await owner.press('Increase Quantity of Pantorin 40 Tablet to return');
  await owner.press(/^Save return/);

  await owner.waitForText('₹210 taken off dues');
};

const collectPayment = async ({ owner }) => {
  await returnToTabs(owner);
  await owner.press('Customers');
  await waitForFigures(owner, { 'Total outstanding': '₹220' });
  await owner.press(/^Asha Verma/);
  await owner.press('Record payment');
  await owner.fill('Amount received', '120');
  await owner.press(/^Save payment/);

  await waitForFigures(owner, { Dues: '₹100' });
};

const sendOrder = async ({ owner }) => {
  await openMenuItem(owner, 'Orders');
  await owner.waitForText('1 item needs ordering');
  await owner.press('Generate');
  await owner.press(/^Unassigned/);
  await owner.press(/^Distributor/);
  await owner.press(/^Lotus Distributors/);
  await owner.press('Send on WhatsApp');

  await owner.waitForText('Mark received');
  const { openedUrls } = await owner.controls.getState();
  assert.match(decodeURIComponent(openedUrls.at(-1)), /Cofril Syrup.* 6\b/);
};

const closeOwnerDay = async ({ owner }) => {
  await openMenuItem(owner, 'Day-end');
  await owner.press('Add payout');
  await owner.fill('Amount', '50');
  await owner.fill('What for', 'Tea');
  await owner.press('Save payout');
  await waitForFigures(owner, {
    'Takings · Kavita Deshmukh': '₹614',
    'Cash from bills': '₹284',
    'Dues collected in cash': '₹120',
    'Expected cash': '₹354',
  });
  await closeDay(owner, { openingCash: '1000', countedCash: '1354' });

  await owner.waitForText('Day closed · Cash matches');
};

const readReport = async ({ owner }) => {
  await openMenuItem(owner, 'Reports');

  await waitForFigures(owner, { Sales: '₹714', Margin: '₹180' });
  await owner.waitForText('Returns of ₹210 are taken off.');
};

const inviteStaff = async ({ owner, staff }) => {
  await openMenuItem(owner, 'Settings');
  await owner.press(/^Staff/);
  await owner.press('Invite staff');
  await owner.press('Make invite code');
  const inviteCode = await owner.page.getByText(/^\w{4}-\w{4}$/).textContent();
  await owner.press('Close');
  await signUp(staff, { name: 'Imran Shaikh', login: 'imran@example.com', inviteCode });

  await staff.waitForText('Deshmukh Medicals');
  await staff.waitForSync();
};

const billAsStaff = async ({ staff }) => {
  await staff.press('New Bill');
  await staff.fill('Name, batch or maker', 'dol');
  await staff.waitForText('18 strips');
  await staff.press(/^Dolora 650 Tablet/);
  await staff.press('Save bill ₹42');

  await staff.waitForText('₹42 received in cash');
};

const closeStaffDay = async ({ staff }) => {
  await openMenuItem(staff, 'Day-end');
  await waitForFigures(staff, { 'Takings · Imran Shaikh': '₹42', 'Expected cash': '₹42' });
  await closeDay(staff, { openingCash: '500', countedCash: '540' });

  await staff.waitForText('Day closed · ₹2 short');
  await staff.waitForSync();
};

const reviewStoreDay = async ({ owner }) => {
  await openMenuItem(owner, 'Day-end');
  await owner.press('Whole store');
  await owner.waitForText('₹2 short');
  await returnToTabs(owner);
  await owner.press('Home');

  await waitForFigures(owner, { "Today's sales": '₹756' });
};

const WORKING_DAY_STEPS = {
  'a new owner signs up and creates a store': createStore,
  'the owner imports the stock from a file': importStock,
  'a typed purchase is owed to its supplier': enterPurchase,
  'three bills are saved offline': billOffline,
  'the bills are sent on reconnection': reconnect,
  'a return lowers the dues': takeReturn,
  'a payment lowers the dues': collectPayment,
  'the low medicine is ordered on WhatsApp': sendOrder,
  'the counted cash matches at day-end': closeOwnerDay,
  'the report has the sales and the margin after the return': readReport,
  'an invited staff member joins the store': inviteStaff,
  'the staff member bills from the remaining stock': billAsStaff,
  'the staff member closes a short day': closeStaffDay,
  'the owner sees the day of the whole store': reviewStoreDay,
};

test('a new store works through a whole day', async testContext => {
  await waitForImminentMidnight();
  const devices = { owner: await browser.openDevice(), staff: await browser.openDevice() };

  for (const [name, runStep] of Object.entries(WORKING_DAY_STEPS)) {
    await runStep(devices).catch(cause => {
      throw new Error(`Step "${name}" failed: ${cause.stack}`);
    });
    assert.deepEqual([...devices.owner.errors, ...devices.staff.errors], [], name);
    testContext.diagnostic(name);
  }
});
