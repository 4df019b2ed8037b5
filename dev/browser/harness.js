import { startTemporaryServer } from '../server/temporaryServer';
import { launchChromium } from './chromium';
import { openBrowserDevice } from './device';
import { buildPreview, startBundledPreview } from './previewServer';

/**
 * Starts a temporary server, a bundled preview and Chromium. `addCleanup` receives a callback for
 * each of them; the caller runs those in reverse order.
 */
export const startBrowserHarness = async addCleanup => {
  const server = await startTemporaryServer();
  addCleanup(server.dispose);
  const bundle = await buildPreview();
  addCleanup(bundle.remove);
  const preview = await startBundledPreview(bundle.outDir, server.url);
  addCleanup(preview.close);
  const browser = await launchChromium();
  addCleanup(() => browser.close());

  return {
    server,
    openDevice: options => openBrowserDevice(browser, preview.url, options),
  };
};
