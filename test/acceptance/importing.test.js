import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createStore } from '../../dev/headless/accounts';
import { arrangeStore } from '../../dev/headless/headlessDevice';
import { RouteName } from '../../src/navigation/routeNames';
import { pressButton } from '../support/billingActions';
import { findUnlabelledControls } from '../support/findUnlabelledControls';
import { createPickedFile, readSample } from '../support/importFiles';
import { renderOwnerApp, renderSecondDevice, renderStaffApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { listMedicines } from '../support/stockActions';
import { addTestStock } from '../support/stockFixtures';

const server = setUpTestServer();

const pickFile = async (app, content) => {
  await app.controls.update({ nextPickedFile: createPickedFile('export.csv', content) });
  await pressButton('Choose file');
};

const chooseColumn = async (field, column) => {
  await pressButton(new RegExp(`^${field}, `));
  await userEvent.press(await screen.findByRole('radio', { name: new RegExp(`^${column}`) }));
};

const openImport = async (kind, content) => {
  const app = await renderOwnerApp(server);
  await app.navigate(kind === 'purchase' ? RouteName.IMPORT_PURCHASE : RouteName.IMPORT, { kind });
  await pickFile(app, content);
  return app;
};

describe('stock import', () => {
  test('starts from the empty Home and reaches a second device', async () => {
    const app = await renderOwnerApp(server);
    await pressButton(/^Import/);
    await pickFile(app, readSample('stock_export.csv'));

    await pressButton('See the preview');
    await screen.findByText('The file shows -3. No stock is added; count the shelf.');
    expect(findUnlabelledControls(screen.root)).toEqual([]);
    await pressButton('Import 4 rows');

    await screen.findByText('Set GST for 4 medicines');
    await app.waitForSync();
    const second = await renderSecondDevice(server, app);
    expect(await listMedicines(second)).toHaveLength(4);
  });

  test('uses a column that the owner chooses', async () => {
    const app = await openImport('stock', 'Dawa,Batch,Exp,Qty,MRP\nCofril,C1,03/68,4,132');

    await chooseColumn('Name', 'Dawa');
    await pressButton('See the preview');
    await pressButton('Import 1 row');

    await screen.findByText('Your stock is in');
    expect(await listMedicines(app)).toMatchObject([{ name: 'Cofril', quantity: 4 }]);
  });

  test('goes back from the preview to the columns and saves nothing', async () => {
    const app = await openImport('stock', readSample('stock_export.csv'));
    await pressButton('See the preview');
    await screen.findByText('Check the import');

    await pressButton('Back');

    await screen.findByText('Match the columns');
    expect(await listMedicines(app)).toEqual([]);
  });

  test('shares the rows to check with a formula kept as text', async () => {
    const app = await openImport('stock', 'Item,Qty\n=1+1,-2');
    await pressButton('See the preview');

    await pressButton('Share the rows to check');

    await waitFor(() => expect(app.controls.getState().sharedFiles).toHaveLength(1));
    const [{ base64 }] = app.controls.getState().sharedFiles;
    expect(Buffer.from(base64, 'base64').toString()).toContain(`2,"'=1+1",The file shows -2.`);
  });

  test('names the cause when a file cannot be used', async () => {
    await openImport('stock', '%PDF-1.7');

    expect(await screen.findByText(/This is a PDF or a photo/)).toBeOnTheScreen();
  });

  test('is closed to staff', async () => {
    const app = await renderStaffApp(server);

    await app.navigate(RouteName.IMPORT, { kind: 'stock' });

    await screen.findByRole('heading', { name: 'Import' });
    expect(screen.queryByText('Choose file')).toBeNull();
  });
});

test('imported buyers owe their opening dues', async () => {
  await openImport('customers', 'Party,Mobile,Balance\nAsha Verma,9876543210,300 Dr');
  await pressButton('See the preview');
  await pressButton('Import 1 buyer');

  await pressButton('Done');

  expect(await screen.findByRole('button', { name: /^Asha Verma.*₹300/ })).toBeOnTheScreen();
});

test("a new branch copies another store's medicines", async () => {
  const app = await renderOwnerApp(server);
  const storeId = await createStore(server.url, app.account, { name: 'Main Road Branch' });
  await arrangeStore(server.url, { ...app.account, storeId }, context =>
    addTestStock(context, { name: 'Cofril' })
  );
  await app.navigate(RouteName.IMPORT, { kind: 'catalogue' });

  await pressButton('Main Road Branch');
  await pressButton('Copy 1 medicine');

  await screen.findByText('The medicines are copied');
  expect(await listMedicines(app)).toMatchObject([{ name: 'Cofril', quantity: 0 }]);
});

describe('purchase files', () => {
  const addSupplier = async name => {
    await pressButton(/^Distributor/);
    await pressButton(`Add “${name}”`);
    await pressButton('Save distributor');
  };

  test('a file whose amounts add up opens in the editor at once', async () => {
    await openImport('purchase', readSample('purchase_marg.csv'));

    expect(await screen.findByDisplayValue('LD-26-4471')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('PN 1140')).toBeOnTheScreen();
  });

  test("a corrected mapping serves that supplier's next file", async () => {
    const createBill = invoiceNo =>
      `Supplier: Lotus,Invoice No: ${invoiceNo},Invoice Date: 09/01/2026\nDawa,Batch,Exp,Qty,Rate,MRP,GST%\nCofril Syrup,C1,12/${new Date().getFullYear() + 1},4,88,132,5`;
    const app = await openImport('purchase', createBill('LD-1'));
    await chooseColumn('Name', 'Dawa');
    await pressButton('Open the bill');
    await addSupplier('Lotus');
    await pressButton(/^Confirm 1 line/);
    await waitFor(async () => expect(await listMedicines(app)).toHaveLength(1));

    await app.navigate(RouteName.IMPORT_PURCHASE);
    await pickFile(app, createBill('LD-2'));

    expect(await screen.findByDisplayValue('LD-2')).toBeOnTheScreen();
  });
});
