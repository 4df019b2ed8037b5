import { Platform } from 'react-native';

import { createStorage } from './storage';

const mockRows = new Map();

// Android's storage holds UTF-8, and fails to read a row that exceeds its cursor window.
jest.mock('@react-native-async-storage/async-storage', () => {
  const MAX_ROW_BYTES = 2 * 1024 * 1024;
  const readRow = key => {
    if (mockRows.get(key).length > MAX_ROW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return [key, mockRows.get(key).toString()];
  };
  return {
    getAllKeys: async () => [...mockRows.keys()],
    getMany: async keys => Object.fromEntries(keys.map(readRow)),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => mockRows.set(key, Buffer.from(value))),
  };
});

const LONG_VALUE = 'दवा'.repeat(400_000);

beforeEach(() => {
  mockRows.clear();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('reads null for a missing key', async () => {
  expect(await createStorage().getItem('root')).toBeNull();
});

test.each([
  ['above the row limit', LONG_VALUE],
  ['with a surrogate pair at every chunk boundary', `a${'💊'.repeat(600_000)}`],
])('reads back a value %s', async (_, value) => {
  await createStorage().setItem('root', value);

  // A failed `toBe` would print megabytes.
  expect((await createStorage().getItem('root')) === value).toBe(true);
});

test('a short value replaces a long one that is still being written', async () => {
  const storage = createStorage();

  storage.setItem('root', LONG_VALUE);
  storage.setItem('root', 'short');

  expect(await storage.getItem('root')).toBe('short');
});

test('reads null for a removed key', async () => {
  const storage = createStorage();
  await storage.setItem('root', 'value');

  await storage.removeItem('root');

  expect(await storage.getItem('root')).toBeNull();
});
