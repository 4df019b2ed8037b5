import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderWidget } from '../../../test/support/renderWidget';
import { QuantityStepper } from './QuantityStepper';

const SampleStepper = () => {
  const [value, setValue] = useState(1);
  return (
    <QuantityStepper label="Quantity" value={value} onChange={setValue} minimum={1} maximum={20} />
  );
};

const advanceSteps = stepCount => {
  for (let index = 0; index < stepCount; index += 1) {
    act(() => jest.advanceTimersByTime(120));
  }
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('repeats only while a button is held', () => {
  renderWidget(<SampleStepper />);
  const button = screen.getByRole('button', { name: 'Increase Quantity' });
  fireEvent(button, 'longPress');
  advanceSteps(3);
  fireEvent(button, 'pressOut');
  advanceSteps(3);
  expect(screen.getByText('4')).toBeOnTheScreen();
});

test('stops repeating at the maximum', () => {
  renderWidget(<SampleStepper />);
  fireEvent(screen.getByRole('button', { name: 'Increase Quantity' }), 'longPress');
  advanceSteps(30);
  expect(screen.getByText('20')).toBeOnTheScreen();
});

test('accepts a typed value', () => {
  renderWidget(<SampleStepper />);
  fireEvent.changeText(screen.getByLabelText('Quantity'), '12');
  expect(screen.getByText('12')).toBeOnTheScreen();
});

test.each(['', '0', '21'])('reverts the text "%s" on blur', text => {
  renderWidget(<SampleStepper />);
  fireEvent.changeText(screen.getByLabelText('Quantity'), text);
  fireEvent(screen.getByLabelText('Quantity'), 'blur');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1');
});
