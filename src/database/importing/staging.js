import { SUPERSEDED_GST_RATES } from '../../domain/gst';
import { assertIsOwner } from '../../domain/roles';
import { hasWarning } from '../../importing/importPlan';
import { createStepScheduler } from '../../importing/steps';

const PAGE_LENGTH = 500;
const FILTER_CONDITIONS = {
  created: "outcome = 'created'",
  merged: "outcome = 'merged'",
  skipped: "outcome = 'skipped'",
  warning: 'hasWarning',
};

/**
 * @typedef {object} ImportSummary
 * @property {string} changeType
 * @property {Record<keyof typeof FILTER_CONDITIONS, number>} rowCounts
 * @property {number} batchCount
 * @property {number} storedCount Rows that are skipped because the store already has them.
 * @property {number} valuePaise Stock at MRP, or opening dues.
 * @property {number} missingGstCount New medicines without a GST rate.
 * @property {number} supersededGstCount New medicines with a withdrawn GST rate.
 */

export const assertCanImport = ({ user }) => assertIsOwner(user, 'importing:errors.ownerOnly');

export const clearStagedImport = database => database.run('DELETE FROM stagedImportRows');

const countRow = (summary, row) => {
  const gstRate = row.payload?.medicines?.[0].gstRate;
  summary.rowCounts[row.outcome] += 1;
  summary.rowCounts.warning += Number(hasWarning(row));
  summary.batchCount += row.payload?.batches?.length ?? 0;
  summary.storedCount += Number(
    row.outcome === 'skipped' && row.notes.some(note => note.key.startsWith('stored'))
  );
  summary.valuePaise += row.valuePaise ?? 0;
  summary.missingGstCount += Number(gstRate === null);
  summary.supersededGstCount += Number(SUPERSEDED_GST_RATES.includes(gstRate));
};

const insertPlannedRows = (database, rows) => {
  const values = rows.map(row => {
    const { outcome, payload, valuePaise, ...preview } = row;
    return [outcome, hasWarning(row), preview, outcome === 'skipped' ? null : payload];
  });
  return database.run(
    `INSERT INTO stagedImportRows (outcome, hasWarning, previewJson, payloadJson)
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    [JSON.stringify(values)]
  );
};

/**
 * Replaces the staged import with the rows that `planRows` passes to `stageRows`. The store's own
 * tables stay unchanged until `activateImport`.
 *
 * @param {import('../../importing/steps').StepOptions & {changeType: string}} options
 * @param {(tools: {stageRows: Function, finishStep: Function}) => Promise<void>} planRows
 * @returns {Promise<ImportSummary>}
 */
export const stageImport = async (context, { changeType, ...stepOptions }, planRows) => {
  assertCanImport(context);
  const summary = {
    changeType,
    rowCounts: { created: 0, merged: 0, skipped: 0, warning: 0 },
    batchCount: 0,
    storedCount: 0,
    valuePaise: 0,
    missingGstCount: 0,
    supersededGstCount: 0,
  };
  const stageRows = rows => {
    rows.forEach(row => countRow(summary, row));
    return insertPlannedRows(context.database, rows);
  };
  await clearStagedImport(context.database);
  await planRows({ stageRows, finishStep: createStepScheduler(stepOptions) });
  return summary;
};

/** Calls `visitRow` for every row of `table`, one page per step. */
export const scanTable = async (database, { table, columns, finishStep }, visitRow) => {
  let lastId = '';
  for (;;) {
    const rows = await database.all(
      `SELECT ${columns} FROM ${table} WHERE id > ? ORDER BY id LIMIT ${PAGE_LENGTH}`,
      [lastId]
    );
    if (rows.length === 0) {
      return;
    }
    rows.forEach(visitRow);
    lastId = rows[rows.length - 1].id;
    await finishStep(0);
  }
};

/** Returns a page of the staged rows that match `filter`, in the order of the file. */
export const listStagedRows = async (database, { filter, limit, offset = 0 }) => {
  const rows = await database.all(
    `SELECT position, outcome, previewJson FROM stagedImportRows
    WHERE ${FILTER_CONDITIONS[filter]} ORDER BY position LIMIT ? OFFSET ?`,
    [limit, offset]
  );
  return rows.map(({ position, outcome, previewJson }) => ({
    id: String(position),
    outcome,
    ...JSON.parse(previewJson),
  }));
};
