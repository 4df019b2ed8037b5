import { AxiosError } from 'axios';

import { signUpOwner } from '../../dev/headless/accounts';
import { REQUEST_TIMEOUT_MS } from '../../src/api/apiClient';
import { saveDoctor } from '../../src/database/doctors';
import { listUnsentChanges } from '../../src/sync/failedChanges';
import { createSyncedDevice } from '../sync/simulatedDevice';

import { setUpFakeServer } from './setUpFakeServer';

const server = setUpFakeServer();

let device;
let requestedPaths;

const listStatuses = async () =>
  (await listUnsentChanges(device.database)).map(({ status, reasonCode }) => [status, reasonCode]);

const countRefreshes = () => requestedPaths.filter(path => path === '/auth/refresh').length;

beforeEach(async () => {
  device = await createSyncedDevice(server.url, await signUpOwner(server.url));
  await saveDoctor(device.context, { name: 'Dr Rao' });
  requestedPaths = [];
  device.transport.onResponse = ({ url }) => requestedPaths.push(url);
});

test(
  'a request times out, and its change stays pending',
  async () => {
    await server.queueFaults('timeout');
    await expect(device.synchronize()).rejects.toThrow('timeout of 15000ms exceeded');
    expect(await listStatuses()).toEqual([['pending', null]]);
  },
  REQUEST_TIMEOUT_MS * 3
);

test('an expired access token is refreshed once, and the change is sent', async () => {
  await server.queueFaults('expired_token');
  await device.synchronize();
  expect(countRefreshes()).toBe(1);
  expect(await listStatuses()).toEqual([]);
});

test('concurrent requests share one refresh', async () => {
  await server.queueFaults('expired_token');
  const pullPage = () => device.api.get('/sync', { params: { since: 0 } });
  await Promise.all([pullPage(), pullPage(), pullPage()]);
  expect(countRefreshes()).toBe(1);
});

test('a second 401 after the refresh ends the session', async () => {
  await server.queueFaults('expired_token', 'expired_token');
  await expect(device.synchronize()).rejects.toThrow('401');
  expect([device.isSignedOut, countRefreshes()]).toEqual([true, 1]);
});

test('a network failure during the refresh keeps the session', async () => {
  await server.queueFaults('expired_token');
  device.transport.chooseFault = ({ url }) => url === '/auth/refresh' && 'dropRequest';
  await expect(device.synchronize()).rejects.toThrow('Simulated network failure');
  expect(device.isSignedOut).toBe(false);
});

test('signing in after a revoked session resumes the queue', async () => {
  await server.queueFaults('revoked_session');
  await expect(device.synchronize()).rejects.toThrow('401');
  expect(device.isSignedOut).toBe(true);

  await device.signIn(device.account);
  await device.synchronize();

  expect(await listStatuses()).toEqual([]);
});

test.each([
  ['forbidden', 'not_a_member'],
  ['invalid', 'invalid_request'],
])('a %s request marks its change failed, with the reason', async (fault, reasonCode) => {
  await server.queueFaults(fault);
  await device.synchronize();
  expect(await listStatuses()).toEqual([['failed', reasonCode]]);
});

test('a refused batch is split, so that only the refused change fails', async () => {
  await saveDoctor(device.context, { name: 'Dr Sen' });
  await server.queueFaults('invalid', 'invalid');
  await device.synchronize();
  expect(await listStatuses()).toEqual([['failed', 'invalid_request']]);
});

test('a 403 from a proxy, which has no reason, leaves the change pending', async () => {
  const response = { status: 403, data: '<html>Blocked</html>' };
  device.transport.chooseFault = config => {
    throw new AxiosError('Forbidden', AxiosError.ERR_BAD_REQUEST, config, null, response);
  };
  await expect(device.synchronize()).rejects.toThrow('Forbidden');
  expect(await listStatuses()).toEqual([['pending', null]]);
});
