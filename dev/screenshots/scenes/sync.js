import { runWrite } from '../../../src/database/changes';
import { createId } from '../../../src/domain/ids';
import { RouteName } from '../../../src/navigation/routeNames';
import { addTestStock } from '../../../test/support/stockFixtures';

const SYNC_URL_PATTERN = /\/sync\?/;

/** Takes 16 tablets out of a batch of 10, as two offline devices together can. */
const arrangeShortfall = async context => {
  const { batchId } = await addTestStock(context, { batchNo: 'PC2417', unitsPerPack: 15 });
  await runWrite(context, write => {
    const adjustment = { id: createId(), batchId, kind: 'write_off', quantity: 16, ...write.stamp };
    const movement = { batchId, quantityDelta: -16, kind: 'write_off', sourceId: adjustment.id };
    return write.commit('stock.adjust', {
      stockAdjustments: [adjustment],
      stockMovements: [write.createMovement(movement)],
    });
  });
};

const saveBill = async ({ navigate, fill, press, waitForText }) => {
  await navigate(RouteName.NEW_BILL);
  await fill('Name, batch or maker', 'parac');
  await press(/^Paracetamol 650 Tablet,/);
  await press(/^Save bill/);
  await waitForText('Bill saved');
};

const refuseEveryChange = page =>
  page.route(SYNC_URL_PATTERN, route => {
    const changes = route.request().postDataJSON()?.changes;
    const results = changes?.map(({ id }) => ({
      id,
      status: 'refused',
      code: 'unsupported_change',
    }));
    return results ? route.fulfill({ json: { results } }) : route.continue();
  });

const openSync = async ({ navigate, waitForText }, expectedText) => {
  await navigate(RouteName.SYNC);
  await waitForText(expectedText);
};

export const scenes = [
  { name: 'synced', start: 'emptyStore', run: device => openSync(device, 'Everything is synced') },
  {
    name: 'offline',
    start: 'emptyStore',
    controls: { isOnline: false },
    arrange: addTestStock,
    async run(device) {
      await saveBill(device);
      await saveBill(device);
      await openSync(device, 'Waiting to be sent');
    },
  },
  {
    name: 'refused',
    start: 'emptyStore',
    arrange: addTestStock,
    async run(device) {
      await refuseEveryChange(device.page);
      await saveBill(device);
      await openSync(device, 'Not accepted');
    },
  },
  {
    name: 'shortfall',
    start: 'emptyStore',
    arrange: arrangeShortfall,
    async run({ press, waitForText, capture }) {
      await waitForText('sold beyond its stock');
      await capture('home');
      await press('Review');
      await waitForText('Sold beyond stock');
    },
  },
  {
    name: 'first-download',
    start: 'owner',
    async run({ page, controls, waitForText, capture }) {
      // An unanswered pull keeps the download on screen.
      await page.route(SYNC_URL_PATTERN, () => {});
      await page.evaluate(() => {
        const { reduxStore } = window.preview.runtime;
        const payload = reduxStore.getState().session.stores.at(-1).id;
        reduxStore.dispatch({ type: 'session/storeSelected', payload });
      });
      await waitForText('Setting up');
      await capture('running');
      await controls.update({ isOnline: false });
      await waitForText('Download paused');
    },
  },
];
