import { fireEvent, render, screen } from '@testing-library/react-native';

import { BareInput } from './BareInput';

const renderEditedInput = () => {
  render(<BareInput aria-label="Batch" selectTextOnFocus />);
  fireEvent.changeText(screen.getByLabelText('Batch'), 'PC24');
  return screen.getByLabelText('Batch');
};

test('stops selecting its text once the user types', () => {
  expect(renderEditedInput()).toHaveProp('selectTextOnFocus', false);
});

test('selects its text again on the next focus', () => {
  const input = renderEditedInput();

  fireEvent(input, 'blur');

  expect(input).toHaveProp('selectTextOnFocus', true);
});
