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

/** A4 letterhead: the store and the parties in a side column, the items beside them. */
export const sidebarTemplate = {
  getPaper: () => A4,

  render: (invoice, logoUri) => html`
    <div class="columns">
      <aside>
        ${renderLogo(logoUri)} ${renderSeller(invoice.seller)} ${renderPartyColumns(invoice)}
        ${renderUpiRequest(invoice.upi)}
      </aside>
      <article>
        <h2>${invoice.title}</h2>
        ${renderMetadata(invoice)} ${renderItemTable(invoice)}
        <footer class="unbroken stack">
          ${renderSummary(invoice)} ${renderTaxTable(invoice)} ${renderNotes(invoice)}
          ${renderSignature(invoice)} ${renderFooterText(invoice)}
        </footer>
      </article>
    </div>
  `,

  styles: `
    .columns { display: flex; gap: 1.2em 2em; }
    @media print { .columns:first-child { min-height: 99vh; } }
    aside { flex: none; width: 30%; padding: 1.4em 1.1em; border-top: 0.5em solid ${colors.green}; background: ${colors.greenTint}; }
    aside .muted { margin-top: 0.3em; }
    .logo { display: block; margin-bottom: 0.8em; }
    h1, h2, .total { color: ${colors.green}; }
    h2 { font-size: 2.2em; }
    .parties, .upi { flex-direction: column; align-items: flex-start; gap: 1em; margin-top: 1.2em; padding-top: 1.2em; border-top: 1px solid ${colors.green}; }
    .party .muted, .upi .muted { margin-top: 0; }
    article { flex: 1; min-width: 0; }
    .metadata { margin: 0.6em 0 1.4em; }
    .metadata-field .label { display: inline-block; min-width: 8.5em; }
    .items th { color: ${colors.green}; border-bottom: 1px solid; }
    .items th:first-child, .items td:first-child { padding-left: 0; }
    .items th:last-child, .items td:last-child { padding-right: 0; }
    .items .values td { padding-top: 0.55em; }
    .items td.name { font-weight: 700; }
    .items .details td { padding-bottom: 0.55em; border-bottom: 1px dotted ${colors.strongRule}; }
    footer { padding-top: 0.9em; }
    .total td { border-top: 1px solid; }
    .taxes { background: ${colors.greenTint}; }
    ${NARROW_SCREEN} {
      .columns { flex-direction: column; }
      aside { width: auto; padding: 1em; }
      h2 { font-size: 1.6em; }
      .parties, .upi { gap: 0.5em; margin-top: 0.7em; padding-top: 0.7em; }
      .upi { flex-direction: row; align-items: center; }
    }
  `,
};
