import { LEDGERS, sumDeltasByAccount } from '../database/ledgers';

/**
 * Applies this device's unacknowledged `changes` to downloaded rows, in place: an edited field
 * keeps its local value, and a balance becomes the server's plus the local deltas.
 */
export const overlayLocalChanges = (rowsByTable, changes) => {
  for (const [table, rows] of Object.entries(rowsByTable)) {
    const edits = changes.flatMap(({ payload }) => payload[table] ?? []);
    if (edits.length > 0) {
      const rowsById = new Map(rows.map(row => [row.id, row]));
      edits.forEach(edit => Object.assign(rowsById.get(edit.id) ?? {}, edit));
    }
  }
  for (const ledger of LEDGERS) {
    const entries = changes.flatMap(({ payload }) => payload[ledger.table] ?? []);
    const deltasByAccount = sumDeltasByAccount(ledger, entries);
    for (const account of rowsByTable[ledger.accountTable] ?? []) {
      account[ledger.balanceColumn] += deltasByAccount.get(account.id) ?? 0;
    }
  }
};
