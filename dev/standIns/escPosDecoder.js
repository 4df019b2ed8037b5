const LINE_FEED = 0x0a;
const RASTER_HEADER_LENGTH = 8;

/** By the hex of a command's first two bytes: its length, and how it changes the text style. */
const COMMANDS = {
  '1b40': { length: 2, getStyle: () => ({ isBold: false, isTall: false, isCentered: false }) },
  '1b45': { length: 3, getStyle: value => ({ isBold: value === 1 }) },
  '1b61': { length: 3, getStyle: value => ({ isCentered: value === 1 }) },
  '1d21': { length: 3, getStyle: value => ({ isTall: value === 1 }) },
  '1b64': { length: 3, element: { type: 'feed' } },
  '1d56': { length: 3, element: { type: 'cut' } },
};
const RASTER_COMMAND = '1d76';

const toHex = bytes => bytes.map(byte => byte.toString(16).padStart(2, '0')).join('');

const decodeRaster = (bytes, offset) => {
  const [widthLow, widthHigh, heightLow, heightHigh] = bytes.slice(offset + 4);
  const rowByteCount = widthLow + 256 * widthHigh;
  const rows = Array.from({ length: heightLow + 256 * heightHigh }, (_, y) => {
    const start = offset + RASTER_HEADER_LENGTH + y * rowByteCount;
    return bytes
      .slice(start, start + rowByteCount)
      .flatMap(byte => [...byte.toString(2).padStart(8, '0')].map(bit => bit === '1'));
  });
  return { rows, length: RASTER_HEADER_LENGTH + rows.length * rowByteCount };
};

/**
 * Returns what a printer would do with `input`: elements of type `line` (with `text` and its
 * style), `image` (with `rows` of dots), `feed` and `cut`. Throws on any other command.
 */
export const decodeEscPos = input => {
  const bytes = Array.from(input);
  const elements = [];
  let style = {};
  let text = '';
  let offset = 0;
  while (offset < bytes.length) {
    const byte = bytes[offset];
    const prefix = toHex(bytes.slice(offset, offset + 2));
    if (byte >= 0x20 && byte <= 0x7e) {
      text += String.fromCharCode(byte);
      offset += 1;
    } else if (byte === LINE_FEED) {
      elements.push({ type: 'line', text, ...style });
      text = '';
      offset += 1;
    } else if (prefix === RASTER_COMMAND) {
      const { rows, length } = decodeRaster(bytes, offset);
      elements.push({ type: 'image', rows });
      offset += length;
    } else if (prefix in COMMANDS) {
      const { length, getStyle, element } = COMMANDS[prefix];
      style = { ...style, ...getStyle?.(bytes[offset + 2]) };
      elements.push(...(element ? [element] : []));
      offset += length;
    } else {
      throw new Error(`Unsupported ESC/POS bytes 0x${prefix} at offset ${offset}`);
    }
  }
  return elements;
};

export const decodePrintedLines = bytes =>
  decodeEscPos(bytes)
    .filter(({ type }) => type === 'line')
    .map(({ text }) => text);
