import { normalizeScale, removeSkew, straightenColumns, rotateWords } from '../geometry/alignment';
import { straightenRows } from '../geometry/dewarp';
import { groupTextRows } from '../geometry/textRows';
import { extractMatches, getHorizontalGap, getWidth, listWords } from '../geometry/words';
import { findMaximum, getMatchRatio } from '../statistics';

const MAX_WORD_COUNT = 5000;
// Ruled lines are read as these characters.
const WORD_PATTERN = /[^\s|¦│[\]{}_]+/g;
const MEANINGFUL_PATTERN = /[A-Za-z0-9\u0900-\u097F]|^[-+/&%#]$|^\(%\)$/;

const isSideways = words =>
  getMatchRatio(
    words.filter(word => word.text.length >= 4),
    word => word.height > getWidth(word)
  ) > 0.6;

const isSameBox = (first, second) =>
  -getHorizontalGap(first, second) > 0.7 * Math.max(getWidth(first), getWidth(second));

/** A recogniser may report one word twice; the more confident reading stays. */
const removeDuplicates = words =>
  groupTextRows(words).flatMap(row =>
    row.words.filter(
      word =>
        word ===
        findMaximum(
          row.words.filter(other => isSameBox(word, other)),
          other => other.confidence
        )
    )
  );

const straightenPage = recognizedWords => {
  const words = recognizedWords
    .flatMap(word => extractMatches(word, WORD_PATTERN))
    .filter(word => MEANINGFUL_PATTERN.test(word.text));
  return words.length === 0
    ? []
    : removeDuplicates(straightenColumns(straightenRows(normalizeScale(removeSkew(words)))));
};

/**
 * Returns the page's words, straightened, in each orientation that the page may have. From here
 * on, x counts character widths and y counts text heights.
 *
 * @throws {RangeError} If `scanResult` has more than MAX_WORD_COUNT words.
 */
export const listPageLayouts = scanResult => {
  const words = listWords(scanResult);
  if (words.length > MAX_WORD_COUNT) {
    throw new RangeError(`scanResult has ${words.length} words; the limit is ${MAX_WORD_COUNT}`);
  }
  return (isSideways(words) ? [rotateWords(words, 1), rotateWords(words, -1)] : [words]).map(
    straightenPage
  );
};
