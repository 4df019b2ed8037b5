import { updateRows } from './rows';

/**
 * Returns this device's registration and download position.
 *
 * Rows up to the sequence number `cursor` have been downloaded, except history up to
 * `historyCursor`, which counts down from `historyBoundary` to 0.
 */
export const getSyncState = database => database.get('SELECT * FROM syncState');

export const updateSyncState = (tx, fields) => updateRows(tx, 'syncState', [{ id: 1, ...fields }]);

/** Makes the next pull fetch every row written after `sequence` again. */
export const rewindCursor = (tx, sequence) =>
  tx.run('UPDATE syncState SET cursor = min(cursor, ?)', [sequence]);
