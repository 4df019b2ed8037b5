/** Each append-only ledger, and the balance column that is the sum of its deltas. */
export const LEDGERS = [
  {
    table: 'stockMovements',
    accountColumn: 'batchId',
    deltaColumn: 'quantityDelta',
    accountTable: 'batches',
    balanceColumn: 'quantity',
  },
  {
    table: 'duesEntries',
    accountColumn: 'customerId',
    deltaColumn: 'amountPaise',
    accountTable: 'customers',
    balanceColumn: 'duesPaise',
  },
];

/** Returns a map from account id to the sum of its deltas in `entries`. */
export const sumDeltasByAccount = ({ accountColumn, deltaColumn }, entries) => {
  const sums = new Map();
  for (const entry of entries) {
    const accountId = entry[accountColumn];
    sums.set(accountId, (sums.get(accountId) ?? 0) + entry[deltaColumn]);
  }
  return sums;
};

/** Adds the deltas of a change's `payload` to the balances; a `sign` of -1 subtracts them. */
export const applyLedgerDeltas = async (tx, payload, sign) => {
  for (const ledger of LEDGERS.filter(({ table }) => payload[table])) {
    const { table, accountTable, balanceColumn } = ledger;
    await tx.run(
      `UPDATE ${accountTable} SET ${balanceColumn} = ${balanceColumn} + ? * (value ->> '$[1]')
       FROM json_each(?) WHERE ${accountTable}.id = value ->> '$[0]'`,
      [sign, JSON.stringify([...sumDeltasByAccount(ledger, payload[table])])]
    );
  }
};

/** Returns the tables that applying `payload` writes: its own, and those of moved balances. */
export const listWrittenTables = payload => [
  ...Object.keys(payload),
  ...LEDGERS.filter(({ table }) => payload[table]).map(({ accountTable }) => accountTable),
];
