import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signUpOwner } from '../../dev/headless/accounts';
import { arrangeStore } from '../../dev/headless/headlessDevice';
import { RouteName } from '../../src/navigation/routeNames';
import { sellBatches } from '../support/billing';
import { addTestStock } from '../support/stockFixtures';
import { setUpBrowser } from './setUpBrowser';

const browser = setUpBrowser();

test("Reports loads the chart library and draws the day's bar to scale", async () => {
  const owner = await signUpOwner(browser.server.url);
  await arrangeStore(browser.server.url, owner, async context => {
    const { batchId } = await addTestStock(context, { mrpPaise: 36000 });
    await sellBatches(context, [{ batchId }]);
  });
  const device = await browser.openDevice({ account: owner });
  await device.waitForRoute(RouteName.HOME);

  await device.navigate(RouteName.REPORTS);

  const bar = device.page.locator('svg path').first();
  const barBox = await bar.boundingBox();
  const plotBox = await bar.locator('xpath=ancestor::*[name()="svg"]').boundingBox();
  // The axis ends at ₹400.
  assert.equal((barBox.height / plotBox.height).toFixed(1), '0.9');
  assert.deepEqual(device.errors, []);
});
