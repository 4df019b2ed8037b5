import { RouteName } from '../../../src/navigation/routeNames';

const createScene = (name, routeName, run, { start = 'owner', controls } = {}) => ({
  name,
  start,
  controls,
  async run(device) {
    await device.navigate(routeName);
    await run(device);
  },
});

const waitForPreview = (page, templateNo) =>
  page.frameLocator('iframe').locator(`[data-template="${templateNo}"]`).waitFor();

const createPickerScene = (name, controls, expectedText) =>
  createScene(
    name,
    RouteName.PRINTER_SETTINGS,
    async ({ press, waitForText }) => {
      await press('Choose printer');
      await waitForText(expectedText);
    },
    { controls }
  );

export const scenes = [
  createScene('owner', RouteName.SETTINGS, ({ waitForText }) => waitForText('Store profile')),
  createScene('staff', RouteName.SETTINGS, ({ waitForText }) => waitForText('This phone'), {
    start: 'staff',
  }),
  createScene('store-profile', RouteName.STORE_PROFILE, async ({ page, waitForText, capture }) => {
    await waitForText('Billing rules');
    await capture('top');
    await page.getByText('Changes apply to new bills').scrollIntoViewIfNeeded();
  }),
  createScene('invoice-design', RouteName.INVOICE_SETTINGS, async ({ page, press, capture }) => {
    await waitForPreview(page, 1);
    await capture('default');
    await press('Template 3');
    await press('Poppins');
    await waitForPreview(page, 3);
  }),
  createScene(
    'invoice-details',
    RouteName.INVOICE_SETTINGS,
    async ({ press, fill, waitForText }) => {
      await press('UPI and details');
      await fill('Bill number prefix', '0A');
      await press('Save');
      await waitForText('Use 1 to 4 letters');
    }
  ),
  createScene(
    'printer',
    RouteName.PRINTER_SETTINGS,
    async ({ press, waitForText, controls, capture }) => {
      await waitForText('No printer yet');
      await capture('empty');
      await press('Choose printer');
      await waitForText('Counter printer');
      await capture('picker');
      await press('Counter printer');
      await capture('paired');
      await controls.update({ isPrinterReachable: false });
      await press('Print test page');
      await waitForText('Printer not connected');
    }
  ),
  createPickerScene('printer-none-found', { printers: [] }, 'No printer found'),
  createPickerScene('printer-blocked', { bluetoothPermission: 'blocked' }, 'Allow Bluetooth'),
];
