const INCH_MARK_PATTERN = /[“”″]|''/g;
const IGNORED_PATTERN = /['’`\u0300-\u036f\u093c\u200c\u200d]/g;
const DEVANAGARI_DIGIT_PATTERN = /[०-९]/g;
const DEVANAGARI_ZERO = '०'.charCodeAt(0);
const BARE_FRACTION_PATTERN = /(^|\s)\.(?=\d)/g;
const DETACHED_SIGN_PATTERN = /(\d)\s+(?=%)/g;

// A run of letters, or a number with the `%` or `"` after it, which tells products apart.
const WORD_PATTERN = /[a-z\u00c0-\u1fff\u3040-\ud7ff]+|\d+(?:\.\d+)?[%"]?/g;

/**
 * Returns `text` as lower-case words with one space between them. Numbers become words of their
 * own, so `Dolo-650mg` and `dolo 650 MG` give the same result. Accents and nuktas are dropped.
 */
export const normalizeSearchText = text =>
  text
    .replace(INCH_MARK_PATTERN, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(DEVANAGARI_DIGIT_PATTERN, digit => digit.charCodeAt(0) - DEVANAGARI_ZERO)
    .replace(BARE_FRACTION_PATTERN, ' 0.')
    .replace(DETACHED_SIGN_PATTERN, '$1')
    .match(WORD_PATTERN)
    ?.join(' ') ?? '';

/** Numbers are never corrected: a different strength is a different product. */
export const isCorrectableWord = word => word.length >= 3 && !/^\d/.test(word);

/**
 * Returns the beginnings of `word` that one insertion, deletion, substitution or transposition
 * turns into `typedWord`.
 */
export const findCorrectedPrefixes = (typedWord, word) => {
  let index = 0;
  while (index < typedWord.length && typedWord[index] === word[index]) {
    index += 1;
  }
  const head = typedWord.slice(0, index);
  const tail = typedWord.slice(index + 1);
  return [
    head + word[index] + typedWord.slice(index),
    head + word[index] + tail,
    head + tail.slice(0, 1) + typedWord.slice(index, index + 1) + tail.slice(1),
    head + tail,
  ].filter(prefix => word.startsWith(prefix));
};
