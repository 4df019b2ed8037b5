import jsQR from 'jsqr';

/** Decodes `rows` of dots (true is dark) with jsQR, which shares no code with the encoder. */
export const readQrCode = rows => {
  const pixels = rows.flat().flatMap(isDark => (isDark ? [0, 0, 0, 255] : [255, 255, 255, 255]));
  return jsQR(Uint8ClampedArray.from(pixels), rows[0].length, rows.length)?.data ?? null;
};

/** Decodes the result of `createQrPath`. */
export const readQrPath = ({ size, pathData }, scale = 4) => {
  const darkModules = new Set(pathData.match(/\d+ \d+/g));
  const indexes = Array.from({ length: size * scale }, (_, index) => Math.floor(index / scale));
  return readQrCode(indexes.map(y => indexes.map(x => darkModules.has(`${x} ${y}`))));
};
