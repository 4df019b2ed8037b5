import { FileSystem } from 'react-native-file-access';

import { files } from './files';

jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: { readFile: jest.fn(), writeFile: jest.fn() },
}));

test('reads a content URI as base64', async () => {
  FileSystem.readFile.mockResolvedValue('QUJD');
  await expect(files.readBase64('content://downloads/1')).resolves.toBe('QUJD');
  expect(FileSystem.readFile).toHaveBeenCalledWith('content://downloads/1', 'base64');
});

test('returns a percent-encoded URI for a temporary file', async () => {
  const uri = await files.writeTemporaryFile('Day book.csv', 'QUJD');
  expect(uri).toBe('file:///cache/Day%20book.csv');
  expect(FileSystem.writeFile).toHaveBeenCalledWith('/cache/Day book.csv', 'QUJD', 'base64');
});

test('keeps a name with path separators inside the cache directory', async () => {
  const uri = await files.writeTemporaryFile('../M/s#1.csv', 'QUJD');
  expect(uri).toBe('file:///cache/..-M-s-1.csv');
});

test('creates a FormData part that refers to a file', async () => {
  const part = await files.createFormDataPart({ name: 'a.png', mimeType: 'image/png', base64: '' });
  expect(part).toEqual({ uri: 'file:///cache/a.png', name: 'a.png', type: 'image/png' });
});

test('rejects when the file cannot be written', async () => {
  FileSystem.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(files.writeTemporaryFile('a.csv', 'QUJD')).rejects.toThrow('ENOSPC');
});
