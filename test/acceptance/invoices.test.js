import { screen, waitFor } from '@testing-library/react-native';
import { getBill } from '../../src/database/bills';
import { updateStoreProfile } from '../../src/database/storeProfile';
import { RouteName } from '../../src/navigation/routeNames';
import { findUnlabelledControls } from '../support/findUnlabelledControls';
import { returnSampleItem, sellSampleItems } from '../support/invoiceScenarios';
import { renderOwnerApp, renderSecondDevice, renderStaffApp } from '../support/renderApp';
import { pressControl } from '../support/screenActions';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

const findInvoiceHtml = async () => (await screen.findByLabelText(/^Invoice \w+-\w\w-/)).props.html;

const openInvoice = async (app, params) => {
  await app.navigate(RouteName.INVOICE, { billId: app.arranged.billId, ...params });
  return findInvoiceHtml();
};

const renderAppWithBill = (renderApp = renderOwnerApp, cartFields = {}) =>
  renderApp(server, { arrange: context => sellSampleItems(context, cartFields) });

const chooseTemplateAndFont = async app => {
  await app.navigate(RouteName.SETTINGS);
  await pressControl(/^Invoice settings/);
  await pressControl(/^Template 4/, 'radio');
  await pressControl('Poppins', 'radio');
  await pressControl('Save');
  await screen.findByText(/^Chemist · Poppins/);
};

test('check 12: a reopened invoice renders in template 4 with the chosen font', async () => {
  const app = await renderAppWithBill();
  expect(await openInvoice(app)).toContain('data-template="1"');
  await pressControl('Back');

  await chooseTemplateAndFont(app);
  const html = await openInvoice(app);

  expect(html).toContain('data-template="4"');
  expect(html).toContain('--body-font: Poppins');
  expect(html).toContain('Poppins-Regular.ttf');
});

test('the chosen template reaches a second device', async () => {
  const app = await renderAppWithBill();
  await chooseTemplateAndFont(app);
  await app.waitForSync();

  const secondApp = await renderSecondDevice(server, app);

  expect(await openInvoice({ ...secondApp, arranged: app.arranged })).toContain(
    'data-template="4"'
  );
});

test('Share PDF works offline and shares the document that is on screen', async () => {
  const app = await renderOwnerApp(server, {
    arrange: sellSampleItems,
    controls: { isOnline: false },
  });
  const html = await openInvoice(app);
  const { number } = await getBill(app.context.database, app.arranged);

  await pressControl('Share PDF');

  await waitFor(() => expect(app.controls.getState().sharedFiles).toHaveLength(1));
  expect(app.controls.getState().pdfDocuments).toEqual([
    { html, fileName: number, widthPoints: 420, heightPoints: 595 },
  ]);
});

test('a failed PDF is reported', async () => {
  const app = await renderAppWithBill();
  jest.spyOn(app.services.pdf, 'createPdf').mockRejectedValue(new Error('ENOSPC'));
  await openInvoice(app);

  await pressControl('Share PDF');

  expect(await screen.findByText(/^Couldn't share the PDF/)).toBeOnTheScreen();
});

test('a just-saved bill states its payment and balance', async () => {
  const app = await renderAppWithBill(renderOwnerApp, {
    receivedTenders: [{ mode: 'cash', amountPaise: 10000 }],
  });

  await openInvoice(app, { isJustSaved: true });

  expect(screen.getByText('₹100 received in cash · ₹121 added to dues')).toBeOnTheScreen();
});

test('an invoice links to its credit note', async () => {
  const app = await renderOwnerApp(server, { arrange: returnSampleItem });
  const { number } = await getBill(app.context.database, app.arranged);
  await openInvoice(app);

  await pressControl(/^Items returned, Credit note .*₹19$/);

  const { html } = (await screen.findByLabelText(/^Invoice .*-R00001$/)).props;
  expect(html).toContain(`Against invoice ${number}`);
});

test('staff are not offered Cancel bill', async () => {
  await openInvoice(await renderAppWithBill(renderStaffApp));

  await pressControl('More actions');

  expect(await screen.findByRole('button', { name: 'Return items' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel bill' })).toBeNull();
});

test('a UPI ID puts a QR code on an unpaid invoice', async () => {
  const app = await renderOwnerApp(server, {
    async arrange(context) {
      await updateStoreProfile(context, { upiId: 'nirmal@okbank' });
      return sellSampleItems(context, { paymentMode: 'credit' });
    },
  });

  expect(await openInvoice(app)).toContain('Scan to pay ₹221');
});

test('every control of Invoice View has a label', async () => {
  await openInvoice(await renderAppWithBill());

  expect(findUnlabelledControls(screen.root)).toEqual([]);
});
