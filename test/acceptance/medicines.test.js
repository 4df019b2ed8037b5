import { screen } from '@testing-library/react-native';

import { arrangeStore } from '../../dev/headless/headlessDevice';
import { listBarcodes } from '../../src/database/barcodes';
import { saveMedicine } from '../../src/database/medicineEdits';
import { getRow } from '../../src/database/rows';
import { RouteName } from '../../src/navigation/routeNames';
import { sellBatches } from '../support/billing';
import { pressButton } from '../support/billingActions';
import { renderOwnerApp, renderStaffApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock, getBatchQuantity } from '../support/stockFixtures';
import { fillFields, listMedicines, openInventory } from '../support/stockActions';

const server = setUpTestServer();
const name = 'Iodine';

const renderWithStock = (fields, render = renderOwnerApp) =>
  render(server, { arrange: context => addTestStock(context, { name, ...fields }) });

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
    expect(await listBarcodes(app.context.database, { medicineId })).toMatchObject([
      { code: 'NEW-1' },
    ]);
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
