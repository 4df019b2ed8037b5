import { createNodeSqlite } from '../../dev/standIns/nodeSqlite';
import { openDatabase } from '../../src/database/database';
import { insertRows } from '../../src/database/rows';
import { updateSyncState } from '../../src/database/syncState';
import { createId } from '../../src/domain/ids';

/** 11 January 2027, 10:00 in Asia/Kolkata. */
export const TEST_INSTANT = Date.parse('2027-01-11T10:00:00+05:30');

const STORE_PROFILE = {
  name: 'Nirmal Medicals',
  gstin: '27ABCDE1234F1Z0',
  drugLicence: '20-123456',
  stateCode: '27',
  address: '14 Station Road, Pune 411001',
  invoicePrefix: 'NM',
};

/**
 * Returns the store context of a registered device on an in-memory SQLite database, without a
 * server. `context.clock.setTime(instant)` moves its clock.
 */
export const createTestContext = async ({ role = 'owner', store, now = TEST_INSTANT } = {}) => {
  const storeId = createId();
  const user = { id: createId(), name: 'Nirmal Shah', role };
  const database = await openDatabase(createNodeSqlite(), `${storeId}.sqlite`);
  await database.transaction(async tx => {
    await insertRows(tx, 'stores', [{ id: storeId, ...STORE_PROFILE, ...store }]);
    await insertRows(tx, 'members', [user]);
    await updateSyncState(tx, { deviceId: createId(), deviceCode: 'A1', isCatalogueReady: true });
  });
  let currentTime = now;
  const clock = {
    now: () => currentTime,
    setTime: instant => {
      currentTime = instant;
    },
  };
  return { database, storeId, user, clock };
};
