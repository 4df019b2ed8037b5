import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { saveSession } from '../headless/storedSession';
import { createTemporaryServer } from '../server/temporaryServer';
import { createMemoryStorage, createStorageServices } from '../standIns/storage';
import { startBundleServer } from './bundleServer';
import { launchChromium } from './chromium';
import { openBrowserDevice } from './device';
import { buildPreview } from './previewServer';

/**
 * Starts a temporary server, a bundled preview and Chromium. `addCleanup` receives a callback for
 * each of them; the caller runs those in reverse order.
 */
export const startBrowserHarness = async addCleanup => {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dawabahi-preview-'));
  addCleanup(() => fs.rmSync(outputDirectory, { recursive: true }));
  await buildPreview(outputDirectory);

  const server = createTemporaryServer();
  addCleanup(server.dispose);
  await server.initialize();

  const preview = await startBundleServer(outputDirectory, server.url);
  addCleanup(preview.close);
  const browser = await launchChromium();
  addCleanup(() => browser.close());

  /** Opens a new browser profile, signed in as `account` if that is given. */
  const openDevice = async ({ account, ...options } = {}) => {
    const storage = createMemoryStorage();
    if (account) {
      await saveSession(server.url, account, createStorageServices(storage));
    }
    const storageEntries = storage.listEntries();
    return openBrowserDevice(browser, preview.url, { ...options, storageEntries });
  };

  return { server, openDevice };
};
