/** Returns the element at `fraction` of the sorted `values`, or undefined if there are none. */
export const getQuantile = (values, fraction) =>
  [...values].sort((left, right) => left - right)[Math.round((values.length - 1) * fraction)];

export const getMedian = values => getQuantile(values, 0.5);

/** Returns the fraction of `items` that satisfy `predicate`, or 0 if there are none. */
export const getMatchRatio = (items, predicate) =>
  items.length === 0 ? 0 : items.filter(predicate).length / items.length;

/** Returns the first of `items` with the highest score, or undefined if there are none. */
export const findMaximum = (items, getScore) => {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
};

export const findMinimum = (items, getScore) => findMaximum(items, item => -getScore(item));
