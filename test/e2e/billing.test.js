import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signUpOwner } from '../../dev/headless/accounts';
import { arrangeStore } from '../../dev/headless/headlessDevice';
import { RouteName } from '../../src/navigation/routeNames';
import { addTestStock } from '../support/stockFixtures';
import { setUpBrowser } from './setUpBrowser';

const browser = setUpBrowser();

test('a bill made in the preview appears in a second browser profile', async () => {
  const account = await signUpOwner(browser.server.url);
  await arrangeStore(browser.server.url, account, context =>
    addTestStock(context, { name: 'Iodine', mrpPaise: 11200 })
  );
  const counter = await browser.openDevice({ account });
  const office = await browser.openDevice({ account });
  await office.waitForRoute(RouteName.HOME);
  await office.press('Bills');
  await office.waitForText('No bills yet');

  await counter.press('New Bill');
  await counter.page.getByRole('searchbox').pressSequentially('iod');
  await counter.press(/^Iodine/);
  await counter.press('Save bill ₹112');
  await counter.waitForText('Bill saved');

  await office.waitForText(/-000001/);
  await office.waitForText('₹112');
  assert.deepEqual([...counter.errors, ...office.errors], []);
});
