import { getResponseCode, getResponseStatus } from '../api/responseErrors';
import { fetchFile, putFile } from '../api/syncApi';
import { cacheDownloadedFile, getNextPendingFile, hasFile, setFileStatus } from '../database/files';
import { getStoreProfile } from '../database/storeProfile';

const NOT_FOUND = 404;
const FORBIDDEN = 403;
const BODY_REFUSAL_STATUSES = [413, 422];

/** A 403 without a code comes from a proxy or firewall, so the upload is tried again. */
const isRefusal = error =>
  getResponseStatus(error) === FORBIDDEN
    ? Boolean(getResponseCode(error))
    : BODY_REFUSAL_STATUSES.includes(getResponseStatus(error));

const uploadFile = async ({ api, database, storeId, files }, { id, mimeType, base64 }) => {
  try {
    const formDataPart = await files.createFormDataPart({ name: id, mimeType, base64 });
    await putFile(api, storeId, id, formDataPart);
    await setFileStatus(database, id, 'stored');
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    await setFileStatus(database, id, 'failed', getResponseCode(error));
  }
};

export const uploadPendingFiles = async session => {
  let file = await getNextPendingFile(session.database);
  while (file) {
    await uploadFile(session, file);
    file = session.shouldYield() ? null : await getNextPendingFile(session.database);
  }
};

/** Stores a file locally, unless it is there already or its device has not uploaded it yet. */
export const downloadFile = async ({ api, database, storeId }, fileId) => {
  if (await hasFile(database, fileId)) {
    return;
  }
  try {
    await cacheDownloadedFile(database, await fetchFile(api, storeId, fileId));
  } catch (error) {
    if (getResponseStatus(error) !== NOT_FOUND) {
      throw error;
    }
  }
};

/** Invoices need the logo offline. */
export const downloadLogo = async session => {
  const profile = await getStoreProfile(session.database);
  if (profile?.logoFileId) {
    await downloadFile(session, profile.logoFileId);
  }
};
