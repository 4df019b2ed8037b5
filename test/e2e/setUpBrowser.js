import { after, afterEach, before } from 'node:test';
import { startBrowserHarness } from '../../dev/browser/harness';

/** Runs the server, the preview and Chromium for the tests of the calling file. */
export const setUpBrowser = () => {
  const cleanupCallbacks = [];
  const devices = [];
  let harness;

  before(async () => {
    harness = await startBrowserHarness(callback => cleanupCallbacks.unshift(callback));
  });
  afterEach(() => Promise.all(devices.splice(0).map(device => device.close())));
  after(async () => {
    for (const callback of cleanupCallbacks) {
      await callback();
    }
  });

  return {
    get server() {
      return harness.server;
    },
    /** Opens a new browser profile that closes after the test. See `openBrowserDevice`. */
    async openDevice(options) {
      const device = await harness.openDevice(options);
      devices.push(device);
      return device;
    },
  };
};
