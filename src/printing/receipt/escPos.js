import { createQrMatrix } from '../qrCode';
import { layOutBlock } from './textLayout';

/** Printable area by paper width in millimetres. */
export const PAPER_ROLLS = {
  58: { columnCount: 32, dotCount: 384 },
  80: { columnCount: 48, dotCount: 576 },
};

const ESC = 0x1b;
const GS = 0x1d;
const LINE_FEED = 0x0a;
const INITIALIZE = [ESC, 0x40];
const FEED_PAST_TEAR_BAR = [ESC, 0x64, 4];
// Printers without a cutter ignore this command.
const PARTIAL_CUT = [GS, 0x56, 1];
const PRINT_RASTER = [GS, 0x76, 0x30, 0];

const DOTS_PER_BYTE = 8;
const MAX_DOTS_PER_MODULE = 6;

const encodeStyle = ({ isBold, isTall, isCentered }) => [
  ...[ESC, 0x61, isCentered ? 1 : 0],
  ...[ESC, 0x45, isBold ? 1 : 0],
  ...[GS, 0x21, isTall ? 1 : 0],
];

const encodeLines = (lines, style = {}) => [
  ...encodeStyle(style),
  ...lines.flatMap(line => [...[...line].map(character => character.charCodeAt(0)), LINE_FEED]),
];

const encodeUint16 = value => [value % 256, Math.floor(value / 256)];

const packDots = (byteCount, isDotDark) =>
  Array.from({ length: byteCount }, (_, byteIndex) => {
    let byte = 0;
    for (let bitIndex = 0; bitIndex < DOTS_PER_BYTE; bitIndex += 1) {
      byte = 2 * byte + (isDotDark(byteIndex * DOTS_PER_BYTE + bitIndex) ? 1 : 0);
    }
    return byte;
  });

// A raster image, because some printers lack the QR command.
const encodeQrCode = (text, dotCount) => {
  const matrix = createQrMatrix(text);
  const scale = Math.min(MAX_DOTS_PER_MODULE, Math.floor(dotCount / matrix.length));
  const sideDots = matrix.length * scale;
  const rowByteCount = Math.ceil(sideDots / DOTS_PER_BYTE);
  const rasterBytes = matrix.flatMap(modules => {
    const rowBytes = packDots(rowByteCount, x => modules[Math.floor(x / scale)]);
    return Array(scale).fill(rowBytes).flat();
  });
  return [
    ...encodeStyle({ isCentered: true }),
    ...PRINT_RASTER,
    ...encodeUint16(rowByteCount),
    ...encodeUint16(sideDots),
    ...rasterBytes,
  ];
};

const encodeBlock = (block, { columnCount, dotCount }) =>
  block.type === 'qr'
    ? encodeQrCode(block.text, dotCount)
    : encodeLines(layOutBlock(block, columnCount), block.style);

/** Returns the ESC/POS bytes that print `blocks` on paper `paperWidthMm` (58 or 80) wide. */
export const encodeReceipt = (blocks, paperWidthMm) =>
  Uint8Array.from([
    ...INITIALIZE,
    ...blocks.flatMap(block => encodeBlock(block, PAPER_ROLLS[paperWidthMm])),
    ...FEED_PAST_TEAR_BAR,
    ...PARTIAL_CUT,
  ]);
