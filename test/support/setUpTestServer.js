import { createTemporaryServer } from '../../dev/server/temporaryServer';

const SERVER_HOOK_TIMEOUT_MS = 180_000;
const TEST_TIMEOUT_MS = 120_000;

/** Runs the real server, with a database of its own, for the tests of the calling file. */
export const setUpTestServer = environmentOverrides => {
  const server = createTemporaryServer(environmentOverrides);
  jest.setTimeout(TEST_TIMEOUT_MS);
  beforeAll(() => server.initialize(), SERVER_HOOK_TIMEOUT_MS);
  afterAll(() => server.dispose(), SERVER_HOOK_TIMEOUT_MS);
  return server;
};
