import { getBusinessDate } from '../domain/dates';
import { createId } from '../domain/ids';

import { correctFailedChanges, enqueueChange } from './changeQueue';
import { refreshDerivedTables } from './derivedTables';
import { takeDocumentNumber } from './documentNumbers';
import { applyLedgerDeltas, listWrittenTables } from './ledgers';
import { insertRows, listRowsById, updateRows } from './rows';
import { getSyncState } from './syncState';

/**
 * @typedef {object} StoreContext
 * @property {import('./database').Database} database
 * @property {string} storeId
 * @property {{id: string, name: string, role: 'owner'|'staff'}} user
 * @property {{now: () => number}} clock Device time, corrected to the server's.
 */

/** @typedef {import('../api/schema').components['schemas']['Change']['payload']} ChangePayload */

const APPEND_ONLY_TABLES = new Set([
  'billLines',
  'duesEntries',
  'saleReturnLines',
  'stockMovements',
]);

// A clock correction can step time back by a network delay. Up to this size the step is absorbed,
// so that documents keep the order in which they were saved.
const MAX_ABSORBED_CLOCK_STEP_MS = 60_000;

const pickColumns = (row, columns) =>
  Object.fromEntries(columns.map(column => [column, row[column]]));

/** Inserts new `rows` and updates existing ones. Returns the values that it overwrote. */
const writeRows = async (tx, table, rows) => {
  const ids = rows.map(row => row.id);
  const storedRows = APPEND_ONLY_TABLES.has(table) ? [] : await listRowsById(tx, table, ids);
  const storedRowsById = new Map(storedRows.map(row => [row.id, row]));
  const newRows = rows.filter(row => !storedRowsById.has(row.id));
  const edits = rows.filter(row => storedRowsById.has(row.id));
  await insertRows(tx, table, newRows);
  if (edits.length > 0) {
    await updateRows(tx, table, edits);
    await correctFailedChanges(tx, table, edits);
  }
  return edits.map(edit => pickColumns(storedRowsById.get(edit.id), Object.keys(edit)));
};

const omitEmptyTables = payload =>
  Object.fromEntries(Object.entries(payload).filter(([, rows]) => rows?.length > 0));

const createWrite = (context, tx, syncState) => {
  const clockTime = context.clock.now();
  let editedAt = Math.max(clockTime, syncState.lastEditedAt + 1);
  const now = editedAt - clockTime <= MAX_ABSORBED_CLOCK_STEP_MS ? editedAt : clockTime;
  const stamp = { createdAt: now, createdBy: context.user.id };

  /**
   * Writes the payload's rows, moves the balances by its ledger rows and queues the change.
   * Changes with `isBulk` upload after all others.
   *
   * @param {string} type
   * @param {ChangePayload} rowsByTable Whole new rows, or `{id, ...changedFields}`.
   */
  const commit = async (type, rowsByTable, { isBulk = false } = {}) => {
    const payload = omitEmptyTables(rowsByTable);
    const previousRows = {};
    for (const [table, rows] of Object.entries(payload)) {
      previousRows[table] = await writeRows(tx, table, rows);
    }
    await applyLedgerDeltas(tx, payload, 1);
    await enqueueChange(tx, {
      id: createId(),
      type,
      authorId: context.user.id,
      editedAt,
      payload,
      previousRows: omitEmptyTables(previousRows),
      baseCursor: syncState.cursor,
      isBulk,
    });
    await tx.run('UPDATE syncState SET lastEditedAt = ?', [editedAt]);
    editedAt += 1;
    await refreshDerivedTables(tx, listWrittenTables(payload));
  };

  return {
    tx,
    now,
    today: getBusinessDate(now),
    stamp,
    commit,
    /** @param {{batchId: string, quantityDelta: number, kind: string, sourceId: string}} fields */
    createMovement: fields => ({ id: createId(), ...fields, ...stamp }),
    /** @param {{customerId: string, amountPaise: number, kind: string, sourceId: string}} fields */
    createDuesEntry: fields => ({ id: createId(), ...fields, ...stamp }),
    takeDocumentNumber: series => takeDocumentNumber(tx, series, syncState),
  };
};

/**
 * Runs `performWrite` in one transaction, so that a document and its queued change commit together.
 *
 * @template T
 * @param {StoreContext} context
 * @param {(write: ReturnType<typeof createWrite>) => Promise<T>} performWrite
 * @returns {Promise<T>}
 */
export const runWrite = (context, performWrite) =>
  context.database.transaction(async tx =>
    performWrite(createWrite(context, tx, await getSyncState(tx)))
  );
