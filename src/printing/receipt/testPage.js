import { createPairBlock, createQrBlock, createTextBlock, RULE_BLOCK } from './blocks';
import { buildSellerBlocks } from './invoiceReceipt';

/** Returns a receipt that shows whether the paper width is right and whether QR codes print. */
export const buildTestPage = (store, paperWidthMm) => [
  ...buildSellerBlocks(store),
  createTextBlock(`Printer test: ${paperWidthMm} mm paper`, { isCentered: true, isBold: true }),
  createPairBlock('<< Left edge', 'Right edge >>'),
  RULE_BLOCK,
  createTextBlock(
    'Both arrows should touch the edges on one line. If not, change the paper width.',
    { isCentered: true }
  ),
  createQrBlock('DawaBahi printer test'),
];
