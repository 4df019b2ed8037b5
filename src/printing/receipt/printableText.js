import { transliterateIndicText } from './transliteration';

const ASCII_REPLACEMENTS = [
  [/₹/g, 'Rs.'],
  [/[\u00b5\u03bc]/g, 'mc'],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/[‘’′]/g, "'"],
  [/[“”″]/g, '"'],
  [/[·•]/g, '|'],
  [/×/g, 'x'],
  [/\u2044/g, '/'],
  [/[।॥]/g, '.'],
  [/\p{M}/gu, ''],
];

/**
 * Returns `text` in printable ASCII, the only range that all printers' code pages share. Control
 * characters become spaces, so no text can form a printer command; only line feeds stay.
 */
export const toPrintableText = text =>
  ASCII_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    transliterateIndicText(text.replace(/\p{Cf}/gu, ''))
      .replace(/[¼-¾]/g, ' $&')
      .normalize('NFKD')
  )
    .replace(/[^ -~\n]/g, ' ')
    .replace(/ +/g, ' ');
