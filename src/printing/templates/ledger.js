import { documentColors as colors } from '../../theme/documentColors';
import { renderLogo, renderSeller, renderUpiRequest } from '../html/brandParts';
import { html } from '../html/markup';
import { A4, NARROW_SCREEN } from '../html/page';
import { renderItemTable } from './itemTable';
import {
  renderMetadata,
  renderFooterText,
  renderNotes,
  renderPartyColumns,
  renderSignature,
  renderSummary,
  renderTaxTable,
} from './parts';

const ITEM_COLUMN_KEYS = [
  'serialNo',
  'name',
  'hsn',
  'batchNo',
  'expiry',
  'quantity',
  'mrp',
  'discount',
  'taxable',
  'gstRate',
  'amount',
];
const BORDER = `1px solid ${colors.strongRule}`;

/** A4, fully ruled like an accountant's voucher, with the title above the frame. */
export const ledgerTemplate = {
  getPaper: () => A4,

  render: (invoice, logoUri) => html`
    <h2 class="centered">${invoice.title}</h2>
    <header class="frame">
      <div class="brand">${renderLogo(logoUri)} ${renderSeller(invoice.seller)}</div>
      ${renderMetadata(invoice)}
    </header>
    ${renderPartyColumns(invoice)} ${renderItemTable(invoice, ITEM_COLUMN_KEYS)}
    <footer class="unbroken">
      <section class="closing frame">
        <div class="fill stack">${renderTaxTable(invoice)} ${renderNotes(invoice)}</div>
        <div class="aside">${renderSummary(invoice)}</div>
      </section>
      <section class="frame">
        <div class="fill stack">${renderUpiRequest(invoice.upi)} ${renderFooterText(invoice)}</div>
        <div class="aside signatory">
          <p><b>For ${invoice.seller.name}</b></p>
          ${renderSignature(invoice)}
        </div>
      </section>
    </footer>
  `,

  styles: `
    h2 { margin-bottom: 0.6em; letter-spacing: 0.08em; text-transform: uppercase; }
    .frame, .parties { display: flex; gap: 0; margin-bottom: -1px; border: ${BORDER}; }
    .frame > *, .party { padding: 0.7em; }
    .frame > * + *, .party + .party { border-left: ${BORDER}; }
    .brand { display: flex; flex: 1; align-items: center; gap: 0.9em; }
    .metadata, .aside { flex: none; width: 36%; }
    .metadata-field { display: flex; justify-content: space-between; align-items: baseline; gap: 0.8em; padding: 0.1em 0; }
    .metadata-field .label { flex: none; }
    .metadata-field b { text-align: right; }
    .items { margin-bottom: -1px; border: ${BORDER}; font-size: 0.95em; }
    .items th, .taxes th, .taxes td { border: ${BORDER}; }
    .items th, .taxes th { background: ${colors.shade}; }
    .items td { border-left: ${BORDER}; }
    .items tbody + tbody { border-top: 1px solid ${colors.rule}; }
    .total td { border-top: ${BORDER}; border-bottom: 3px double ${colors.strongRule}; }
    .words { font-weight: 700; }
    .signatory { display: flex; flex-direction: column; justify-content: space-between; text-align: right; }
    ${NARROW_SCREEN} {
      header.frame, .frame:not(.closing) { flex-direction: column; }
      .frame > * + *, .party + .party { border-left: 0; }
      .metadata, .aside { width: auto; }
      .metadata, .party + .party, .closing .fill { border-top: ${BORDER}; }
      .fill:not(:has(*)) { display: none; }
    }
  `,
};
