import { createNodeSqlite } from '../../dev/standIns/nodeSqlite';
import { createMemoryStorage, createStorageServices } from '../../dev/standIns/storage';
import { updateSyncState } from '../database/syncState';

import { createStoreFiles } from './storeFiles';

const LAST_SYNCED_AT = Date.parse('2027-01-11T10:00:00+05:30');

/** Returns the store's clock after a restart with the device's clock at `deviceTime`. */
const reopenClock = async deviceTime => {
  const storeFiles = createStoreFiles({
    ...createStorageServices(createMemoryStorage()),
    sqlite: createNodeSqlite(),
    clock: { now: () => deviceTime },
  });
  const { database } = await storeFiles.open('store');
  await updateSyncState(database, { lastSyncedAt: LAST_SYNCED_AT, clockOffsetMs: -5000 });
  await storeFiles.close('store');
  return (await storeFiles.open('store')).clock;
};

test('the clock keeps its correction across a restart', async () => {
  expect((await reopenClock(LAST_SYNCED_AT + 60_000)).now()).toBe(LAST_SYNCED_AT + 55_000);
});

test('a device clock that was reset does not date documents before the last sync', async () => {
  expect((await reopenClock(0)).now()).toBe(LAST_SYNCED_AT);
});
