import { pick } from '@react-native-documents/picker';

import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));

const createNativeError = code => Object.assign(new Error(code), { code });

test('returns the picked file', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: 'stock.csv', type: 'text/csv', size: 90 }]);
  await expect(documentPicker.pickDocument()).resolves.toEqual({
    uri: 'content://1',
    name: 'stock.csv',
    mimeType: 'text/csv',
    sizeBytes: 90,
  });
});

test('fills in metadata that the provider omits', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: null, type: null, size: null }]);
  await expect(documentPicker.pickDocument()).resolves.toMatchObject({ name: '', sizeBytes: 0 });
});

test('resolves to null on dismissal', async () => {
  pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));
  await expect(documentPicker.pickDocument()).resolves.toBeNull();
});

test('rejects with any other error', async () => {
  pick.mockRejectedValue(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));
  await expect(documentPicker.pickDocument()).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
});
