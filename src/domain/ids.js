import { v5 as createUuidV5, v7 as createUuidV7 } from 'uuid';

/** Returns a time-ordered UUID, so that inserts append to the primary key index. */
export const createId = () => createUuidV7();

/** Returns the same UUID on every device for the same `namespaceId` and `keyParts`. */
export const deriveId = (namespaceId, ...keyParts) =>
  createUuidV5(JSON.stringify(keyParts), namespaceId);
