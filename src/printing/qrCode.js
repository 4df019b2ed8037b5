import createQrCode from 'qrcode-generator';

// The standard requires a blank border of 4 modules.
const QUIET_ZONE_MODULES = 4;
const AUTOMATIC_VERSION = 0;

/** Returns the rows of the QR code for the ASCII `text`, quiet zone included. True is dark. */
export const createQrMatrix = text => {
  const code = createQrCode(AUTOMATIC_VERSION, 'M');
  code.addData(text);
  code.make();
  const moduleCount = code.getModuleCount();
  const indexes = Array.from(
    { length: moduleCount + 2 * QUIET_ZONE_MODULES },
    (_, index) => index - QUIET_ZONE_MODULES
  );
  const isInside = index => index >= 0 && index < moduleCount;
  return indexes.map(row =>
    indexes.map(column => isInside(row) && isInside(column) && code.isDark(row, column))
  );
};

/** Returns the QR code for `text` as SVG path data, in a square of `size` units. */
export const createQrPath = text => {
  const matrix = createQrMatrix(text);
  const squares = matrix.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))
  );
  return { size: matrix.length, pathData: squares.join('') };
};
