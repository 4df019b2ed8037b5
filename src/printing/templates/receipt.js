import { documentColors as colors } from '../../theme/documentColors';
import { renderLogo, renderSeller, renderUpiRequest } from '../html/brandParts';
import { html } from '../html/markup';
import { renderItemTable } from './itemTable';
import {
  renderMetadata,
  renderFooterText,
  renderMixedTaxTable,
  renderNotes,
  renderPartyLines,
  renderSignature,
  renderSummary,
} from './parts';
import { getRollPaper } from './rollPaper';

const DASHED_RULE = `1px dashed ${colors.black}`;

/** An 80 mm till receipt in black: centred, with dashed rules between its sections. */
export const receiptTemplate = {
  getPaper: invoice => getRollPaper(invoice, 80, 8.5),

  render: (invoice, logoUri) => html`
    <header class="centered">${renderLogo(logoUri)} ${renderSeller(invoice.seller)}</header>
    <h2 class="centered">${invoice.title}</h2>
    <section>${renderMetadata(invoice)} ${renderPartyLines(invoice)}</section>
    ${renderItemTable(invoice)}
    <section>${renderSummary(invoice)}</section>
    <footer class="centered stack">
      ${renderMixedTaxTable(invoice)} ${renderNotes(invoice)} ${renderUpiRequest(invoice.upi)}
      ${renderSignature(invoice)} ${renderFooterText(invoice)}
    </footer>
  `,

  styles: `
    body, .muted, .label { color: ${colors.black}; }
    h2 { margin-top: 0.5em; padding: 0.25em 0; border-top: ${DASHED_RULE}; border-bottom: ${DASHED_RULE};
      font-size: 1em; letter-spacing: 0.1em; text-transform: uppercase; }
    section { padding: 0.4em 0; border-bottom: ${DASHED_RULE}; }
    .metadata-field { display: flex; justify-content: space-between; align-items: baseline; gap: 1em; }
    .items, .items thead, .taxes th { border-bottom: ${DASHED_RULE}; }
    .items tr > :first-child, .taxes tr > :first-child { padding-left: 0; }
    .items tr > :last-child, .taxes tr > :last-child { padding-right: 0; }
    .items .values { font-weight: 700; }
    footer { padding-top: 0.5em; }
    .upi { flex-direction: column; gap: 0; }
    .signature { text-align: center; }
  `,
};
