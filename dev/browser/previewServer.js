import path from 'node:path';
import { HOST, PROJECT_DIRECTORY } from '../server/environment';
import { startProcess, waitForSuccess } from '../server/processes';

const VITE_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/vite');
const CONFIG_PATH = path.join(PROJECT_DIRECTORY, 'dev/preview/vite.config.mjs');

const startVite = (args, environment, onOutput) =>
  startProcess(VITE_PATH, [...args, '--config', CONFIG_PATH, '--logLevel', 'error'], {
    env: { ...process.env, NODE_ENV: 'development', ...environment },
    onOutput,
  });

const getListenArguments = port => ['--host', HOST, '--port', String(port), '--strictPort'];

/** Serves the preview from its sources, reloading on each edit. */
export const startDevelopmentPreview = ({ port, apiUrl, onOutput }) =>
  startVite(['dev', ...getListenArguments(port)], { DAWABAHI_API_URL: apiUrl }, onOutput);

/** Bundles the preview into `outputDirectory`, with React's development warnings. */
export const buildPreview = outputDirectory =>
  waitForSuccess(startVite(['build', '--mode', 'development', '--outDir', outputDirectory]));

/** Serves the bundle in `outputDirectory`. */
export const startBundledPreview = ({ port, apiUrl, outputDirectory }) =>
  startVite(['preview', '--outDir', outputDirectory, ...getListenArguments(port)], {
    DAWABAHI_API_URL: apiUrl,
  });
