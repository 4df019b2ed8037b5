import { Buffer } from 'buffer';
import Papa from 'papaparse';
import { useTranslation } from 'react-i18next';

import { listStagedRows } from '../../database/importing/staging';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreContext } from '../../hooks/useStoreContext';
import { MAX_ROW_COUNT } from '../../importing/limits';
import { useServices } from '../../services';

import { formatNotes } from './importTexts';

// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff';

/** Returns a function that shares the staged rows that have a warning, as a CSV file. */
export const useShareWarnings = () => {
  const { t } = useTranslation('importing');
  const { database } = useStoreContext();
  const { files, share } = useServices();
  const [shareWarnings] = useAsyncAction(async () => {
    const rows = await listStagedRows(database, { filter: 'warning', limit: MAX_ROW_COUNT });
    const csv = Papa.unparse(
      [
        [t('preview.reportRow'), t('fields.name'), t('preview.reportNote')],
        ...rows.map(row => [row.rowNumber, row.title, formatNotes(row.notes)]),
      ],
      { escapeFormulae: true }
    );
    const base64 = Buffer.from(BYTE_ORDER_MARK + csv).toString('base64');
    const uri = await files.writeTemporaryFile('import-rows-to-check.csv', base64);
    await share.shareFile({ uri, mimeType: 'text/csv' });
  });
  return shareWarnings;
};
