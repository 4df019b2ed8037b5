import { distance as getEditDistance } from 'fastest-levenshtein';

import { getHeaderKey, HEADERS_BY_KEY } from '../../parsing/headers';
import { extractMatches, sliceWord } from '../geometry/words';
import { getMedian } from '../statistics';

// Parts of longer headers, which name no field by themselves.
const FRAGMENT_KEYS = new Set(
  'date dt by of the old new % rs inr sac goods trade size number in and + services details basic sale spl cash'.split(
    ' '
  )
);
const MAX_LETTER_GAP = 1.8;
const MAX_LETTER_GAP_RATIO = 1.45;
const SHORT_KEYS = [
  'qty',
  'mrp',
  'exp',
  'hsn',
  'mfr',
  'rate',
  'pack',
  'free',
  'disc',
  'gst%',
  'dis%',
];
const TOLERANT_KEYS = [...HEADERS_BY_KEY.keys()].filter(key => key.length >= 5).concat(SHORT_KEYS);
const MERGEABLE_KEYS =
  'product pack batch exp hsn qty free mrp rate dis disc sgst cgst gst amount mfr mfg'.split(' ');
// In `Rate (Incl. of Tax)`, the last word is not a tax column.
const ANNOTATION_PATTERN = /^\(?(?:incl|excl)\w*\.?$|^(?:tax|gst)\)$/i;

export const isHeaderFragment = text => FRAGMENT_KEYS.has(getHeaderKey(text));

/** Returns `{field, rank, key}` if `text` is exactly a known header. */
export const findExactHeader = text => {
  const key = getHeaderKey(text);
  return HEADERS_BY_KEY.has(key) ? { ...HEADERS_BY_KEY.get(key), key } : undefined;
};

/** Like `findExactHeader`, but allows one misread character if only one field fits. */
export const findHeader = text => {
  const key = getHeaderKey(text);
  if (HEADERS_BY_KEY.has(key) || key.length < 3 || FRAGMENT_KEYS.has(key) || /\d\d/.test(key)) {
    return findExactHeader(text);
  }
  const headers = TOLERANT_KEYS.filter(
    candidate =>
      Math.abs(candidate.length - key.length) <= 1 && getEditDistance(candidate, key) === 1
  ).map(findExactHeader);
  return new Set(headers.map(header => header.field)).size === 1 ? headers[0] : undefined;
};

/** Splits `Batch/Exp` into two headers that share one box: the second may be printed below. */
const splitCompositeHeader = word => {
  const parts = extractMatches(word, /[^/&]+/g);
  const fields = parts.map(part => findExactHeader(part.text)?.field);
  const namesTwoFields =
    parts.length === 2 &&
    fields.every(Boolean) &&
    fields[0] !== fields[1] &&
    fields[1] !== 'unit' &&
    !/^s(?:r|l)?$/i.test(parts[0].text);
  if (!namesTwoFields) {
    return undefined;
  }
  return [
    { ...word, text: parts[0].text },
    { ...word, text: parts[1].text, isAlternate: true },
  ];
};

const splitMergedHeader = word => {
  // Printed as one word, `Qty.Free` is two headers; in a file it is one.
  if (findExactHeader(word.text) && getHeaderKey(word.text) !== 'qtyfree') {
    return undefined;
  }
  const splitIndex = [...word.text].findIndex(
    (character, index) =>
      /[A-Za-z]/.test(character) &&
      [word.text.slice(0, index), word.text.slice(index)].every(
        part => getHeaderKey(part).length >= 2 && findExactHeader(part)
      ) &&
      [word.text.slice(0, index), word.text.slice(index)].some(part =>
        MERGEABLE_KEYS.includes(getHeaderKey(part))
      )
  );
  return splitIndex > 0 ? [sliceWord(word, 0, splitIndex), sliceWord(word, splitIndex)] : undefined;
};

const isSingleLetter = word => /^[A-Z]\.?$/i.test(word.text);

/** Joins the letters of a header that is spaced out, as in `P R O D U C T`. */
const joinSpacedLetters = words => {
  const letterGaps = words.flatMap((word, index) =>
    index > 0 && [word, words[index - 1]].every(isSingleLetter)
      ? [word.left - words[index - 1].right]
      : []
  );
  // The next header may be spaced out too, after a wider gap.
  const maxGap = Math.min(MAX_LETTER_GAP, MAX_LETTER_GAP_RATIO * getMedian(letterGaps));
  return words.reduce((joinedWords, word) => {
    const previous = joinedWords[joinedWords.length - 1];
    const isLetter = isSingleLetter(word);
    return isLetter && previous?.isLetters && word.left - previous.right < maxGap
      ? [
          ...joinedWords.slice(0, -1),
          { ...previous, text: previous.text + word.text, right: word.right },
        ]
      : [...joinedWords, { ...word, isLetters: isLetter }];
  }, []);
};

/** `Item Name & Packing` heads one column. */
const isPackWithinNameHeader = (word, index, words) =>
  findExactHeader(word.text)?.field === 'pack' &&
  /^(?:&|and|with)$/i.test(words[index - 1]?.text) &&
  findExactHeader(words[index - 2]?.text)?.field === 'name';

/** Returns the words of a header row, with each word that holds two headers split. */
export const splitHeaderWords = words =>
  joinSpacedLetters(words)
    .filter((word, index, rowWords) => !isPackWithinNameHeader(word, index, rowWords))
    .filter(word => getHeaderKey(word.text) !== '' && !ANNOTATION_PATTERN.test(word.text))
    .flatMap(word => splitCompositeHeader(word) ?? splitMergedHeader(word) ?? [word]);
