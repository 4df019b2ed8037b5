import { screen, userEvent } from '@testing-library/react-native';

export const LOGIN_LABEL = 'Mobile number or e-mail';

/** Presses the last button named `name`, which is the one in the topmost sheet or dialog. */
export const pressButton = async name =>
  userEvent.press((await screen.findAllByRole('button', { name })).at(-1));

export const fillFields = async textByLabel => {
  for (const [label, text] of Object.entries(textByLabel)) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }
};

export const signInThroughScreen = async ({ login, password }) => {
  await fillFields({ [LOGIN_LABEL]: login, Password: password });
  await pressButton('Sign in');
};

export const signUpThroughScreen = async ({ login, password, inviteCode = '' }) => {
  await pressButton('Create account');
  await fillFields({
    'Your name': 'Kavita Deshmukh',
    [LOGIN_LABEL]: login,
    Password: password,
    'Invite code': inviteCode,
  });
  await pressButton('Sign up');
};

export const fillStoreFields = name =>
  fillFields({
    'Store name': name,
    GSTIN: '29abcde1234f1zw',
    'Drug licence number': 'KA-B01-482913',
    Address: '4 Temple Road, Mysuru',
  });

export const findHome = storeName => screen.findByRole('heading', { name: storeName });
