import { screen, waitFor } from '@testing-library/react-native';

import { signUpStaff } from '../../dev/headless/accounts';
import { arrangeStore } from '../../dev/headless/headlessDevice';
import { getStoreProfile, updateStoreProfile } from '../../src/database/storeProfile';
import { RouteName } from '../../src/navigation/routeNames';
import {
  findHome,
  pressButton,
  signInThroughScreen,
  signUpThroughScreen,
} from '../support/accountActions';
import { renderFreshApp, renderOwnerApp, renderStaffApp } from '../support/renderApp';
import { requestAsAccount } from '../support/serverRequests';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

const INVITE_CODE_PATTERN = /[A-Z2-9]{4}-[A-Z2-9]{4}/;

const shareNewInvite = async controls => {
  const app = await renderOwnerApp(server, { controls });
  await app.navigate(RouteName.STAFF);
  await pressButton('Invite staff');
  await pressButton('Make invite code');
  await pressButton('Send on WhatsApp');
  return app;
};

test('staff who sign up with a code from WhatsApp land in the store', async () => {
  const ownerApp = await shareNewInvite();
  const [url] = ownerApp.controls.getState().openedUrls;
  const [inviteCode] = new URL(url).searchParams.get('text').match(INVITE_CODE_PATTERN);
  ownerApp.view.unmount();
  await renderFreshApp(server);

  await signUpThroughScreen({
    login: 'kavita@example.com',
    password: 'a long password',
    inviteCode,
  });

  expect(await findHome('Nirmal Medicals')).toBeOnTheScreen();
});

test('without WhatsApp the invite goes to the share sheet', async () => {
  const app = await shareNewInvite({ isWhatsAppInstalled: false });

  expect(app.controls.getState().sharedTexts).toEqual([expect.stringMatching(INVITE_CODE_PATTERN)]);
});

test('the owner removes a staff member from the list', async () => {
  const app = await renderOwnerApp(server);
  await signUpStaff(server.url, app.account);
  await app.navigate(RouteName.STAFF);

  await pressButton('Remove Sunita Yadav');
  await pressButton('Remove');

  await waitFor(() => expect(screen.queryByText('Sunita Yadav')).not.toBeOnTheScreen());
});

test('staff cannot open the Staff screen', async () => {
  const app = await renderStaffApp(server);

  await app.navigate(RouteName.STAFF);

  expect(await screen.findByText('Only for the owner')).toBeOnTheScreen();
});

test('the phone of removed staff leaves the store', async () => {
  const { owner, account } = await renderStaffApp(server);

  const url = `/stores/${owner.storeId}/members/${account.user.id}`;
  await requestAsAccount(server, owner, { method: 'delete', url });

  expect(await screen.findByText('Set up your store')).toBeOnTheScreen();
});

test('a removed phone returns to Sign in and says why', async () => {
  const { owner } = await renderStaffApp(server);
  const { devices } = await requestAsAccount(server, owner, {
    url: `/stores/${owner.storeId}/access`,
  });

  const url = `/stores/${owner.storeId}/devices/${devices[0].id}`;
  await requestAsAccount(server, owner, { method: 'delete', url });

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
});

test('sign-out counts the unsent changes, which the next sign-in sends', async () => {
  const app = await renderOwnerApp(server, { controls: { isOnline: false } });
  await updateStoreProfile(app.context, { footerText: 'Get well soon' });
  await app.navigate(RouteName.ACCOUNT);

  await pressButton('Sign out');
  await screen.findByText(/^1 change is not sent yet/);
  await pressButton('Sign out');
  app.controls.update({ isOnline: true });
  await signInThroughScreen(app.account);

  await waitFor(async () => {
    const profile = await arrangeStore(server.url, app.account, ({ database }) =>
      getStoreProfile(database)
    );
    expect(profile.footerText).toBe('Get well soon');
  });
});
