import { documentColors as colors } from '../../theme/documentColors';
import { renderLogo, renderSeller, renderUpiRequest } from '../html/brandParts';
import { html } from '../html/markup';
import { A5 } from '../html/page';
import { renderItemTable } from './itemTable';
import {
  renderFooterText,
  renderMixedTaxTable,
  renderNotes,
  renderPartyLines,
  renderReference,
  renderSignature,
  renderSummary,
} from './parts';

/** A5 with a centred masthead and three columns; each item's details sit below its name. */
export const classicTemplate = {
  getPaper: () => A5,

  render: (invoice, logoUri) => html`
    <header class="centered">${renderLogo(logoUri)} ${renderSeller(invoice.seller)}</header>
    <section class="identity">
      <div class="row"><b>${invoice.title}</b><span>${invoice.dateTime}</span></div>
      <div class="row">
        <span>${invoice.number}</span
        ><span class="muted">Place of supply ${invoice.placeOfSupply}</span>
      </div>
      ${renderReference(invoice)} ${renderPartyLines(invoice)}
    </section>
    ${renderItemTable(invoice)}
    <footer class="unbroken">
      <section class="closing">
        <div class="fill stack">
          ${renderMixedTaxTable(invoice)} ${renderUpiRequest(invoice.upi)}
        </div>
        ${renderSummary(invoice)}
      </section>
      <div class="row">${renderNotes(invoice)} ${renderSignature(invoice)}</div>
      ${renderFooterText(invoice)}
    </footer>
  `,

  styles: `
    header { padding-bottom: 0.7em; border-bottom: 2px solid; }
    header .logo { max-height: 2.6em; }
    .identity { margin: 0.5em 0; }
    .identity .row { flex-wrap: wrap; align-items: baseline; gap: 0 1em; }
    .items th { background: ${colors.shade}; }
    .items td:first-child, .items th:first-child { padding-left: 0.3em; }
    .closing { margin-top: 0.3em; padding-top: 0.5em; border-top: 1px solid ${colors.rule}; }
    .summary { flex: none; align-self: flex-start; width: 14.5em; margin: 0 0.4em 0 auto; }
    .taxes th { border-bottom: 1px solid ${colors.rule}; }
    footer .row { align-items: flex-end; margin-top: 0.4em; }
    .words { font-size: 0.9em; }
    @media screen { body { line-height: 1.25; } .items .details td { padding-bottom: 0.15em; } }
    .signature { flex: none; }
    .footer-text { margin-top: 0.8em; padding-top: 0.5em; border-top: 1px solid ${colors.rule}; text-align: center; }
  `,
};
