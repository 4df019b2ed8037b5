import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOST } from './environment';

const STARTUP_TIMEOUT_MS = 120_000;
const SHUTDOWN_TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 100;

/** Binds and releases `port`, or any free port for 0. Returns the port; throws if it is in use. */
export const findFreePort = async (port = 0) => {
  const server = net.createServer().listen(port, HOST);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
};

/** Starts a child process and collects its output. `onOutput` also receives each chunk. */
export const startProcess = (program, args, { onOutput, ...spawnOptions }) => {
  const child = spawn(program, args, { stdio: ['ignore', 'pipe', 'pipe'], ...spawnOptions });
  let output = '';
  let hasExited = false;

  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', chunk => {
      output += chunk;
      onOutput?.(chunk);
    });
  }
  child.on('error', error => {
    output += error.message;
  });
  const exitCodePromise = new Promise(resolve => {
    child.on('close', exitCode => {
      hasExited = true;
      resolve(exitCode);
    });
  });

  return {
    commandLine: [program, ...args].join(' '),
    getOutput: () => output,
    hasExited: () => hasExited,
    waitForExit: () => exitCodePromise,
    async stop() {
      const killTimer = setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
      child.kill('SIGTERM');
      await exitCodePromise;
      clearTimeout(killTimer);
    },
  };
};

/** Waits for `childProcess` to exit, and throws with its output unless the exit code is 0. */
export const waitForSuccess = async childProcess => {
  const exitCode = await childProcess.waitForExit();
  if (exitCode !== 0) {
    throw new Error(
      `${childProcess.commandLine} exited with code ${exitCode}:\n${childProcess.getOutput()}`
    );
  }
};

const isResponding = url =>
  fetch(url).then(
    response => response.ok,
    () => false
  );

/** Waits until `url` answers. Throws with the output of `childProcess` if it exits or times out. */
export const waitForUrl = async (url, childProcess) => {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isResponding(url))) {
    if (childProcess.hasExited() || Date.now() > deadline) {
      throw new Error(
        `${childProcess.commandLine} did not answer at ${url}:\n${childProcess.getOutput()}`
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
};
