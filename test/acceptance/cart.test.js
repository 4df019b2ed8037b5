import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { getRuntime } from '../../src/App';
import { saveBill } from '../../src/database/billSaving';
import { updateBatch } from '../../src/database/stockAdjustments';
import * as cartReview from '../../src/domain/cartReview';
import { RouteName } from '../../src/navigation/routeNames';
import * as batchText from '../../src/screens/shared/batchText';
import { sellBatches } from '../support/billing';
import {
  BILL_SEARCH_LABEL,
  addItemToBill,
  getSaveButton,
  pressButton,
  searchItems,
} from '../support/billingActions';
import { findUnlabelledControls } from '../support/findUnlabelledControls';
import { renderOwnerApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock } from '../support/stockFixtures';

const server = setUpTestServer();
const BARCODE = '2000000000015';

let app;

const findLine = name => screen.findByRole('button', { name: `Remove ${name}` });
const queryLine = name => screen.queryByRole('button', { name: `Remove ${name}` });
const enterText = async text => {
  await searchItems(text);
  fireEvent(screen.getByLabelText(BILL_SEARCH_LABEL), 'submitEditing');
};

// New Bill is open with one Iodine at ₹112.
beforeEach(async () => {
  app = await renderOwnerApp(server, {
    arrange: async context => ({
      iodine: await addTestStock(context, { name: 'Iodine' }),
      bandage: await addTestStock(context, { name: 'Bandage', barcode: BARCODE, quantity: 3 }),
    }),
  });
  await pressButton('New Bill');
  await addItemToBill('Iodine');
});

afterEach(() => jest.restoreAllMocks());

test('every control has a role and a label', () => {
  expect(findUnlabelledControls(screen.root)).toEqual([]);
});

test('the tax summary gives way to the keyboard', () => {
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } }));
  const taxSummary = screen.queryByText(/^Taxable/);
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

  expect(taxSummary).toBeNull();
  expect(screen.getByText(/^Taxable/)).toBeOnTheScreen();
});

test('Undo restores a removed line', async () => {
  await pressButton('Remove Iodine');
  await pressButton('Undo');

  expect(await findLine('Iodine')).toBeOnTheScreen();
});

test('the open cart survives a restart', async () => {
  await app.restart();
  await pressButton('New Bill');

  expect(await findLine('Iodine')).toBeOnTheScreen();
});

test('a cart that was saved just before the app stopped is cleared', async () => {
  const { carts } = getRuntime(app.services).reduxStore.getState();

  await act(() => saveBill(app.context, carts[app.context.storeId].open));

  await waitFor(() => expect(queryLine('Iodine')).toBeNull());
});

test('Enter adds the item of a barcode from a keyboard scanner', async () => {
  await enterText(BARCODE);

  expect(await findLine('Bandage')).toBeOnTheScreen();
});

test('Enter adds the first match of a name', async () => {
  await enterText('band');

  expect(await findLine('Bandage')).toBeOnTheScreen();
});

test('a search without a match notes a shortage', async () => {
  await searchItems('Zincovit');
  await pressButton(/^Note a shortage/);
  await screen.findByText('Zincovit noted for the next order');

  expect(await app.context.database.all('SELECT name FROM shortages')).toEqual([
    { name: 'Zincovit' },
  ]);
});

test('a missing item is added to stock and joins the open cart', async () => {
  await searchItems('Zincovit');
  await pressButton('Add “Zincovit” to stock');

  const values = {
    'Batch number': 'Z1',
    Expiry: '12/39',
    MRP: '88',
    'Tablets per strip': '10',
    Quantity: '5',
  };
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  await pressButton('Save and add to bill');

  expect(await screen.findByRole('button', { name: 'Save bill ₹200' })).toBeOnTheScreen();
});

test('repeating a bill holds the open cart and names what is short', async () => {
  const billId = await act(() =>
    sellBatches(app.context, [{ ...app.arranged.bandage, quantity: 2 }])
  );

  await app.navigate(RouteName.NEW_BILL, { repeatBillId: billId });

  expect(await findLine('Bandage')).toBeOnTheScreen();
  expect(screen.getByText('Not enough in stock')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Held (1)' })).toBeOnTheScreen();
});

describe('a resumed bill', () => {
  const holdAndResume = async batchChanges => {
    await pressButton('Hold');
    await act(() =>
      updateBatch(app.context, { batchId: app.arranged.iodine.batchId, ...batchChanges })
    );
    await pressButton('Held (1)');
    await pressButton(/^Walk-in, Iodine/);
  };

  test('cannot be saved once its batch has expired', async () => {
    await holdAndResume({ expiry: '2020-01-31' });

    expect(await screen.findByText('This batch has expired')).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  test('takes a changed price only after a tap', async () => {
    await holdAndResume({ mrpPaise: 12000 });
    await screen.findByText('The MRP is now ₹120');

    await pressButton('Update this item');

    expect(await screen.findByRole('button', { name: 'Save bill ₹120' })).toBeEnabled();
  });
});

describe('rendering', () => {
  // `describeBatch` runs only while a cart line renders, and `reviewCart` while the totals render.
  const spyOnRenders = async () => {
    await addItemToBill('Bandage');
    await app.waitForSync();
    return {
      lineSpy: jest.spyOn(batchText, 'describeBatch'),
      totalsSpy: jest.spyOn(cartReview, 'reviewCart'),
    };
  };

  test('a keystroke renders no cart line and no totals', async () => {
    const { lineSpy, totalsSpy } = await spyOnRenders();

    await searchItems('i');
    await searchItems('io');
    await screen.findByText('Add “io” to stock');

    expect(lineSpy).not.toHaveBeenCalled();
    expect(totalsSpy).not.toHaveBeenCalled();
  });

  test('a quantity change renders no other line', async () => {
    const { lineSpy } = await spyOnRenders();

    await pressButton('Increase Quantity of Iodine');
    await screen.findByRole('button', { name: 'Save bill ₹336' });

    expect(new Set(lineSpy.mock.calls.map(([line]) => line.name))).toEqual(new Set(['Iodine']));
  });
});
