import { updateStoreProfile } from '../../../src/database/storeProfile';
import { RouteName } from '../../../src/navigation/routeNames';

const SEND_BUTTON = /^Send \d files/;

const openExports = async ({ navigate, waitForText }, expectedText = /Sales · /) => {
  await navigate(RouteName.EXPORTS);
  await waitForText(expectedText);
};

const reportGaps = page =>
  page.route(/exports\/summary/, async route => {
    const summary = await (await route.fetch()).json();
    const unsyncedDevices = [{ name: 'Redmi Note 13 (A2)', lastSyncedDate: '2026-12-29' }];
    await route.fulfill({ json: { ...summary, unsyncedDevices, missingHsnCount: 3 } });
  });

export const scenes = [
  {
    name: 'month',
    start: 'owner',
    async run(device) {
      await openExports(device);
      await device.capture('previous');
      await device.press('Later period');
      await device.waitForText(/Sales · /);
    },
  },
  {
    name: 'progress',
    start: 'owner',
    async run(device) {
      // An unanswered request keeps the progress on screen.
      await device.page.route(/exports\/purchase-register/, () => {});
      await openExports(device);
      await device.press(SEND_BUTTON);
      await device.waitForText('3 of 4');
    },
  },
  {
    name: 'failed',
    start: 'emptyStore',
    async run(device) {
      await device.page.route(/exports\/gstr1/, route => route.fulfill({ status: 500 }));
      await openExports(device);
      await device.press(SEND_BUTTON);
      await device.waitForText('Nothing was shared');
    },
  },
  {
    name: 'incomplete',
    start: 'owner',
    async run(device) {
      await reportGaps(device.page);
      await openExports(device);
      await device.capture('warnings');
      await device.press(SEND_BUTTON);
      await device.waitForText('Share anyway');
    },
  },
  {
    name: 'offline',
    start: 'emptyStore',
    controls: { isOnline: false },
    run: device => openExports(device, 'You are offline'),
  },
  {
    name: 'composition',
    start: 'emptyStore',
    arrange: context => updateStoreProfile(context, { gstScheme: 'composition' }),
    run: openExports,
  },
];
