import { RuleError } from '../domain/errors';

const SERIES_MARKERS = { bill: '', saleReturn: 'R', supplierReturn: 'D' };
const MIN_SERIAL_LENGTH = 6;

/**
 * Advances this device's counter and returns the next number, such as `NM-A1-004813`. An edited
 * prefix applies once the server has accepted it, since a store with the same GSTIN may hold it.
 *
 * @param {keyof typeof SERIES_MARKERS} series
 */
export const takeDocumentNumber = async (tx, series, { deviceCode, acceptedInvoicePrefix }) => {
  if (deviceCode === null) {
    throw new RuleError('sync:errors.deviceNotRegistered');
  }
  const { lastNumber, invoicePrefix } = await tx.get(
    `INSERT INTO documentCounters (series, lastNumber) VALUES (?, 1)
     ON CONFLICT (series) DO UPDATE SET lastNumber = lastNumber + 1
     RETURNING lastNumber, (SELECT invoicePrefix FROM stores) AS invoicePrefix`,
    [series]
  );
  const marker = SERIES_MARKERS[series];
  const serial = String(lastNumber).padStart(MIN_SERIAL_LENGTH - marker.length, '0');
  return `${acceptedInvoicePrefix ?? invoicePrefix}-${deviceCode}-${marker}${serial}`;
};
