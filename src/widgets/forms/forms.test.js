import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { TextInput } from 'react-native';

import { findUnlabelledControls } from '../../../test/support/findUnlabelledControls';
import { pressButton, renderWidget } from '../../../test/support/renderWidget';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import {
  Button,
  FormDateTimeField,
  FormExpiryField,
  FormFields,
  FormGstinField,
  FormMoneyField,
  FormPhoneField,
  FormSelectField,
  FormTextField,
} from '..';

const DEFAULT_VALUES = {
  name: 'Asha',
  phone: null,
  gstin: null,
  mrpPaise: null,
  expiry: null,
  unit: null,
  scheduledAt: Date.parse('2027-01-11T23:30:00+05:30'),
};

const renderForm = () => {
  const result = { onSubmit: jest.fn() };
  const SampleForm = ({ hasPhone = true }) => {
    result.form = useForm({ defaultValues: DEFAULT_VALUES });
    const [submit] = useFormSubmit(result.form, result.onSubmit);
    return (
      <FormFields form={result.form}>
        <FormTextField name="name" label="Name" isRequired />
        {hasPhone && <FormPhoneField name="phone" label="Phone" />}
        <FormGstinField name="gstin" label="GSTIN" />
        <FormMoneyField name="mrpPaise" label="MRP" />
        <FormExpiryField name="expiry" label="Expiry" />
        <FormSelectField name="unit" label="Unit" options={[{ value: 'strip', label: 'Strip' }]} />
        <FormDateTimeField name="scheduledAt" label="Day" />
        <Button label="Save" onPress={submit} />
      </FormFields>
    );
  };
  renderWidget(<SampleForm />);
  return {
    ...result,
    setHasPhone: hasPhone => screen.rerender(<SampleForm hasPhone={hasPhone} />),
  };
};

const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const getLastFocusedLabel = () =>
  TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];

test.each([
  ['Name', '  Asha Verma ', { name: 'Asha Verma' }],
  ['Phone', '+91 98765 43210', { phone: '9876543210' }],
  ['GSTIN', '27abcde1234f1z0', { gstin: '27ABCDE1234F1Z0' }],
  ['MRP', '33.6', { mrpPaise: 3360 }],
  ['Expiry', '228', { expiry: '2028-02-29' }],
])('submits the %s field in its stored form', async (label, text, expected) => {
  const { onSubmit } = renderForm();
  await typeText(label, text);
  await pressButton('Save');
  expect(onSubmit).toHaveBeenCalledWith({ ...DEFAULT_VALUES, ...expected });
});

test.each([
  ['Name', '  ', 'Fill this in'],
  ['Phone', '98765', 'Enter a 10-digit phone number'],
  ['GSTIN', '27ABC', /A GSTIN has 15 characters/],
  ['MRP', '1.2.3', 'Enter an amount like 120 or 33.60'],
  ['MRP', '-1', 'Enter ₹0 or more'],
  ['MRP', '100000001', 'Enter ₹10,00,00,000 or less'],
  ['Expiry', '1328', 'Enter month and year, like 02/28'],
])('refuses the %s "%s"', async (label, text, message) => {
  const { onSubmit } = renderForm();
  await typeText(label, text);
  await pressButton('Save');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('warns about a wrong GSTIN check character and still submits', async () => {
  const { onSubmit } = renderForm();
  await typeText('GSTIN', '27ABCDE1234F1Z5');
  await pressButton('Save');
  expect(screen.getByText(/looks mistyped/)).toBeOnTheScreen();
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('keeps partly typed text', async () => {
  renderForm();
  await typeText('MRP', '12.');
  expect(screen.getByLabelText('MRP')).toHaveDisplayValue('12.');
});

test.each(['12', '0', '1.2.3'])('clears the text "%s" on reset', async text => {
  const { form } = renderForm();
  await typeText('MRP', text);
  await act(async () => form.reset());
  expect(screen.getByLabelText('MRP')).toHaveDisplayValue('');
});

test('shows a value that was set from outside', async () => {
  const { form } = renderForm();
  await typeText('MRP', '12');
  await act(async () => form.setValue('mrpPaise', 3360));
  expect(screen.getByLabelText('MRP')).toHaveDisplayValue('33.60');
});

test('moves focus in document order after a field mounts late', async () => {
  const { setHasPhone } = renderForm();
  setHasPhone(false);
  setHasPhone(true);
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  expect(getLastFocusedLabel()).toBe('Phone');
});

test('focuses the first invalid field', async () => {
  renderForm();
  await typeText('Expiry', '1');
  await typeText('GSTIN', '27');
  await pressButton('Save');
  expect(getLastFocusedLabel()).toBe('GSTIN');
});

test('stores the option chosen in the sheet', async () => {
  const { form } = renderForm();
  await pressButton('Unit');
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Strip' })));
  expect(form.getValues('unit')).toBe('strip');
});

test('keeps the time of day when the date changes', async () => {
  const { form } = renderForm();
  await pressButton('Day');
  await typeText('Date', '2027-02-01');
  await pressButton('OK');
  expect(form.getValues('scheduledAt')).toBe(Date.parse('2027-02-01T23:30:00+05:30'));
});

test('labels every control', () => {
  renderForm();
  expect(findUnlabelledControls(screen.root)).toEqual([]);
});
