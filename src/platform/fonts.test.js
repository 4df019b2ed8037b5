import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';

import { createFonts } from './fonts';

jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache', MainBundleDir: '/app' },
  FileSystem: { readFile: jest.fn(), cpAsset: jest.fn() },
}));

beforeEach(() => FileSystem.readFile.mockReset().mockResolvedValue('QUJD'));
afterEach(() => jest.restoreAllMocks());

test('reads a font from the iOS bundle as a data URL', async () => {
  await expect(createFonts().getFontUrl('Hind.ttf')).resolves.toBe('data:font/ttf;base64,QUJD');
  expect(FileSystem.readFile).toHaveBeenCalledWith('/app/fonts/Hind.ttf', 'base64');
});

test('copies a font out of the Android assets to read it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await createFonts().getFontUrl('Hind.ttf');
  expect(FileSystem.cpAsset).toHaveBeenCalledWith('fonts/Hind.ttf', '/cache/Hind.ttf');
  expect(FileSystem.readFile).toHaveBeenCalledWith('/cache/Hind.ttf', 'base64');
});

test('reads each font once', async () => {
  const fonts = createFonts();
  await Promise.all([fonts.getFontUrl('Hind.ttf'), fonts.getFontUrl('Hind.ttf')]);
  expect(FileSystem.readFile).toHaveBeenCalledTimes(1);
});

test('does not cache a failed read', async () => {
  const fonts = createFonts();
  FileSystem.readFile.mockRejectedValueOnce(new Error('EIO'));
  await expect(fonts.getFontUrl('Hind.ttf')).rejects.toThrow('EIO');
  await expect(fonts.getFontUrl('Hind.ttf')).resolves.toContain('QUJD');
});
