import { act, renderHook, screen } from '@testing-library/react-native';

import { createWidgetWrapper } from '../../test/support/renderWidget';
import { RuleError } from '../domain/errors';
import { useAsyncAction } from './useAsyncAction';

const renderAction = action => {
  const { wrapper } = createWidgetWrapper();
  const [run] = renderHook(() => useAsyncAction(action), { wrapper }).result.current;
  return run;
};

test('ignores a second call before the next render', async () => {
  const action = jest.fn();
  const run = renderAction(action);
  await act(() => Promise.all([run(), run()]));
  expect(action).toHaveBeenCalledTimes(1);
});

test('runs again after a failure', async () => {
  const action = jest.fn().mockRejectedValue(new RuleError('common:errors.invalid'));
  const run = renderAction(action);
  await act(() => run());
  await act(() => run());
  expect(action).toHaveBeenCalledTimes(2);
});

test('shows the message of a failure', async () => {
  const run = renderAction(() => Promise.reject(new RuleError('common:validation.required')));
  await act(() => run());
  expect(screen.getByText('Fill this in')).toBeOnTheScreen();
});
