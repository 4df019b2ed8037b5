import { documentColors as colors } from '../../theme/documentColors';
import { renderLogo, renderSeller, renderUpiRequest } from '../html/brandParts';
import { html } from '../html/markup';
import { A5, NARROW_SCREEN, toLandscape } from '../html/page';
import { renderItemTable } from './itemTable';
import {
  renderMetadata,
  renderFooterText,
  renderNotes,
  renderPartyLines,
  renderSignature,
  renderSummary,
  renderTaxTable,
} from './parts';

const PAPER = { ...toLandscape(A5), marginPoints: 22, fontSizePoints: 8.2 };
const ITEM_COLUMN_KEYS = [
  'serialNo',
  'name',
  'manufacturer',
  'hsn',
  'batchNo',
  'expiry',
  'quantity',
  'mrp',
  'discount',
  'taxable',
  'gstRate',
  'cgst',
  'sgst',
  'amount',
];

/** A5 landscape, the half sheet of desktop pharmacy software: one dense row per item. */
export const landscapeTemplate = {
  getPaper: () => PAPER,

  render: (invoice, logoUri) => html`
    <header>
      <div class="brand">${renderLogo(logoUri)} ${renderSeller(invoice.seller)}</div>
      <h2>${invoice.title}</h2>
      ${renderMetadata(invoice)}
    </header>
    <section class="party-lines">${renderPartyLines(invoice)}</section>
    ${renderItemTable(invoice, ITEM_COLUMN_KEYS)}
    <footer class="closing">
      <div class="fill sign-off">
        <div class="stack">${renderUpiRequest(invoice.upi)} ${renderFooterText(invoice)}</div>
        ${renderSignature(invoice)}
      </div>
      <div class="fill stack">${renderTaxTable(invoice)} ${renderNotes(invoice)}</div>
      <div class="aside">${renderSummary(invoice)}</div>
    </footer>
  `,

  styles: `
    header { display: flex; align-items: center; gap: 0.6em 1.5em; padding-bottom: 0.6em; }
    .brand { display: flex; flex: 1; align-items: center; gap: 0.8em; }
    h1, h2 { color: ${colors.navy}; }
    h2 { max-width: 11em; padding: 0.35em 0.9em; border: 3px double; text-align: center; text-transform: uppercase; font-size: 1.05em; }
    .metadata { width: 28%; text-align: right; }
    .party-lines { display: flex; flex-wrap: wrap; gap: 0 2em; }
    .party-lines:has(p) { padding: 0.4em 0; border-top: 1px solid ${colors.navy}; }
    .items th { color: ${colors.paper}; background: ${colors.navy}; }
    .items th, .items td { padding: 0.2em 0.35em; }
    .items { --name-width: 21%; }
    .items .manufacturer { min-width: 7em; }
    .items tbody:nth-of-type(even) { background: ${colors.shade}; }
    .closing { padding-top: 0.6em; border-top: 2px solid ${colors.navy}; }
    .sign-off { display: flex; flex-direction: column; justify-content: space-between; }
    .signature { text-align: left; }
    .taxes th { border-bottom: 1px solid ${colors.navy}; }
    .aside { width: 26%; }
    .summary .total td { padding: 0.15em 0.4em; color: ${colors.paper}; background: ${colors.navy}; }
    .summary td { padding: 0 0.5em; }
    ${NARROW_SCREEN} {
      header { flex-direction: column; align-items: stretch; }
      h2 { max-width: none; }
      .metadata { width: auto; }
      .metadata-field { display: flex; justify-content: space-between; align-items: baseline; }
      .aside { width: auto; }
    }
  `,
};
