import { RuleError } from '../../domain/errors';
import { createStepScheduler } from '../../importing/steps';
import { runWrite } from '../changes';

import { assertCanImport } from './staging';

// One change is one step of the transaction, and about 50 kB of an upload.
const STAGED_ROWS_PER_CHANGE = 100;

const listStagedPayloads = (tx, afterPosition) =>
  tx.all(
    `SELECT position, payloadJson FROM stagedImportRows
    WHERE position > ? AND payloadJson IS NOT NULL
    ORDER BY position LIMIT ${STAGED_ROWS_PER_CHANGE}`,
    [afterPosition]
  );

const mergePayloads = stagedRows => {
  const rowsByTable = {};
  for (const { payloadJson } of stagedRows) {
    for (const [table, rows] of Object.entries(JSON.parse(payloadJson))) {
      rowsByTable[table] ??= [];
      rowsByTable[table].push(...rows);
    }
  }
  return rowsByTable;
};

/** Drops repeated rows, and those that another device's import has brought since the preview. */
const omitStoredRows = async (tx, table, rows) => {
  const storedRows = await tx.all(
    `SELECT id FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rows.map(row => row.id))]
  );
  const usedIds = new Set(storedRows.map(row => row.id));
  return rows.filter(row => !usedIds.has(row.id) && usedIds.add(row.id));
};

const preparePayload = async (write, stagedRows) => {
  const stampsByTable = {
    batches: { createdAt: write.now },
    stockMovements: write.stamp,
    duesEntries: write.stamp,
  };
  const payload = {};
  for (const [table, rows] of Object.entries(mergePayloads(stagedRows))) {
    const newRows = await omitStoredRows(write.tx, table, rows);
    payload[table] = newRows.map(row => Object.assign(row, stampsByTable[table]));
  }
  // A stored batch or customer has had its opening entry, which may still be downloading.
  const accountIds = new Set(
    [payload.batches ?? [], payload.customers ?? []].flat().map(row => row.id)
  );
  const isOpeningEntry = entry => accountIds.has(entry.sourceId);
  return {
    ...payload,
    stockMovements: payload.stockMovements?.filter(isOpeningEntry),
    duesEntries: payload.duesEntries?.filter(isOpeningEntry),
  };
};

/**
 * Writes the staged import in one transaction, so a cancelled or interrupted one leaves nothing.
 * It queues many small changes, which upload after all others.
 *
 * @param {import('./staging').ImportSummary} summary
 * @param {import('../../importing/steps').StepOptions} [stepOptions]
 */
export const activateImport = (context, { changeType, rowCounts }, stepOptions) =>
  runWrite(context, async write => {
    assertCanImport(context);
    const finishStep = createStepScheduler(stepOptions);
    const rowCount = rowCounts.created + rowCounts.merged + rowCounts.skipped;
    const { lastPosition } = await write.tx.get(
      'SELECT coalesce(max(position), 0) AS lastPosition FROM stagedImportRows'
    );
    if (lastPosition !== rowCount) {
      throw new RuleError('importing:errors.stalePreview');
    }
    let stagedRows = await listStagedPayloads(write.tx, 0);
    while (stagedRows.length > 0) {
      const payload = await preparePayload(write, stagedRows);
      if (Object.values(payload).some(rows => rows?.length > 0)) {
        await write.commit(changeType, payload, { isBulk: true });
      }
      const { position } = stagedRows[stagedRows.length - 1];
      await finishStep(position / rowCount);
      stagedRows = await listStagedPayloads(write.tx, position);
    }
  });
