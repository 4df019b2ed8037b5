// Android selects a bundled font by file name and iOS by PostScript name. The files in
// assets/fonts carry their PostScript names, so no style sets `fontWeight`.
export const fonts = {
  regular: 'Mukta-Regular',
  medium: 'Mukta-Medium',
  semiBold: 'Mukta-SemiBold',
  bold: 'Mukta-Bold',
  heading: 'Bitter-Bold',
};

/** The largest system font scale that text follows. */
export const MAX_FONT_SCALE = 1.3;

const FIGURE_FONT = { fontFamily: fonts.heading, fontVariant: ['lining-nums', 'tabular-nums'] };
const HEADING_FONT = { fontFamily: fonts.heading, fontVariant: ['lining-nums'] };

export const textVariants = {
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  button: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 24 },
  chip: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  tag: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  heading: { ...HEADING_FONT, fontSize: 16, lineHeight: 22 },
  title: { ...HEADING_FONT, fontSize: 20, lineHeight: 26 },
  amount: { ...FIGURE_FONT, fontSize: 16, lineHeight: 22 },
  figure: { ...FIGURE_FONT, fontSize: 24, lineHeight: 30 },
  display: { ...FIGURE_FONT, fontSize: 36, lineHeight: 44 },
};

// Vowel signs above and below the letters are clipped in a shorter line.
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.6;

/** `textVariants` for text that contains Devanagari, which Bitter does not cover. */
export const devanagariTextVariants = Object.fromEntries(
  Object.entries(textVariants).map(([name, { fontFamily, fontSize }]) => [
    name,
    {
      fontFamily: fontFamily === fonts.heading ? fonts.bold : fontFamily,
      fontSize,
      lineHeight: Math.round(fontSize * DEVANAGARI_LINE_HEIGHT_RATIO),
    },
  ])
);
