import { useSelector } from 'react-redux';

import { fetchDataParts, fetchExportSummary, fetchWorkbook } from '../../api/exportApi';
import { listH1Entries } from '../../database/h1Register';
import { getSyncState } from '../../database/syncState';
import { RuleError } from '../../domain/errors';
import { useApi } from '../../hooks/useApi';
import { useSharePdf } from '../../hooks/useSharePdf';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useStoreProfile } from '../../hooks/useStoreProfile';
import { buildH1Register } from '../../printing/h1Register';
import { useServices } from '../../services';
import { selectIsOffline } from '../../slices/syncStatus';

import { listHistoryGaps, listServerGaps, listStaleGaps, listUnsentGaps } from './exportGaps';
import { ExportKind, formatFileName, listAccountantKinds } from './exportKinds';
import { useExportSync } from './useExportSync';

const WORKBOOK_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/**
 * The files of one share, and what they would lack. `create` resolves to the file's URI.
 *
 * @typedef {object} ExportPlan
 * @property {string} mimeType
 * @property {import('./exportGaps').ExportGap[]} gaps
 * @property {Array<{kind: object, create: (options: {signal: AbortSignal, isIncomplete: boolean,
 *   onProgress: (fraction: number) => void}) => Promise<string>}>} files
 */

/** Returns functions that sync, then resolve to an `ExportPlan`. Each takes an `AbortSignal`. */
export const useExportPlans = ({ startDate, endDate }) => {
  const api = useApi();
  const services = useServices();
  const { storeId, database } = useStoreContext();
  const { gstin, invoicePrefix } = useStoreProfile();
  const isOffline = useSelector(selectIsOffline);
  const { createTablePdf } = useSharePdf();
  const { syncStores, countUnsentChanges } = useExportSync();
  const periodName = `${startDate}_to_${endDate}`;

  const planWorkbook = (kind, dates, nameParts) => ({
    kind,
    async create(options) {
      const base64 = await fetchWorkbook(api, kind.resource, { storeId, ...dates }, options);
      const name = `${formatFileName(kind, nameParts, options)}.xlsx`;
      return services.files.writeTemporaryFile(name, base64);
    },
  });

  const planAccountantFiles = async (requestedKinds, signal) => {
    const fetchSummary = () => fetchExportSummary(api, { storeId, startDate, endDate }, { signal });
    await syncStores([storeId]);
    let summary = await fetchSummary();
    const storeIds = summary.stores.map(store => store.id);
    if ((await countUnsentChanges(storeIds)) > 0) {
      await syncStores(storeIds);
      summary = await fetchSummary();
    }

    const kinds = listAccountantKinds(summary.isGstr1Applicable).filter(kind =>
      requestedKinds.includes(kind)
    );
    if (kinds.length === 0) {
      throw new RuleError('exports:compositionNote');
    }
    return {
      mimeType: WORKBOOK_MIME_TYPE,
      gaps: [...listUnsentGaps(await countUnsentChanges(storeIds)), ...listServerGaps(summary)],
      files: kinds.map(kind => planWorkbook(kind, { startDate, endDate }, [gstin, periodName])),
    };
  };

  const planStoreData = async signal => {
    await syncStores([storeId]);
    const parts = await fetchDataParts(api, storeId, { signal });
    return {
      mimeType: WORKBOOK_MIME_TYPE,
      gaps: listUnsentGaps(await countUnsentChanges([storeId])),
      files: parts.map((part, index) =>
        planWorkbook(ExportKind.STORE_DATA, part, [
          invoicePrefix,
          parts.length > 1 && `${index + 1}-of-${parts.length}`,
        ])
      ),
    };
  };

  const createH1Register = async ({ isIncomplete }) => {
    const entries = await listH1Entries(database, { startDate, endDate });
    const nameParts = [invoicePrefix, periodName];
    const fileName = formatFileName(ExportKind.H1_REGISTER, nameParts, { isIncomplete });
    return createTablePdf(buildH1Register(entries, { startDate, endDate, fileName, isIncomplete }));
  };

  /** The register is made from this device's rows, so a failed sync does not prevent it. */
  const planH1Register = async () => {
    const isSynced =
      !isOffline &&
      (await syncStores([storeId]).then(
        () => true,
        () => false
      ));
    const syncState = await getSyncState(database);
    return {
      mimeType: 'application/pdf',
      gaps: [...listHistoryGaps(syncState), ...(isSynced ? [] : listStaleGaps(syncState, endDate))],
      files: [{ kind: ExportKind.H1_REGISTER, create: createH1Register }],
    };
  };

  return { planAccountantFiles, planStoreData, planH1Register };
};
