import { groupItems } from '../../domain/collections';
import { getExtent, getWidth, listWords, sliceWord } from '../geometry/words';
import { getMedian } from '../statistics';

const getTop = words => Math.min(...words.map(word => word.y - word.height / 2));
const getBottom = words => Math.max(...words.map(word => word.y + word.height / 2));

const isVertical = words =>
  words.some(word => word.text.length >= 3 && word.height > 1.2 * getWidth(word));

// Swapping the axes lets text at right angles be measured like any other.
const transposeWord = word => ({
  ...word,
  left: word.y - word.height / 2,
  right: word.y + word.height / 2,
  y: (word.left + word.right) / 2,
  height: getWidth(word),
});

const createLine = recognizedWords => {
  const isTransposed = isVertical(recognizedWords);
  const words = isTransposed
    ? recognizedWords.map(transposeWord)
    : [...recognizedWords].sort((first, second) => first.left - second.left);
  let nextIndex = 0;
  const indexedWords = words.map(word => {
    const startIndex = nextIndex;
    nextIndex += word.text.length + 1;
    return { ...word, startIndex };
  });
  return {
    text: words.map(word => word.text).join(' '),
    words: indexedWords,
    isTransposed,
    ...getExtent(words),
    y: (getTop(words) + getBottom(words)) / 2,
    height: getMedian(words.map(word => word.height)),
  };
};

const isLineContinuation = (line, nextLine) =>
  !line.isTransposed &&
  !nextLine.isTransposed &&
  Math.abs(line.y - nextLine.y) < 0.4 * line.height &&
  Math.abs(line.height - nextLine.height) < 0.3 * line.height &&
  Math.abs(nextLine.left - line.right) < 1.2 * line.height;

/** Returns the printed lines of a pack from the top down, rejoining those the recogniser split. */
export const listPackLines = scanResult => {
  const lines = [];
  [...groupItems(listWords(scanResult), word => word.lineIndex).values()]
    .map(createLine)
    .sort((first, second) => first.left - second.left)
    .forEach(line => {
      const index = lines.findIndex(previousLine => isLineContinuation(previousLine, line));
      if (index < 0) {
        lines.push(line);
      } else {
        lines[index] = createLine([...lines[index].words, ...line.words]);
      }
    });
  return lines.sort((first, second) => first.y - second.y);
};

/** Returns the box and confidence of the characters of `line` from `startIndex` to `endIndex`. */
export const locateSpan = (line, startIndex, endIndex) => {
  const words = line.words
    .filter(word => word.startIndex < endIndex && word.startIndex + word.text.length > startIndex)
    .map(word =>
      sliceWord(
        word,
        Math.max(0, startIndex - word.startIndex),
        Math.min(word.text.length, endIndex - word.startIndex)
      )
    );
  return {
    line,
    startIndex,
    endIndex,
    ...getExtent(words),
    y: line.y,
    confidence: Math.min(...words.map(word => word.confidence)),
  };
};
