import fs from 'node:fs';
import path from 'node:path';

import { screen, waitFor } from '@testing-library/react-native';

import { signIn, signUpOwner } from '../../dev/headless/accounts';
import { arrangeStore } from '../../dev/headless/headlessDevice';
import { getStoreProfile, updateStoreProfile } from '../../src/database/storeProfile';
import { RouteName } from '../../src/navigation/routeNames';
import { fillFields, fillStoreFields, findHome, pressButton } from '../support/accountActions';
import { renderOwnerApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';
import { requestAsAccount } from '../support/serverRequests';

const server = setUpTestServer();

const LOGO_BASE64 = fs.readFileSync(path.join(__dirname, '../../dev/demo/storeLogo.png'), 'base64');

const openAddStore = async controls => {
  const app = await renderOwnerApp(server, { controls });
  await app.navigate(RouteName.CREATE_STORE);
  await fillStoreFields('Mysuru Branch');
  return app;
};

const getBranchProfile = async owner => {
  const { stores } = await signIn(server.url, owner);
  const storeId = stores.find(store => store.name === 'Mysuru Branch').id;
  return arrangeStore(server.url, { ...owner, storeId }, ({ database }) =>
    getStoreProfile(database)
  );
};

test('an added store opens, and the switcher returns to the first', async () => {
  await openAddStore();

  await pressButton('Create store');
  await pressButton('Mysuru Branch, switch store');
  await pressButton('Nirmal Medicals, Owner');

  expect(await findHome('Nirmal Medicals')).toBeOnTheScreen();
});

test('a store takes its state from its GSTIN', async () => {
  const app = await openAddStore();
  expect(screen.getByLabelText('State')).toHaveDisplayValue('29 · Karnataka');

  await pressButton('Create store');
  await findHome('Mysuru Branch');

  expect(await getBranchProfile(app.account)).toMatchObject({
    gstin: '29ABCDE1234F1ZW',
    stateCode: '29',
  });
});

test.each([
  ['29ABCDE1234', /has 15 characters/],
  ['00ABCDE1234F1Z0', /not a state's code/],
])('the GSTIN %s is refused', async (gstin, expectedMessage) => {
  await openAddStore();

  await fillFields({ GSTIN: gstin });
  await pressButton('Create store');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a logo from the gallery reaches the server', async () => {
  const app = await openAddStore({
    nextPickedFile: { name: 'logo.png', mimeType: 'image/png', base64: LOGO_BASE64 },
  });

  await pressButton('Gallery');
  await screen.findByRole('button', { name: 'Remove logo' });
  await pressButton('Create store');
  await findHome('Mysuru Branch');

  await waitFor(async () => {
    const { id, logoFileId } = await getBranchProfile(app.account);
    const request = { url: `/stores/${id}/files/${logoFileId}`, responseType: 'arraybuffer' };
    const content = await requestAsAccount(server, app.account, request);
    expect(Buffer.from(content).toString('base64')).toBe(LOGO_BASE64);
  });
});

test('a store that could not be created offline is created on a retry', async () => {
  const app = await openAddStore({ isOnline: false });
  await pressButton('Create store');
  await screen.findByText(/Check your internet/);

  app.controls.update({ isOnline: true });
  await pressButton('Create store');

  expect(await findHome('Mysuru Branch')).toBeOnTheScreen();
});

test('the list of stores shows a new name at once', async () => {
  const app = await renderOwnerApp(server, { controls: { isOnline: false } });
  await app.navigate(RouteName.ACCOUNT);

  await updateStoreProfile(app.context, { name: 'Nirmal Chemists' });

  await waitFor(() => expect(screen.queryByText('Nirmal Medicals')).not.toBeOnTheScreen());
  expect(screen.getByText('Nirmal Chemists')).toBeOnTheScreen();
});

test('an existing user joins another store with an invite code', async () => {
  const otherOwner = await signUpOwner(server.url, { store: { name: 'City Chemist' } });
  const url = `/stores/${otherOwner.storeId}/invites`;
  const { code } = await requestAsAccount(server, otherOwner, { method: 'post', url, data: {} });
  const app = await renderOwnerApp(server);
  await app.navigate(RouteName.JOIN_STORE);

  await fillFields({ 'Invite code': code.toLowerCase() });
  await pressButton('Join store');

  expect(await findHome('City Chemist')).toBeOnTheScreen();
});
