import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const pressControl = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

export const pressTab = name => pressControl(name, 'tab');
