import { act, screen, waitFor } from '@testing-library/react-native';

import { createScanResult } from '../../dev/standIns/scanResults';
import { findMedicineByBarcode } from '../../src/database/barcodes';
import { updateBatch } from '../../src/database/stockAdjustments';
import { RouteName } from '../../src/navigation/routeNames';
import { REPEAT_TIMEOUT_MS } from '../../src/scanning/repeatFilter';
import { addItemToBill, getSaveButton, pressButton, searchItems } from '../support/billingActions';
import { renderOwnerApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock } from '../support/stockFixtures';

const server = setUpTestServer();
const EAN = '8901234567890';
const EXPIRED_MESSAGE = 'This batch of Feveron 650 has expired and cannot be sold.';
const FRESH_BATCH = { batchNo: 'FV2017', expiry: '2040-02-29', mrpPaise: 3300 };
const EXPIRED_BATCH = { batchNo: 'FV1999', expiry: '2020-01-31', mrpPaise: 3000 };
const HIGHER_PRICE_BATCH = { batchNo: 'FV2666', expiry: '2041-02-28', mrpPaise: 3500 };

let app;

const renderWithBatches = async (batches, barcode = EAN) => {
  app = await renderOwnerApp(server, {
    arrange: async context => {
      const first = await addTestStock(context, { name: 'Feveron 650', barcode, ...batches[0] });
      for (const batch of batches.slice(1)) {
        await addTestStock(context, { medicineId: first.medicineId, ...batch });
      }
      return first;
    },
  });
};

const openBillScanner = async (buttonName, batches, barcode) => {
  await renderWithBatches(batches, barcode);
  await pressButton('New Bill');
  await pressButton(buttonName);
};

const showCodes = (...cameraCodes) => act(() => app.controls.update({ cameraCodes }));
const showText = (...textLines) =>
  act(() => app.controls.update({ cameraText: createScanResult(textLines) }));
const waitForFrames = durationMs =>
  act(() => new Promise(resolve => setTimeout(resolve, durationMs)));
const findDoneButton = amount =>
  screen.findByRole('button', { name: new RegExp(`^Done.*₹${amount}$`) });
const queryDoneButton = () => screen.queryByRole('button', { name: /^Done/ });

describe('a barcode in billing', () => {
  const openScanner = (batches, barcode) => openBillScanner(/^Scan barcode/, batches, barcode);

  test('is added once while it stays in view', async () => {
    await openScanner([FRESH_BATCH]);

    showCodes(EAN);
    await findDoneButton(33);
    await waitForFrames(500);

    expect(app.controls.getState().hapticSignals).toHaveLength(1);
  });

  test('is added again when it is shown again', async () => {
    await openScanner([FRESH_BATCH]);
    showCodes(EAN);
    await findDoneButton(33);

    showCodes();
    await waitForFrames(REPEAT_TIMEOUT_MS + 100);
    showCodes(EAN);

    expect(await findDoneButton(66)).toBeOnTheScreen();
  });

  test('selects the batch that it names, among the other codes on the pack', async () => {
    await openScanner([FRESH_BATCH, HIGHER_PRICE_BATCH]);

    showCodes(EAN, `(01)0${EAN}(10)FV2666`, 'https://verify.example.com/x7Kq2');

    expect(await findDoneButton(35)).toBeOnTheScreen();
  });

  test('asks for the batch when the MRPs differ', async () => {
    await openScanner([FRESH_BATCH, HIGHER_PRICE_BATCH]);

    showCodes(EAN);
    await pressButton(/^Batch FV2666/);

    expect(await findDoneButton(35)).toBeOnTheScreen();
  });

  test('can be linked to a medicine when it is unknown', async () => {
    await openScanner([FRESH_BATCH], '2000000000015');

    showCodes(EAN);
    await pressButton('Link');
    await pressButton(/^Feveron 650/);

    await findDoneButton(33);
    await app.waitForSync();
    expect((await findMedicineByBarcode(app.context.database, EAN)).name).toBe('Feveron 650');
  });
});

test('two sides of a pack add its batch to the bill despite a misread', async () => {
  await openBillScanner(/^Scan pack/, [FRESH_BATCH, HIGHER_PRICE_BATCH]);

  showText('FEVER0N 650');
  await screen.findByLabelText('Name, Feveron 650');
  showText('B.No. FV2OI7');
  await screen.findByLabelText('Batch, FV2017');
  await pressButton('Add to bill');

  expect(await findDoneButton(33)).toBeOnTheScreen();
});

describe('Add Stock', () => {
  const openScanner = async mode => {
    await renderWithBatches([FRESH_BATCH]);
    await app.navigate(RouteName.ADD_STOCK);
    await app.navigate(RouteName.SCAN_FOR_STOCK, { mode });
  };

  test('takes the batch from a code without a tap', async () => {
    await openScanner('barcode');

    showCodes(`(01)0${EAN}(17)420500(10)FV3001`);

    expect(await screen.findByDisplayValue('FV3001')).toBeOnTheScreen();
  });

  test('takes the expiry, not the manufacturing date, from a pack', async () => {
    await openScanner('pack');

    showText('B.No. CS118A', 'MFG. 03/2038', 'EXP. 02/2040');
    await pressButton('Use details');

    expect(await screen.findByDisplayValue('02/40')).toBeOnTheScreen();
  });
});

describe('an expired batch is refused', () => {
  test('by search', async () => {
    await renderWithBatches([EXPIRED_BATCH]);
    await pressButton('New Bill');

    await searchItems('Feveron');
    await pressButton(/^Feveron 650,.*Expired$/);

    expect(await screen.findByText(/has expired and cannot be sold/)).toBeOnTheScreen();
  });

  test.each([
    ['a plain barcode', EAN, [EXPIRED_BATCH]],
    [
      'a code that names it while another batch is sellable',
      `(01)0${EAN}(10)FV1999`,
      [FRESH_BATCH, EXPIRED_BATCH],
    ],
  ])('by %s', async (description, payload, batches) => {
    await openBillScanner(/^Scan barcode/, batches);

    showCodes(payload);

    expect(await screen.findByText(EXPIRED_MESSAGE)).toBeOnTheScreen();
    expect(queryDoneButton()).toBeNull();
  });

  test('by pack scan', async () => {
    await openBillScanner(/^Scan pack/, [FRESH_BATCH, EXPIRED_BATCH]);

    showText('B.No. FV1999', 'EXP. 01/2020');
    await pressButton('Add to bill');

    expect(await screen.findByText(EXPIRED_MESSAGE)).toBeOnTheScreen();
    expect(queryDoneButton()).toBeNull();
  });

  test('by batch change', async () => {
    await renderWithBatches([FRESH_BATCH, EXPIRED_BATCH]);
    await pressButton('New Bill');
    await addItemToBill('Feveron 650');

    await pressButton(/batch/i);

    await screen.findByText('Batch FV1999');
    expect(screen.queryByRole('button', { name: /^Batch FV1999/ })).toBeNull();
  });

  test('in a resumed held bill', async () => {
    await renderWithBatches([FRESH_BATCH]);
    await pressButton('New Bill');
    await addItemToBill('Feveron 650');
    await pressButton('Hold');
    await act(() =>
      updateBatch(app.context, { batchId: app.arranged.batchId, expiry: '2020-01-31' })
    );

    await pressButton('Held (1)');
    await pressButton(/^Walk-in, Feveron/);

    await waitFor(() => expect(getSaveButton()).toBeDisabled());
  });
});
