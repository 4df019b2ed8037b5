import { UNACKNOWLEDGED_CONDITION, parseChange } from '../database/changeQueue';
import { refreshDerivedTables } from '../database/derivedTables';
import { applyLedgerDeltas, listWrittenTables } from '../database/ledgers';
import { deleteRows, updateRows } from '../database/rows';
import { rewindCursor } from '../database/syncState';
import { RuleError } from '../domain/errors';

// Money or goods changed hands for these, so they stay queued until the server accepts them.
const PERMANENT_TYPES = [
  'bill.create',
  'sale_return.create',
  'payment.create',
  'supplier_payment.create',
  'supplier_return.create',
];

const MAX_LISTED_CHANGES = 100;

export const isPermanentChange = change => PERMANENT_TYPES.includes(change.type);

/** Returns the first unacknowledged changes, refused ones before the rest. */
export const listUnsentChanges = async database => {
  const changes = await database.all(
    `SELECT pendingChanges.*, members.name AS authorName
     FROM pendingChanges LEFT JOIN members ON members.id = authorId
     WHERE ${UNACKNOWLEDGED_CONDITION} ORDER BY status <> 'failed', isBulk, position LIMIT ?`,
    [MAX_LISTED_CHANGES]
  );
  return changes.map(parseChange);
};

export const retryChange = (database, position) =>
  database.transaction(tx =>
    tx.run(
      "UPDATE pendingChanges SET status = 'pending' WHERE position = ? AND status = 'failed'",
      [position]
    )
  );

const hasDependentChange = async (tx, { position, payload }) => {
  const ids = Object.values(payload).flatMap(rows => rows.map(row => row.id));
  const dependentChange = await tx.get(
    `SELECT 1 FROM pendingChanges, json_each(?)
     WHERE ${UNACKNOWLEDGED_CONDITION} AND position > ? AND instr(payload, value) LIMIT 1`,
    [JSON.stringify(ids), position]
  );
  return dependentChange !== null;
};

const reverseLocalEffect = async (tx, { payload, previousRows, baseCursor }) => {
  await applyLedgerDeltas(tx, payload, -1);
  for (const [table, rows] of Object.entries(payload)) {
    const editedIds = new Set(previousRows[table]?.map(row => row.id));
    const createdIds = rows.map(row => row.id).filter(id => !editedIds.has(id));
    await deleteRows(tx, table, createdIds);
    await updateRows(tx, table, previousRows[table] ?? []);
  }
  await refreshDerivedTables(tx, listWrittenTables(payload));
  // Other devices may have edited the same rows since `previousRows` was recorded.
  await rewindCursor(tx, baseCursor);
};

/** Removes a refused or waiting change and undoes it on this device. */
export const discardChange = (database, position) =>
  database.transaction(async tx => {
    const storedChange = await tx.get(
      "SELECT * FROM pendingChanges WHERE position = ? AND status IN ('failed', 'waiting')",
      [position]
    );
    if (!storedChange) {
      throw new RuleError('sync:errors.changeIsBeingSent');
    }
    const change = parseChange(storedChange);
    if (isPermanentChange(change)) {
      throw new RuleError('sync:errors.changeIsPermanent');
    }
    if (await hasDependentChange(tx, change)) {
      throw new RuleError('sync:errors.changeIsInUse');
    }
    await reverseLocalEffect(tx, change);
    await tx.run('DELETE FROM pendingChanges WHERE position = ?', [position]);
  });
