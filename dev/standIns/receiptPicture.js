import { html } from '../../src/printing/html/markup';
import { decodeEscPos } from './escPosDecoder';

// In printer dots. Font A is 12 by 24.
const CHARACTER_WIDTH = 12;
const LINE_HEIGHT = 30;
const FONT_SIZE = 20;
const MARGIN = 24;

const getHeight = ({ type, rows, isTall }) =>
  type === 'image' ? rows.length : LINE_HEIGHT * (isTall ? 2 : 1);

const renderLine = ({ text, isBold, isTall, isCentered }, y, width) => {
  const textWidth = text.length * CHARACTER_WIDTH;
  const x = isCentered ? (width - textWidth) / 2 : 0;
  const transform = `translate(${x} ${y}) scale(1 ${isTall ? 2 : 1})`;
  const weight = isBold ? 700 : 400;
  const content = text.replaceAll(' ', '\u00a0');
  return html`<text
    y="${FONT_SIZE}"
    transform="${transform}"
    font-weight="${weight}"
    textLength="${textWidth}"
    >${content}</text
  >`;
};

const renderImage = ({ rows }, y, width) => {
  const dots = rows.flatMap((row, dotY) =>
    row.map((isDark, dotX) => (isDark ? `M${dotX} ${dotY}h1v1h-1z` : ''))
  );
  const x = Math.floor((width - rows[0].length) / 2);
  return html`<path transform="translate(${x} ${y})" d="${dots}" />`;
};

/** Returns SVG markup of the paper that the ESC/POS `bytes` print, one unit per dot. */
export const renderReceiptPicture = bytes => {
  const elements = decodeEscPos(bytes).filter(({ type }) => type === 'line' || type === 'image');
  const width = CHARACTER_WIDTH * Math.max(...elements.map(({ text = '' }) => text.length));
  let y = 0;
  const shapes = elements.map(element => {
    const shape = (element.type === 'image' ? renderImage : renderLine)(element, y, width);
    y += getHeight(element);
    return shape;
  });
  const [paperWidth, paperHeight] = [width + 2 * MARGIN, y + 2 * MARGIN];
  return String(
    html`<svg
      xmlns="http://www.w3.org/2000/svg"
      width="${paperWidth}"
      height="${paperHeight}"
      font-family="monospace"
      font-size="${FONT_SIZE}"
    >
      <rect width="100%" height="100%" fill="white" />
      <g transform="translate(${MARGIN} ${MARGIN})">${shapes}</g>
    </svg>`
  );
};
