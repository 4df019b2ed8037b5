import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadDemo } from '../../dev/demo';
import { RouteName } from '../../src/navigation/routeNames';
import { setUpBrowser } from './setUpBrowser';

const browser = setUpBrowser();

test('the demo pharmacy loads and opens in the preview without errors', async () => {
  const demo = await loadDemo(browser.server.url);
  const device = await browser.openDevice({ account: demo.owner });

  await device.waitForRoute(RouteName.HOME);
  await device.waitForSync();

  assert.deepEqual([...demo.errors, ...device.errors], []);
});
