import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { STORE_LOGO } from '../../dev/demo/settings';
import { getFileDataUri } from '../../src/database/files';
import { getStoreProfile, updateStoreProfile } from '../../src/database/storeProfile';
import { i18n } from '../../src/localization';
import { RouteName } from '../../src/navigation/routeNames';
import { addItemToBill, pressButton } from '../support/billingActions';
import { renderOwnerApp, renderStaffApp } from '../support/renderApp';
import { fillField } from '../support/screenActions';
import { setUpTestServer } from '../support/setUpTestServer';
import { addTestStock } from '../support/stockFixtures';

const server = setUpTestServer();

const openAsOwner = async (routeName, options) => {
  const app = await renderOwnerApp(server, options);
  await app.navigate(routeName);
  return app;
};

const saveForm = async app => {
  await pressButton('Save');
  await screen.findByText('Changes saved');
  return getStoreProfile(app.context.database);
};

afterEach(() => act(() => i18n.changeLanguage('en')));

test('staff see the printer but no store settings', async () => {
  const app = await renderStaffApp(server);

  await app.navigate(RouteName.SETTINGS);

  expect(await screen.findByText('Printer')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Store profile|Invoice settings)$/)).toBeNull();
});

test('the chosen language survives a restart', async () => {
  const app = await openAsOwner(RouteName.SETTINGS);
  await userEvent.press(await screen.findByText('हिन्दी'));
  await screen.findByText('सेटिंग');

  await app.restart();
  await app.navigate(RouteName.SETTINGS);

  expect(await screen.findByText('सेटिंग')).toBeOnTheScreen();
});

test("a GSTIN of another state changes the store's state", async () => {
  const app = await openAsOwner(RouteName.STORE_PROFILE);

  await fillField('GSTIN', '04abcde1234f1z8');

  expect(await saveForm(app)).toMatchObject({ gstin: '04ABCDE1234F1Z8', stateCode: '04' });
});

test('a logo from the gallery is stored on Save', async () => {
  const controls = { nextPickedFile: { ...STORE_LOGO, name: 'logo.png' } };
  const app = await openAsOwner(RouteName.STORE_PROFILE, { controls });
  await pressButton(/gallery/i);
  await screen.findByRole('button', { name: 'Remove logo' });

  const { logoFileId } = await saveForm(app);

  expect(await getFileDataUri(app.context.database, logoFileId)).toContain(STORE_LOGO.base64);
});

test('Save keeps a field that changed elsewhere while the form was open', async () => {
  const app = await openAsOwner(RouteName.STORE_PROFILE);
  await fillField('Largest discount that staff may give', '12.5');
  await act(() => updateStoreProfile(app.context, { name: 'Nirmal Chemists' }));

  expect(await saveForm(app)).toMatchObject({
    name: 'Nirmal Chemists',
    staffDiscountLimitBasisPoints: 1250,
  });
});

test('the preview shows the footer as it is typed', async () => {
  await openAsOwner(RouteName.INVOICE_SETTINGS);
  await userEvent.press(await screen.findByText('UPI and details'));
  await fillField('Footer text', 'Open 24 hours');

  await userEvent.press(screen.getByText('Design'));

  expect((await screen.findByLabelText(/^Invoice \w+-SAMPLE/)).props.html).toContain(
    'Open 24 hours'
  );
});

test('Save from the Design tab reveals an invalid UPI ID', async () => {
  await openAsOwner(RouteName.INVOICE_SETTINGS);
  await userEvent.press(await screen.findByText('UPI and details'));
  await fillField('UPI ID', 'nirmal');
  await userEvent.press(screen.getByText('Design'));

  await pressButton('Save');

  await waitFor(() => expect(screen.getByText(/^Enter a UPI ID like/)).toBeVisible());
});

test('with a UPI ID saved, choosing UPI shows a QR code for the total', async () => {
  const app = await openAsOwner(RouteName.INVOICE_SETTINGS, {
    arrange: context => addTestStock(context, { name: 'Iodine' }),
  });
  await userEvent.press(await screen.findByText('UPI and details'));
  await fillField('UPI ID', 'nirmal@okbank');
  await saveForm(app);
  await pressButton('New Bill');
  await addItemToBill('Iodine');

  await userEvent.press(screen.getByText('UPI'));

  expect(await screen.findByLabelText('UPI QR code for ₹112')).toBeOnTheScreen();
});
