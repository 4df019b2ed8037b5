import { documentColors as colors } from '../theme/documentColors';
import { renderLogo, renderSeller, renderUpiRequest } from './html/brandParts';
import { html } from './html/markup';
import { A4, renderPage, toLandscape } from './html/page';
import { buildUpiRequest } from './upi';

/**
 * A statement, note or register. All values are formatted plain text.
 *
 * @typedef {object} TableDocument
 * @property {string} title
 * @property {string} [subtitle]
 * @property {string} [fileName] Defaults to `title`.
 * @property {boolean} [isLandscape]
 * @property {Array<{label: string, value: string}>} [details] Shown above the table.
 * @property {Array<{key: string, label: string, isNumeric?: boolean}>} columns
 * @property {Array<Record<string, string>>} rows
 * @property {Array<{label: string, value: string, isEmphasized?: boolean}>} [totals]
 * @property {string} [note]
 * @property {string} [signatureLabel]
 * @property {number} [upiAmountPaise] Adds a QR code if the store has a UPI ID.
 */

const STYLES = `
  header { display: flex; align-items: center; gap: 1em; padding-bottom: 0.8em; border-bottom: 2px solid; }
  .title { max-width: 40%; text-align: right; }
  h2 { color: ${colors.orange}; font-size: 1.4em; }
  .details { display: flex; flex-wrap: wrap; gap: 0.5em 2.5em; margin: 0.5em 0; }
  .entries { margin-top: 0.8em; }
  .entries th { background: ${colors.shade}; }
  .entries th, .entries td { padding: 0.35em 0.5em; }
  .entries td { min-width: 6.5em; border-bottom: 1px solid ${colors.rule}; }
  .entries td.numeric { min-width: 0; }
  .closing { align-items: flex-start; margin-top: 0.8em; }
  .totals { width: auto; min-width: 36%; }
  .totals td { padding: 0.1em 0.5em; }
  .emphasized { font: 700 1.25em var(--heading-font); font-variant-numeric: lining-nums; }
`;

const getCellClass = column => column.isNumeric && 'numeric';

const renderEntries = (columns, rows) => html`
  <table class="entries">
    <thead>
      <tr>
        ${columns.map(column => html`<th class="${getCellClass(column)}">${column.label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        row =>
          html`<tr>
            ${columns.map(column => html`<td class="${getCellClass(column)}">${row[column.key]}</td>`)}
          </tr>`
      )}
    </tbody>
  </table>
`;

const renderDetail = ({ label, value }) => html`
  <div>
    <p class="muted">${label}</p>
    <p><b>${value}</b></p>
  </div>
`;

const renderTotal = ({ label, value, isEmphasized }) => html`
  <tr class="${isEmphasized && 'emphasized'}">
    <td>${label}</td>
    <td class="numeric">${value}</td>
  </tr>
`;

/**
 * Renders `table` on A4 under the letterhead of `store`, a `stores` row.
 *
 * @param {TableDocument} table
 * @returns {import('./html/page').PrintableDocument}
 */
export const renderTableDocument = (table, { store, fontStyles, logoUri }) =>
  renderPage({
    title: table.fileName ?? table.title,
    paper: table.isLandscape ? toLandscape(A4) : A4,
    styleSheets: [fontStyles, STYLES],
    body: html`
      <header>
        ${renderLogo(logoUri)}
        <div class="fill">${renderSeller(store)}</div>
        <div class="title">
          <h2>${table.title}</h2>
          <p>${table.subtitle}</p>
        </div>
      </header>
      <section class="details">${table.details?.map(renderDetail)}</section>
      ${renderEntries(table.columns, table.rows)}
      <footer class="unbroken">
        <div class="closing row">
          <div class="fill">
            <p class="muted">${table.note}</p>
            ${renderUpiRequest(buildUpiRequest(store, table.upiAmountPaise))}
          </div>
          <table class="totals">
            ${table.totals?.map(renderTotal)}
          </table>
        </div>
        ${table.signatureLabel && html`<p class="signature muted">${table.signatureLabel}</p>`}
      </footer>
    `,
  });
