/**
 * A word's box. `confidence` is 0 to 1, and 1 where the recogniser gives none.
 *
 * @typedef {{text: string, left: number, right: number, y: number, height: number,
 *   confidence: number, lineIndex: number}} Word `y` is the vertical centre.
 */

export const getCenterX = box => (box.left + box.right) / 2;

export const getWidth = box => box.right - box.left;

/** Returns the horizontal distance between two boxes; it is negative by the width they share. */
export const getHorizontalGap = (first, second) =>
  Math.max(first.left, second.left) - Math.min(first.right, second.right);

export const joinTexts = words => words.map(word => word.text).join(' ');

export const getExtent = boxes => ({
  left: Math.min(...boxes.map(box => box.left)),
  right: Math.max(...boxes.map(box => box.right)),
});

/** Returns the characters of `word` from `startIndex` up to `endIndex`, with a proportional box. */
export const sliceWord = (word, startIndex, endIndex = word.text.length) => {
  const characterWidth = getWidth(word) / word.text.length;
  return {
    ...word,
    text: word.text.slice(startIndex, endIndex),
    left: word.left + startIndex * characterWidth,
    right: word.left + endIndex * characterWidth,
  };
};

/** Returns the parts of `word` that match the global regular expression `pattern`. */
export const extractMatches = (word, pattern) =>
  [...word.text.matchAll(pattern)].map(match =>
    sliceWord(word, match.index, match.index + match[0].length)
  );

const isValidWord = word =>
  typeof word?.text === 'string' &&
  [word.x, word.y, word.width, word.height].every(Number.isFinite);

const isValidLine = line => Array.isArray(line?.words) && line.words.every(isValidWord);

const hasArea = word => word.width > 0 && word.height > 0;

/**
 * Flattens a ScanResult. Confidences given as percentages are scaled to 0 to 1.
 *
 * @returns {Word[]}
 * @throws {TypeError} If `scanResult` does not have the shape of a ScanResult.
 */
export const listWords = scanResult => {
  if (!Array.isArray(scanResult?.lines) || !scanResult.lines.every(isValidLine)) {
    throw new TypeError(
      'scanResult must have the shape {lines: [{words: [{text, x, y, width, height}]}]}, with numeric coordinates'
    );
  }
  const words = scanResult.lines.flatMap((line, lineIndex) =>
    line.words
      .filter(word => hasArea(word) && word.text !== '')
      .map(word => ({ ...word, lineIndex }))
  );
  const confidenceScale = words.some(word => word.confidence > 1) ? 100 : 1;
  return words.map(({ text, x, y, width, height, confidence, lineIndex }) => ({
    text,
    left: x,
    right: x + width,
    y: y + height / 2,
    height,
    confidence: Number.isFinite(confidence) ? confidence / confidenceScale : 1,
    lineIndex,
  }));
};
