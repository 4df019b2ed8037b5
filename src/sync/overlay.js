import { LEDGERS, sumDeltasByAccount } from '../database/ledgers';

const listChangeRows = (changes, table) => changes.flatMap(({ payload }) => payload[table] ?? []);

const indexById = ({ columns, values }) => {
  const idIndex = columns.indexOf('id');
  return new Map(values.map(row => [row[idIndex], row]));
};

const overlayEdits = (tableRows, edits) => {
  const rowsById = indexById(tableRows);
  for (const edit of edits.filter(({ id }) => rowsById.has(id))) {
    tableRows.columns.forEach((column, index) => {
      if (column in edit) {
        rowsById.get(edit.id)[index] = edit[column];
      }
    });
  }
};

const overlayDeltas = (accountRows, ledger, entries) => {
  const rowsById = indexById(accountRows);
  const balanceIndex = accountRows.columns.indexOf(ledger.balanceColumn);
  for (const [accountId, delta] of sumDeltasByAccount(ledger, entries)) {
    if (rowsById.has(accountId)) {
      rowsById.get(accountId)[balanceIndex] += delta;
    }
  }
};

/**
 * Applies this device's unacknowledged `changes` to downloaded rows, in place: an edited field
 * keeps its local value, and a balance becomes the server's plus the local deltas.
 *
 * @param {import('../api/schema').components['schemas']['PullResponse']['rows']} rowsByTable
 */
export const overlayLocalChanges = (rowsByTable, changes) => {
  if (changes.length === 0) {
    return;
  }
  for (const [table, tableRows] of Object.entries(rowsByTable)) {
    overlayEdits(tableRows, listChangeRows(changes, table));
  }
  for (const ledger of LEDGERS.filter(({ accountTable }) => rowsByTable[accountTable])) {
    overlayDeltas(rowsByTable[ledger.accountTable], ledger, listChangeRows(changes, ledger.table));
  }
};
