import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { waitForRehydration } from '../../dev/headless/storedSession';
import { createTemporaryServer } from '../../dev/server/temporaryServer';
import { createNodeSqlite } from '../../dev/standIns/nodeSqlite';
import { createMemoryStorage, createStorageServices } from '../../dev/standIns/storage';
import { version as currentVersion } from '../../package.json';
import { saveBill } from '../../src/database/billSaving';
import { getBill } from '../../src/database/bills';
import { listUnacknowledgedChanges } from '../../src/database/changeQueue';
import { openDatabase } from '../../src/database/database';
import { createReduxStore } from '../../src/slices/createReduxStore';
import { checkInvariants } from '../sync/invariants';
import { createSimulatedDevice } from '../sync/simulatedDevice';

import { RELEASES_DIRECTORY, getReleasePaths } from './releaseFixtures';

const RELEASED_VERSIONS = fs.readdirSync(RELEASES_DIRECTORY);
const TIMEOUT_MS = 180_000;

jest.setTimeout(TIMEOUT_MS);

const listSchema = database => database.all('SELECT name, sql FROM sqlite_schema ORDER BY name');

/** Returns the undecoded rows of each table with a text `id`, which leaves out derived data. */
const readRecords = async execute => {
  const tables = await execute(
    `SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name = 'id' AND columns.type = 'TEXT'`
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await execute(`SELECT * FROM ${name} ORDER BY id`);
  }
  return rowsByTable;
};

test('the current version has recorded data', () => {
  expect(RELEASED_VERSIONS).toContain(currentVersion);
});

describe.each(RELEASED_VERSIONS)('data stored by version %s', version => {
  const { sqliteDirectory, devicePath, dumpPath } = getReleasePaths(version);
  const { account, storageEntries } = JSON.parse(fs.readFileSync(devicePath, 'utf8'));
  const [fileName] = fs.readdirSync(sqliteDirectory);
  let directory;

  beforeEach(() => {
    directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dawabahi-upgrade-'));
    fs.copyFileSync(path.join(sqliteDirectory, fileName), path.join(directory, fileName));
  });
  afterEach(() => fs.rmSync(directory, { recursive: true }));

  test('the SQLite file keeps every record', async () => {
    const sqlite = createNodeSqlite(directory);
    const connection = await sqlite.openConnection(fileName);
    const storedRecords = await readRecords(connection.execute);
    await connection.close();

    const database = await openDatabase(sqlite, fileName);

    expect(storedRecords.bills).not.toHaveLength(0);
    expect(await readRecords(database.run)).toMatchObject(storedRecords);
    await database.close();
  });

  test('the SQLite file migrates to the schema of a new one', async () => {
    const database = await openDatabase(createNodeSqlite(directory), fileName);
    const newDatabase = await openDatabase(createNodeSqlite(), fileName);
    expect(await listSchema(database)).toEqual(await listSchema(newDatabase));
    await database.close();
  });

  describe('with the PostgreSQL dump restored', () => {
    const server = createTemporaryServer();
    let webStorage;
    let device;

    beforeAll(() => server.initialize({ dumpPath }));
    afterAll(() => server.dispose());
    beforeEach(async () => {
      webStorage = createMemoryStorage();
      storageEntries.forEach(([key, value]) => webStorage.setItem(key, value));
      device = await createSimulatedDevice(server.url, account, { directory, webStorage });
    });
    afterEach(() => device.close());

    test('the unsent changes apply, and phone and server agree', async () => {
      const unsentChanges = await listUnacknowledgedChanges(device.database);
      expect(unsentChanges).not.toHaveLength(0);

      await device.synchronize();

      await checkInvariants([device], unsentChanges);
    });

    test('the open cart saves as the next bill of its device', async () => {
      const { reduxStore, persistor } = createReduxStore(createStorageServices(webStorage).storage);
      await waitForRehydration(persistor);

      const cart = reduxStore.getState().carts[account.storeId].open;
      const bill = await getBill(device.database, { billId: await saveBill(device.context, cart) });

      expect(bill).toMatchObject({
        number: expect.stringMatching(/^NM-A1-0000[1-9]\d$/),
        lines: [{ name: 'Item in the open cart' }],
      });
    });
  });
});
