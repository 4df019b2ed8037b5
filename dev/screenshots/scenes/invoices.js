import { cancelBill } from '../../../src/database/billCancellation';
import { updateStoreProfile } from '../../../src/database/storeProfile';
import { RouteName } from '../../../src/navigation/routeNames';
import { returnSampleItem, sellSampleItems } from '../../../test/support/invoiceScenarios';

const PART_PAYMENT = { receivedTenders: [{ mode: 'cash', amountPaise: 10000 }] };

const openInvoice = async ({ navigate, page, arranged }, params) => {
  await navigate(RouteName.INVOICE, { billId: arranged.billId, ...params });
  await page.frameLocator('iframe').getByText('Total').first().waitFor();
};

const createScene = (name, { arrange = sellSampleItems, params, run }) => ({
  name,
  start: 'emptyStore',
  arrange,
  async run(device) {
    await openInvoice(device, params);
    await run?.(device);
  },
});

export const scenes = [
  createScene('saved', { params: { isJustSaved: true } }),
  createScene('unpaid', {
    params: { isJustSaved: true },
    async arrange(context) {
      await updateStoreProfile(context, { upiId: 'nirmalmedicals@example' });
      return sellSampleItems(context, PART_PAYMENT);
    },
    run: ({ page }) => page.frameLocator('iframe').getByText('signature').scrollIntoViewIfNeeded(),
  }),
  createScene('menu', { run: ({ press }) => press('More actions') }),
  createScene('printer-not-connected', {
    async run({ press, waitForText }) {
      await press('Print');
      await waitForText('Printer not connected');
    },
  }),
  createScene('credit-note', {
    arrange: returnSampleItem,
    async run({ navigate, waitForText, capture, arranged: { saleReturnId } }) {
      await capture('link');
      await navigate(RouteName.CREDIT_NOTE, { saleReturnId, isJustSaved: true });
      await waitForText('Return saved');
    },
  }),
  createScene('cancelled', {
    async arrange(context) {
      const { billId } = await sellSampleItems(context);
      await cancelBill(context, { billId, reason: 'Billed twice' });
      return { billId };
    },
  }),
  {
    name: 'missing',
    start: 'emptyStore',
    async run({ navigate, waitForText }) {
      await navigate(RouteName.INVOICE, { billId: 'unknown' });
      await waitForText('Not on this phone yet');
    },
  },
];
