/**
 * A change is `pending` until the server answers it, then `acknowledged`, `failed` (refused), or
 * `waiting` (for a record that it references, or for a session that may send it).
 */
export const UNACKNOWLEDGED_CONDITION = "status IN ('pending', 'waiting', 'failed')";

const PAYLOAD_VERSION = 1;

// The server cannot store U+0000 or half of a surrogate pair. The first alternative consumes an
// escaped backslash, so that the text after it is not read as an escape.
const UNSTORABLE_ESCAPE_PATTERN = /(\\\\)|\\u(?:0000|d[89a-f][0-9a-f]{2})/g;

const serializePayload = payload => {
  const json = JSON.stringify(payload);
  return json.includes('\\u')
    ? json.replace(UNSTORABLE_ESCAPE_PATTERN, (_escape, backslash) => backslash ?? '\ufffd')
    : json;
};

export const parseChange = change => ({ ...change, payload: JSON.parse(change.payload) });

export const enqueueChange = (tx, change) =>
  tx.run(
    `INSERT INTO pendingChanges
       (id, type, version, authorId, editedAt, payload, previousRows, baseCursor, isBulk)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      change.id,
      change.type,
      PAYLOAD_VERSION,
      change.authorId,
      change.editedAt,
      serializePayload(change.payload),
      JSON.stringify(change.previousRows),
      change.baseCursor,
      Number(change.isBulk),
    ]
  );

export const listUnacknowledgedChanges = async database => {
  const changes = await database.all(
    `SELECT * FROM pendingChanges WHERE ${UNACKNOWLEDGED_CONDITION} ORDER BY position`
  );
  return changes.map(parseChange);
};

/** @returns {Promise<{unsentCount: number, failedCount: number}>} */
export const countUnacknowledgedChanges = database =>
  database.get(
    `SELECT count(*) AS unsentCount,
       count(*) FILTER (WHERE status = 'failed') AS failedCount
     FROM (
       SELECT status FROM pendingChanges WHERE ${UNACKNOWLEDGED_CONDITION}
       UNION ALL SELECT status FROM files WHERE status IN ('pending', 'failed')
     )`
  );

/** Counts the changes that the server lacks. Unlike `unsentCount`, this leaves out photos. */
export const countUnsentRecordChanges = async database => {
  const { changeCount } = await database.get(
    `SELECT count(*) AS changeCount FROM pendingChanges WHERE ${UNACKNOWLEDGED_CONDITION}`
  );
  return changeCount;
};

/**
 * Copies `edits` into the refused changes that hold the same records, and queues those again.
 * This is how editing a record corrects the change that the server refused.
 */
export const correctFailedChanges = async (tx, table, edits) => {
  const failedChanges = await tx.all("SELECT * FROM pendingChanges WHERE status = 'failed'");
  const editsById = new Map(edits.map(edit => [edit.id, edit]));
  for (const { position, payload } of failedChanges.map(parseChange)) {
    const correctedRows = payload[table]?.filter(row => editsById.has(row.id)) ?? [];
    for (const row of correctedRows) {
      Object.entries(editsById.get(row.id))
        .filter(([column, value]) => column in row && value !== undefined)
        .forEach(([column, value]) => {
          row[column] = value;
        });
    }
    if (correctedRows.length > 0) {
      await tx.run("UPDATE pendingChanges SET payload = ?, status = 'pending' WHERE position = ?", [
        serializePayload(payload),
        position,
      ]);
    }
  }
};
