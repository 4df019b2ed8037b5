const MAX_ENTRY_COUNT = 2000;

/**
 * Caches the results of a pure function of one or two strings or numbers. A large file repeats its
 * dates, packs and names thousands of times.
 */
export const memoize = compute => {
  const results = new Map();
  return (first, second) => {
    const key = `${first}\n${second}`;
    if (!results.has(key)) {
      if (results.size === MAX_ENTRY_COUNT) {
        results.clear();
      }
      results.set(key, compute(first, second));
    }
    return results.get(key);
  };
};
