import { RouteName } from '../../../src/navigation/routeNames';
import { DEMO_LOGINS } from '../../demo/logins';

const LOGIN_LABEL = 'Mobile number or e-mail';

const signUp = async ({ press, fill }, login) => {
  await press('Create account');
  await fill('Your name', 'Kavita Deshmukh');
  await fill(LOGIN_LABEL, login);
  await fill('Password', DEMO_LOGINS.owner.password);
  await press('Sign up');
};

export const scenes = [
  {
    name: 'sign-in',
    start: 'signedOut',
    async run({ press, fill, waitForText, capture }) {
      await capture('blank');
      await fill(LOGIN_LABEL, '98220 55012');
      await fill('Password', 'not the password');
      await press('Sign in');
      await waitForText("don't match");
    },
  },
  {
    name: 'sign-up',
    start: 'signedOut',
    async run({ press, fill, waitForText, capture }) {
      await press('Create account');
      await capture('blank');
      await fill('Password', 'short');
      await press('Sign up');
      await waitForText('Fill this in');
    },
  },
  {
    name: 'reset',
    start: 'signedOut',
    async run({ press, fill, waitForText, capture }) {
      await press('Forgot password?');
      await capture('recovery-code');
      await fill(LOGIN_LABEL, 'kavita@example.com');
      await press('E-mail me a code');
      await waitForText('on its way');
    },
  },
  {
    name: 'create-store',
    start: 'signedOut',
    controls: { cameraPermission: 'blocked' },
    async run(device) {
      const { page, press, fill, waitForText, capture } = device;
      await signUp(device, '98220 55013');
      await waitForText('Save your recovery code');
      await capture('recovery-code');
      await press('I have saved it');
      await waitForText('Set up your store');
      await capture('blank');
      await press('Join a store');
      await fill('Invite code', 'K7MP-4XQ2');
      await press('Join store');
      await waitForText('wrong, used or too old');
      await capture('join');
      await press('Back');
      await fill('Store name', 'Deshmukh Medical and General Stores');
      await fill('GSTIN', '27ABCDE1234F1Z1');
      await fill('Drug licence number', 'MH-PZ1-482913');
      await fill('Address', 'Shop 4, Laxmi Road, Pune 411030');
      await capture('filled');
      await press('Camera');
      await page.getByText('Allow the camera').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'staff',
    start: 'owner',
    async run({ navigate, press, fill, waitForText, capture }) {
      await navigate(RouteName.STAFF);
      await press('Invite staff');
      await fill('Their name', 'Imran Shaikh');
      await fill('Their e-mail', 'imran@example.com');
      await capture('invite');
      await press('Make invite code');
      await waitForText('We are e-mailing');
      await capture('invite-code');
      await press('Close');
      await waitForText('Waiting to join');
      await capture('list');
      await press(`Remove ${DEMO_LOGINS.staff.name}`);
      await waitForText('They lose this store');
    },
  },
  {
    name: 'staff-offline',
    start: 'emptyStore',
    controls: { isOnline: false },
    async run({ navigate, waitForText }) {
      await navigate(RouteName.STAFF);
      await waitForText('Check your internet');
    },
  },
  {
    name: 'account',
    start: 'owner',
    async run({ navigate, press, waitForText, capture }) {
      await press(/switch store/);
      await capture('store-switcher');
      await press('Close');
      await navigate(RouteName.ACCOUNT);
      await capture('overview');
      await press('Change password');
      await capture('password');
      await press('Close');
      await press('Sign out');
      await waitForText('Sign out of this phone?');
      await capture('sign-out');
      await press('Cancel');
      await press('Delete account');
      await waitForText('erased for good');
    },
  },
];
