import { screen, waitFor } from '@testing-library/react-native';

import { signIn, signUpOwner } from '../../dev/headless/accounts';
import { getRuntime } from '../../src/App';
import { RouteName } from '../../src/navigation/routeNames';
import {
  fillFields,
  fillStoreFields,
  findHome,
  LOGIN_LABEL,
  pressButton,
  signInThroughScreen,
  signUpThroughScreen,
} from '../support/accountActions';
import { findUnlabelledControls } from '../support/findUnlabelledControls';
import { renderFreshApp, renderOwnerApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

const PASSWORD = 'a long password';
const RECOVERY_CODE_PATTERN = /^(\w{4}-){3}\w{4}$/;
const LIST_ROUTES = [
  [RouteName.TABS, { screen: RouteName.BILLS }, 'No bills yet'],
  [RouteName.TABS, { screen: RouteName.INVENTORY }, 'No medicines yet'],
  [RouteName.TABS, { screen: RouteName.CUSTOMERS }, 'No buyers yet'],
  [RouteName.DOCTORS, undefined, 'No doctors yet'],
  [RouteName.PURCHASES, undefined, 'No purchases yet'],
  [RouteName.SUPPLIERS, undefined, 'No distributors yet'],
  [RouteName.ORDERS, undefined, 'No open orders'],
];

test('check 1: a new account and store start with ₹0, 0 bills and empty lists', async () => {
  const app = await renderFreshApp(server);

  await signUpThroughScreen({ login: '+91 98220 55001', password: PASSWORD });
  await pressButton('I have saved it');
  await fillStoreFields('Deshmukh Medicals');
  await pressButton('Create store');

  await findHome('Deshmukh Medicals');
  expect(await screen.findByText('₹0')).toBeOnTheScreen();
  expect(screen.getByText('0 bills')).toBeOnTheScreen();
  for (const [routeName, params, emptyTitle] of LIST_ROUTES) {
    await app.navigate(routeName, params);
    expect(await screen.findByText(emptyTitle)).toBeOnTheScreen();
  }
});

test('a wrong password is explained, and a corrected one opens the store', async () => {
  const owner = await signUpOwner(server.url);
  await renderFreshApp(server);

  await signInThroughScreen({ ...owner, password: 'wrong password' });
  expect(await screen.findByText(/don't match/)).toBeOnTheScreen();
  await signInThroughScreen(owner);

  expect(await findHome('Nirmal Medicals')).toBeOnTheScreen();
});

test('signing in offline says so and keeps what was typed', async () => {
  await renderFreshApp(server, { controls: { isOnline: false } });

  await signInThroughScreen({ login: '9822055002', password: PASSWORD });

  expect(await screen.findByText(/Check your internet/)).toBeOnTheScreen();
  expect(screen.getByLabelText(LOGIN_LABEL)).toHaveDisplayValue('9822055002');
});

test('signing up with a taken login says so', async () => {
  const owner = await signUpOwner(server.url);
  await renderFreshApp(server);

  await signUpThroughScreen(owner);

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});

test('Sign in switches to Hindi', async () => {
  await renderFreshApp(server);

  await pressButton('हिन्दी');

  expect(await screen.findByLabelText('मोबाइल नंबर या ई-मेल')).toBeOnTheScreen();
  await pressButton('English');
});

test('a recovery code from the Account screen resets a forgotten password', async () => {
  const credentials = { name: 'Nirmal Shah', login: '9822055003', password: PASSWORD };
  const owner = await signUpOwner(server.url, { credentials });
  const app = await renderFreshApp(server);
  await signInThroughScreen(owner);
  await findHome('Nirmal Medicals');
  await app.navigate(RouteName.ACCOUNT);
  await pressButton(/New recovery code/);
  await fillFields({ 'Current password': PASSWORD });
  await pressButton('Show new code');
  const code = (await screen.findByText(RECOVERY_CODE_PATTERN)).props.children;
  await pressButton('I have saved it');
  await pressButton('Sign out');
  await screen.findByText('Sign out of this phone?');
  await pressButton('Sign out');

  await pressButton('Forgot password?');
  await fillFields({
    [LOGIN_LABEL]: owner.login,
    'Recovery code': code,
    'New password': 'new password',
  });
  await pressButton('Save password and sign in');
  await pressButton('I have saved it');

  expect(await findHome('Nirmal Medicals')).toBeOnTheScreen();
});

test('a changed password signs in', async () => {
  const app = await renderOwnerApp(server);
  await app.navigate(RouteName.ACCOUNT);

  await pressButton('Change password');
  await fillFields({ 'Current password': app.account.password, 'New password': PASSWORD });
  await pressButton('Save new password');

  await screen.findByText('Password changed');
  const session = await signIn(server.url, { ...app.account, password: PASSWORD });
  expect(session.user.id).toBe(app.account.user.id);
});

test('deleting the account signs out and removes the store from the phone', async () => {
  const app = await renderOwnerApp(server);
  const { reduxStore } = getRuntime(app.services);
  await app.navigate(RouteName.ACCOUNT);

  await pressButton('Delete account');
  await fillFields({ 'Current password': app.account.password });
  await pressButton('Delete my account');

  await screen.findByLabelText(LOGIN_LABEL);
  await expect(signIn(server.url, app.account)).rejects.toMatchObject({ status: 401 });
  await waitFor(() => expect(reduxStore.getState().session.localStoreIds).toEqual([]));
});

test.each([RouteName.SIGN_IN, RouteName.SIGN_UP, RouteName.RESET_PASSWORD])(
  'every control of %s has a role and a label',
  async routeName => {
    const app = await renderFreshApp(server);

    await app.navigate(routeName);

    expect(findUnlabelledControls(screen.root)).toEqual([]);
  }
);
