import { documentColors as colors } from '../../theme/documentColors';
import { renderFieldList } from '../html/fieldList';
import { html } from '../html/markup';
import { NARROW_SCREEN } from '../html/page';

const ITEM_COLUMNS = {
  serialNo: { label: '#' },
  name: { label: 'Item' },
  manufacturer: { label: 'Maker' },
  hsn: { label: 'HSN' },
  batchNo: { label: 'Batch' },
  expiry: { label: 'Exp' },
  quantity: { label: 'Qty', isNumeric: true },
  mrp: { label: 'MRP', isNumeric: true },
  discount: { label: 'Disc', isNumeric: true },
  taxable: { label: 'Taxable', isNumeric: true, isTax: true },
  gstRate: { label: 'GST', isNumeric: true, isTax: true },
  cgst: { label: 'CGST', isNumeric: true, isTax: true },
  sgst: { isNumeric: true, isTax: true },
  amount: { label: 'Amount', isNumeric: true },
};

/** The only columns that a phone shows. The other fields move to a row below each item. */
const CORE_COLUMN_KEYS = ['name', 'quantity', 'amount'];

export const ITEM_TABLE_STYLES = `
  .items tbody { break-inside: avoid; }
  .items th, .items td { padding: 0.3em 0.4em; }
  .items .serialNo, .items .hsn, .items .expiry { white-space: nowrap; }
  .items .batchNo { min-width: 6em; }
  .items .name { min-width: 6em; width: 100%; }
  .items.compact .numeric { padding-left: 1em; }
  .items.expanded .name { width: var(--name-width, 26%); }
  .items.expanded .details { display: none; }
  .items .details td { padding-top: 0; }
  .items.compact .values td { padding-bottom: 0; }
  ${NARROW_SCREEN} {
    .items.expanded .optional { display: none; }
    .items.expanded .name { width: 100%; }
    .items.expanded .details { display: table-row; }
    .items.expanded .values td { padding-bottom: 0; }
    .items.expanded td { border-left: 0; border-right: 0; }
    .items.expanded tbody { border-bottom: 1px solid ${colors.rule}; }
  }
`;

/** Returns the labelled fields of `line` that are not among `shownKeys`. */
export const renderLineDetails = (line, shownKeys = []) => {
  const details = line.details.filter(({ key }) => !shownKeys.includes(key));
  return html`<p class="muted">${renderFieldList(details.map(({ text }) => text))}</p>`;
};

const getCellClass = key =>
  [key, ITEM_COLUMNS[key].isNumeric && 'numeric', !CORE_COLUMN_KEYS.includes(key) && 'optional']
    .filter(Boolean)
    .join(' ');

const renderItem = (line, columnKeys, isExpanded) => {
  const nameDetails =
    isExpanded && html`<div class="optional">${renderLineDetails(line, columnKeys)}</div>`;
  return html`
    <tbody>
      <tr class="values">
        ${columnKeys.map(key => html`<td class="${getCellClass(key)}">${line[key]}${key === 'name' && nameDetails}</td>`)}
      </tr>
      <tr class="details">
        <td colspan="${CORE_COLUMN_KEYS.length}">${renderLineDetails(line)}</td>
      </tr>
    </tbody>
  `;
};

/**
 * Returns the lines of `invoice` as a table. Fields outside `columnKeys` print below the item's
 * name, so every choice of columns shows all that the law requires.
 */
export const renderItemTable = (invoice, columnKeys = CORE_COLUMN_KEYS) => {
  const visibleKeys = columnKeys.filter(key => invoice.hasTax || !ITEM_COLUMNS[key].isTax);
  const isExpanded = visibleKeys.length > CORE_COLUMN_KEYS.length;
  const getLabel = key => (key === 'sgst' ? invoice.stateTaxName : ITEM_COLUMNS[key].label);
  return html`
    <table class="items ${isExpanded ? 'expanded' : 'compact'}">
      <thead>
        <tr>
          ${visibleKeys.map(key => html`<th class="${getCellClass(key)}">${getLabel(key)}</th>`)}
        </tr>
      </thead>
      ${invoice.lines.map(line => renderItem(line, visibleKeys, isExpanded))}
    </table>
  `;
};
