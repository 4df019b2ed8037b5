import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import '../localization';
import { FeedbackProvider } from '../widgets';
import { DatePicker as AndroidDatePicker } from './DatePicker.android';
import { DatePicker as IosDatePicker } from './DatePicker.ios';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date('2027-01-11T06:30:00Z');
const PICKED_DATE = new Date('2027-01-20T06:30:00Z');

beforeEach(() => jest.clearAllMocks());

describe('Android', () => {
  const createPicker = props => <AndroidDatePicker mode="date" value={INITIAL_DATE} {...props} />;
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('opens one dialog in Indian time however often the parent renders', () => {
    render(createPicker({ onConfirm: () => {} }));
    screen.rerender(createPicker({ onConfirm: () => {} }));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(getDialogOptions()).toMatchObject({ value: INITIAL_DATE, timeZoneName: 'Asia/Kolkata' });
  });

  test('passes the picked date to the latest onConfirm', () => {
    const onConfirm = jest.fn();
    render(createPicker({ onConfirm: () => {} }));
    screen.rerender(createPicker({ onConfirm }));
    getDialogOptions().onValueChange({}, PICKED_DATE);
    expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  test('reports dismissal', () => {
    const onCancel = jest.fn();
    render(createPicker({ onCancel }));
    getDialogOptions().onDismiss();
    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(createPicker()).unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('iOS', () => {
  const METRICS = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  };

  test('confirms the selection only when Done is pressed', async () => {
    const onConfirm = jest.fn();
    render(
      <SafeAreaProvider initialMetrics={METRICS}>
        <FeedbackProvider>
          <IosDatePicker mode="date" value={INITIAL_DATE} onConfirm={onConfirm} />
        </FeedbackProvider>
      </SafeAreaProvider>
    );
    act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, PICKED_DATE));
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
  });
});
