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

const ITEM_COLUMN_KEYS = ['name', 'quantity', 'mrp', 'discount', 'taxable', 'gstRate', 'amount'];

/** A4 with a colour band that leads with the total, party cards and open rows. */
export const bannerTemplate = {
  getPaper: () => A4,

  render: (invoice, logoUri) => html`
    <header>
      <div class="brand">${renderLogo(logoUri)} ${renderSeller(invoice.seller)}</div>
      <div class="headline">
        <h2>${invoice.title}</h2>
        <p class="heading">${invoice.total}</p>
      </div>
    </header>
    ${renderMetadata(invoice)} ${renderPartyColumns(invoice)}
    ${renderItemTable(invoice, ITEM_COLUMN_KEYS)}
    <footer class="unbroken">
      <section class="closing">
        <div class="fill stack">
          ${renderTaxTable(invoice)} ${renderNotes(invoice)} ${renderUpiRequest(invoice.upi)}
        </div>
        <div class="aside">${renderSummary(invoice)}</div>
      </section>
      <div class="row">
        <div>${renderFooterText(invoice)}</div>
        ${renderSignature(invoice)}
      </div>
    </footer>
  `,

  styles: `
    header { display: flex; align-items: center; gap: 1em 2em; padding: 1.6em; border-radius: 0.9em;
      color: ${colors.paper}; background: ${colors.orange}; }
    header .muted { color: inherit; }
    h1 { font-size: 1.8em; }
    .brand { display: flex; flex: 1; align-items: center; gap: 1em; }
    .logo { padding: 0.3em; border-radius: 0.5em; background: ${colors.paper}; }
    .headline { flex: none; text-align: right; }
    .headline h2 { font: inherit; }
    .headline .heading { font-size: 2.4em; }
    .metadata { display: flex; flex-wrap: wrap; gap: 0.5em 1.2em; margin: 1.2em 0; }
    .metadata-field { flex: 1 1 10em; padding: 0 0.9em; }
    .metadata-field .label { display: block; }
    .reference { width: 100%; padding: 0 0.9em; }
    .parties { margin-bottom: 1.2em; }
    .party { padding: 0.7em 0.9em; border-radius: 0.6em; background: ${colors.orangeTint}; }
    .items th { color: ${colors.orange}; border-bottom: 2px solid; }
    .items th, .items .values td { padding: 0.55em 0.5em; }
    .items { --name-width: 48%; }
    .items tbody { border-bottom: 1px solid ${colors.rule}; }
    .closing { margin-top: 1.2em; }
    .aside { flex: none; align-self: flex-start; width: 38%; padding: 0.8em 1em; border-radius: 0.6em; background: ${colors.orangeTint}; }
    .total { color: ${colors.orange}; }
    .taxes th { border-bottom: 1px solid ${colors.rule}; }
    footer .row { align-items: flex-end; margin-top: 1em; }
    .signature { flex: none; }
    ${NARROW_SCREEN} {
      header { flex-direction: column; align-items: stretch; padding: 1em; }
      h1 { font-size: 1.4em; }
      .headline { display: flex; justify-content: space-between; align-items: baseline; gap: 1em; text-align: left; }
      .headline .heading { flex: none; font-size: 1.8em; }
      .metadata-field, .reference { flex-basis: 9em; padding: 0; }
      .items .details td { padding-left: 0.5em; }
      .aside { align-self: stretch; width: auto; }
    }
  `,
};
