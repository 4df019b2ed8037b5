import { formatCalendarDate, formatDateTime, formatQuantity } from '../localization';

// An invoice is a tax record, so it reads the same whatever language the phone's user chose.
const DOCUMENT_LOCALE = { language: 'en' };

export const formatDocumentDate = date => formatCalendarDate(date, DOCUMENT_LOCALE);

export const formatDocumentDateTime = instant => formatDateTime(instant, DOCUMENT_LOCALE);

/** `2 strips + 4`, `6 tabs` or `3 pcs`: an invoice names the unit of every quantity. */
export const formatDocumentQuantity = line =>
  line.unitsPerPack === 1 && line.packUnit === 'piece'
    ? `${line.quantity} ${line.quantity === 1 ? 'pc' : 'pcs'}`
    : formatQuantity(line.quantity, line, DOCUMENT_LOCALE);
