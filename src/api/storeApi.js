/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['StoreSummary']>} */
export const postStore = async (api, body) => (await api.post('/stores', body)).data;

/** @returns {Promise<Schemas['StoreAccess']>} */
export const getStoreAccess = async (api, storeId) =>
  (await api.get(`/stores/${storeId}/access`)).data;

/** @returns {Promise<Schemas['CreatedInvite']>} */
export const postInvite = async (api, storeId, body) =>
  (await api.post(`/stores/${storeId}/invites`, body)).data;

/** @returns {Promise<Schemas['StoreSummary']>} */
export const postInviteAcceptance = async (api, code) =>
  (await api.post('/invites/accept', { code })).data;

export const deleteInvite = (api, storeId, id) => api.delete(`/stores/${storeId}/invites/${id}`);

export const deleteMember = (api, storeId, id) => api.delete(`/stores/${storeId}/members/${id}`);

export const deleteDevice = (api, storeId, id) => api.delete(`/stores/${storeId}/devices/${id}`);
