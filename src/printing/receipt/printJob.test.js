import { sendPrintJob } from './printJob';

const BYTES = Uint8Array.of(0x1b, 0x40);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('prints once a busy printer is free, and only once', async () => {
  const printBytes = jest.fn().mockRejectedValueOnce(new Error('busy')).mockResolvedValue();

  await Promise.all([sendPrintJob({ printBytes }, 'address', BYTES), jest.runAllTimersAsync()]);

  expect(printBytes.mock.calls).toEqual([
    ['address', BYTES],
    ['address', BYTES],
  ]);
});

test('rejects after three attempts at an unreachable printer', async () => {
  const printBytes = jest.fn().mockRejectedValue(new Error('unreachable'));

  await Promise.all([
    expect(sendPrintJob({ printBytes }, 'address', BYTES)).rejects.toThrow('unreachable'),
    jest.runAllTimersAsync(),
  ]);

  expect(printBytes).toHaveBeenCalledTimes(3);
});
