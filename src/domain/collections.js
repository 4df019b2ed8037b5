export const sumValues = values => values.reduce((sum, value) => sum + value, 0);

/** Returns a Map from each key to the `items` that have it, in their order. */
export const groupItems = (items, getKey) => {
  const groups = new Map();
  items.forEach(item => {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  });
  return groups;
};
