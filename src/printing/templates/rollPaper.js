import { buildInvoiceReceipt } from '../receipt/invoiceReceipt';
import { layOutBlock } from '../receipt/textLayout';

const POINTS_PER_MM = 72 / 25.4;
const MARGIN_POINTS = 10;

// In multiples of the font size. With these averages every invoice font fits on one page.
const CHARACTER_WIDTH = 0.45;
const LINE_HEIGHT = 1.52;
const LOGO_AND_SPACING_HEIGHT = 10;
const QR_HEIGHT = 9;

/**
 * Returns a page `widthMm` wide and long enough for all of `invoice`. The PDF library needs the
 * length before layout, so it is estimated from the thermal receipt of the same text.
 */
export const getRollPaper = (invoice, widthMm, fontSizePoints) => {
  const widthPoints = Math.round(widthMm * POINTS_PER_MM);
  const columnCount = Math.floor(
    (widthPoints - 2 * MARGIN_POINTS) / (CHARACTER_WIDTH * fontSizePoints)
  );
  const lineCount = buildInvoiceReceipt(invoice).flatMap(block =>
    layOutBlock(block, columnCount)
  ).length;
  const height = lineCount * LINE_HEIGHT + LOGO_AND_SPACING_HEIGHT + (invoice.upi ? QR_HEIGHT : 0);
  return {
    widthPoints,
    heightPoints: Math.ceil(height * fontSizePoints) + 2 * MARGIN_POINTS,
    marginPoints: MARGIN_POINTS,
    fontSizePoints,
    isRoll: true,
  };
};
