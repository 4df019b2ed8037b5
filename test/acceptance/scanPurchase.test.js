import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getFileDataUri } from '../../src/database/files';
import { pressButton } from '../support/billingActions';
import { findUnlabelledControls } from '../support/findUnlabelledControls';
import { renderOwnerApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

const openScanner = async controls => {
  const app = await renderOwnerApp(server, { controls });
  await pressButton('Scan Bill');
  return app;
};

const confirmSampleBill = async () => {
  await pressButton('Take a photo of the page');
  await pressButton('Check 3 lines');
  await screen.findByText(/8 × 118.10 is not the printed 354.30. Is it 3\?/);
  fireEvent.changeText(screen.getByLabelText('Qty, Pantoprazole 40 Tablet'), '3');
  fireEvent.changeText(screen.getByLabelText('Batch, Pantoprazole 40 Tablet'), 'PN1141');
  await pressButton(/^Distributor/);
  await pressButton(/^Add “LOTUS DISTRIBUTORS”/);
  await pressButton('Save distributor');
  await pressButton('Confirm 3 lines');
};

const waitForPurchase = ({ context }) =>
  waitFor(async () => {
    const purchase = await context.database.get('SELECT * FROM purchases');
    expect(purchase).not.toBeNull();
    return purchase;
  });

test('check 7: a scanned bill with one edited line adds batches with the edited values', async () => {
  const app = await openScanner();

  await confirmSampleBill();

  await waitForPurchase(app);
  expect(
    await app.context.database.all(
      'SELECT batchNo, expiry, mrpPaise, quantity FROM batches ORDER BY batchNo'
    )
  ).toEqual([
    { batchNo: 'AM2611', expiry: '2031-03-31', mrpPaise: 2545, quantity: 11 * 15 },
    { batchNo: 'FW1300', expiry: '2030-10-31', mrpPaise: 57300, quantity: 1 },
    { batchNo: 'PN1141', expiry: '2031-02-28', mrpPaise: 15500, quantity: 3 * 15 },
  ]);
});

test('the purchase keeps the photo', async () => {
  const app = await openScanner();

  await confirmSampleBill();

  const { photoFileIds } = await waitForPurchase(app);
  expect(await getFileDataUri(app.context.database, photoFileIds[0])).toMatch(/^data:image\//);
});

test('the lines of several pages are counted together', async () => {
  await openScanner();

  await pressButton('Take a photo of the page');
  await screen.findByText('Page 1');
  await pressButton('Take a photo of the page');

  expect(await screen.findByRole('button', { name: 'Check 6 lines' })).toBeOnTheScreen();
  expect(findUnlabelledControls(screen.root)).toEqual([]);
});

test('an unreadable photo says so and keeps the earlier pages', async () => {
  const app = await openScanner();
  await pressButton('Take a photo of the page');
  await screen.findByText('Page 1');

  act(() => app.controls.update({ photoText: { lines: [] } }));
  await pressButton('Take a photo of the page');

  expect(await screen.findByText("Couldn't read — enter manually")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check 3 lines' })).toBeOnTheScreen();
});

describe('with the camera blocked', () => {
  test('the screen links to system settings', async () => {
    const app = await openScanner({ cameraPermission: 'blocked' });

    await screen.findByText('Scanning needs the camera');
    await pressButton(/^Open settings/i);

    expect(app.controls.getState().settingsOpenCount).toBe(1);
  });

  test('manual entry opens the editor', async () => {
    await openScanner({ cameraPermission: 'blocked' });

    await screen.findByText('Scanning needs the camera');
    await pressButton('Enter manually');

    expect(await screen.findByLabelText('Bill number')).toBeOnTheScreen();
  });
});
