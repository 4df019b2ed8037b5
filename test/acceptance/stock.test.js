import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { arrangeStore } from '../../dev/headless/headlessDevice';
import { findMedicineByBarcode, listBarcodes } from '../../src/database/barcodes';
import { listInventory } from '../../src/database/inventory';
import { saveMedicine } from '../../src/database/medicineEdits';
import { getRow } from '../../src/database/rows';
import { getStoreProfile } from '../../src/database/storeProfile';
import { addMonths, getBusinessDate, getMonthEnd } from '../../src/domain/dates';
import { RouteName } from '../../src/navigation/routeNames';
import { sellBatches } from '../support/billing';
import { addItemToBill, pressButton, saveOpenBill } from '../support/billingActions';
import { findUnlabelledControls } from '../support/findUnlabelledControls';
import { renderOwnerApp, renderStaffApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock, getBatchQuantity } from '../support/stockFixtures';

const server = setUpTestServer();
const name = 'Iodine';
const today = getBusinessDate(Date.now());

const getExpiryIn = monthCount => {
  const [year, month] = addMonths(today, monthCount).split('-').map(Number);
  return getMonthEnd(year, month);
};

const fillFields = async textsByLabel => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, text));
  }
};

const BATCH_TEXTS = { 'Batch number': 'pc2417', Expiry: '0268', MRP: '33.60', Quantity: '2' };

const listMedicines = ({ context }) => listInventory(context.database, { today, limit: 10 });

const renderWithStock = (fields, render = renderOwnerApp) =>
  render(server, { arrange: context => addTestStock(context, { name, ...fields }) });

const openInventory = app => app.navigate(RouteName.TABS, { screen: RouteName.INVENTORY });

test('check 5: billing down to the reorder level raises the low-stock count on Home', async () => {
  const app = await renderWithStock({ reorderLevel: 5, quantity: 6 });
  await screen.findByRole('button', { name: /Low stock\D+0|0\D+Low stock/ });

  await pressButton('New Bill');
  await addItemToBill(name);
  await saveOpenBill();
  await app.navigate(RouteName.TABS, { screen: RouteName.HOME });

  expect(
    await screen.findByRole('button', { name: /Low stock\D+1|1\D+Low stock/ })
  ).toBeOnTheScreen();
});

