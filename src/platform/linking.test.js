import { Linking } from 'react-native';

import { linking } from './linking';

test('opens a URL that an installed app handles', async () => {
  Linking.canOpenURL.mockResolvedValue(true);
  await expect(linking.openUrl('tel:9876543210')).resolves.toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:9876543210');
});

test('resolves to false when no app handles the URL', async () => {
  Linking.canOpenURL.mockResolvedValue(false);
  await expect(linking.openUrl('whatsapp://send')).resolves.toBe(false);
});
