import { mergeBillLines } from '../../domain/billTotals';
import { getStateTaxName } from '../../domain/gst';
import { formatPlaceOfSupply } from '../../domain/states';
import { formatAmount, formatMoneyShort, joinDetails } from '../../localization';
import { formatDocumentDate, formatDocumentDateTime } from '../formats';
import { buildUpiRequest } from '../upi';
import { spellAmount } from './amountInWords';
import { buildLineModel, buildSummaryRows, buildTaxRows } from './figures';
import { buildParties } from './parties';

/** @typedef {{label: string, value: string}} LabelledValue */

/**
 * The text of an invoice or a credit note, which every template and the thermal receipt print.
 * It derives from the document's own copies alone, so a reprint never changes.
 *
 * @typedef {object} InvoiceModel
 * @property {string} title
 * @property {string} number
 * @property {string} dateTime
 * @property {?string} reference The invoice that a credit note cites.
 * @property {{name: string, address: string, phone: ?string, gstin: string,
 *   drugLicence: string}} seller
 * @property {string} placeOfSupply
 * @property {Array<{label: string, name: string, details: string[]}>} parties
 * @property {object[]} lines See `buildLineModel`.
 * @property {boolean} hasTax False on a bill of supply.
 * @property {'SGST'|'UTGST'} stateTaxName
 * @property {object[]} taxRows See `buildTaxRows`.
 * @property {LabelledValue[]} summaryRows They add up to `total`.
 * @property {string} total
 * @property {string} amountInWords
 * @property {Array<LabelledValue & {isDue?: boolean}>} paymentRows
 * @property {?string} savings
 * @property {string[]} notes
 * @property {?string} footerText
 * @property {?string} cancellation
 * @property {?{link: string, caption: string, upiId: string}} upi
 * @property {string} signatureLabel
 */

const COMPOSITION_NOTE = 'Composition taxable person, not eligible to collect tax on supplies';
const TENDER_LABELS = { cash: 'Paid in cash', upi: 'Paid by UPI', card: 'Paid by card' };

const getInvoiceTitle = lines => {
  if (lines.every(line => line.gstRate === 0)) {
    return 'Bill of Supply';
  }
  return lines.some(line => line.gstRate === 0) ? 'Invoice-cum-Bill of Supply' : 'Tax Invoice';
};

const buildAmountRows = rows =>
  rows
    .filter(({ amountPaise }) => amountPaise > 0)
    .map(({ amountPaise, ...row }) => ({ ...row, value: formatAmount(amountPaise) }));

/** Returns the fields that an invoice and a credit note derive alike. `document` is either. */
const buildCommonFields = (bill, document) => {
  const { seller } = bill;
  const lines = mergeBillLines(document.lines);
  const hasTax = lines.some(line => line.gstRate > 0);
  const stateTaxName = getStateTaxName(seller.stateCode);
  const taxRows = hasTax ? buildTaxRows(lines) : [];
  return {
    number: document.number,
    dateTime: formatDocumentDateTime(document.createdAt),
    seller,
    placeOfSupply: formatPlaceOfSupply(seller.stateCode),
    parties: buildParties(bill),
    lines: lines.map((line, index) => buildLineModel(line, index, hasTax)),
    hasTax,
    stateTaxName,
    taxRows,
    summaryRows: buildSummaryRows(document, taxRows, stateTaxName),
    total: formatMoneyShort(document.totalPaise),
    amountInWords: spellAmount(document.totalPaise),
    notes: seller.gstScheme === 'composition' ? [COMPOSITION_NOTE] : [],
    footerText: seller.footerText,
  };
};

/**
 * @param {object} bill A `bills` row with its `lines`.
 * @returns {InvoiceModel}
 */
export const buildInvoiceModel = bill => {
  const isActive = bill.status === 'active';
  const duePaise = isActive ? bill.totalPaise - bill.paidPaise : 0;
  return {
    ...buildCommonFields(bill, bill),
    title: getInvoiceTitle(bill.lines),
    reference: null,
    cancellation: isActive
      ? null
      : joinDetails(formatDocumentDateTime(bill.cancelledAt), bill.cancelReason),
    paymentRows: buildAmountRows([
      ...bill.tenders.map(({ mode, amountPaise }) => ({ label: TENDER_LABELS[mode], amountPaise })),
      { label: 'Change given', amountPaise: bill.changePaise },
      { label: 'Refunded', amountPaise: bill.cancelRefundPaise },
      { label: 'Balance due', amountPaise: duePaise, isDue: true },
    ]),
    savings: bill.discountPaise > 0 ? `You saved ${formatMoneyShort(bill.discountPaise)}` : null,
    upi: buildUpiRequest(bill.seller, duePaise, bill.number),
    signatureLabel: "Pharmacist's signature",
  };
};

/**
 * @param {object} creditNote A `saleReturns` row with its `bill`, and `lines`: the bill's lines
 *   with the returned quantities and figures.
 * @returns {InvoiceModel}
 */
export const buildCreditNoteModel = ({ bill, ...creditNote }) => {
  const commonFields = buildCommonFields(bill, creditNote);
  return {
    ...commonFields,
    title: 'Credit Note',
    reference: `Against invoice ${bill.number} of ${formatDocumentDate(bill.businessDate)}`,
    cancellation: null,
    paymentRows: buildAmountRows([
      { label: 'Credited to dues', amountPaise: creditNote.creditedPaise },
      { label: 'Refunded in cash', amountPaise: creditNote.refundPaise },
    ]),
    notes: [...commonFields.notes, ...(creditNote.reason ? [`Reason: ${creditNote.reason}`] : [])],
    savings: null,
    upi: null,
    signatureLabel: 'Authorised signatory',
  };
};
