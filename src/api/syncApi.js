import { fromByteArray } from 'base64-js';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @typedef {{storeId: string, deviceId: string, epoch: string}} SyncScope */

// A photo is many times larger than a batch of changes.
const FILE_TIMEOUT_MS = 60_000;

export const postDevice = async (api, storeId, device) =>
  (await api.post(`/stores/${storeId}/devices`, device)).data;

/**
 * @param {SyncScope} scope
 * @param {Schemas['Change'][]} changes
 * @returns {Promise<Schemas['PushResponse']>}
 */
export const postChanges = async (api, scope, changes) =>
  (await api.post('/sync', { changes }, { params: scope })).data;

/** @returns {Promise<Schemas['PullResponse']>} */
export const fetchChangesPage = async (api, scope, { since, historyBoundary }) =>
  (await api.get('/sync', { params: { ...scope, since, historyBoundary } })).data;

/** @returns {Promise<Schemas['PullResponse']>} */
export const fetchHistoryPage = async (api, scope, until) =>
  (await api.get('/sync/history', { params: { ...scope, until } })).data;

export const putFile = (api, storeId, fileId, formDataPart) => {
  const form = new FormData();
  form.append('file', formDataPart);
  return api.put(`/stores/${storeId}/files/${fileId}`, form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: FILE_TIMEOUT_MS,
  });
};

export const fetchFile = async (api, storeId, fileId) => {
  const { data, headers } = await api.get(`/stores/${storeId}/files/${fileId}`, {
    responseType: 'arraybuffer',
    timeout: FILE_TIMEOUT_MS,
  });
  return {
    id: fileId,
    mimeType: headers['content-type'],
    base64: fromByteArray(new Uint8Array(data)),
  };
};
