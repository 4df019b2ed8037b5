import { open } from 'react-native-nitro-sqlite';

export const sqlite = {
  async openConnection(fileName) {
    const connection = open({ name: fileName });
    return {
      execute: async (sql, parameters) => {
        const result = await connection.executeAsync(sql, parameters);
        // Each read of `results` copies all rows from native memory; `rows` holds the first copy.
        return result.rows._array;
      },
      close: async () => connection.close(),
    };
  },

  /** The database must be closed. `open` creates a missing file, so deletion is idempotent. */
  async deleteDatabase(fileName) {
    open({ name: fileName }).delete();
  },
};
