import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOST, PROJECT_DIRECTORY } from '../server/environment';
import { startProcess, waitForSuccess } from '../server/processes';

const VITE_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/vite');
const CONFIG_PATH = path.join(PROJECT_DIRECTORY, 'dev/preview/vite.config.mjs');

const BUILD_LOCK_MESSAGE = 'Found another Vite build process';
const BUILD_LOCK_TIMEOUT_MS = 120_000;
const BUILD_RETRY_DELAY_MS = 2000;

const startVite = (args, environment, onOutput) =>
  startProcess(VITE_PATH, [...args, '--config', CONFIG_PATH, '--logLevel', 'error'], {
    env: { ...process.env, NODE_ENV: 'development', ...environment },
    onOutput,
  });

/** Serves the preview from its sources, reloading on each edit. */
export const startDevelopmentPreview = ({ port, apiUrl, onOutput }) =>
  startVite(
    ['dev', '--host', HOST, '--port', String(port), '--strictPort'],
    { DAWABAHI_API_URL: apiUrl },
    onOutput
  );

/**
 * Bundles the preview into `outputDirectory`, with React's development warnings. Vite allows one
 * build of a project at a time, so this waits while another one runs.
 */
export const buildPreview = async outputDirectory => {
  const deadline = Date.now() + BUILD_LOCK_TIMEOUT_MS;
  for (;;) {
    const build = startVite(['build', '--mode', 'development', '--outDir', outputDirectory]);
    await build.waitForExit();
    if (!build.getOutput().includes(BUILD_LOCK_MESSAGE) || Date.now() > deadline) {
      return waitForSuccess(build);
    }
    await sleep(BUILD_RETRY_DELAY_MS);
  }
};
