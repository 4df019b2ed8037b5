import { MAX_INTERVAL_MS, MIN_INTERVAL_MS, createRefreshLoop } from './refreshLoop';

let callbacks;
let loop;

beforeEach(() => {
  jest.useFakeTimers();
  callbacks = { loadData: jest.fn().mockResolvedValue(1), onData: jest.fn(), onError: jest.fn() };
  loop = createRefreshLoop(callbacks);
});

afterEach(() => {
  loop.stop();
  jest.useRealTimers();
});

test('merges a burst of requests into one more call', async () => {
  loop.requestRefresh();
  loop.requestRefresh();
  await jest.advanceTimersByTimeAsync(5 * MIN_INTERVAL_MS);

  expect(callbacks.loadData).toHaveBeenCalledTimes(2);
});

test('calls again after the maximum interval, also after an error', async () => {
  callbacks.loadData.mockRejectedValueOnce(new Error('Network Error'));
  await jest.advanceTimersByTimeAsync(2 * (MIN_INTERVAL_MS + MAX_INTERVAL_MS));

  expect(callbacks.onError).toHaveBeenCalledTimes(1);
  expect(callbacks.onData).toHaveBeenCalledTimes(2);
});

test('drops the result of a call that ends after stop', async () => {
  await jest.advanceTimersByTimeAsync(2 * MIN_INTERVAL_MS);
  loop.requestRefresh();
  loop.stop();
  await jest.advanceTimersByTimeAsync(2 * MAX_INTERVAL_MS);

  expect(callbacks.onData).toHaveBeenCalledTimes(1);
});
