import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { build, createServer, preview } from 'vite';
import { HOST } from '../server/environment';

const CONFIG_FILE = path.join(__dirname, '../preview/vite.config.mjs');
const BASE_CONFIG = { configFile: CONFIG_FILE, configLoader: 'native', logLevel: 'error' };

// dev/preview/main.js keeps this cookie equal to `controls.isOnline`.
const dropOfflineRequest = request => {
  if (request.headers.cookie?.includes('isOnline=false')) {
    request.socket.destroy();
    return false;
  }
  return undefined;
};

const createServerOptions = (port, apiUrl) => ({
  host: HOST,
  port,
  strictPort: true,
  proxy: {
    '/api/': {
      target: apiUrl,
      ws: true,
      bypass: dropOfflineRequest,
      rewrite: url => url.replace(/^\/api/, ''),
    },
  },
});

const describeServer = server => ({
  url: `http://${HOST}:${server.httpServer.address().port}`,
  close: () => server.close(),
});

/** Serves the preview from its sources, reloading on each edit. */
export const startDevelopmentPreview = async (port, apiUrl) => {
  const server = await createServer({ ...BASE_CONFIG, server: createServerOptions(port, apiUrl) });
  return describeServer(await server.listen());
};

/** Bundles the preview into a new temporary directory. React's development warnings stay on. */
export const buildPreview = async () => {
  const outDir = fs.mkdtempSync(path.join(os.tmpdir(), 'dawabahi-preview-'));
  const remove = () => fs.rmSync(outDir, { recursive: true, force: true });
  try {
    await build({
      ...BASE_CONFIG,
      mode: 'development',
      define: { 'process.env.NODE_ENV': JSON.stringify('development') },
      build: { outDir },
    });
  } catch (error) {
    remove();
    throw error;
  }
  return { outDir, remove };
};

/** Serves the bundle in `outDir` on a free port. */
export const startBundledPreview = async (outDir, apiUrl) =>
  describeServer(
    await preview({ ...BASE_CONFIG, build: { outDir }, preview: createServerOptions(0, apiUrl) })
  );
