import { screen, waitFor } from '@testing-library/react-native';

import { RouteName } from '../../src/navigation/routeNames';
import { checkLineArithmetic } from '../../src/parsing/lineArithmetic';
import { createParsedBill, createParsedLine } from '../../src/parsing/parsedBill';
import { sellBatches } from '../support/billing';
import { pressButton } from '../support/billingActions';
import { findUnlabelledControls } from '../support/findUnlabelledControls';
import { addTestPurchase, addTestSupplier } from '../support/purchaseFixtures';
import { renderOwnerApp, renderStaffApp } from '../support/renderApp';
import { fillField } from '../support/screenActions';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock, getBatchQuantity } from '../support/stockFixtures';

const server = setUpTestServer();
const name = 'Iodine';

const fillCell = (label, text) => fillField(`${label}, ${name}`, text);
const listBatches = app => app.context.database.all('SELECT * FROM batches');

const openSavedPurchase = async soldQuantity => {
  const app = await renderOwnerApp(server, {
    arrange: async context => {
      const [batchId] = (await addTestPurchase(context, { lines: [{ name }] })).batchIds;
      if (soldQuantity) {
        await sellBatches(context, [{ batchId, quantity: soldQuantity }]);
      }
      return batchId;
    },
  });
  await app.navigate(RouteName.PURCHASES);
  await pressButton(/^Lotus Distributors, LD\/4471/);
  return app;
};

const openParsedBill = async (app, lineFields, billFields) => {
  const line = createParsedLine({
    name,
    batchNo: 'B1',
    expiry: '2099-12-31',
    quantity: 3,
    ratePaise: 11810,
    mrpPaise: 15500,
    gstRate: 12,
    printedAmountPaise: 35430,
    ...lineFields,
  });
  const parsedBill = createParsedBill({
    source: 'scan',
    supplierName: 'Lotus Distributors',
    invoiceNo: 'LD/4471',
    invoiceDate: '2026-01-05',
    lines: [checkLineArithmetic(line)],
    ...billFields,
  });
  await app.navigate(RouteName.PURCHASES);
  await app.navigate(RouteName.PURCHASE_EDITOR, { parsedBill });
};

const confirmPurchase = async () => {
  await pressButton(/^Confirm 1 line/);
  await screen.findByText('Purchase LD/4471 saved');
};

test("check 8: editing a purchase's quantity from 10 to 8 lowers its batch by 2", async () => {
  const app = await openSavedPurchase();

  await fillCell('Qty', '8');
  await pressButton(/^Save changes/);

  expect(await screen.findByRole('button', { name: /LD\/4471.*₹672/ })).toBeOnTheScreen();
  expect(await getBatchQuantity(app.context.database, app.arranged)).toBe(8);
});

test('an edit below what was sold is refused with the reason', async () => {
  const app = await openSavedPurchase(7);

  await fillCell('Qty', '5');
  await pressButton(/^Save changes/);

  expect(await screen.findByText(/7 of Iodine are already sold/)).toBeOnTheScreen();
  expect(await getBatchQuantity(app.context.database, app.arranged)).toBe(3);
});

test('staff type a purchase with a new distributor and a new item, and it syncs', async () => {
  const app = await renderStaffApp(server);
  await app.navigate(RouteName.PURCHASES);
  await pressButton('Add purchase');
  await pressButton('Distributor');
  await pressButton('Add distributor');
  await fillField(/^Distributor name/, 'Lotus Distributors');
  await pressButton('Save distributor');
  await screen.findByText('Lotus Distributors');
  await fillField('Bill number', 'LD/4471');
  await pressButton('Add a line');
  await fillField('Name, batch or maker', name);
  await pressButton(/Iodine/);
  const cells = { Batch: 'io7', Expiry: '1299', Qty: '10+1', Rate: '88', MRP: '120', 'GST %': '5' };
  for (const [label, text] of Object.entries(cells)) {
    await fillCell(label, text);
  }
  expect(findUnlabelledControls(screen.root)).toEqual([]);

  await confirmPurchase();
  await app.waitForSync();

  expect(await listBatches(app)).toMatchObject([
    { batchNo: 'IO7', expiry: '2099-12-31', quantity: 11, purchaseRatePaise: 8000 },
  ]);
});

test('a misread quantity blocks Confirm until it is corrected', async () => {
  const app = await renderOwnerApp(server, { arrange: context => addTestSupplier(context) });
  await openParsedBill(app, { quantity: 8 });

  await pressButton(/^Confirm 1 line/);
  expect(await screen.findByText('Check the marked line first')).toBeOnTheScreen();
  await pressButton(/^Make it 3/);
  await confirmPurchase();

  expect(await listBatches(app)).toMatchObject([{ quantity: 3 }]);
});

test('stock that was added without a bill is attached, not counted twice', async () => {
  const app = await renderOwnerApp(server, {
    arrange: async context => {
      await addTestSupplier(context);
      await addTestStock(context, { name, quantity: 3 });
    },
  });
  await openParsedBill(app);

  await pressButton(/^Same stock/);
  await confirmPurchase();

  expect(await listBatches(app)).toMatchObject([{ quantity: 3, purchaseRatePaise: 11810 }]);
});

test.each([
  ['a repeated bill number', {}, 'Enter this bill again?'],
  ['a different printed total', { invoiceNo: '2', printedTotalPaise: 50000 }, 'The totals differ'],
])('%s asks before saving', async (description, billFields, question) => {
  const app = await renderOwnerApp(server, { arrange: context => addTestPurchase(context) });
  await openParsedBill(app, {}, billFields);

  await pressButton(/^Confirm 1 line/);

  expect(await screen.findByText(question)).toBeOnTheScreen();
  expect(await listBatches(app)).toHaveLength(1);
});

test('a draft survives a second scan and a restart', async () => {
  const app = await renderOwnerApp(server);
  await openParsedBill(app);
  await fillCell('Batch', 'TYPED');
  await pressButton('Back');
  await openParsedBill(app, { name: 'Gauze' }, { invoiceNo: 'LD/4472' });
  await screen.findByLabelText('Batch, Gauze');

  await app.restart();
  await app.navigate(RouteName.PURCHASES);
  await pressButton(/LD\/4471.*Draft/);

  await waitFor(() => expect(screen.getByLabelText(`Batch, ${name}`)).toHaveDisplayValue('TYPED'));
});
