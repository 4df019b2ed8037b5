import { buildH1Register } from '../../../src/printing/h1Register';
import { buildInvoiceModel } from '../../../src/printing/invoice/invoiceModel';
import { encodeReceipt, PAPER_ROLLS } from '../../../src/printing/receipt/escPos';
import { buildInvoiceReceipt } from '../../../src/printing/receipt/invoiceReceipt';
import { buildTestPage } from '../../../src/printing/receipt/testPage';
import { TEMPLATE_NUMBERS } from '../../../src/printing/templates';
import {
  createDetailedBill,
  createLongBill,
  renderTestInvoice,
  renderTestTable,
  SAMPLE_STATEMENT,
  SAMPLE_STORE,
} from '../../../test/support/invoiceSamples';
import { createPdfBytes, extractPageTexts, renderPdfPage } from '../../browser/pdf';
import { renderReceiptPicture } from '../../standIns/receiptPicture';

const DOTS_PER_INCH = 100;
const FONTS_BY_TEMPLATE = { 2: 'hind', 3: 'poppins', 5: 'zillaSlab', 6: 'plexMono', 7: 'bitter' };

/** Replaces the app with the images at `uris`, side by side, and fits the viewport to them. */
const showImages = async (page, uris) => {
  const size = await page.evaluate(async sources => {
    const row = document.createElement('div');
    row.style.cssText =
      'position:fixed;top:0;z-index:99999;display:flex;align-items:start;gap:8px;padding:8px;width:max-content;background:gray';
    const images = sources.map(src => Object.assign(new Image(), { src }));
    await Promise.all(images.map(image => image.decode()));
    row.append(...images);
    document.body.append(row);
    return { width: row.offsetWidth, height: row.offsetHeight };
  }, uris);
  await page.setViewportSize(size);
};

const createPdfScene = (name, renderDocument) => ({
  name,
  start: 'signedOut',
  async run({ page }) {
    const pdfBytes = await createPdfBytes(page.context().browser(), await renderDocument());
    const pictures = extractPageTexts(pdfBytes).map((_, index) =>
      renderPdfPage(pdfBytes, index + 1, DOTS_PER_INCH)
    );
    await showImages(
      page,
      pictures.map(bytes => `data:image/png;base64,${bytes.toString('base64')}`)
    );
  },
});

const createReceiptScene = paperWidthMm => ({
  name: `thermal-${paperWidthMm}mm`,
  start: 'signedOut',
  run({ page }) {
    const receipts = [
      buildInvoiceReceipt(buildInvoiceModel(createDetailedBill())),
      buildTestPage(SAMPLE_STORE, paperWidthMm),
    ];
    const pictures = receipts.map(blocks =>
      renderReceiptPicture(encodeReceipt(blocks, paperWidthMm))
    );
    return showImages(
      page,
      pictures.map(svg => `data:image/svg+xml,${encodeURIComponent(svg)}`)
    );
  },
});

const renderH1Register = () => {
  const { lines, ...bill } = createDetailedBill();
  const entries = lines.map((line, index) => ({ ...bill, ...line, returnedQuantity: index % 2 }));
  const range = { startDate: bill.businessDate, endDate: bill.businessDate };
  return renderTestTable(buildH1Register(entries, range));
};

export const scenes = [
  ...TEMPLATE_NUMBERS.map(templateNo =>
    createPdfScene(`template-${templateNo}`, () =>
      renderTestInvoice(createDetailedBill(), { templateNo, font: FONTS_BY_TEMPLATE[templateNo] })
    )
  ),
  createPdfScene('sixty-lines', () => renderTestInvoice(createLongBill(), { templateNo: 2 })),
  createPdfScene('statement', () => renderTestTable(SAMPLE_STATEMENT)),
  createPdfScene('h1-register', renderH1Register),
  ...Object.keys(PAPER_ROLLS).map(createReceiptScene),
];
