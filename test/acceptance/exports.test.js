import { act, screen, waitFor } from '@testing-library/react-native';
import { read, utils } from '@e965/xlsx';

import { createRandom } from '../../dev/demo/random';
import { runWrite } from '../../src/database/changes';
import { getSalesReport } from '../../src/database/reports/salesReport';
import { getRow } from '../../src/database/rows';
import { updateStoreProfile } from '../../src/database/storeProfile';
import { updateSyncState } from '../../src/database/syncState';
import { getBusinessDate } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
import { calculatePurchaseTotals } from '../../src/domain/purchaseTotals';
import { createPresetPeriod } from '../../src/domain/reportPeriods';
import { RouteName } from '../../src/navigation/routeNames';
import { sellBatches } from '../support/billing';
import { pressButton } from '../support/billingActions';
import { findUnlabelledControls } from '../support/findUnlabelledControls';
import { addTestPurchase } from '../support/purchaseFixtures';
import { renderOwnerApp, renderStaffApp } from '../support/renderApp';
import { generateSalesHistory } from '../support/salesHistory';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock } from '../support/stockFixtures';

const server = setUpTestServer();
const HEADER_ROW_INDEX = 3;
const SEND_BUTTON = 'Send 4 files to accountant';

const openExports = async options => {
  const app = await renderOwnerApp(server, options);
  await app.navigate(RouteName.EXPORTS);
  await screen.findByText('For your accountant');
  return app;
};

const getSharedFiles = app => app.controls.getState().sharedFiles;

const waitForSharedFiles = async app => {
  await waitFor(() => expect(getSharedFiles(app)).not.toEqual([]));
  await screen.findByRole('button', { name: /^Send \d files/ });
  return getSharedFiles(app);
};

const listFileStems = files => files.map(file => file.name.split('_')[0]);

const readRows = (file, sheetName, range = HEADER_ROW_INDEX) =>
  utils.sheet_to_json(read(file.base64, { type: 'base64' }).Sheets[sheetName], { range });

const toPaise = rupees => Math.round(rupees * 100);

const sellH1Drug = async context => {
  const { batchId } = await addTestStock(context, { name: 'Cefixime <200>', schedule: 'H1' });
  const prescription = { doctorName: 'Dr Rao', doctorAddress: 'MG Road', patientName: 'Asha' };
  await sellBatches(context, [{ batchId }], { prescription });
};

test("one tap shares last month's four files, whose sales equal those of Reports", async () => {
  const today = getBusinessDate(Date.now());
  const history = { random: createRandom(8), endDate: today, dayCount: 65, dailyBillCount: 2 };
  const app = await openExports({ arrange: context => generateSalesHistory(context, history) });

  await pressButton(SEND_BUTTON);

  const files = await waitForSharedFiles(app);
  const report = await getSalesReport(app.context.database, createPresetPeriod('lastMonth', today));
  expect(listFileStems(files)).toEqual([
    'GSTR-1',
    'Sales-register',
    'Purchase-register',
    'Closing-stock',
  ]);
  expect(report.returnedPaise).toBeGreaterThan(0);
  expect(toPaise(readRows(files[1], 'Sales').at(-1).Total)).toBe(report.salesPaise);
});

test("the purchase register splits a purchase by rate as the app's formula does", async () => {
  const lines = [
    { name: 'Iodine', packCount: 7, ratePaise: 1939, discountBasisPoints: 750, gstRate: 5 },
    { name: 'Gauze', packCount: 2.75, freePackCount: 0.25, ratePaise: 3333, gstRate: 12 },
    { name: 'Face Wash', packCount: 3, ratePaise: 8847, gstRate: 18 },
  ];
  const app = await openExports({
    arrange: context => addTestPurchase(context, { lines, footerDiscountPaise: 1001 }),
  });

  await pressButton('Later period');
  await pressButton('Share Purchase register');

  const [file] = await waitForSharedFiles(app);
  const purchase = await getRow(app.context.database, 'purchases', app.arranged.purchaseId);
  const exportedLines = readRows(file, 'By GST rate')
    .slice(0, -1)
    .map(row => ({
      taxablePaise: toPaise(row['Taxable value']),
      taxPaise: toPaise(row.CGST + row['SGST/UTGST']),
    }));
  expect(calculatePurchaseTotals(purchase).lines).toMatchObject(exportedLines);
});

