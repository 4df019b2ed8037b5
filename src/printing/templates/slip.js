import { documentColors as colors } from '../../theme/documentColors';
import { renderLogo, renderSeller, renderUpiRequest } from '../html/brandParts';
import { html } from '../html/markup';
import { renderLineDetails } from './itemTable';
import {
  renderFooterText,
  renderMixedTaxTable,
  renderNotes,
  renderPartyLines,
  renderReference,
  renderSignature,
  renderSummary,
} from './parts';
import { getRollPaper } from './rollPaper';

const renderItem = line => html`
  <li class="unbroken">
    <p><b>${line.serialNo}. ${line.name}</b></p>
    ${renderLineDetails(line)}
    <p class="leader"><span>${line.quantity}</span><i></i><b class="numeric">${line.amount}</b></p>
  </li>
`;

/** A 58 mm slip without columns: the total leads, and items stack as a numbered list. */
export const slipTemplate = {
  getPaper: invoice => getRollPaper(invoice, 58, 7.5),

  render: (invoice, logoUri) => html`
    <header>${renderLogo(logoUri)} ${renderSeller(invoice.seller)}</header>
    <div class="headline row">
      <h2>${invoice.title}</h2>
      <p class="heading numeric">${invoice.total}</p>
    </div>
    <p><b>${invoice.number}</b></p>
    <p>${invoice.dateTime}</p>
    <p class="muted">Place of supply ${invoice.placeOfSupply}</p>
    ${renderReference(invoice)} ${renderPartyLines(invoice)}
    <ol>
      ${invoice.lines.map(renderItem)}
    </ol>
    <footer class="stack">
      ${renderSummary(invoice)} ${renderMixedTaxTable(invoice)} ${renderNotes(invoice)}
      ${renderUpiRequest(invoice.upi)} ${renderSignature(invoice)} ${renderFooterText(invoice)}
    </footer>
  `,

  styles: `
    body, .muted, .label { color: ${colors.black}; }
    .logo { display: block; max-height: 3em; margin-bottom: 0.3em; }
    h1 { font-size: 1.35em; }
    .headline { align-items: center; gap: 0.5em; margin: 0.5em 0; padding: 0.4em 0.6em; color: ${colors.paper}; background: ${colors.black}; }
    .headline h2 { font-size: 1em; }
    .headline .heading { font-size: 1.4em; }
    ol { margin: 0.5em 0; padding-bottom: 0.4em; border-top: 2px solid; border-bottom: 2px solid; list-style: none; }
    li { padding-top: 0.4em; }
    .leader { display: flex; align-items: baseline; gap: 0.3em; }
    .leader i { flex: 1; border-bottom: 1px dotted; }
    .taxes th { border-bottom: 1px solid; }
    .taxes th, .taxes td { padding: 0.1em 0; }
    .upi { flex-direction: column; align-items: flex-start; gap: 0; }
    .upi svg { width: 10em; height: 10em; }
    .signature { text-align: left; }
  `,
};
