import { RuleError } from '../domain/errors';
import { createId } from '../domain/ids';

import { getRow } from './rows';

// A file's status is `pending` until its upload is answered, then `stored` or `failed`.

const MAX_FILE_MEGABYTES = 5;
const MAX_BASE64_LENGTH = Math.floor((MAX_FILE_MEGABYTES * 1024 * 1024) / 3) * 4;

const insertFile = (database, { id, mimeType, status, base64 }) =>
  database.transaction(tx =>
    tx.run('INSERT OR IGNORE INTO files (id, mimeType, status, base64) VALUES (?, ?, ?, ?)', [
      id,
      mimeType,
      status,
      base64,
    ])
  );

/** Stores an image, queues its upload and returns its id. */
export const saveFile = async ({ database }, { mimeType, base64 }) => {
  if (base64.length > MAX_BASE64_LENGTH) {
    throw new RuleError('sync:errors.fileTooLarge', { megabytes: MAX_FILE_MEGABYTES });
  }
  const id = createId();
  await insertFile(database, { id, mimeType, base64, status: 'pending' });
  return id;
};

export const cacheDownloadedFile = (database, file) =>
  insertFile(database, { ...file, status: 'stored' });

export const hasFile = async (database, id) =>
  (await database.get('SELECT 1 FROM files WHERE id = ?', [id])) !== null;

/** Returns the file as a `data:` URI, or null if this device does not hold it. */
export const getFileDataUri = async (database, id) => {
  const file = await getRow(database, 'files', id);
  return file && `data:${file.mimeType};base64,${file.base64}`;
};

export const getNextPendingFile = database =>
  database.get("SELECT * FROM files WHERE status = 'pending' LIMIT 1");

export const listFailedFiles = database =>
  database.all("SELECT id, reasonCode FROM files WHERE status = 'failed'");

export const setFileStatus = (database, id, status, reasonCode = null) =>
  database.transaction(tx =>
    tx.run('UPDATE files SET status = ?, reasonCode = ? WHERE id = ?', [status, reasonCode, id])
  );

export const deleteFile = (database, id) =>
  database.transaction(tx => tx.run('DELETE FROM files WHERE id = ?', [id]));
