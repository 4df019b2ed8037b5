import { getMedian } from '../statistics';

const MAX_ROW_OFFSET = 0.45;

/**
 * Groups straightened `words` into rows, from the top down and each from left to right.
 *
 * @returns {Array<{y: number, words: import('./words').Word[]}>}
 */
export const groupTextRows = words => {
  const groups = [];
  [...words]
    .sort((first, second) => first.y - second.y)
    .forEach(word => {
      const group = groups[groups.length - 1];
      if (group && word.y - group[Math.floor(group.length / 2)].y < MAX_ROW_OFFSET) {
        group.push(word);
      } else {
        groups.push([word]);
      }
    });
  return groups.map(group => ({
    y: getMedian(group.map(word => word.y)),
    words: group.sort((first, second) => first.left - second.left),
  }));
};

/** Returns the first match of `pattern` in the text of `words`, with the words that it touches. */
export const matchWords = (words, pattern) => {
  const match = pattern.exec(words.map(word => word.text).join(' '));
  if (!match) {
    return null;
  }
  let startIndex = 0;
  const matchedWords = words.filter(word => {
    const wordIndex = startIndex;
    startIndex += word.text.length + 1;
    return wordIndex < match.index + match[0].length && wordIndex + word.text.length > match.index;
  });
  return { groups: match.slice(1), words: matchedWords };
};
