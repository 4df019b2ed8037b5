import { documentColors as colors } from '../../theme/documentColors';
import { renderFieldList } from '../html/fieldList';
import { html } from '../html/markup';
import { NARROW_SCREEN } from '../html/page';

export const PART_STYLES = `
  .label { color: ${colors.mutedInk}; font-size: 0.88em; }
  .parties { display: flex; gap: 0.5em 1.2em; }
  .party { flex: 1; min-width: 0; }
  .summary td { padding: 0.05em 0; }
  .summary .total td { padding: 0.25em 0; font: 700 1.3em var(--heading-font);
    font-variant-numeric: lining-nums; }
  .summary .due { font-weight: 700; }
  .taxes { font-size: 0.9em; }
  .taxes th, .taxes td { padding: 0.15em 0.4em; white-space: nowrap; }
  .closing { display: flex; gap: 0.8em 1.6em; break-inside: avoid; }
  .stack > * + * { margin-top: 0.5em; }
  .cancellation { margin-bottom: 0.8em; padding: 0.4em 0.7em; border: 1px solid; text-align: center;
    color: ${colors.danger}; background: ${colors.dangerTint}; }
  .watermark { position: fixed; z-index: 1; top: 42%; left: 0; width: 100%; text-align: center;
    transform: rotate(-24deg); color: ${colors.danger}; opacity: 0.16; font-size: 14vw;
    font-weight: 700; white-space: nowrap; }
  @media screen { .watermark { position: absolute; font-size: 3.6em; } }
  ${NARROW_SCREEN} {
    .parties { flex-direction: column; }
    .closing { flex-direction: column-reverse; }
  }
`;

export const renderCancellation = ({ cancellation }) =>
  cancellation &&
  html`
    <p class="cancellation"><b>CANCELLED</b> · ${cancellation}</p>
    <div class="watermark" aria-hidden="true">CANCELLED</div>
  `;

export const renderReference = ({ reference }) =>
  reference && html`<p class="reference">${reference}</p>`;

/** Returns the number, date and place of supply as labelled rows. */
export const renderMetadata = invoice => html`
  <div class="metadata">
    ${[
      ['No.', invoice.number],
      ['Date', invoice.dateTime],
      ['Place of supply', invoice.placeOfSupply],
    ].map(
      ([label, value]) =>
        html`<p class="metadata-field"><span class="label">${label}</span> <b>${value}</b></p>`
    )}
    ${renderReference(invoice)}
  </div>
`;

/** Returns the parties side by side, each under its label. */
export const renderPartyColumns = ({ parties }) =>
  parties.length > 0 &&
  html`
    <div class="parties">
      ${parties.map(
        party => html`
          <div class="party">
            <p class="label">${party.label}</p>
            <p><b>${party.name}</b></p>
            ${party.details.map(detail => html`<p class="muted">${detail}</p>`)}
          </div>
        `
      )}
    </div>
  `;

/** Returns one paragraph per party. */
export const renderPartyLines = ({ parties }) =>
  parties.map(
    party => html`
      <p class="party-line">
        <span class="label">${party.label}:</span> <b>${party.name}</b>
        <span class="muted">${renderFieldList(party.details)}</span>
      </p>
    `
  );

const renderSummaryRow = ({ label, value }, className) => html`
  <tr class="${className}">
    <td>${label}</td>
    <td class="numeric">${value}</td>
  </tr>
`;

/** Returns tax, round-off, the total, the tenders and the balance due. */
export const renderSummary = invoice => html`
  <table class="summary unbroken">
    ${invoice.summaryRows.map(row => renderSummaryRow(row))}
    ${renderSummaryRow({ label: 'Total', value: invoice.total }, 'total')}
    ${invoice.paymentRows.map(row => renderSummaryRow(row, row.isDue ? 'due' : 'payment'))}
  </table>
`;

export const renderTaxTable = ({ taxRows, stateTaxName }) =>
  taxRows.length > 0 &&
  html`
    <table class="taxes unbroken">
      <tr>
        <th>GST</th>
        ${['Taxable', 'CGST', stateTaxName].map(label => html`<th class="numeric">${label}</th>`)}
      </tr>
      ${taxRows.map(
        row => html`
          <tr>
            <td>${row.rate}</td>
            ${[row.taxable, row.cgst, row.sgst].map(value => html`<td class="numeric">${value}</td>`)}
          </tr>
        `
      )}
    </table>
  `;

/** Returns the tax table unless the summary already names the invoice's only rate. */
export const renderMixedTaxTable = invoice => invoice.taxRows.length > 1 && renderTaxTable(invoice);

/** Returns the amount in words, the customer's savings and the statutory notes. */
export const renderNotes = invoice => html`
  <div class="notes">
    <p class="words">${invoice.amountInWords}</p>
    ${[invoice.savings, ...invoice.notes].filter(Boolean).map(note => html`<p class="muted">${note}</p>`)}
  </div>
`;

export const renderSignature = ({ signatureLabel }) =>
  html`<p class="signature muted">${signatureLabel}</p>`;

export const renderFooterText = ({ footerText }) =>
  footerText && html`<p class="footer-text muted">${footerText}</p>`;
