import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signUpOwner } from '../../dev/headless/accounts';
import { arrangeStore } from '../../dev/headless/headlessDevice';
import { RouteName } from '../../src/navigation/routeNames';
import { createParsedBill, createParsedLine } from '../../src/parsing/parsedBill';
import { addTestSupplier } from '../support/purchaseFixtures';

import { setUpBrowser } from './setUpBrowser';

const browser = setUpBrowser();

const openEditor = async params => {
  const account = await signUpOwner(browser.server.url);
  const supplierId = await arrangeStore(browser.server.url, account, addTestSupplier);
  const device = await browser.openDevice({ account });
  await device.waitForRoute(RouteName.HOME);
  await device.navigate(RouteName.PURCHASE_EDITOR, { supplierId, ...params });
  return device;
};

test('a purchase line is typed from the keyboard alone, cell after cell', async () => {
  const device = await openEditor();
  const { keyboard } = device.page;
  await device.press('Add a line');
  await device.fill('Name, batch or maker', 'Dolo 650 Tablet');
  await device.press(/Dolo 650 Tablet/);
  await device.page.locator('[aria-label^="Batch, Dolo"]:focus').waitFor();

  for (const text of ['d4417', '1299', '10+1', '20', '33.6', '15', '5', '', '10']) {
    // react-native-web selects a focused input's text in a timer, which would replace early keys.
    await device.page.evaluate(() => new Promise(resolve => setTimeout(resolve)));
    await keyboard.type(text);
    await keyboard.press('Enter');
  }

  await device.waitForText('₹189');
  await device.page.getByRole('searchbox').waitFor();
  assert.equal(await device.page.getByLabel('Free, Dolo').inputValue(), '1');
  assert.deepEqual(device.errors, []);
});

test('Confirm scrolls a long bill to its one uncertain line', async () => {
  const lines = Array.from({ length: 60 }, (value, index) =>
    createParsedLine({
      name: `Item ${index}`,
      batchNo: 'A1',
      expiry: index === 55 ? '2020-01-31' : '2099-12-31',
      quantity: 1,
      ratePaise: 100,
      mrpPaise: 200,
      gstRate: 5,
    })
  );
  const billFields = { supplierName: 'Lotus Distributors', invoiceNo: '1', lines };
  const parsedBill = createParsedBill({ ...billFields, invoiceDate: '2026-01-05' });
  const device = await openEditor({ parsedBill });

  await device.press(/^Confirm 60 lines/);

  await device.page.waitForFunction(() => {
    const input = document.querySelector('[aria-label="Expiry, Item 55"]');
    const top = input?.getBoundingClientRect().top;
    return top > 0 && top < window.innerHeight / 2;
  });
  assert.deepEqual(device.errors, []);
});
