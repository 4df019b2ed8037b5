import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { decodePrintedLines } from '../../dev/standIns/escPosDecoder';
import { getBill } from '../../src/database/bills';
import { RouteName } from '../../src/navigation/routeNames';
import { sellSampleItems } from '../support/invoiceScenarios';
import { renderOwnerApp } from '../support/renderApp';
import { pressControl } from '../support/screenActions';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

const renderAppWithBill = controls =>
  renderOwnerApp(server, { arrange: sellSampleItems, controls });

const renderPairedApp = async () => {
  const app = await renderAppWithBill();
  await app.navigate(RouteName.PRINTER_SETTINGS);
  await pressControl('Choose printer');
  await pressControl(/^Counter printer/);
  return app;
};

const openInvoice = (app, params) =>
  app.navigate(RouteName.INVOICE, { billId: app.arranged.billId, ...params });

const waitForReceipt = async app => {
  await waitFor(() => expect(app.controls.getState().printJobs).toHaveLength(1));
  return decodePrintedLines(app.controls.getState().printJobs[0].bytes);
};

test('Print sends the receipt to the paired printer', async () => {
  const app = await renderPairedApp();
  await openInvoice(app);

  await pressControl('Print');

  expect(await waitForReceipt(app)).toContain('TOTAL                     Rs.221');
});

test('the test page uses the chosen paper width', async () => {
  const app = await renderPairedApp();
  await userEvent.press(await screen.findByText('80 mm (3 inch)'));

  await pressControl('Print test page');

  expect(await waitForReceipt(app)).toContain('-'.repeat(48));
});

test('print on save prints a just-saved bill without a tap', async () => {
  const app = await renderPairedApp();
  await pressControl(/^Print on save/, 'switch');

  await openInvoice(app, { isJustSaved: true });

  expect(await waitForReceipt(app)).toContain('1. Paracetamol 650 Tablet');
});

test('print on save does not print a reopened bill', async () => {
  const app = await renderPairedApp();
  await pressControl(/^Print on save/, 'switch');

  await openInvoice(app);
  await screen.findByLabelText(/^Invoice \w+-/);

  expect(app.controls.getState().printJobs).toEqual([]);
});

test('without a printer, Print says so and offers the PDF', async () => {
  const app = await renderAppWithBill();
  await openInvoice(app);
  await pressControl('Print');
  await screen.findByText('Printer not connected');

  await userEvent.press(screen.getAllByRole('button', { name: 'Share PDF' }).at(-1));

  await waitFor(() => expect(app.controls.getState().sharedFiles).toHaveLength(1));
});

test('an unreachable printer is reported and leaves the bill unchanged', async () => {
  const app = await renderPairedApp();
  const expectedBill = await getBill(app.context.database, app.arranged);
  await act(async () => app.controls.update({ isPrinterReachable: false }));
  await openInvoice(app);

  await pressControl('Print');

  expect(await screen.findByText('Printer not connected')).toBeOnTheScreen();
  expect(await getBill(app.context.database, app.arranged)).toEqual(expectedBill);
});

test('a failure is still reported after the counter has moved to the next bill', async () => {
  const app = await renderPairedApp();
  await act(async () => app.controls.update({ isPrinterReachable: false }));
  await openInvoice(app);
  await pressControl('Print');

  await pressControl('New Bill');

  expect(await screen.findByText(/^Printer not connected\. \S+ was not printed/)).toBeOnTheScreen();
});

test('a failure is a toast while the menu is open', async () => {
  const app = await renderPairedApp();
  await act(async () => app.controls.update({ isPrinterReachable: false }));
  await openInvoice(app);
  await pressControl('Print');

  await pressControl(/^More/);

  expect(await screen.findByText(/^Printer not connected\. \S+ was not printed/)).toBeOnTheScreen();
});

test('a blocked Bluetooth permission links to system settings', async () => {
  const app = await renderAppWithBill({ bluetoothPermission: 'blocked' });
  await app.navigate(RouteName.PRINTER_SETTINGS);
  await pressControl('Choose printer');

  await pressControl('Open settings');

  expect(app.controls.getState().settingsOpenCount).toBe(1);
});
