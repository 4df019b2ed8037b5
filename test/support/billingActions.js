import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export const BILL_SEARCH_LABEL = 'Name, batch or maker';

export const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', { name }));

export const searchItems = async text =>
  fireEvent.changeText(await screen.findByLabelText(BILL_SEARCH_LABEL), text);

/** Searches New Bill for `name` and presses its result, which is one tap. */
export const addItemToBill = async name => {
  await searchItems(name);
  await screen.findByText(`Add “${name}” to stock`);
  await pressButton(new RegExp(`^${name},`));
  await screen.findByRole('button', { name: `Remove ${name}` });
};

export const typeQuantity = (name, quantity) =>
  fireEvent.changeText(screen.getByLabelText(`Quantity of ${name}`), String(quantity));

export const getSaveButton = () => screen.getByRole('button', { name: /^Save bill/ });

export const saveOpenBill = async () => {
  await pressButton(/^Save bill/);
  await screen.findByText('Bill saved');
};
