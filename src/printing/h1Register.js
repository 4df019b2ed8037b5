import { formatCalendarDate, formatExpiry, formatQuantity, joinDetails } from '../localization';

// Like an invoice, the register is in English whatever the app's language.
const ENGLISH = { language: 'en' };

const REGISTER_COLUMNS = [
  { key: 'serial', label: 'No.', isNumeric: true },
  { key: 'bill', label: 'Date and bill' },
  { key: 'prescriber', label: 'Prescriber and address' },
  { key: 'patient', label: 'Patient' },
  { key: 'drug', label: 'Drug and manufacturer' },
  { key: 'batch', label: 'Batch and expiry' },
  { key: 'quantity', label: 'Quantity', isNumeric: true },
];

const joinLines = (...lines) => lines.filter(Boolean).join('\n');

const formatEnglishDate = date => formatCalendarDate(date, ENGLISH);

const buildRow = ({ prescription, ...entry }, index) => ({
  serial: String(index + 1),
  bill: joinLines(formatEnglishDate(entry.businessDate), entry.number),
  prescriber: joinLines(prescription?.doctorName, prescription?.doctorAddress),
  patient: joinLines(prescription?.patientName, prescription?.patientAddress),
  drug: joinLines(entry.name, entry.manufacturer),
  batch: joinLines(entry.batchNo, entry.expiry && formatExpiry(entry.expiry)),
  quantity: joinLines(
    formatQuantity(entry.quantity, entry, ENGLISH),
    entry.returnedQuantity > 0 &&
      `Returned: ${formatQuantity(entry.returnedQuantity, entry, ENGLISH)}`
  ),
});

/**
 * @param {object[]} entries The result of `listH1Entries`.
 * @returns {import('./tableDocument').TableDocument}
 */
export const buildH1Register = (entries, { startDate, endDate, fileName, isIncomplete }) => ({
  title: 'Schedule H1 register',
  subtitle: joinDetails(
    `${formatEnglishDate(startDate)} to ${formatEnglishDate(endDate)}`,
    isIncomplete && 'Incomplete: not every bill had reached this phone'
  ),
  fileName,
  isLandscape: true,
  columns: REGISTER_COLUMNS,
  rows: entries.map(buildRow),
  note:
    entries.length > 0
      ? 'Cancelled bills are left out. Keep this register for three years.'
      : 'No Schedule H1 drug was sold in this period.',
  signatureLabel: 'Registered pharmacist',
});
