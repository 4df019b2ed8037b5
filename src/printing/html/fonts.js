/**
 * The fonts that a store can choose, by the value of `stores.font`. `family` is also the prefix of
 * the font's files in `assets/fonts/`. Every font has the ₹ glyph. `scale` offsets wide letters.
 */
export const INVOICE_FONTS = {
  mukta: { label: 'Mukta', family: 'Mukta', headingFamily: 'Bitter', hasDevanagari: true },
  bitter: { label: 'Bitter', family: 'Bitter', scale: 0.93 },
  hind: { label: 'Hind', family: 'Hind', hasDevanagari: true },
  poppins: { label: 'Poppins', family: 'Poppins', hasDevanagari: true, scale: 0.88 },
  zillaSlab: { label: 'Zilla Slab', family: 'ZillaSlab' },
  plexMono: { label: 'IBM Plex Mono', family: 'IBMPlexMono', scale: 0.82 },
};

const DEVANAGARI_FAMILY = 'Mukta';
const WEIGHTS_BY_STYLE = { Regular: 400, Bold: 700 };

// On a phone each face is a data URL of up to 0.5 MB, so a document embeds only those it needs.
const listFaces = ({ family, headingFamily, hasDevanagari }) => [
  [family, 'Regular'],
  [family, 'Bold'],
  ...(headingFamily ? [[headingFamily, 'Bold']] : []),
  ...(hasDevanagari ? [] : [[DEVANAGARI_FAMILY, 'Regular']]),
];

/**
 * Resolves to the style sheet that loads and selects the font `fontKey`.
 *
 * @param {string} fontKey A key of `INVOICE_FONTS`.
 * @param {(fileName: string) => Promise<string>} getFontUrl
 */
export const loadFontStyles = async (fontKey, getFontUrl) => {
  const font = INVOICE_FONTS[fontKey];
  const faceRules = await Promise.all(
    listFaces(font).map(async ([family, style]) => {
      const url = await getFontUrl(`${family}-${style}.ttf`);
      return `@font-face { font-family: ${family}; font-weight: ${WEIGHTS_BY_STYLE[style]}; src: url("${url}"); }`;
    })
  );
  return `${faceRules.join('\n')}
    :root {
      --body-font: ${font.family}, ${DEVANAGARI_FAMILY}, sans-serif;
      --heading-font: ${font.headingFamily ?? font.family}, var(--body-font);
      --font-scale: ${font.scale ?? 1};
    }`;
};
