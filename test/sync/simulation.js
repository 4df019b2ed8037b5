import fs from 'node:fs';
import path from 'node:path';

import { isAxiosError } from 'axios';

import { createRandom } from '../../dev/demo/random';
import { signUpOwner, signUpStaff } from '../../dev/headless/accounts';
import { countUnacknowledgedChanges, parseChange } from '../../src/database/changeQueue';
import { getSyncState } from '../../src/database/syncState';
import { RuleError } from '../../src/domain/errors';

import { checkInvariants } from './invariants';
import { createServerBackup } from './serverBackup';
import { SimulatedDiskError, createSyncedDevice, synchronizeDevices } from './simulatedDevice';

const OPERATIONS_DIRECTORY = path.join(__dirname, 'operations');
const OPERATIONS = fs
  .readdirSync(OPERATIONS_DIRECTORY)
  .flatMap(fileName => require(path.join(OPERATIONS_DIRECTORY, fileName)).operations);

const MAX_CLOCK_ERROR_MS = 2 * 24 * 60 * 60 * 1000;
const NETWORK_FAULTS = ['dropRequest', 'dropResponse', 'duplicate'];
const PAGE_ROW_COUNTS = [60, 300, 1000, 2000];

const pickWeighted = (random, items) => {
  let remainder = random.getFloat() * items.reduce((sum, item) => sum + item.weight, 0);
  return items.find(item => (remainder -= item.weight) < 0);
};

export const listQueuedChanges = async ({ database }) =>
  (await database.all('SELECT type, payload FROM pendingChanges')).map(parseChange);

const ignoreErrors = async (promise, isExpected) => {
  try {
    await promise;
  } catch (error) {
    if (!(error instanceof SimulatedDiskError) && !isExpected(error)) {
      throw error;
    }
  }
};

/** Runs one random operation that the device's user may perform. */
export const runOperation = async ({ random }, { context, database }) => {
  if ((await getSyncState(database)).isCatalogueReady) {
    const isOwner = context.user.role === 'owner';
    const allowedOperations = OPERATIONS.filter(({ isOwnerOnly }) => isOwner || !isOwnerOnly);
    const { run } = pickWeighted(random, allowedOperations);
    await ignoreErrors(run({ context, random }), error => error instanceof RuleError);
  }
};

const synchronizeDevice = async ({ random }, device) => {
  const isNetworkError = error => isAxiosError(error) && !(error.response?.status > 401);
  const shouldYield = () => random.hasChance(0.2);
  await ignoreErrors(device.synchronize({ shouldYield }), isNetworkError);
  if (device.isSignedOut) {
    await device.signIn(device.account);
  }
};

const runWithDiskError = run => async (simulation, device) => {
  device.writesUntilFailure = simulation.random.getInteger(1, 8);
  await run(simulation, device);
  device.writesUntilFailure = null;
  await device.restart();
};

const skewClock = ({ random }, device) => {
  device.clockErrorMs = random.getInteger(-MAX_CLOCK_ERROR_MS, MAX_CLOCK_ERROR_MS);
};

const invalidateAccessToken = async (_simulation, { tokenStore }) =>
  tokenStore.saveTokens({ ...(await tokenStore.getTokens()), accessToken: 'expired' });

/** A reinstall erases the queue, so it needs an empty one, and no backup that will be restored. */
const reinstallApp = async (simulation, device) => {
  const { unsentCount } = await countUnacknowledgedChanges(device.database);
  if (unsentCount === 0 && simulation.canReinstall) {
    simulation.erasedChanges.push(...(await listQueuedChanges(device)));
    await device.reinstall();
  }
};

const SIMULATION_STEPS = [
  { weight: 700, run: runOperation },
  { weight: 200, run: synchronizeDevice },
  { weight: 10, run: runWithDiskError(runOperation) },
  { weight: 10, run: runWithDiskError(synchronizeDevice) },
  { weight: 10, run: skewClock },
  { weight: 15, run: invalidateAccessToken },
  { weight: 15, run: (_simulation, device) => device.restart() },
  { weight: 4, run: ({ random, accounts }, device) => device.signIn(random.pickItem(accounts)) },
  { weight: 8, run: reinstallApp },
];

const enableNetworkFaults = (simulation, device) =>
  Object.assign(device.transport, {
    chooseFault: () =>
      simulation.random.hasChance(0.15) && simulation.random.pickItem(NETWORK_FAULTS),
    // The user keeps working while a request is in flight.
    onResponse: () => simulation.random.hasChance(0.1) && runOperation(simulation, device),
  });

const runSteps = async (simulation, stepCount) => {
  const { random, devices } = simulation;
  for (let index = 0; index < stepCount; index += 1) {
    await pickWeighted(random, SIMULATION_STEPS).run(simulation, random.pickItem(devices));
  }
};

/** Each device's last session is the owner's, which may send every author's changes. */
const finishSyncing = async ({ devices, accounts: [owner] }) => {
  for (const device of devices) {
    Object.assign(device.transport, { chooseFault: null, onResponse: null });
    await device.signIn(owner);
  }
  // After a restore, a change can wait for one device's change, which waits for another's.
  let previousCounts;
  let counts;
  do {
    previousCounts = counts;
    await synchronizeDevices(devices);
    counts = JSON.stringify(
      await Promise.all(devices.map(({ database }) => countUnacknowledgedChanges(database)))
    );
  } while (counts !== previousCounts);
};

/**
 * Runs `operationCount` random steps on four devices of a new store, with a server restart and a
 * restore from backup on the way, then checks the invariants. Returns the number of saved changes.
 */
export const runSimulation = async (server, { seed, operationCount }) => {
  const owner = await signUpOwner(server.url, { store: { name: `Store ${seed}` } });
  const accounts = [owner, await signUpStaff(server.url, owner)];
  const devices = [];
  for (const [index, pageRowCount] of PAGE_ROW_COUNTS.entries()) {
    devices.push(await createSyncedDevice(server.url, accounts[index % 2], { pageRowCount }));
  }
  const random = createRandom(seed);
  const simulation = { random, accounts, devices, erasedChanges: [], canReinstall: true };
  devices.forEach(device => enableNetworkFaults(simulation, device));

  const phaseLength = Math.ceil(operationCount / 5);
  await runSteps(simulation, 3 * phaseLength);
  const backup = await createServerBackup(server);
  try {
    simulation.canReinstall = false;
    await runSteps(simulation, phaseLength);
    await backup.restore();
  } finally {
    await backup.dispose();
  }
  await runSteps(simulation, phaseLength);

  await finishSyncing(simulation);
  const queuedChanges = await Promise.all(devices.map(listQueuedChanges));
  const savedChanges = [...simulation.erasedChanges, ...queuedChanges.flat()];
  await checkInvariants(devices, savedChanges);
  await Promise.all(devices.map(device => device.close()));
  return savedChanges.length;
};
