/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Dashboard']>} */
export const getDashboard = async (api, businessDate) =>
  (await api.get('/dashboard', { params: { businessDate } })).data;

/** @returns {Promise<Schemas['MedicineStock'][]>} */
export const getBranchStock = async (api, query) =>
  (await api.get('/dashboard/stock', { params: { query } })).data;
