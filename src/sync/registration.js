import { postDevice } from '../api/syncApi';
import { LEDGERS } from '../database/ledgers';
import { getSyncState, updateSyncState } from '../database/syncState';

/** After a restore from backup the server may lack any change, so all retained ones are resent. */
const prepareForRestoredServer = async tx => {
  await tx.run("UPDATE pendingChanges SET status = 'pending' WHERE status = 'acknowledged'");
  // The server derives corrections again, under new ids.
  for (const { table } of LEDGERS) {
    await tx.run(`DELETE FROM ${table} WHERE kind = 'correction'`);
  }
};

/**
 * Registers the device, and restarts the download if the server's epoch is new to it.
 *
 * @returns {Promise<import('../api/syncApi').SyncScope>}
 */
export const registerDevice = async ({ api, database, storeId, clock, deviceName }) => {
  const { deviceId, deviceCode, epoch: storedEpoch } = await getSyncState(database);
  const { code, epoch, sequence, serverTime } = await postDevice(api, storeId, {
    id: deviceId,
    code: deviceCode,
    name: deviceName,
  });
  const clockOffsetMs = clock.setServerTime(serverTime);
  await database.transaction(async tx => {
    await updateSyncState(tx, { deviceCode: code, epoch, clockOffsetMs });
    if (epoch !== storedEpoch) {
      await updateSyncState(tx, { cursor: 0, historyBoundary: sequence, historyCursor: sequence });
      await prepareForRestoredServer(tx);
    }
    // The previous user lost access to the store; the current one may send what they left.
    for (const table of ['pendingChanges', 'files']) {
      await tx.run(
        `UPDATE ${table} SET status = 'pending'
         WHERE status = 'failed' AND reasonCode = 'not_a_member'`
      );
    }
  });
  return { storeId, deviceId, epoch };
};
