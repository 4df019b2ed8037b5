import { html } from '../html/markup';
import { renderPage } from '../html/page';
import { bannerTemplate } from './banner';
import { classicTemplate } from './classic';
import { ITEM_TABLE_STYLES } from './itemTable';
import { landscapeTemplate } from './landscape';
import { ledgerTemplate } from './ledger';
import { PART_STYLES, renderCancellation } from './parts';
import { receiptTemplate } from './receipt';
import { sidebarTemplate } from './sidebar';
import { slipTemplate } from './slip';

/** By the value of `stores.templateNo`. */
const TEMPLATES = {
  1: classicTemplate,
  2: ledgerTemplate,
  3: bannerTemplate,
  4: landscapeTemplate,
  5: sidebarTemplate,
  6: receiptTemplate,
  7: slipTemplate,
};

export const TEMPLATE_NUMBERS = Object.keys(TEMPLATES).map(Number);

/**
 * Renders `invoice` once for both the screen and the PDF.
 *
 * @param {import('../invoice/invoiceModel').InvoiceModel} invoice
 * @param {{templateNo: number, fontStyles: string, logoUri: ?string}} appearance `fontStyles` is
 *   the result of `loadFontStyles`.
 * @returns {import('../html/page').PrintableDocument}
 */
export const renderInvoice = (invoice, { templateNo, fontStyles, logoUri }) => {
  const template = TEMPLATES[templateNo];
  return renderPage({
    title: invoice.number,
    paper: template.getPaper(invoice),
    styleSheets: [fontStyles, PART_STYLES, ITEM_TABLE_STYLES, template.styles],
    body: html`<div data-template="${templateNo}">
      ${renderCancellation(invoice)} ${template.render(invoice, logoUri)}
    </div>`,
  });
};
