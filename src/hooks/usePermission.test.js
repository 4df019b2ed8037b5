import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createWidgetWrapper } from '../../test/support/renderWidget';
import { usePermission } from './usePermission';

test('reads the status again when the app returns from system settings', async () => {
  const { wrapper, controls } = createWidgetWrapper();
  controls.update({ cameraPermission: 'blocked' });
  const { result } = renderHook(() => usePermission('camera'), { wrapper });
  await act(async () => {});
  expect(result.current.status).toBe('blocked');

  controls.update({ cameraPermission: 'granted' });
  const [, notifyAppState] = AppState.addEventListener.mock.lastCall;
  await act(async () => notifyAppState('active'));
  expect(result.current.status).toBe('granted');
});