test('a bill made offline is synced before the data is exported', async () => {
  const app = await openExports({ arrange: addTestStock, controls: { isOnline: false } });
  await act(() => sellBatches(app.context, [app.arranged]));
  await screen.findByText(/^1 change on this phone has not reached the server/);

  await act(async () => app.controls.update({ isOnline: true }));
  await pressButton('Share All store data');

  const [file] = await waitForSharedFiles(app);
  expect(readRows(file, 'Bills', 0)).toMatchObject([{ Total: 112 }]);
});

test('a refused change needs confirmation, and the file is named as incomplete', async () => {
  const app = await openExports();
  const doctor = { id: createId(), name: 'Dr Rao', phone: '9'.repeat(201) };
  await act(() =>
    runWrite(app.context, write => write.commit('doctor.save', { doctors: [doctor] }))
  );

  await pressButton('Share GSTR-1');
  await pressButton('Share anyway');

  const [file] = await waitForSharedFiles(app);
  expect(file.name).toMatch(/_INCOMPLETE\.xlsx$/);
});

test('a cancelled export shares nothing, and the next one runs', async () => {
  const app = await openExports();
  let releaseWrite;
  jest.spyOn(app.services.files, 'writeTemporaryFile').mockImplementationOnce(
    () =>
      new Promise(resolve => {
        releaseWrite = resolve;
      })
  );
  await pressButton('Share GSTR-1');
  await waitFor(() => expect(releaseWrite).toBeDefined());

  await pressButton('Cancel');
  releaseWrite('data:text/plain;name=cancelled;base64,');
  await pressButton('Share Closing stock');

  expect(listFileStems(await waitForSharedFiles(app))).toEqual(['Closing-stock']);
});

test('a failed export shares no file until it is retried', async () => {
  const app = await openExports();
  jest.spyOn(app.services.files, 'writeTemporaryFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton(SEND_BUTTON);
  await screen.findByText('Nothing was shared');
  expect(getSharedFiles(app)).toEqual([]);

  await pressButton('Try again');

  expect(await waitForSharedFiles(app)).toHaveLength(4);
});

test('a composition dealer is told that GSTR-1 does not apply, and sends the rest', async () => {
  const app = await openExports({
    arrange: context => updateStoreProfile(context, { gstScheme: 'composition' }),
  });
  await screen.findByText('GSTR-1 does not apply to a composition dealer.');

  await pressButton('Send 3 files to accountant');

  expect(listFileStems(await waitForSharedFiles(app))).not.toContain('GSTR-1');
});

test('offline, the workbooks are disabled with the reason', async () => {
  await openExports({ controls: { isOnline: false } });

  expect(screen.getByRole('button', { name: SEND_BUTTON })).toBeDisabled();
  expect(screen.getAllByText('Needs the internet')).toHaveLength(5);
});

test('offline, the Schedule H1 register is shared after a note on the last sync', async () => {
  const app = await openExports({ arrange: sellH1Drug, controls: { isOnline: false } });

  await pressButton('Later period');
  await pressButton('Share Schedule H1 register');
  await screen.findByText(/^This phone last synced on/);
  await pressButton('Share anyway');

  await waitForSharedFiles(app);
  const [{ html }] = app.controls.getState().pdfDocuments;
  expect(html).toMatch(/Dr Rao.*MG Road.*Asha.*Cefixime &lt;200&gt;/s);
});

test('a register made while history downloads says that it is incomplete', async () => {
  const app = await openExports({ controls: { isOnline: false } });
  await act(() =>
    app.context.database.transaction(tx => updateSyncState(tx, { historyCursor: 1 }))
  );
  await screen.findByText(/^Old bills are still downloading/);

  await pressButton('Share Schedule H1 register');
  await pressButton('Share anyway');

  await waitForSharedFiles(app);
  expect(app.controls.getState().pdfDocuments[0].html).toContain('Incomplete: not every bill');
});

test('every control has a label', async () => {
  await openExports();
  await screen.findByText('Sales · 0 bills');

  expect(findUnlabelledControls(screen.root)).toEqual([]);
});

test('staff see that exports are for the owner', async () => {
  const app = await renderStaffApp(server);

  await app.navigate(RouteName.EXPORTS);

  expect(await screen.findByText('Only for the owner')).toBeOnTheScreen();
  expect(screen.queryByText('GSTR-1')).toBeNull();
});
