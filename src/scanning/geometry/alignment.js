import { findMaximum, getMedian, getQuantile } from '../statistics';
import { getCenterX, getExtent, getHorizontalGap, getWidth } from './words';

const MAX_SKEW_RADIANS = 0.26;
// Character widths of horizontal drift per text height.
const MAX_SHEAR = 0.24;
const SHORT_WORD_LENGTH = 6;
const MIN_LINE_PITCH = 1.35;

/** Scores how tightly `positions` cluster: the sum of squares of their interpolated histogram. */
const measureSharpness = (positions, binWidth) => {
  const counts = new Map();
  positions.forEach(position => {
    const bin = Math.floor(position / binWidth);
    const fraction = position / binWidth - bin;
    counts.set(bin - 1, (counts.get(bin - 1) ?? 0) + 1 - fraction);
    counts.set(bin, (counts.get(bin) ?? 0) + 1);
    counts.set(bin + 1, (counts.get(bin + 1) ?? 0) + fraction);
  });
  let sharpness = 0;
  counts.forEach(count => {
    sharpness += count * count;
  });
  return sharpness;
};

/** Returns the value within ±`limit` with the highest score, by a coarse and then a fine search. */
const searchMaximum = (limit, getScore) => {
  const listSteps = (center, stepSize, stepCount) =>
    Array.from(
      { length: 2 * stepCount + 1 },
      (unused, index) => center + Math.ceil(index / 2) * (index % 2 ? stepSize : -stepSize)
    );
  const coarseValue = findMaximum(listSteps(0, limit / 24, 24), getScore);
  return findMaximum(listSteps(coarseValue, limit / 96, 3), getScore);
};

const moveWord = (word, centerX, y) => ({
  ...word,
  left: centerX - getWidth(word) / 2,
  right: centerX + getWidth(word) / 2,
  y,
});

/** Skew inflates the boxes of long words, so short words measure the text height. */
const measureTextHeight = words => {
  const shortWords = words.filter(word => word.text.length <= SHORT_WORD_LENGTH);
  return getMedian((shortWords.length > 0 ? shortWords : words).map(word => word.height));
};

/** Turns `words` a quarter turn: clockwise if `direction` is 1, anticlockwise if it is -1. */
export const rotateWords = (words, direction) =>
  words.map(word => ({
    ...word,
    left: -direction * word.y - word.height / 2,
    right: -direction * word.y + word.height / 2,
    y: direction * getCenterX(word),
    height: getWidth(word),
  }));

/** Rotates `words` by the angle at which their rows are sharpest. */
export const removeSkew = words => {
  const binWidth = measureTextHeight(words) / 3;
  const rotateY = (word, angle) => word.y * Math.cos(angle) - getCenterX(word) * Math.sin(angle);
  const skew = searchMaximum(MAX_SKEW_RADIANS, angle =>
    measureSharpness(
      words.map(word => rotateY(word, angle)),
      binWidth
    )
  );
  return words.map(word =>
    moveWord(word, getCenterX(word) * Math.cos(skew) + word.y * Math.sin(skew), rotateY(word, skew))
  );
};

/** Returns the usual distance between the closest text rows, or Infinity if none are close. */
const measureLinePitch = (words, boxHeight) => {
  const sortedWords = [...words].sort((first, second) => first.y - second.y);
  const distances = sortedWords.flatMap((word, index) => {
    for (
      let lowerIndex = index + 1;
      sortedWords[lowerIndex]?.y - word.y < 3 * boxHeight;
      lowerIndex += 1
    ) {
      const distance = sortedWords[lowerIndex].y - word.y;
      if (distance > boxHeight / 2 && getHorizontalGap(word, sortedWords[lowerIndex]) < 0) {
        return [distance];
      }
    }
    return [];
  });
  return getQuantile(distances, 0.08) ?? Infinity;
};

/**
 * Rescales `words` so that x counts median character widths and y counts text heights. Some
 * recognisers pad their boxes, so the height is capped to keep rows MIN_LINE_PITCH apart.
 */
export const normalizeScale = words => {
  const characterWidth = getMedian(words.map(word => getWidth(word) / word.text.length));
  const boxHeight = measureTextHeight(words);
  const textHeight = Math.min(boxHeight, measureLinePitch(words, boxHeight) / MIN_LINE_PITCH);
  return words.map(word => ({
    ...word,
    left: word.left / characterWidth,
    right: word.right / characterWidth,
    y: word.y / textHeight,
    height: word.height / boxHeight,
  }));
};

/** Applies the multiple of `getDrift(word)` at which the left and right edges line up best. */
const removeDrift = (words, getDrift) => {
  const drifts = words.map(getDrift);
  const measureEdges = (edge, factor) =>
    measureSharpness(
      words.map((word, index) => word[edge] - factor * drifts[index]),
      0.4
    );
  const shear = searchMaximum(
    MAX_SHEAR,
    factor => measureEdges('left', factor) + measureEdges('right', factor)
  );
  return words.map((word, index) =>
    moveWord(word, getCenterX(word) - shear * drifts[index], word.y)
  );
};

/** Makes the columns of normalised `words` vertical where they lean or, in perspective, converge. */
export const straightenColumns = words => {
  const extent = getExtent(words);
  const middleY = getMedian(words.map(word => word.y));
  const getVerticalOffset = word => word.y - middleY;
  const getConvergence = word =>
    (getVerticalOffset(word) * 2 * (getCenterX(word) - getCenterX(extent))) / getWidth(extent);
  return [getVerticalOffset, getConvergence, getVerticalOffset].reduce(removeDrift, words);
};
