// `%`, `"` and a decimal point are part of a word, because they tell products apart.
const SEPARATOR_PATTERN = /[^a-z0-9%".\u00c0-\u1fff\u3040-\ud7ff]+|\.(?!\d)/g;
const INCH_MARK_PATTERN = /[“”″]|''/g;
const IGNORED_PATTERN = /['’`\u0300-\u036f\u093c\u200c\u200d]/g;
const DEVANAGARI_DIGIT_PATTERN = /[०-९]/g;
const DEVANAGARI_ZERO = '०'.charCodeAt(0);
const NUMBER_PATTERN = /\d+(?:\.\d+)?(?:\s*[%"])?/g;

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
    .replace(SEPARATOR_PATTERN, ' ')
    .replace(NUMBER_PATTERN, number => ` ${number.replace(/ /g, '')} `)
    .replace(/ {2,}/g, ' ')
    .trim();

/** Numbers are never corrected: a different strength is a different product. */
export const isCorrectableWord = word => word.length >= 3 && !/[\d%".]/.test(word);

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
