// Records the data that the version in package.json stores: `npm run record:release`.
import fs from 'node:fs';

import { createRandom } from '../../dev/demo/random';
import { signUpOwner, signUpStaff } from '../../dev/headless/accounts';
import { waitForRehydration } from '../../dev/headless/storedSession';
import { startProcess, waitForSuccess } from '../../dev/server/processes';
import { createTemporaryServer } from '../../dev/server/temporaryServer';
import { createMemoryStorage, createStorageServices } from '../../dev/standIns/storage';
import { version } from '../../package.json';
import { cartActions } from '../../src/slices/carts';
import { createReduxStore } from '../../src/slices/createReduxStore';
import { createTestCart } from '../support/billing';
import { addTestStock } from '../support/stockFixtures';
import { createSyncedDevice } from '../sync/simulatedDevice';
import { runOperation } from '../sync/simulation';

import { getReleasePaths } from './releaseFixtures';

const SYNCED_OPERATION_COUNT = 120;
const UNSENT_OPERATION_COUNT = 60;

// psql meta-commands and settings that only the newer PostgreSQL versions accept.
const UNPORTABLE_LINE_PATTERN = /^(\\(un)?restrict |SET transaction_timeout).*\n/gm;

const runOperations = async (random, device, operationCount) => {
  for (let index = 0; index < operationCount; index += 1) {
    await runOperation({ random }, device);
  }
};

const saveOpenCart = async ({ context }, webStorage) => {
  const { batchId } = await addTestStock(context, { name: 'Item in the open cart' });
  const { lines } = await createTestCart(context.database, [{ batchId }]);
  const { reduxStore, persistor } = createReduxStore(createStorageServices(webStorage).storage);
  await waitForRehydration(persistor);
  reduxStore.dispatch(cartActions.addCartLine({ storeId: context.storeId, line: lines[0] }));
  await persistor.flush();
};

const dumpDatabase = async (env, dumpPath) => {
  const args = ['--no-owner', '--no-privileges', '--file', dumpPath, env.DATABASE_URL];
  await waitForSuccess(startProcess('pg_dump', args, { env }));
  fs.writeFileSync(
    dumpPath,
    fs.readFileSync(dumpPath, 'utf8').replace(UNPORTABLE_LINE_PATTERN, '')
  );
};

const recordRelease = async server => {
  const { directory, sqliteDirectory, devicePath, dumpPath } = getReleasePaths(version);
  // Throws if the directory exists: a released version's data never changes.
  fs.mkdirSync(directory);

  const account = await signUpOwner(server.url);
  await signUpStaff(server.url, account);
  const webStorage = createMemoryStorage();
  const options = { directory: sqliteDirectory, webStorage };
  const device = await createSyncedDevice(server.url, account, options);
  const random = createRandom(1);
  await runOperations(random, device, SYNCED_OPERATION_COUNT);
  await device.synchronize();
  await runOperations(random, device, UNSENT_OPERATION_COUNT);
  await saveOpenCart(device, webStorage);
  await device.database.run('VACUUM');
  await device.tokenStore.clearTokens();
  await device.close();

  const storageEntries = webStorage.listEntries();
  fs.writeFileSync(devicePath, `${JSON.stringify({ account, storageEntries }, null, 2)}\n`);
  await dumpDatabase(server.environment, dumpPath);
};

const server = createTemporaryServer();
server
  .initialize()
  .then(() => recordRelease(server))
  .catch(error => {
    console.error(error);
    process.exitCode = 1;
  })
  .finally(server.dispose);