describe('Add Stock', () => {
  test('saves a new medicine in strips and loose tablets', async () => {
    const app = await renderOwnerApp(server);
    await pressButton('Add Stock');

    await fillFields({ 'Medicine name': 'Fevex 650', 'Tablets per strip': '15', ...BATCH_TEXTS });
    await fillFields({ 'Loose tablets': '4', Manufacturer: 'Arka Labs', 'Reorder level': '5' });
    expect(findUnlabelledControls(screen.root)).toEqual([]);
    await pressButton('Save stock');

    await screen.findByText('Added 2 strips + 4 of Fevex 650');
    await app.waitForSync();
    expect(await listMedicines(app)).toMatchObject([
      {
        manufacturer: 'Arka Labs',
        gstRate: 5,
        reorderLevel: 5,
        quantity: 34,
        batches: [{ batchNo: 'PC2417', expiry: '2068-02-29', mrpPaise: 3360, unitsPerPack: 15 }],
      },
    ]);
  });

  test('takes a syrup to be a bottle, without asking for a pack size', async () => {
    const app = await renderOwnerApp(server);
    await pressButton('Add Stock');

    await fillFields({ 'Medicine name': 'Cough Syrup', ...BATCH_TEXTS });
    await pressButton('Save stock');

    await screen.findByText('Added 2 bottles of Cough Syrup');
    expect(await listMedicines(app)).toMatchObject([{ unitsPerPack: 1, quantity: 2 }]);
  });

  test('adds a batch to a suggested medicine, with its last MRP', async () => {
    const app = await renderWithStock();
    await pressButton('Add Stock');

    await fillFields({ 'Medicine name': 'iod' });
    await pressButton(/^Iodine,/);
    await screen.findByRole('button', { name: 'Change' });
    await fillFields({ 'Batch number': 'B2', Expiry: '0268', Quantity: '5' });
    await pressButton('Save stock');

    await screen.findByText('Added 5 of Iodine');
    expect(await listMedicines(app)).toMatchObject([{ quantity: 15, mrpPaise: 11200 }]);
  });

  test('saves once when Save is pressed twice', async () => {
    const app = await renderWithStock();
    await app.navigate(RouteName.ADD_STOCK, { medicineId: app.arranged.medicineId });
    await screen.findByRole('button', { name: 'Change' });
    await fillFields(BATCH_TEXTS);

    const button = screen.getByRole('button', { name: 'Save stock' });
    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Added 2 of Iodine');
    expect(await listMedicines(app)).toMatchObject([{ quantity: 12 }]);
  });

  test('stays open and blank after "Save, add next"', async () => {
    await renderOwnerApp(server);
    await pressButton('Add Stock');
    await fillFields({ 'Medicine name': 'Cough Syrup', ...BATCH_TEXTS });

    await pressButton('Save, add next');

    await screen.findByText('Added 2 bottles of Cough Syrup');
    await waitFor(() => expect(screen.getByLabelText('Batch number')).toHaveDisplayValue(''));
  });

  test('asks before it saves a past expiry', async () => {
    const app = await renderOwnerApp(server);
    await pressButton('Add Stock');
    await fillFields({ 'Medicine name': 'Cough Syrup', ...BATCH_TEXTS, Expiry: '0125' });

    await pressButton('Save stock');
    await screen.findByText('Expiry 01/25 is in the past');
    expect(await listMedicines(app)).toEqual([]);
    await pressButton('Save anyway');

    await waitFor(async () =>
      expect(await listMedicines(app)).toMatchObject([{ expiredQuantity: 2 }])
    );
  });

  test('asks before it creates a duplicate medicine', async () => {
    await renderWithStock({ name: 'Cough Syrup' });
    await pressButton('Add Stock');
    await fillFields({ 'Medicine name': 'cough-syrup', ...BATCH_TEXTS });

    await pressButton('Save stock');

    expect(await screen.findByText('This medicine already exists')).toBeOnTheScreen();
  });

  test('fills in a scanned pack, and marks a doubtful field until it is edited', async () => {
    const app = await renderWithStock();
    const { medicineId } = app.arranged;
    const scannedPack = {
      medicineId,
      batchNo: 'ZN0S41',
      expiry: '2068-02-29',
      mrpPaise: 4220,
      barcode: '02000000000015',
      lowConfidenceFields: ['batchNo'],
    };
    await app.navigate(RouteName.ADD_STOCK, { scannedPack });

    await screen.findByText('Check on the pack');
    await fillFields({ 'Batch number': 'ZN0541', Quantity: '3' });
    expect(screen.queryByText('Check on the pack')).toBeNull();
    await pressButton('Save stock');

    await screen.findByText('Added 3 of Iodine');
    expect((await listMedicines(app))[0].batches[0]).toMatchObject({
      batchNo: 'ZN0541',
      mrpPaise: 4220,
    });
    expect((await findMedicineByBarcode(app.context.database, '2000000000015')).id).toBe(
      medicineId
    );
  });

  test('returns to the bill with the new item', async () => {
    const app = await renderOwnerApp(server);
    await pressButton('New Bill');
    await app.navigate(RouteName.ADD_STOCK, { name: 'Cough Syrup', isForBill: true });

    await fillFields(BATCH_TEXTS);
    await pressButton('Save and add to bill');

    expect(await screen.findByRole('button', { name: 'Remove Cough Syrup' })).toBeOnTheScreen();
  });
});

describe('Inventory', () => {
  const renderWithAlerts = controls =>
    renderOwnerApp(server, {
      controls,
      arrange: async context => {
        await addTestStock(context, { name: 'Low Item', reorderLevel: 10 });
        await addTestStock(context, { name: 'Old Item', expiry: getExpiryIn(-1) });
        await addTestStock(context, { name: 'Soon Item', expiry: getExpiryIn(1) });
      },
    });

  const expectListedNames = names =>
    waitFor(() =>
      expect(screen.queryAllByText(/ Item$/).map(text => text.props.children)).toEqual(names)
    );

  test.each([
    [/Low stock/, 'Low Item'],
    [/Expiring soon/, 'Soon Item'],
  ])("Home's count %s opens its list", async (tileName, expectedName) => {
    await renderWithAlerts();

    await pressButton(tileName);

    await expectListedNames([expectedName]);
  });

  test('filters expired stock', async () => {
    await openInventory(await renderWithAlerts());

    await pressButton('Expired 1');

    await expectListedNames(['Old Item']);
  });

  test('schedules the morning notification, whose press opens the list', async () => {
    const app = await renderWithAlerts();
    await waitFor(() => expect(app.controls.getState().scheduledNotifications).toHaveLength(7));
    const [{ body, data }] = app.controls.getState().scheduledNotifications;
    expect(body).toBe('1 low on stock · 1 expiring soon');

    await act(async () => app.controls.update({ pressedNotificationData: data }));

    await expectListedNames(['Low Item']);
  });

  test('shows the counts on Home without notification permission', async () => {
    await renderWithAlerts({ notificationsPermission: 'blocked' });

    expect(
      await screen.findByRole('button', { name: /Low stock\D+1|1\D+Low stock/ })
    ).toBeOnTheScreen();
  });

  test('saves the expiry window', async () => {
    const app = await renderWithAlerts();
    await app.navigate(RouteName.ALERT_SETTINGS);

    await pressButton('180 days');
    await pressButton('Save alerts');

    await screen.findByText('Saved');
    expect((await getStoreProfile(app.context.database)).expiryAlertDays).toBe(180);
  });

  test('moves every medicine off an old GST rate', async () => {
    const app = await renderWithAlerts();
    await app.navigate(RouteName.BULK_TAX, { filter: 'superseded' });

    await pressButton('Select all');
    await pressButton('Change 3 medicines');
    await userEvent.press((await screen.findAllByRole('button', { name: '5%' })).at(-1));
    await pressButton('Apply to 3 medicines');

    await screen.findByText('No medicine is at the old 12% or 28%.');
    await app.waitForSync();
    expect((await listMedicines(app)).map(medicine => medicine.gstRate)).toEqual([5, 5, 5]);
  });
});

