import { NativeModules } from 'react-native';

const nativePrinter = { init: jest.fn(), getDeviceList: jest.fn(), printBytes: jest.fn() };
NativeModules.RNBLEPrinter = nativePrinter;
// The adapter reads its native module on import.
const { printer } = require('./printer');

beforeEach(() => nativePrinter.init.mockImplementation(onSuccess => onSuccess()));

test('lists devices, naming an unnamed one by its address', async () => {
  nativePrinter.getDeviceList.mockImplementation(onSuccess =>
    onSuccess([
      { inner_mac_address: '66:22:AA', device_name: 'MPT-II' },
      { inner_mac_address: '66:22:BB', device_name: null },
    ])
  );
  await expect(printer.listPrinters()).resolves.toEqual([
    { address: '66:22:AA', name: 'MPT-II' },
    { address: '66:22:BB', name: '66:22:BB' },
  ]);
});

test('lists nothing when no device is paired', async () => {
  nativePrinter.getDeviceList.mockImplementation((_, onError) => onError('No Device Found'));
  await expect(printer.listPrinters()).resolves.toEqual([]);
});

test('rejects with an Error when Bluetooth is off', async () => {
  nativePrinter.init.mockImplementation((_, onError) => onError('bluetooth is not enabled'));
  await expect(printer.listPrinters()).rejects.toThrow('bluetooth is not enabled');
});

test('sends every byte value unchanged', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
  await printer.printBytes('66:22:AA', bytes);
  const expected = Buffer.from(bytes).toString('base64');
  expect(nativePrinter.printBytes).toHaveBeenCalledWith('66:22:AA', expected);
});

test('rejects when the printer is unreachable', async () => {
  nativePrinter.printBytes.mockRejectedValueOnce(new Error('socket might closed or timeout'));
  await expect(printer.printBytes('66:22:AA', Uint8Array.of(10))).rejects.toThrow('timeout');
});
