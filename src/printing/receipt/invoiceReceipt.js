import { joinDetails } from '../../localization';
import { BLANK_BLOCK, createPairBlock, createQrBlock, createTextBlock, RULE_BLOCK } from './blocks';

const CENTERED = { isCentered: true };
const BOLD = { isBold: true };
const HEADLINE = { isCentered: true, isBold: true, isTall: true };

/** Returns the store's name, address and registrations. */
export const buildSellerBlocks = seller => [
  createTextBlock(seller.name, HEADLINE),
  createTextBlock(joinDetails(seller.address, seller.phone && `Ph ${seller.phone}`), CENTERED),
  createTextBlock(joinDetails(`GSTIN ${seller.gstin}`, `DL ${seller.drugLicence}`), CENTERED),
  RULE_BLOCK,
];

const buildCancellationBlocks = ({ cancellation }) =>
  cancellation
    ? [
        createTextBlock('*** CANCELLED ***', HEADLINE),
        createTextBlock(cancellation, CENTERED),
        RULE_BLOCK,
      ]
    : [];

// The GST rate shares the amount's line, which saves a line of paper per item.
const buildLineBlocks = line => {
  const details = line.details.filter(({ key }) => key !== 'gstRate');
  return [
    createTextBlock(`${line.serialNo}. ${line.name}`, BOLD),
    createTextBlock(joinDetails(...details.map(({ text }) => text))),
    createPairBlock(joinDetails(line.quantity, line.gstRate && `GST ${line.gstRate}`), line.amount),
  ];
};

const buildTaxBlocks = ({ taxRows, stateTaxName }) =>
  taxRows.length > 1
    ? [
        ...taxRows.flatMap(row =>
          row.isNil
            ? [createPairBlock('Nil-rated', row.taxable)]
            : [
                createPairBlock(`Taxable at ${row.rate}`, row.taxable),
                createTextBlock(joinDetails(`CGST ${row.cgst}`, `${stateTaxName} ${row.sgst}`)),
              ]
        ),
        RULE_BLOCK,
      ]
    : [];

const buildUpiBlocks = ({ upi }) =>
  upi
    ? [createQrBlock(upi.link), createTextBlock(joinDetails(upi.caption, upi.upiId), CENTERED)]
    : [];

/** @param {import('../invoice/invoiceModel').InvoiceModel} invoice */
export const buildInvoiceReceipt = invoice => [
  ...buildSellerBlocks(invoice.seller),
  ...buildCancellationBlocks(invoice),
  createTextBlock(invoice.title, { ...CENTERED, ...BOLD }),
  createPairBlock('No.', invoice.number),
  createPairBlock('Date', invoice.dateTime),
  createPairBlock('Place of supply', invoice.placeOfSupply),
  createTextBlock(invoice.reference),
  ...invoice.parties.map(party =>
    createTextBlock(joinDetails(`${party.label}: ${party.name}`, ...party.details))
  ),
  RULE_BLOCK,
  ...invoice.lines.flatMap(buildLineBlocks),
  RULE_BLOCK,
  ...invoice.summaryRows.map(row => createPairBlock(row.label, row.value)),
  createPairBlock('TOTAL', invoice.total, { ...BOLD, isTall: true }),
  ...invoice.paymentRows.map(row => createPairBlock(row.label, row.value, { isBold: row.isDue })),
  RULE_BLOCK,
  ...buildTaxBlocks(invoice),
  ...[invoice.amountInWords, invoice.savings, ...invoice.notes].map(note =>
    createTextBlock(note, CENTERED)
  ),
  ...buildUpiBlocks(invoice),
  BLANK_BLOCK,
  BLANK_BLOCK,
  createPairBlock('', invoice.signatureLabel),
  createTextBlock(invoice.footerText, CENTERED),
];
