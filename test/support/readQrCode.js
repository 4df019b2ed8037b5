import jsQR from 'jsqr';

/** Decodes `rows` of dots (true is dark) with jsQR, which shares no code with the encoder. */
export const readQrCode = rows => {
  const width = rows[0].length;
  const pixels = new Uint8ClampedArray(4 * width * rows.length).fill(255);
  rows.forEach((row, y) =>
    row.forEach((isDark, x) => {
      const offset = 4 * (y * width + x);
      pixels.fill(isDark ? 0 : 255, offset, offset + 3);
    })
  );
  return jsQR(pixels, width, rows.length)?.data ?? null;
};

/** Decodes the result of `createQrPath`. */
export const readQrPath = ({ size, pathData }, scale = 4) => {
  const darkModules = new Set(pathData.match(/\d+ \d+/g));
  const indexes = Array.from({ length: size * scale }, (_, index) => Math.floor(index / scale));
  return readQrCode(indexes.map(y => indexes.map(x => darkModules.has(`${x} ${y}`))));
};
