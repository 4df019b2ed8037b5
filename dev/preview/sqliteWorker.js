import initializeSqlite from '@sqlite.org/sqlite-wasm';

// The pool needs a slot for each database file and one for its journal.
const SPARE_FILE_SLOT_COUNT = 4;

const poolPromise = initializeSqlite().then(sqlite => sqlite.installOpfsSAHPoolVfs({}));
const databasesByConnectionId = new Map();

const OPERATIONS = {
  async open(pool, { connectionId, fileName }) {
    await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILE_SLOT_COUNT);
    databasesByConnectionId.set(connectionId, new pool.OpfsSAHPoolDb(`/${fileName}`));
  },
  execute: (pool, { connectionId, sql, parameters }) =>
    databasesByConnectionId
      .get(connectionId)
      .selectObjects(sql, parameters.length > 0 ? parameters : undefined),
  close(pool, { connectionId }) {
    databasesByConnectionId.get(connectionId).close();
    databasesByConnectionId.delete(connectionId);
  },
  delete: (pool, { fileName }) => pool.unlink(`/${fileName}`),
};

self.onmessage = async ({ data: { requestId, operation, payload } }) => {
  try {
    const result = await OPERATIONS[operation](await poolPromise, payload);
    self.postMessage({ requestId, result });
  } catch (error) {
    self.postMessage({ requestId, errorMessage: error.message });
  }
};
