import axios from 'axios';

import { HOST } from '../../dev/server/environment';
import { findFreePort, waitForUrl } from '../../dev/server/processes';
import { startPython } from '../../dev/server/python';

const START_TIMEOUT_MS = 60_000;

/** Runs the in-memory fake API for the tests of the calling file. */
export const setUpFakeServer = () => {
  let uvicorn;
  const server = {
    url: null,
    queueFaults: (...faults) => axios.post(`${server.url}/faults`, faults),
  };

  beforeAll(async () => {
    const port = String(await findFreePort());
    server.url = `http://${HOST}:${port}`;
    uvicorn = startPython([
      ...['-m', 'uvicorn', 'fake_api:app', '--app-dir', __dirname],
      ...['--host', HOST, '--port', port, '--timeout-graceful-shutdown', '1'],
    ]);
    await waitForUrl(`${server.url}/openapi.json`, uvicorn);
  }, START_TIMEOUT_MS);
  afterAll(() => uvicorn.stop(), START_TIMEOUT_MS);

  return server;
};
