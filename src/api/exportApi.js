import { fromByteArray } from 'base64-js';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @typedef {{storeId: string, startDate?: string, endDate?: string}} ExportScope */

// A request reads up to a year of bills, and its workbook can be about 10 MB.
const EXPORT_TIMEOUT_MS = 5 * 60 * 1000;

const getExport = async (api, resource, { storeId, startDate, endDate }, options) =>
  (
    await api.get(`/stores/${storeId}/exports/${resource}`, {
      params: { startDate, endDate },
      timeout: EXPORT_TIMEOUT_MS,
      ...options,
    })
  ).data;

/** @returns {Promise<Schemas['ExportSummary']>} */
export const fetchExportSummary = (api, scope, { signal } = {}) =>
  getExport(api, 'summary', scope, { signal });

/** @returns {Promise<Schemas['DataPart'][]>} */
export const fetchDataParts = (api, storeId, { signal }) =>
  getExport(api, 'data-parts', { storeId }, { signal });

/**
 * Resolves to the workbook in base64. `onProgress` receives the downloaded fraction.
 *
 * @param {ExportScope} scope
 */
export const fetchWorkbook = async (api, resource, scope, { signal, onProgress }) => {
  const content = await getExport(api, resource, scope, {
    signal,
    responseType: 'arraybuffer',
    onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return fromByteArray(new Uint8Array(content));
};
