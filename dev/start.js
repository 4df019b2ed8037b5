import fs from 'node:fs';
import path from 'node:path';
import { startDevelopmentPreview } from './browser/previewServer';
import { isDemoLoaded, loadDemo } from './demo';
import { DEMO_LOGINS } from './demo/logins';
import { runWithCleanup } from './runWithCleanup';
import { getServerEnvironment, HOST, PROJECT_DIRECTORY } from './server/environment';
import { findFreePort, startProcess, waitForUrl } from './server/processes';
import { getUvicornArguments, prepareDatabase, startPython } from './server/python';

const DEFAULT_PORTS = { API_PORT: 8000, METRO_PORT: 8081, PREVIEW_PORT: 5391 };
const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
const REACT_NATIVE_CLI_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/react-native');

const getPort = async name => {
  const port = process.env[name] ?? DEFAULT_PORTS[name];
  try {
    return await findFreePort(Number(port));
  } catch (error) {
    throw new Error(`Cannot listen on ${name}=${port}: ${error.message}`);
  }
};

const createLogger = label => chunk => console.log(chunk.trimEnd().replace(/^/gm, `[${label}] `));

const startApi = (port, env) =>
  startPython([...getUvicornArguments(port), '--reload', '--reload-dir', 'dawabahi'], {
    env,
    onOutput: createLogger('api'),
  });

const startWorker = env =>
  startPython(
    [
      ...['-m', 'celery', '--quiet', '-A', 'dawabahi.worker', 'worker', '--pool', 'solo'],
      ...['--beat', '--schedule', path.join(BUILD_DIRECTORY, 'celerybeat-schedule')],
    ],
    { env, onOutput: createLogger('worker') }
  );

const startMetro = (port, apiUrl) =>
  startProcess(REACT_NATIVE_CLI_PATH, ['start', '--host', HOST, '--port', String(port)], {
    cwd: PROJECT_DIRECTORY,
    env: { DAWABAHI_API_URL: apiUrl, ...process.env },
    onOutput: createLogger('metro'),
  });

const printSummary = ({ previewUrl, apiUrl, metroUrl }) => {
  const loginLines = Object.entries(DEMO_LOGINS).map(
    ([role, { login, password }]) => `  ${role.padEnd(8)} ${login}, password ${password}`
  );
  console.log(`
DawaBahi is running. Ctrl-C stops everything.

  preview  ${previewUrl}
  API      ${apiUrl} (reference at /docs)
  Metro    ${metroUrl}

Test logins

${loginLines.join('\n')}
`);
};

const runDevelopmentStack = async addCleanup => {
  const env = getServerEnvironment();
  const apiPort = await getPort('API_PORT');
  const metroPort = await getPort('METRO_PORT');
  const previewPort = await getPort('PREVIEW_PORT');
  const apiUrl = `http://${HOST}:${apiPort}`;
  const previewUrl = `http://${HOST}:${previewPort}`;
  const metroUrl = `http://${HOST}:${metroPort}`;

  fs.mkdirSync(BUILD_DIRECTORY, { recursive: true });
  await prepareDatabase(env);

  const api = startApi(apiPort, env);
  const metro = startMetro(metroPort, `http://localhost:${apiPort}`);
  const preview = startDevelopmentPreview({
    port: previewPort,
    apiUrl,
    onOutput: createLogger('preview'),
  });
  const childProcesses = [api, metro, preview, startWorker(env)];
  addCleanup(() => Promise.all(childProcesses.map(child => child.stop())));

  await waitForUrl(`${apiUrl}/health`, api);
  if (!(await isDemoLoaded(apiUrl))) {
    const { errors } = await loadDemo(apiUrl);
    errors.forEach(message => console.error(message));
  }
  await waitForUrl(`${metroUrl}/status`, metro);
  await waitForUrl(previewUrl, preview);
  printSummary({ previewUrl, apiUrl, metroUrl });

  const exitedProcess = await Promise.race(
    childProcesses.map(child => child.waitForExit().then(() => child))
  );
  throw new Error(`${exitedProcess.commandLine} exited:\n${exitedProcess.getOutput()}`);
};

runWithCleanup(runDevelopmentStack);
