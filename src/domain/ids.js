import { v4 as createUuidV4, v5 as createUuidV5, v7 as createUuidV7 } from 'uuid';

const UUID_BYTE_COUNT = 16;
// Half the range of the 32-bit counter, which leaves the other half to count in.
const INITIAL_COUNTER_RANGE = 2 ** 31;
const ID_SERIES_DURATION_MS = 1000;

let series = { msecs: -Infinity };

// `createUuidV7` reads the last 6 bytes of `random`, and the counter starts at the first 4.
const startSeries = msecs => {
  const random = createUuidV4(undefined, new Uint8Array(UUID_BYTE_COUNT));
  return { msecs, random, seq: new DataView(random.buffer).getUint32(0) % INITIAL_COUNTER_RANGE };
};

/**
 * Returns a UUID greater than all earlier ones of this process, so that inserts append to the
 * primary key index. Random bytes cost a call to native code, so the ids of one second share their
 * time and random bits, and differ in a counter. An id is unique, but not a secret.
 */
export const createId = () => {
  const now = Date.now();
  if (now >= series.msecs + ID_SERIES_DURATION_MS) {
    series = startSeries(now);
  }
  series.seq += 1;
  return createUuidV7(series);
};

/** Returns the same UUID on every device for the same `namespaceId` and `keyParts`. */
export const deriveId = (namespaceId, ...keyParts) =>
  createUuidV5(JSON.stringify(keyParts), namespaceId);
