import { getCenterX, getExtent, getHorizontalGap, joinTexts } from '../geometry/words';
import { findMinimum, getMatchRatio } from '../statistics';
import { findExactHeader } from './headerWords';

const MAX_PHRASE_WORD_COUNT = 4;
export const MAX_PHRASE_GAP = 1.7;

// A table has one column of each family, so a join may not consume the family's only header.
const ESSENTIAL_FAMILIES = {
  name: 'name',
  batchNo: 'batchNo',
  quantity: 'quantity',
  rate: 'rate',
  otherRate: 'rate',
  amount: 'amount',
  netAmount: 'amount',
};
// These words also end longer headers, as in `Batch No` and `Company Name`.
const SUFFIX_KEYS = ['no', 'name', 'code', 'description'];

/** True if `parts`, each a header or a fragment, may be read as the one `header`. */
export const canJoinHeaders = (parts, header, bandWords) =>
  parts.every(part => {
    const family = ESSENTIAL_FAMILIES[part.header?.field];
    return (
      !family ||
      !parts.every(other => other.header) ||
      family === ESSENTIAL_FAMILIES[header.field] ||
      SUFFIX_KEYS.includes(part.header.key) ||
      bandWords.some(
        word =>
          ESSENTIAL_FAMILIES[word.header?.field] === family &&
          parts.every(other => getHorizontalGap(other, word) > 0)
      )
    );
  });

/** True if most rows below have one number under `first` and another under `second`. */
export const areSeparateHeaders = (first, second, headerBoxes, bodyRows) => {
  const findOwner = word =>
    findMinimum(
      headerBoxes,
      box => getHorizontalGap(box, word) + Math.abs(getCenterX(box) - getCenterX(word)) / 100
    );
  const ownersByRow = bodyRows
    .map(row => row.words.filter(word => /\d/.test(word.text)).map(findOwner))
    .filter(owners => owners.includes(first) || owners.includes(second));
  return (
    getMatchRatio(ownersByRow, owners => owners.includes(first) && owners.includes(second)) > 0.5
  );
};

/** Joins the words of one header row into the longest known headers, such as `Exp Date`. */
export const joinHeaderPhrases = (row, bandWords, bodyRows) => {
  const findJoinedHeader = words => {
    const isContiguous = words.every(
      (word, index) =>
        index === 0 ||
        (!word.isAlternate && getHorizontalGap(words[index - 1], word) < MAX_PHRASE_GAP)
    );
    const header = isContiguous ? findExactHeader(joinTexts(words)) : undefined;
    const isTwoColumns = () =>
      words.length === 2 &&
      words.every(word => word.header && !SUFFIX_KEYS.includes(word.header.key)) &&
      header.field !== 'name' &&
      areSeparateHeaders(words[0], words[1], bandWords, bodyRows);
    // In `Trade Disc%` over `Price`, the first word belongs with the word below it.
    const isContinuedBelow = () =>
      bandWords.some(
        word =>
          word.y > words[0].y + 0.8 &&
          getHorizontalGap(word, words[0]) < 0 &&
          words.slice(1).every(other => getHorizontalGap(word, other) > 0) &&
          findExactHeader(`${words[0].text} ${word.text}`)
      );
    const isQuantityBesideFree =
      words[0].header?.field === 'quantity' && header?.field === 'freeQuantity';
    return header &&
      !isQuantityBesideFree &&
      canJoinHeaders(words, header, bandWords) &&
      !isContinuedBelow() &&
      !isTwoColumns()
      ? header
      : undefined;
  };

  const phrases = [];
  let startIndex = 0;
  while (startIndex < row.words.length) {
    let words = row.words.slice(startIndex, startIndex + MAX_PHRASE_WORD_COUNT);
    while (words.length > 1 && !findJoinedHeader(words)) {
      words = words.slice(0, -1);
    }
    phrases.push({
      text: joinTexts(words),
      ...getExtent(words),
      y: row.y,
      header: words.length > 1 ? findJoinedHeader(words) : words[0].header,
      isAlternate: words[0].isAlternate,
    });
    startIndex += words.length;
  }
  return phrases;
};
