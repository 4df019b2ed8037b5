import { AxiosError } from 'axios';

import { createTestContext } from '../../test/support/testContext';
import { saveDoctor } from '../database/doctors';

import { startSyncScheduler } from './syncScheduler';

let context;
let scheduler;
let status;
let synchronize;

const startScheduler = async () => {
  scheduler = startSyncScheduler({
    database: context.database,
    syncClient: { synchronize },
    onStatus: fields => Object.assign(status, fields),
  });
  await jest.advanceTimersByTimeAsync(0);
};

beforeEach(async () => {
  context = await createTestContext();
  status = {};
  synchronize = jest.fn(async () => {});
  jest.useFakeTimers();
});

afterEach(() => {
  scheduler.stop();
  jest.useRealTimers();
});

test('a saved change starts a sync', async () => {
  await startScheduler();
  await saveDoctor(context, { name: 'Dr Rao' });
  await jest.advanceTimersByTimeAsync(0);
  expect(synchronize).toHaveBeenCalledTimes(2);
});

test('requests during a sync cause one more sync', async () => {
  synchronize.mockImplementation(() => new Promise(resolve => setTimeout(resolve, 100)));
  await startScheduler();
  scheduler.requestSync();
  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(1000);
  expect(synchronize).toHaveBeenCalledTimes(2);
});

test('an unreachable server is reported', async () => {
  synchronize.mockRejectedValue(new AxiosError('Network Error'));
  await startScheduler();
  expect(status).toMatchObject({ isSyncing: false, errorCode: 'unreachable' });
});

test('retries back off from about a second to at most a minute', async () => {
  const attemptTimes = [];
  synchronize.mockImplementation(async () => {
    attemptTimes.push(Date.now());
    throw new AxiosError('Network Error');
  });
  await startScheduler();
  await jest.advanceTimersByTimeAsync(600_000);

  const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
  expect(delays[0]).toBeLessThanOrEqual(1000);
  expect(delays.at(-1)).toBeGreaterThanOrEqual(30_000);
  expect(Math.max(...delays)).toBeLessThanOrEqual(60_000);
});

test('a stopped scheduler does not sync again', async () => {
  await startScheduler();
  scheduler.stop();
  await saveDoctor(context, { name: 'Dr Rao' });
  await jest.advanceTimersByTimeAsync(600_000);
  expect(synchronize).toHaveBeenCalledTimes(1);
});

test('resending changes that keep waiting does not start another sync', async () => {
  const { database } = context;
  const setStatus = (newStatus, condition) =>
    database.transaction(tx =>
      tx.run(`UPDATE pendingChanges SET status = ? WHERE ${condition}`, [newStatus])
    );
  await saveDoctor(context, { name: 'Dr Rao' });
  await saveDoctor(context, { name: 'Dr Sen' });
  await setStatus('waiting', 'true');
  synchronize.mockImplementation(async () => {
    await setStatus('pending', 'true');
    await new Promise(resolve => setTimeout(resolve, 100));
    await setStatus('waiting', 'true');
  });

  await startScheduler();
  await jest.advanceTimersByTimeAsync(1000);
  synchronize.mockClear();
  await jest.advanceTimersByTimeAsync(1000);

  expect(synchronize).not.toHaveBeenCalled();
});
