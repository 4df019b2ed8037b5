import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findMedicineByBarcode } from '../../src/database/barcodes';
import { RouteName } from '../../src/navigation/routeNames';
import { pressButton } from '../support/billingActions';
import { findUnlabelledControls } from '../support/findUnlabelledControls';
import { renderOwnerApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock } from '../support/stockFixtures';
import { fillFields, listMedicines } from '../support/stockActions';

const server = setUpTestServer();
const name = 'Iodine';

const BATCH_TEXTS = { 'Batch number': 'pc2417', Expiry: '0268', MRP: '33.60', Quantity: '2' };

const renderWithStock = (fields, render = renderOwnerApp) =>
  render(server, { arrange: context => addTestStock(context, { name, ...fields }) });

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

  test('fills in a scanned pack, and marks an uncertain field until it is edited', async () => {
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