describe('Medicine', () => {
  test("an edit keeps another device's edit of another field", async () => {
    const app = await renderWithStock({ barcode: 'OLD-1' });
    const { medicineId } = app.arranged;
    const readMedicine = () => getRow(app.context.database, 'medicines', medicineId);
    await app.navigate(RouteName.MEDICINE_FORM, { medicineId });
    await fillFields({ Rack: 'c-4', 'Add a barcode': 'NEW-1' });
    await pressButton('Remove barcode OLD-1');
    await saveMedicine(app.context, { id: medicineId, manufacturer: 'Arka Labs' });

    await pressButton('Save medicine');

    await screen.findByText('Saved');
    await app.waitForSync();
    expect(await readMedicine()).toMatchObject({ rack: 'C-4', manufacturer: 'Arka Labs' });
    expect(await listBarcodes(app.context.database, medicineId)).toMatchObject([{ code: 'NEW-1' }]);
  });

  test('archives after a question that names the stock', async () => {
    const app = await renderWithStock();
    await openInventory(app);
    await pressButton(/^Iodine,/);
    await screen.findByText('Next expiry');

    await pressButton('More actions');
    await pressButton('Archive');
    await screen.findByText(/You still have 10 in stock/);
    await pressButton('Archive');

    await screen.findByRole('button', { name: 'Restore' });
    expect(await listMedicines(app)).toEqual([]);
  });
});

describe('Batch', () => {
  const openBatch = async (fields, render) => {
    const app = await renderWithStock(fields, render);
    await app.navigate(RouteName.BATCH, { batchId: app.arranged.batchId });
    return app;
  };
  const readQuantity = app => getBatchQuantity(app.context.database, app.arranged.batchId);

  test('a count of 900 stands when a sale of 100 arrives while it is being entered', async () => {
    const app = await openBatch({ quantity: 1000 });
    await pressButton('Correct count');
    await fillFields({ Quantity: '900' });
    await arrangeStore(server.url, app.owner, context =>
      sellBatches(context, [{ batchId: app.arranged.batchId, quantity: 100 }])
    );
    await screen.findByText('That matches the app.');

    await pressButton('Save count');

    await screen.findByText('Stock is now 900');
    await app.waitForSync();
    expect(await readQuantity(app)).toBe(900);
  });

  test('staff write stock off with a reason', async () => {
    const app = await openBatch({}, renderStaffApp);

    await pressButton('Write off');
    await fillFields({ Quantity: '3' });
    await pressButton('Damaged');
    await pressButton('Remove from stock');

    await screen.findByText('Written off');
    await app.waitForSync();
    expect(await readQuantity(app)).toBe(7);
  });

  test('an edit shows at once', async () => {
    await openBatch();

    await pressButton('Edit batch');
    await fillFields({ MRP: '120' });
    await pressButton('Save batch');

    expect(await screen.findByText('₹120.00')).toBeOnTheScreen();
  });

  test('follows the stock after a pack size correction', async () => {
    await openBatch({ unitsPerPack: 10, quantity: 50 });

    await pressButton('More actions');
    await pressButton('Correct pack size');
    await fillFields({ 'Tablets per strip': '15' });
    await pressButton('Save pack size');

    expect(await screen.findByText('+5 strips')).toBeOnTheScreen();
    expect(await screen.findByText('15')).toBeOnTheScreen();
  });
});
