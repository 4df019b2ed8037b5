import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { CrashBoundary } from './CrashBoundary';

test('after a rendering error, Restart mounts the screens again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  const FaultyScreen = () => {
    if (shouldThrow) {
      throw new Error('Rendering failed');
    }
    return <Text>New Bill</Text>;
  };
  render(
    <CrashBoundary>
      <FaultyScreen />
    </CrashBoundary>
  );

  shouldThrow = false;
  await userEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(screen.getByText('New Bill')).toBeOnTheScreen();
});
