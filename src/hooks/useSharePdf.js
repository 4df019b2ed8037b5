import { useTranslation } from 'react-i18next';

import { getFileDataUri } from '../database/files';
import { loadFontStyles } from '../printing/html/fonts';
import { renderTableDocument } from '../printing/tableDocument';
import { renderInvoice } from '../printing/templates';
import { useServices } from '../services';
import { useToast } from '../widgets';
import { useAsyncAction } from './useAsyncAction';
import { useStoreContext } from './useStoreContext';
import { useStoredFile } from './useStoredFile';
import { useStoreProfile } from './useStoreProfile';

/**
 * Creates PDFs on the device and opens the share sheet. A failure is shown as a toast.
 * `shareInvoicePdf(invoice, {templateNo, font}?)` takes an `InvoiceModel`, and `shareTablePdf` a
 * `TableDocument`. `createTablePdf` only creates the file: it resolves to its URI, or rejects.
 */
export const useSharePdf = () => {
  const { t } = useTranslation('invoices');
  const { fonts, pdf, share } = useServices();
  const { database } = useStoreContext();
  const store = useStoreProfile();
  const { showToast } = useToast();
  // Downloads the logo ahead of the first PDF.
  useStoredFile(store.logoFileId);

  const createDocument = async ({ font, logoFileId }, renderDocument) => {
    const fontStyles = await loadFontStyles(font, fonts.getFontUrl);
    const logoUri = logoFileId ? await getFileDataUri(database, logoFileId) : null;
    return pdf.createPdf(renderDocument({ fontStyles, logoUri }));
  };

  const createTablePdf = table =>
    createDocument(store, assets => renderTableDocument(table, { ...assets, store }));

  const [shareDocument, isSharing] = useAsyncAction(
    async createFile => share.shareFile({ uri: await createFile(), mimeType: 'application/pdf' }),
    { onError: () => showToast(t('pdfFailed'), { tone: 'danger' }) }
  );

  const shareInvoicePdf = (invoice, { templateNo, font } = store) =>
    shareDocument(() =>
      createDocument({ font, logoFileId: invoice.seller.logoFileId }, assets =>
        renderInvoice(invoice, { ...assets, templateNo })
      )
    );

  const shareTablePdf = table => shareDocument(() => createTablePdf(table));

  return { shareInvoicePdf, shareTablePdf, createTablePdf, isSharing };
};
