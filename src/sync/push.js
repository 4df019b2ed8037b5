import { getResponseCode, getResponseStatus } from '../api/responseErrors';
import { postChanges } from '../api/syncApi';
import { parseChange } from '../database/changeQueue';
import { rewindCursor } from '../database/syncState';
import { createSerialQueue } from '../domain/serialQueue';

export const MAX_BATCH_LENGTH = 200;

// Small enough to upload within the request timeout on a slow link.
export const MAX_BATCH_CHARACTERS = 400_000;

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
const LOCAL_STATUS_BY_RESULT = { applied: 'acknowledged', waiting: 'waiting', refused: 'failed' };
const FORBIDDEN = 403;
const BODY_REFUSAL_STATUSES = [413, 422];

// The server gives the same result wherever a bill arrives among its device's other changes.
const ORDER_INDEPENDENT_TYPE = 'bill.create';

/**
 * Returns the next pending changes that fit the limits, or the first alone if it exceeds them.
 * A `type` of null matches every change.
 */
const listNextBatch = async (database, { maxLength, type, excludedPositions }) => {
  const changes = await database.all(
    `SELECT position, id, type, version, authorId, editedAt, payload FROM pendingChanges
     JOIN (
       SELECT position, sum(size) OVER (ORDER BY isBulk, position) - size AS precedingSize
       FROM (
         SELECT position, isBulk, octet_length(payload) AS size FROM pendingChanges
         WHERE status = 'pending' AND type = coalesce(?, type)
           AND position NOT IN (SELECT value FROM json_each(?))
         ORDER BY isBulk, position LIMIT ?
       )
     ) USING (position)
     WHERE precedingSize < ? ORDER BY precedingSize`,
    [type, JSON.stringify(excludedPositions), maxLength, MAX_BATCH_CHARACTERS]
  );
  return changes.map(parseChange);
};

const recordResults = ({ database, clock }, batch, results) =>
  database.transaction(async tx => {
    const updates = results.map(({ status, code, detail }, index) => [
      batch[index].position,
      LOCAL_STATUS_BY_RESULT[status],
      code ?? null,
      detail ?? null,
    ]);
    await tx.run(
      `UPDATE pendingChanges SET status = value ->> '$[1]', reasonCode = value ->> '$[2]',
         reasonDetail = value ->> '$[3]', acknowledgedAt = ?
       FROM json_each(?) WHERE position = value ->> '$[0]'`,
      [clock.now(), JSON.stringify(updates)]
    );
    // If a pull has already passed an applied change, it counted that change's deltas twice.
    const sequences = results.filter(result => result.sequence).map(result => result.sequence);
    if (sequences.length > 0) {
      await rewindCursor(tx, Math.min(...sequences) - 1);
    }
  });

const describeRefusal = error => ({
  status: 'refused',
  code: getResponseCode(error) ?? 'invalid_change',
  detail: error.response.data?.detail,
});

/** Sends `batch` and returns one result per change, halving it while its body is refused. */
const sendBatch = async (session, batch) => {
  try {
    const changes = batch.map(({ position, ...change }) => change);
    return (await postChanges(session.api, session.scope, changes)).results;
  } catch (error) {
    const status = getResponseStatus(error);
    // A 403 without a code comes from a proxy or firewall, and says nothing about the changes.
    if (status === FORBIDDEN && getResponseCode(error)) {
      return batch.map(() => describeRefusal(error));
    }
    if (!BODY_REFUSAL_STATUSES.includes(status)) {
      throw error;
    }
    if (batch.length === 1) {
      return [describeRefusal(error)];
    }
    const middleIndex = Math.ceil(batch.length / 2);
    return [
      ...(await sendBatch(session, batch.slice(0, middleIndex))),
      ...(await sendBatch(session, batch.slice(middleIndex))),
    ];
  }
};

/** Sends `batch` and records its results. Returns true if the server applied any change. */
const pushBatch = async (session, batch) => {
  const { throttle } = session;
  // A batch that times out is followed by a smaller one, and a success by a larger one.
  const results = await sendBatch(session, batch).catch(error => {
    throttle.maxBatchLength = Math.ceil(batch.length / 2);
    throw error;
  });
  throttle.maxBatchLength = Math.min(throttle.maxBatchLength * 2, MAX_BATCH_LENGTH);
  await recordResults(session, batch, results);
  return results.some(result => result.status === 'applied');
};

/**
 * Sends every pending change. Returns true if the server applied any.
 *
 * One sender takes the changes in order. While a batch of its own is in flight, a second one takes
 * later bills, so that the phone, the network and the server work at the same time.
 */
const pushPendingChanges = async session => {
  const { database, throttle } = session;
  const runExclusively = createSerialQueue();
  const positionsBySender = new Map();
  let hasApplied = false;

  const claimBatch = type =>
    runExclusively(async () => {
      positionsBySender.delete(type);
      const excludedPositions = [...positionsBySender.values()].flat();
      const maxLength = throttle.maxBatchLength;
      const batch = await listNextBatch(database, { maxLength, type, excludedPositions });
      positionsBySender.set(
        type,
        batch.map(change => change.position)
      );
      return batch;
    });

  const runSender = async type => {
    for (let batch = await claimBatch(type); batch.length > 0; batch = await claimBatch(type)) {
      hasApplied = (await pushBatch(session, batch)) || hasApplied;
    }
  };

  const senders = [runSender(null), runSender(ORDER_INDEPENDENT_TYPE)];
  // Neither sender may outlive a failure of the other, because one sync runs at a time.
  await Promise.allSettled(senders);
  await Promise.all(senders);
  return hasApplied;
};

const requeueWaitingChanges = async database => {
  const requeued = await database.all(
    "UPDATE pendingChanges SET status = 'pending' WHERE status = 'waiting' RETURNING position"
  );
  return requeued.length > 0;
};

/** Returns when every queued change has a known result. */
export const pushChanges = async session => {
  await requeueWaitingChanges(session.database);
  let hasApplied = await pushPendingChanges(session);
  // An applied change may have created the record that a waiting one references.
  while (hasApplied && (await requeueWaitingChanges(session.database))) {
    hasApplied = await pushPendingChanges(session);
  }
};

/** Acknowledged changes are kept for `RETENTION_MS`, to be resent after a server restore. */
export const deleteExpiredChanges = ({ database, clock }) =>
  database.run("DELETE FROM pendingChanges WHERE status = 'acknowledged' AND acknowledgedAt < ?", [
    clock.now() - RETENTION_MS,
  ]);
