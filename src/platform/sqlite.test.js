import { open } from 'react-native-nitro-sqlite';

import { sqlite } from './sqlite';

jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn() }));

let nativeConnection;

beforeEach(() => {
  nativeConnection = { executeAsync: jest.fn(), close: jest.fn(), delete: jest.fn() };
  open.mockReset().mockReturnValue(nativeConnection);
});

test('execute resolves to the rows of an asynchronous statement', async () => {
  nativeConnection.executeAsync.mockResolvedValue({ rows: { _array: [{ total: 7 }], length: 1 } });
  const connection = await sqlite.openConnection('store.db');
  await expect(connection.execute('SELECT ? AS total', [7])).resolves.toEqual([{ total: 7 }]);
  expect(nativeConnection.executeAsync).toHaveBeenCalledWith('SELECT ? AS total', [7]);
});

test('execute rejects with the SQLite error', async () => {
  nativeConnection.executeAsync.mockRejectedValue(new Error('UNIQUE constraint failed'));
  const connection = await sqlite.openConnection('store.db');
  await expect(connection.execute('INSERT')).rejects.toThrow('UNIQUE constraint failed');
});

test('openConnection turns a synchronous error into a rejection', async () => {
  open.mockImplementation(() => {
    throw new Error('Database store.db is already open.');
  });
  await expect(sqlite.openConnection('store.db')).rejects.toThrow('already open');
});

test('close releases the native connection', async () => {
  const connection = await sqlite.openConnection('store.db');
  await connection.close();
  expect(nativeConnection.close).toHaveBeenCalledTimes(1);
});

test('deleteDatabase deletes the named file', async () => {
  await sqlite.deleteDatabase('store.db');
  expect(open).toHaveBeenCalledWith({ name: 'store.db' });
  expect(nativeConnection.delete).toHaveBeenCalledTimes(1);
});
